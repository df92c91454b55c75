import type { UnreadCount } from '@art-jobs/contract/chat/events';
import type { Conversation, UnreadTotal } from '@art-jobs/contract/chat/schemas';
import { createStore } from 'zustand/vanilla';
import { inboxOrder, withCount, withFetched, type KnownConversation } from './knownConversation';
import type { ChatStorage, Times } from './ports';
import { Timers } from './timers';

const STORAGE_NAME = 'inbox';
const STORED_CONVERSATIONS = 100;

export interface InboxState {
  conversations: ReadonlyMap<string, KnownConversation>;
  /** The server's last word on all conversations, the ones unknown here included. */
  counted: UnreadTotal;
}

interface StoredInbox {
  conversations: KnownConversation[];
  total: number;
}

/** Less the muted chats, and what has been read here and not yet counted by the server. */
export function unreadTotal({ conversations, counted }: InboxState): number {
  let total = counted.total;
  for (const known of conversations.values()) {
    total -= known.counted.count - (known.muted ? 0 : known.unread);
  }
  return Math.max(0, total);
}

/** Every conversation that this device has heard of. The first hundred are kept for offline use. */
export class Inbox {
  readonly store = createStore<InboxState>(() => ({
    conversations: new Map(),
    counted: { total: 0, version: -1 },
  }));
  private readonly timers = new Timers();
  /** The number of the request that each record came from. */
  private readonly sources = new Map<string, number>();

  constructor(
    private readonly storage: ChatStorage,
    times: Times,
  ) {
    this.store.subscribe(() =>
      this.timers.startUnlessRunning('save', times.saveMs, () => this.save()),
    );
  }

  get all(): KnownConversation[] {
    return [...this.store.getState().conversations.values()];
  }

  find(id: string): KnownConversation | undefined {
    return this.store.getState().conversations.get(id);
  }

  async restore(): Promise<void> {
    const [stored] = Object.values(await this.storage.entries<StoredInbox>(STORAGE_NAME));
    if (!stored) return;
    this.put(stored.conversations.filter(({ id }) => !this.find(id)));
    this.takeTotal({ total: stored.total, version: -1 });
  }

  /** A slow reply never undoes that of a request made after it. */
  takeFetched(fetched: readonly Conversation[], requestNumber: number): void {
    const current = fetched.filter(({ id }) => (this.sources.get(id) ?? 0) < requestNumber);
    for (const { id } of current) this.sources.set(id, requestNumber);
    this.put(current.map((each) => withFetched(this.find(each.id), each)));
  }

  takeTotal({ total, version }: UnreadTotal): void {
    if (version < this.store.getState().counted.version) return;
    this.store.setState({ counted: { total, version } });
  }

  takeCount(report: UnreadCount): void {
    this.update(report.conversationId, (known) => withCount(known, report));
    this.takeTotal(report);
  }

  update(id: string, change: (known: KnownConversation) => KnownConversation): void {
    const known = this.find(id);
    const changed = known && change(known);
    if (changed && changed !== known) this.put([changed]);
  }

  forget(id: string): void {
    const conversations = new Map(this.store.getState().conversations);
    if (conversations.delete(id)) this.store.setState({ conversations });
  }

  removeCopy(): void {
    this.storage.remove(STORAGE_NAME).catch(() => undefined);
  }

  stop(): void {
    this.timers.stop();
  }

  private put(records: readonly KnownConversation[]): void {
    const conversations = new Map(this.store.getState().conversations);
    for (const record of records) conversations.set(record.id, record);
    this.store.setState({ conversations });
  }

  private save(): void {
    const stored: StoredInbox = {
      conversations: this.all.sort(inboxOrder).slice(0, STORED_CONVERSATIONS),
      total: this.store.getState().counted.total,
    };
    // It is only a copy: without it the inbox loads from the server.
    this.storage.set(STORAGE_NAME, stored).catch(() => undefined);
  }
}
