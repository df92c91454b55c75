import type { RouteKey, RouteOutput } from '@art-jobs/contract/api';
import { errors, type ErrorCode, type ErrorDetails } from '@art-jobs/contract/errors';
import type { Page } from '@art-jobs/contract/paging';
import { fillTemplate } from '@art-jobs/contract/template';
import { AxiosError } from 'axios';
import { http } from '@/lib/api/http';

export interface Call {
  route: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
}

class Refused extends Error {
  constructor(readonly details: ErrorDetails) {
    super(details.message);
  }
}

/** For a reply to throw: the server's refusal with this code. */
export function refusal(code: ErrorCode, details: Partial<ErrorDetails> = {}): Error {
  return new Refused({
    code,
    message: fillTemplate(errors[code].message, details.values),
    ...details,
  });
}

/** For a reply to throw: the connection fails, or the request runs out of time. */
export const noAnswer = (code: 'ERR_NETWORK' | 'ETIMEDOUT' = 'ERR_NETWORK'): Error =>
  new AxiosError(code, code);

export const onePage = <Item>(...items: Item[]): Page<Item> => ({ items, nextCursor: null });

type Reply<Result> = Result | ((call: Call) => Result | Promise<Result>);
export type Replies = { [Key in RouteKey]?: Reply<RouteOutput<Key>> };

let replies: Record<string, unknown> = {};
const calls: Call[] = [];

/** Answers the app's requests from here on. A route with no reply gets a 404. */
export function serve(more: Replies): void {
  Object.assign(replies, more);
}

export const callsTo = (route: RouteKey): Call[] => calls.filter((call) => call.route === route);

export function resetServer(): void {
  replies = {};
  calls.length = 0;
}

const patternOf = (route: string) => new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

http.defaults.adapter = async (config) => {
  const line = `${config.method?.toUpperCase()} ${config.url}`;
  const route =
    line in replies
      ? line
      : (Object.keys(replies).find((key) => patternOf(key).test(line)) ?? line);
  const call: Call = {
    route,
    params: { ...patternOf(route).exec(line)?.groups },
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
  calls.push(call);

  const respond = (status: number, data: unknown) => ({
    status,
    data,
    statusText: '',
    headers: {},
    config,
  });
  try {
    if (!(route in replies)) throw refusal('not_found');
    const reply = replies[route];
    const result = typeof reply === 'function' ? await reply(call) : reply;
    return respond(result === undefined ? 204 : 200, result);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    return respond(errors[error.details.code].status, { error: error.details });
  }
};
