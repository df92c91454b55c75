import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import express from 'express';
import { createAuthenticator } from './features/accounts/authenticate';
import { createFeatures } from './features/features';
import type { Context, Handlers } from './platform/feature';
import { createApiRouter } from './platform/http/apiRouter';
import { createErrorHandler } from './platform/http/errorHandler';
import { createHttpServer } from './platform/http/httpServer';
import { logRequests } from './platform/http/requestLog';
import type { Platform } from './platform/platform';
import { createRealtime } from './platform/realtime/realtime';
import { securityHeaders } from './platform/securityHeaders';
import { startTasks, type Task } from './platform/tasks';
import { serveWebApp } from './platform/webApp';

export interface App {
  context: Context;
  httpServer: Server;
  handlers: Handlers;
  tasks: Task[];
  /** Starts serving and the background tasks. Resolves with the base URL. */
  listen(): Promise<string>;
  /** Lets requests in flight finish. The platform stays open. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 10_000;
/** Lets thousands of clients reconnect at once; the kernel may cap it lower. */
const LISTEN_BACKLOG = 8192;

export async function createApp(platform: Platform): Promise<App> {
  const { config, log } = platform;
  const web = express();
  const httpServer = createHttpServer(web);
  const authenticate = createAuthenticator(platform);
  const context: Context = {
    ...platform,
    realtime: createRealtime(platform, httpServer, authenticate),
  };
  const features = createFeatures(context);
  const handlers: Handlers = Object.assign({}, ...features.map((feature) => feature.handlers));
  const tasks = features.flatMap((feature) => feature.tasks ?? []);

  web.disable('x-powered-by').disable('etag').set('trust proxy', config.trustProxy);
  web.use(logRequests(log), securityHeaders(config));
  web.use('/api', createApiRouter(platform, handlers, authenticate));
  for (const { pages } of features) if (pages) web.use(pages);
  if (config.webDir) web.use(serveWebApp(config.webDir));
  web.use(createErrorHandler(log));

  let runningTasks: ReturnType<typeof startTasks> | undefined;
  return {
    context,
    httpServer,
    handlers,
    tasks,
    async listen() {
      httpServer.listen({ port: config.port, host: config.host, backlog: LISTEN_BACKLOG });
      await once(httpServer, 'listening');
      runningTasks = startTasks(platform, tasks);
      const { port } = httpServer.address() as AddressInfo;
      return `http://${isIPv6(config.host) ? `[${config.host}]` : config.host}:${port}`;
    },
    async close() {
      // A kept-alive connection turns idle only after its request ends, which `close` does not watch for.
      const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([context.realtime.close(), runningTasks?.stop()]);
      clearInterval(sweep);
      clearTimeout(cutOff);
      await Promise.all(features.map((feature) => feature.close?.()));
    },
  };
}
