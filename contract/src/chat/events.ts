import type { ErrorDetails } from '../errors';
import type { Message, MessageSend, ReadMark } from './messages';
import type { UnreadTotal } from './schemas';

export const SOCKET_PATH = '/api/socket';

export type MessageAck = Pick<Message, 'clientId' | 'id' | 'sentAt' | 'seq'>;

export interface MessageError extends ErrorDetails {
  /** Null when the refused event had none. */
  clientId: string | null;
  /** Present when the same send should be repeated after this long. Any other refusal is final. */
  retryAfterMs?: number;
}

export interface ReadNotice extends ReadMark {
  userId: string;
}

export interface UnreadCount extends UnreadTotal {
  conversationId: string;
  count: number;
  /** The position that `count` was true for. */
  lastSeq: number;
  readSeq: number;
}

export interface ClientEvents {
  /** Set `pipelined` while an earlier send is unanswered, so that this one can never overtake it. */
  'message.send'(send: MessageSend & { pipelined?: boolean }): void;
  /** `stored` is false when the mark should be sent again later. */
  read(mark: ReadMark, done?: (stored: boolean) => void): void;
  typing(notice: { conversationId: string }): void;
  /** Answered at once, to tell a live link from one that drops traffic silently. */
  probe(done: () => void): void;
}

export interface ServerEvents {
  'message.ack'(ack: MessageAck): void;
  'message.error'(error: MessageError): void;
  /** May repeat, and may come before the ack or out of order: `seq` decides. */
  'message.new'(message: Message): void;
  read(notice: ReadNotice): void;
  typing(notice: { conversationId: string; userId: string }): void;
  'unread.count'(unread: UnreadCount): void;
  /** Something other than its messages changed: fetch it again. Null means any conversation. */
  'conversation.changed'(change: { conversationId: string | null }): void;
}
