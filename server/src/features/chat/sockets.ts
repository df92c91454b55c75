import { messageSend, readMark, typingNotice } from '@art-jobs/contract/chat/messages';
import { limits } from '@art-jobs/contract/limits';
import type { Context } from '../../platform/feature';
import { parseInput } from '../../platform/http/ApiError';
import { toApiError } from '../../platform/http/errorHandler';
import { createThrottle } from '../../platform/http/throttle';
import type { UserSocket } from '../../platform/realtime/realtime';
import { peerOf, takeSeat } from './access';
import { devicesOf, type Audience } from './announce';
import { gatherWrites } from './gatherWrites';
import { createGroupCommit } from './groupCommit';
import { markRead } from './reading';
import { SendLane, type LaneServices } from './SendLane';

/** Any event may arrive with any arguments, or none. */
function reply(callback: unknown, ...answer: unknown[]): void {
  if (typeof callback === 'function') callback(...answer);
}

function fieldOf(payload: unknown, name: string): unknown {
  return (payload as Record<string, unknown> | null | undefined)?.[name];
}

export function serveChatSockets(context: Context): { close(): Promise<void> } {
  const services: LaneServices = {
    context,
    groupCommit: createGroupCommit(context),
    limiter: context.createRateLimiter({ name: 'messages', ...limits.messagesPerUser }),
  };
  const signals = createThrottle(context, 'chat-signals', limits.requestsPerUser);
  // Made at the first send, and the listeners are shared, so that an idle socket costs nothing here.
  const lanes = new WeakMap<UserSocket, SendLane>();

  function refuse(socket: Audience, error: unknown, clientId?: unknown): number {
    const refusal = toApiError(error, context.log);
    socket.emit('message.error', {
      clientId: typeof clientId === 'string' ? clientId : null,
      ...refusal.details,
    });
    return refusal.status;
  }

  function onSend(this: UserSocket, payload: unknown): void {
    try {
      const send = parseInput(messageSend, payload, 'message');
      if (!lanes.has(this)) lanes.set(this, new SendLane(services, this, this.data.userId));
      lanes.get(this)!.accept(send, fieldOf(payload, 'pipelined') === true);
    } catch (error) {
      refuse(this, error, fieldOf(payload, 'clientId'));
    }
  }

  async function onRead(this: UserSocket, payload: unknown, done: unknown): Promise<void> {
    try {
      const mark = parseInput(readMark, payload, 'read');
      await signals.take(this.data.userId);
      await markRead(context, this.data.userId, mark);
      reply(done, true);
    } catch (error) {
      const isFinal = refuse(this, error) < 429;
      reply(done, isFinal);
    }
  }

  async function onTyping(this: UserSocket, payload: unknown): Promise<void> {
    const { userId } = this.data;
    try {
      const { conversationId } = parseInput(typingNotice, payload, 'typing');
      await signals.take(userId);
      const seat = await takeSeat(context.db, userId, conversationId);
      if (!seat.refusal)
        devicesOf(context, peerOf(seat, userId)).emit('typing', { conversationId, userId });
    } catch (error) {
      refuse(this, error);
    }
  }

  const onProbe = (...given: unknown[]): void => reply(given.at(-1));

  context.realtime.io.on('connection', (socket) => {
    gatherWrites(socket.request.socket);
    socket
      .on('message.send', onSend)
      .on('read', onRead)
      .on('typing', onTyping)
      .on('probe', onProbe);
  });
  return services.groupCommit;
}
