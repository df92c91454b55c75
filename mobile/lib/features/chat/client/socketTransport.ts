import { SOCKET_PATH } from '@art-jobs/contract/chat/events';
import type { ErrorDetails } from '@art-jobs/contract/errors';
import { io } from 'socket.io-client';
import type { ChatTransport } from './ports';

export function socketTransport(origin: string): ChatTransport {
  return (token, { opened, closed, events }) => {
    const socket = io(origin, {
      path: SOCKET_PATH,
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      forceNew: true,
    });
    socket.on('connect', opened);
    socket.on('disconnect', () => closed('lost'));
    socket.on('connect_error', ({ data }: Error & { data?: ErrorDetails }) =>
      closed(data?.code === 'unauthenticated' ? 'tokenRefused' : 'lost'),
    );
    for (const [name, listener] of Object.entries(events)) socket.on(name, listener);

    return {
      emit: (name, ...args) => void socket.emit(name, ...args),
      close: () => void socket.off().disconnect(),
    };
  };
}
