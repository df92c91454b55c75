import { randomUUID } from 'node:crypto';
import {
  SOCKET_PATH,
  type ClientEvents,
  type MessageAck,
  type ServerEvents,
} from '@art-jobs/contract/chat/events';
import { io, type Socket } from 'socket.io-client';

export type ChatSocket = Socket<ServerEvents, ClientEvents>;

export interface ChatDevice {
  socket: ChatSocket;
  /** The `clientId` of each message that arrived live. */
  received: Set<string>;
  disconnects(): number;
  /** Repeats the same `clientId` until it is acknowledged, as the app's outbox does. */
  send(conversationId: string, body: string): Promise<MessageAck>;
  close(): void;
}

const RESEND_MS = 1000;

/** Reconnects by itself, also after the server refused it for want of a database. */
export function connectDevice(url: string, token: () => Promise<string>): ChatDevice {
  const socket: ChatSocket = io(url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 300,
    reconnectionDelayMax: 2000,
    auth: (give) =>
      void token().then(
        (value) => give({ token: value }),
        () => give({}),
      ),
  });
  const received = new Set<string>();
  let [disconnects, isClosed] = [0, false];
  socket.on('message.new', ({ clientId }) => received.add(clientId));
  socket.on('disconnect', () => disconnects++);
  socket.on('connect_error', () => {
    if (!socket.active) setTimeout(() => isClosed || socket.connect(), RESEND_MS).unref();
  });

  return {
    socket,
    received,
    disconnects: () => disconnects,
    send: (conversationId, body) =>
      new Promise((resolve, reject) => {
        const clientId = randomUUID();
        const resend = setInterval(attempt, RESEND_MS);
        function attempt(): void {
          if (socket.connected)
            socket.emit('message.send', { conversationId, clientId, type: 'text', body });
          if (!isClosed) return;
          clearInterval(resend);
          reject(new Error('The device was closed'));
        }
        socket.on('message.ack', function onAck(ack) {
          if (ack.clientId !== clientId) return;
          clearInterval(resend);
          socket.off('message.ack', onAck);
          resolve(ack);
        });
        attempt();
      }),
    close() {
      isClosed = true;
      socket.close();
    },
  };
}
