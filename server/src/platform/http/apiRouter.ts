import { limits } from '@art-jobs/contract/limits';
import express, { type Request, type Response, type Router } from 'express';
import type { Handlers } from '../feature';
import type { Platform } from '../platform';
import { addressOf } from './address';
import { ApiError, parseInput } from './ApiError';
import { routeTable, type RouteEntry } from './routeTable';
import { createThrottle } from './throttle';
import { requireAccess, type Viewer } from './viewer';

export type Authenticate = (accessToken: string) => Promise<Viewer>;

type AnyHandler = (call: object) => unknown;

/** Every route passes here: identify, limit, authorise, parse, and only then the handler. */
export function createApiRouter(
  platform: Platform,
  handlers: Handlers,
  authenticate: Authenticate,
): Router {
  const perUser = createThrottle(platform, 'requests', limits.requestsPerUser);
  const perAddress = createThrottle(
    platform,
    'signed-out-requests',
    limits.signedOutRequestsPerAddress,
  );

  async function identify(route: RouteEntry, request: Request): Promise<Viewer | null> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = token && route.access !== 'anyone' ? await authenticate(token) : null;
    await (viewer ? perUser.take(viewer.userId) : perAddress.take(addressOf(request)));
    return viewer;
  }

  async function serve(
    route: RouteEntry,
    handler: AnyHandler,
    request: Request,
    response: Response,
  ): Promise<void> {
    const viewer = requireAccess(await identify(route, request), route.access);
    const result = await handler({
      viewer,
      params: parseInput(route.params, joinWildcards(request.params)),
      query: route.query && parseInput(route.query, withoutBlanks(request.query)),
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
    });
    if (route.produces) return;
    if (route.result) response.status(route.status).json(result);
    else response.status(route.status).end();
  }

  const router = express.Router();
  const readJson = express.json({ limit: limits.payloadBytes });
  router.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const route of routeTable) {
    const handler = handlers[route.key] as AnyHandler | undefined;
    if (!handler) continue;
    router[route.method](
      route.path,
      ...(route.body ? [readJson, requireJson] : []),
      (request, response) => serve(route, handler, request, response),
    );
  }
  router.use(() => {
    throw new ApiError('not_found');
  });
  return router;
}

/** Otherwise a `PATCH` in another format would change nothing and still answer 200. */
function requireJson(request: Request, _response: Response, next: () => void): void {
  if (request.is('json') === false && request.headers['content-length'] !== '0') {
    throw new ApiError('malformed_request', {
      detail: 'send the body as Content-Type: application/json',
    });
  }
  next();
}

function joinWildcards(params: Request['params']): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, [value].flat().join('/')]),
  );
}

/** `?city=` means no filter. */
function withoutBlanks(query: Request['query']): Request['query'] {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}
