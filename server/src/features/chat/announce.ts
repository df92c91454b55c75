import type { ServerEvents } from '@art-jobs/contract/chat/events';
import type { Context } from '../../platform/feature';
import type { Stored } from './append';

export interface Audience {
  emit<Name extends keyof ServerEvents>(
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void;
}

type Announcer = Pick<Context, 'realtime'>;

/** Every device of these users, in every process. */
export function devicesOf({ realtime }: Announcer, ...userIds: [string, ...string[]]): Audience {
  return realtime.io.to(userIds);
}

export function announceMessage(context: Announcer, { message, peerId, unread }: Stored): void {
  devicesOf(context, message.senderId, peerId).emit('message.new', message);
  if (unread) devicesOf(context, peerId).emit('unread.count', unread);
}
