import assert from 'node:assert/strict';
import { routes, type RouteInput, type RouteKey, type RouteOutput } from '@art-jobs/contract/api';
import type { ErrorBody, ErrorDetails } from '@art-jobs/contract/errors';
import type { Route } from '@art-jobs/contract/route';
import { io, type Socket } from 'socket.io-client';

export interface LooseInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface TestClient {
  /** Expects success, and a body that has exactly the contract's shape: an extra field could be a leak. */
  call<Key extends RouteKey>(key: Key, input?: RouteInput<Key>): Promise<RouteOutput<Key>>;
  /** Expects a refusal. */
  refused(key: RouteKey, input?: LooseInput): Promise<ErrorDetails & { status: number }>;
  /** Expects nothing. A `FormData` body goes as multipart. */
  send(key: RouteKey, input?: LooseInput): Promise<Response>;
  /** Any path of the server, with this client's token. */
  fetch(path: string, init?: RequestInit): Promise<Response>;
  connect(): Promise<Socket>;
}

function pathOf(key: RouteKey, { params = {}, query = {} }: LooseInput): string {
  const path = key
    .replace(/^\w+ /, '/api')
    .replace(/[:*](\w+)/g, (_slot, name: string) => params[name] ?? '');
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.map(([name, value]): [string, string] => [name, String(value)]),
  );
  return search.size > 0 ? `${path}?${search}` : path;
}

export function createTestClient(
  url: string,
  getToken: () => Promise<string | undefined> | string | undefined = () => undefined,
): TestClient {
  const client: TestClient = {
    async fetch(path, init = {}) {
      const headers = new Headers(init.headers);
      const token = await getToken();
      if (token) headers.set('authorization', `Bearer ${token}`);
      return fetch(url + path, { ...init, headers });
    },
    send(key, input = {}) {
      const { body } = input;
      const content =
        body === undefined || body instanceof FormData
          ? { body }
          : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
      return client.fetch(pathOf(key, input), { method: key.split(' ')[0], ...content });
    },
    async call<Key extends RouteKey>(key: Key, input?: RouteInput<Key>) {
      const response = await client.send(key, input as LooseInput);
      const text = await response.text();
      assert.ok(response.ok, `${key} answered ${response.status}: ${text}`);
      const { result }: Route = routes[key];
      const body: unknown = result && JSON.parse(text);
      assert.deepEqual(body, result?.parse(body));
      return body as RouteOutput<Key>;
    },
    async refused(key, input) {
      const response = await client.send(key, input);
      const text = await response.text();
      assert.ok(!response.ok, `${key} was not refused: ${text}`);
      return { status: response.status, ...(JSON.parse(text) as ErrorBody).error };
    },
    async connect() {
      const auth = { token: await getToken() };
      const socket = io(url, {
        path: '/api/socket',
        transports: ['websocket'],
        auth,
        reconnection: false,
        forceNew: true,
      });
      return new Promise((resolve, reject) =>
        socket.once('connect', () => resolve(socket)).once('connect_error', reject),
      );
    },
  };
  return client;
}

/** The next event of this name that passes the test. */
export function nextEvent<Payload>(
  socket: Socket,
  event: string,
  matches: (payload: Payload) => boolean = () => true,
): Promise<Payload> {
  return new Promise((resolve) => {
    socket.on(event, function listener(payload: Payload) {
      if (!matches(payload)) return;
      socket.off(event, listener);
      resolve(payload);
    });
  });
}
