import type { RouteInput, RouteKey, RouteOutput } from '@art-jobs/contract/api';
import type { AxiosRequestConfig } from 'axios';
import { currentUserId, useSession } from '@/stores/session';
import { isApiError, unanswered } from './ApiError';
import { peekAtHeadStart } from './headStart';
import { http, send } from './http';
import { freshAccessToken, renewAccessToken } from './tokens';

interface CallOptions {
  signal?: AbortSignal;
}

type CallArguments<Key extends RouteKey> =
  Record<never, never> extends RouteInput<Key>
    ? [input?: RouteInput<Key>, options?: CallOptions]
    : [input: RouteInput<Key>, options?: CallOptions];

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

function requestFor(
  route: RouteKey,
  { params = {}, query, body }: AnyInput = {},
): AxiosRequestConfig {
  const [method, pattern = ''] = route.split(' ');
  const url = pattern.replace(/([:*])(\w+)/g, (_slot, kind: string, name: string) =>
    (kind === '*' ? encodeURI : encodeURIComponent)(params[name] ?? ''),
  );
  return { method, url, params: query, data: body };
}

const bearer = (token: string): string => `Bearer ${token}`;

/** Sends with the bearer token, and after a 401 once more with a renewed one. */
async function sendSignedIn<Result>(request: AxiosRequestConfig): Promise<Result> {
  const { session } = useSession.getState();
  if (!session || request.url?.startsWith('/auth/')) return send(request);

  // A request never continues as, or answers to, the next account on this device.
  const assertSameAccount = (): void => {
    if (currentUserId() !== session.profile.id) throw unanswered('cancelled');
  };
  const sendWith = async (token: string): Promise<Result> => {
    assertSameAccount();
    const result = await send<Result>({
      ...request,
      headers: { Authorization: bearer(token) },
    });
    assertSameAccount();
    return result;
  };

  try {
    return await sendWith(session.accessToken);
  } catch (error) {
    if (!isApiError(error) || error.status !== 401) throw error;
    return sendWith(await renewAccessToken(session.accessToken));
  }
}

/** Calls a route of the contract: `api('GET /jobs/:id', { params: { id } })`. */
export function api<Key extends RouteKey>(
  route: Key,
  ...[input, options]: CallArguments<Key>
): Promise<RouteOutput<Key>> {
  return sendSignedIn({ ...requestFor(route, input as AnyInput), signal: options?.signal });
}

/** `api` for generic code, where the compiler cannot tell whether the input is optional. */
export const callRoute = api as <Key extends RouteKey>(
  route: Key,
  input: unknown,
  options?: CallOptions,
) => Promise<RouteOutput<Key>>;

/** What the call will return, if the web page has made it already and it succeeded. */
export function earlyResult<Key extends RouteKey>(
  route: Key,
  input: RouteInput<Key>,
): RouteOutput<Key> | undefined {
  const { session } = useSession.getState();
  const url = http.getUri(requestFor(route, input as AnyInput));
  const reply = peekAtHeadStart(url, session && bearer(session.accessToken));
  return reply?.status === 200 ? (reply.data as RouteOutput<Key>) : undefined;
}

interface UploadOptions extends CallOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Sends a multipart form. It starts with a fresh token, and has no time limit. */
export async function upload<Key extends RouteKey>(
  route: Key,
  form: FormData,
  { onProgress, signal }: UploadOptions = {},
): Promise<RouteOutput<Key>> {
  await freshAccessToken();
  return sendSignedIn({
    ...requestFor(route, { body: form }),
    signal,
    timeout: 0,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
