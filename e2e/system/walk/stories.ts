import { routeTable, type RouteEntry } from '@art-jobs/server/platform/http/routeTable';
import { startTestServer, type TestServer } from '@art-jobs/server/testing/testServer';
import { vi } from 'vitest';
import { castOf } from '../../../bench/api/cast';
import { seedInstall } from '../../../bench/api/seed';

const stories = Object.values(
  import.meta.glob('../../../bench/api/stories/*.ts', { eager: true }),
).flatMap(Object.values);
const realFetch = fetch;

interface Call {
  route: RouteEntry;
  url: URL;
  method: string;
  token: string | null;
  body: RequestInit['body'];
}

interface Walk {
  server: TestServer;
  play(beforeCall: (call: Call) => unknown): Promise<void>;
}

export function send(
  url: URL,
  { method, token, body }: Pick<Call, 'method' | 'token' | 'body'>,
): Promise<Response> {
  const headers = {
    ...(token && { authorization: token }),
    ...(typeof body === 'string' && { 'content-type': 'application/json' }),
  };
  return realFetch(url, { method, headers, body });
}

function routeOf(method, { pathname }) {
  return routeTable.find((route) => {
    const pattern = route.path.replace(/:\w+/g, '[^/]+').replace(/\*\w+/, '.+');
    return route.method === method.toLowerCase() && new RegExp(`^/api${pattern}$`).test(pathname);
  });
}

/** A small install on which the benchmark's stories, which make a valid call to every route, can be played. */
export async function startWalk(): Promise<Walk> {
  const codes = new Map();
  const server = await startTestServer({
    sms: { sendCode: async (phone, code) => void codes.set(phone.slice(-11), code) },
  });
  const regulars = await seedInstall(server.context, 0.1);
  const cast = await castOf({ ...server, fixtures: server, regulars, codes }, 0);

  /** Shows `beforeCall` each request just before it is made, while it is still valid. */
  async function play(beforeCall) {
    vi.stubGlobal('fetch', async (address, init) => {
      const [url, method] = [new URL(address), init.method ?? 'GET'];
      const route = routeOf(method, url);
      if (route)
        await beforeCall({
          route,
          url,
          method,
          token: init.headers.get('authorization'),
          body: init.body,
        });
      return realFetch(address, init);
    });
    try {
      for (const story of stories) await story(cast);
    } finally {
      vi.unstubAllGlobals();
    }
  }
  return { server, play };
}
