import type { Message } from '@art-jobs/contract/chat/messages';
import { countsAsUnread } from '@art-jobs/contract/chat/rules';
import { isSameDay } from 'date-fns/isSameDay';
import type { OutgoingMessage } from './accountClient';

export type Delivery = 'waiting' | 'refused' | 'sent' | 'read';

export type RowSource = Message | OutgoingMessage;

export interface Row {
  /** The same before and after the ack, so that the bubble stays where it is. */
  key: string;
  source: RowSource;
  isMine: boolean;
  /** In milliseconds. */
  time: number;
  /** Only for the own messages. */
  delivery?: Delivery;
  /** The first of the whole conversation, which has its day above it. */
  isFirst: boolean;
  // Dividers hang under the earlier row, so that loading older ones changes no row in view.
  /** The time of the next row, if that starts a day. */
  nextDay?: number;
  precedesUnread: boolean;
  /** The last of a run of bubbles from one side has the tail, the time and the mark. */
  endsRun: boolean;
}

interface RowInput {
  messages: readonly Message[];
  outgoing: readonly OutgoingMessage[];
  userId: string;
  peerReadSeq: number;
  /** The own read position when the conversation was opened with something unread. */
  unreadAfter?: { readSeq: number; lastSeq: number };
}

const RUN_GAP_MS = 5 * 60_000;

export const isStored = (source: RowSource): source is Message => 'senderId' in source;

function isNotice(source: RowSource): boolean {
  return isStored(source) && (source.type === 'event' || (source.type === 'text' && !source.body));
}

function deliveryOf(source: RowSource, peerReadSeq: number): Delivery {
  if (source.seq !== undefined) return source.seq <= peerReadSeq ? 'read' : 'sent';
  return 'refusal' in source && source.refusal ? 'refused' : 'waiting';
}

/** The thread, then the outbox. A refused message stays at the time at which it was written. */
export function buildRows(input: RowInput): Row[] {
  const { messages, outgoing, userId, peerReadSeq, unreadAfter } = input;
  const toRow = (source: RowSource): Row => {
    const isMine = !isStored(source) || source.senderId === userId;
    return {
      source,
      isMine,
      key: isStored(source) && !isMine ? source.id : source.clientId,
      time: isStored(source) ? Date.parse(source.sentAt) : source.queuedAt,
      delivery: isMine ? deliveryOf(source, peerReadSeq) : undefined,
      isFirst: false,
      nextDay: undefined,
      precedesUnread: false,
      endsRun: true,
    };
  };

  // A recall or a rescheduling shows on its target, and needs no line of its own.
  const rows = messages.filter(countsAsUnread).map(toRow);
  const keys = new Set(rows.map(({ key }) => key));
  for (const row of outgoing.map(toRow).filter(({ key }) => !keys.has(key))) {
    const later = row.delivery === 'refused' ? rows.findIndex(({ time }) => time > row.time) : -1;
    rows.splice(later < 0 ? rows.length : later, 0, row);
  }

  const firstUnread =
    unreadAfter &&
    rows.find(
      ({ isMine, source: { seq = 0 } }) =>
        !isMine && seq > unreadAfter.readSeq && seq <= unreadAfter.lastSeq,
    );
  rows.forEach((row, index) => {
    const next = rows[index + 1];
    row.isFirst = index === 0 && (messages[0]?.seq ?? 1) === 1;
    if (!next) return;
    if (next.time > row.time && !isSameDay(row.time, next.time)) row.nextDay = next.time;
    row.precedesUnread = next === firstUnread;
    row.endsRun = !continuesRun(row, next);
  });
  return rows;
}

function continuesRun(previous: Row, row: Row): boolean {
  return (
    previous.isMine === row.isMine &&
    previous.delivery === row.delivery &&
    row.delivery !== 'waiting' &&
    row.delivery !== 'refused' &&
    row.time - previous.time < RUN_GAP_MS &&
    !previous.nextDay &&
    !previous.precedesUnread &&
    !isNotice(row.source)
  );
}

export function isSameRow(a: Row, b: Row): boolean {
  return (Object.keys(a) as (keyof Row)[]).every((name) => a[name] === b[name]);
}
