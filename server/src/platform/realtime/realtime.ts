import type { Server as HttpServer } from 'node:http';
import { limits } from '@art-jobs/contract/limits';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Authenticate } from '../http/apiRouter';
import { ApiError } from '../http/ApiError';
import { toApiError } from '../http/errorHandler';
import type { Platform } from '../platform';
import { startRelay, type GapListener } from './relay';

export interface SocketIdentity {
  userId: string;
  sessionId: string;
}

export type UserSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  SocketIdentity
>;

export interface Realtime {
  /** Its sockets are signed in, and each is in the room named by its user's id. */
  io: Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketIdentity>;
  /** Closes these sessions' sockets in every process. */
  endSessions(sessionIds: string[]): void;
  /** Called while events between processes may be getting lost, and once more afterwards. */
  onRelayGap(listener: GapListener): void;
  close(): Promise<void>;
}

export function createRealtime(
  platform: Platform,
  httpServer: HttpServer,
  authenticate: Authenticate,
): Realtime {
  const io: Realtime['io'] = new Server(httpServer, {
    path: '/api/socket',
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: limits.payloadBytes,
  });
  const relay = platform.redis && startRelay(platform, platform.redis, io);

  io.use(async (socket, next) => {
    try {
      const token: unknown = socket.handshake.auth.token;
      if (typeof token !== 'string') throw new ApiError('unauthenticated');
      const { userId, sessionId } = await authenticate(token);
      socket.data = { userId, sessionId };
      next();
    } catch (error) {
      const refusal = toApiError(error, platform.log);
      next(Object.assign(new Error(refusal.message), { data: refusal.details }));
    }
  });
  io.on('connection', (socket) => {
    void socket.join([socket.data.userId, socket.data.sessionId]);
    // A session that ended during the handshake had no socket in its room to close.
    authenticate(socket.handshake.auth.token).catch((error: unknown) => {
      if (toApiError(error, platform.log).code === 'unauthenticated') socket.conn.close();
    });
  });

  return {
    io,
    endSessions(sessionIds) {
      // An empty list of rooms would mean every socket.
      if (sessionIds.length === 0) return;
      io.local.in(sessionIds).disconnectSockets(true);
      if (relay) io.in(sessionIds).disconnectSockets(true);
    },
    onRelayGap: (listener) => relay?.onGap(listener),
    async close() {
      await io.close();
      relay?.close();
    },
  };
}
