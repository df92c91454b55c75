import {
  APPLICATION_CHANGED,
  type ApplicationChanged,
} from '@art-jobs/contract/applications/events';
import type { MessageAck } from '@art-jobs/contract/chat/events';
import type { Message } from '@art-jobs/contract/chat/messages';
import { Connection } from './Connection';
import { Inbox } from './Inbox';
import { withMessage, withPeerReadSeq, withReadSeq } from './knownConversation';
import { Outbox } from './Outbox';
import { defaultTimes, type ChatPorts, type IncomingEvents, type Times } from './ports';
import { Signal } from './Signal';
import { Sync } from './Sync';
import { Threads } from './Threads';
import { Timers } from './timers';
import { Typing } from './Typing';

/** One account's chat on one device. Screens draw the stores of its parts. */
export class ChatClient<File> {
  readonly connection: Connection;
  readonly inbox: Inbox;
  readonly threads: Threads;
  readonly outbox: Outbox<File>;
  readonly typing: Typing;
  readonly sync: Sync;

  /** A message of the other side's that has just been sent. */
  readonly incoming = new Signal<Message>();
  /** Messages that are new to this device, however they came. */
  readonly appended = new Signal<readonly Message[]>();
  readonly applicationChanged = new Signal<ApplicationChanged>();
  /** Events may have been missed, so whatever else shows chat data should fetch it again. */
  readonly outdated = new Signal();

  /** Resolves once the device's copy is in the stores. */
  readonly restored: Promise<unknown>;
  private readonly times: Times;
  private readonly timers = new Timers();

  /** Restores what the device holds, then connects. */
  constructor(private readonly ports: ChatPorts<File>) {
    const { request, storage } = ports;
    const times = { ...defaultTimes, ...ports.times };
    this.times = times;
    this.connection = new Connection({ ...ports, times, events: this.listeners() });
    this.inbox = new Inbox(storage, times);
    this.threads = new Threads(storage, {
      request,
      times,
      onAppended: (messages) => this.settle(messages),
    });
    this.outbox = new Outbox(ports, this.connection, times);
    this.typing = new Typing(this.connection);
    const { connection, inbox, threads, outbox } = this;
    this.sync = new Sync({ request, times, connection, inbox, threads });

    connection.state.subscribe((state) => state === 'online' && this.resume());
    this.restored = Promise.allSettled([inbox.restore(), threads.restore(), outbox.queue.reload()]);
    void this.restored.then(() => connection.checkNow());
  }

  /** For an open conversation: keeps its thread current until the returned function is called. */
  watch(id: string): () => void {
    const unwatch = this.threads.watch(id);
    const thread = this.threads.use(id);
    void this.restored.then(() => {
      const known = this.inbox.find(id);
      if (known?.lastMessage) thread.receive([known.lastMessage]);
      thread.expect(known?.lastSeq ?? 0);
    });
    return unwatch;
  }

  /** Counts as read at once. The server hears of it now, or with the next link. */
  markRead(conversationId: string, seq: number): void {
    if (seq <= (this.inbox.find(conversationId)?.readSeq ?? seq)) return;
    this.inbox.update(conversationId, (known) => withReadSeq(known, seq));
    this.reportRead(conversationId);
  }

  stop(): void {
    const { connection, inbox, threads, outbox, typing, sync, timers } = this;
    for (const part of [connection, inbox, threads, outbox, typing, sync, timers]) part.stop();
  }

  /** For the end of a session: of all that the device holds, only the outbox stays. */
  leave(): void {
    this.stop();
    this.inbox.removeCopy();
    this.threads.forgetAll();
  }

  private resume(): void {
    void this.outbox.resume();
    for (const { id } of this.inbox.all) this.reportRead(id);
    this.catchUp();
  }

  private catchUp(): void {
    this.sync.catchUp();
    this.outdated.raise();
  }

  private reportRead(conversationId: string): void {
    const known = this.inbox.find(conversationId);
    if (!known || known.readSeq <= known.counted.readSeq) return;
    this.connection.emit('read', { conversationId, seq: known.readSeq }, (stored) => {
      if (stored) return;
      this.timers.start(conversationId, this.times.ackMs, () => this.reportRead(conversationId));
    });
  }

  private listeners(): IncomingEvents {
    const { userId } = this.ports;
    return {
      'message.new': (message) => this.receive(message),
      'message.ack': (ack) => this.acknowledge(ack),
      'message.error': (error) => this.outbox.refuse(error),
      'unread.count': (report) => {
        this.inbox.takeCount(report);
        if (!this.inbox.find(report.conversationId)) this.sync.refresh(report.conversationId);
      },
      read: ({ conversationId, seq, userId: readerId }) => {
        const move = readerId === userId ? withReadSeq : withPeerReadSeq;
        if (!this.inbox.find(conversationId)) this.sync.refresh(conversationId);
        this.inbox.update(conversationId, (known) => move(known, seq));
      },
      typing: (notice) => notice.userId !== userId && this.typing.show(notice.conversationId),
      'conversation.changed': ({ conversationId }) =>
        conversationId ? this.sync.noteChange(conversationId) : this.catchUp(),
      [APPLICATION_CHANGED]: (change) => {
        for (const id of this.threads.watchedIds) {
          if (this.inbox.find(id)?.jobId === change.jobId) this.sync.refresh(id);
        }
        this.applicationChanged.raise(change);
      },
    };
  }

  private receive(message: Message): void {
    const { conversationId: id, senderId, seq, type } = message;
    const known = this.inbox.find(id);
    this.inbox.update(id, (each) => withMessage(each, message));
    const thread = this.threads.use(id);
    const isNew = seq > Math.max(thread.lastSeq, known?.lastMessage?.seq ?? 0);
    thread.receive([message]);
    if (!isNew) return;

    const isFirstAnswer = !known?.canExchangeContact && known?.lastMessage?.senderId !== senderId;
    if (isFirstAnswer || type === 'invite' || type === 'event') this.sync.refresh(id);
    if (senderId === this.ports.userId) return;
    this.typing.hide(id);
    this.incoming.raise(message);
  }

  private acknowledge({ clientId, seq }: MessageAck): void {
    const entry = this.outbox.queue.find(clientId);
    if (!entry) return;
    const thread = this.threads.find(entry.conversationId);
    if (!thread || thread.lastSeq >= seq) return this.outbox.remove(clientId);
    this.outbox.acknowledge(clientId, seq);
    thread.expect(seq, this.times.gapMs);
  }

  /** An own message that is in its thread needs no ack, and no stand-in in the outbox. */
  private settle(messages: readonly Message[]): void {
    const last = messages.at(-1);
    const own = messages.filter(({ senderId }) => senderId === this.ports.userId);
    const arrived = new Set(own.map(({ clientId }) => clientId));
    for (const { conversationId, clientId, seq = Infinity } of this.outbox.queue.entries) {
      const isPassed = conversationId === last?.conversationId && seq <= last.seq;
      if (isPassed || arrived.has(clientId)) this.outbox.remove(clientId);
    }
    this.appended.raise(messages);
  }
}
