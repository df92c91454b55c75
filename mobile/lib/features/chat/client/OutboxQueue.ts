import type { MessageSend } from '@art-jobs/contract/chat/messages';
import type { ErrorDetails } from '@art-jobs/contract/errors';
import { createStore } from 'zustand/vanilla';
import type { ChatStorage } from './ports';

type Unaddressed<Send = MessageSend> = Send extends MessageSend
  ? Omit<Send, 'conversationId' | 'clientId'>
  : never;

/** What the user sends. An image gets its `meta` once it is uploaded. */
export type Content<File> =
  | Exclude<Unaddressed, { type: 'image' }>
  | { type: 'image'; file: File; meta?: { mediaPath: string } };

export interface Outgoing<File> {
  conversationId: string;
  clientId: string;
  content: Content<File>;
  /** In milliseconds, and strictly rising, so it is also the order. */
  queuedAt: number;
  /** A final refusal. The message waits for the user and holds up nothing. */
  refusal?: ErrorDetails;
  /** Set by the ack. The entry stands in for the message until that has arrived. */
  seq?: number;
}

const PREFIX = 'outbox:';

/** The outbox's entries. Each has a storage key of its own, so tabs never overwrite each other. */
export class OutboxQueue<File> {
  readonly store = createStore<readonly Outgoing<File>[]>(() => []);
  /** Storage calls run in turn, so that a removal cannot overtake its write. */
  private lastCall: Promise<unknown> = Promise.resolve();
  private readonly unsaved = new Set<string>();

  constructor(private readonly storage: ChatStorage) {}

  get entries(): readonly Outgoing<File>[] {
    return this.store.getState();
  }

  find(clientId: string | null): Outgoing<File> | undefined {
    return this.entries.find((entry) => entry.clientId === clientId);
  }

  /** Takes over what an earlier run or another tab has queued, and drops what a tab has settled. */
  async reload(): Promise<void> {
    const before = new Set(this.entries.map(({ clientId }) => clientId));
    const stored = await this.inTurn(() => this.storage.entries<Outgoing<File>>(PREFIX));
    const kept = this.entries.filter(
      ({ clientId, seq }) =>
        clientId in stored ||
        !before.has(clientId) ||
        this.unsaved.has(clientId) ||
        seq !== undefined,
    );
    const added = Object.values(stored).filter(
      ({ clientId }) => !before.has(clientId) && !this.find(clientId),
    );
    this.show([...kept, ...added]);
  }

  /** Adds the entry, or moves it, to the end. Resolves once it would survive a restart. */
  append(entry: Omit<Outgoing<File>, 'queuedAt'>): Promise<void> {
    const queuedAt = Math.max(Date.now(), (this.entries.at(-1)?.queuedAt ?? 0) + 1);
    return this.put({ ...entry, queuedAt });
  }

  async put(entry: Outgoing<File>): Promise<void> {
    const { clientId } = entry;
    const key = PREFIX + clientId;
    const saved = this.inTurn(() =>
      entry.seq === undefined ? this.storage.set(key, entry) : this.storage.remove(key),
    );
    this.show([...this.without(clientId), entry]);
    // On a full disk the message still goes out from memory.
    await saved.catch(() => this.unsaved.add(clientId));
  }

  remove(clientId: string): void {
    this.unsaved.delete(clientId);
    // An entry that stays behind is sent again, and the server drops the repeat.
    this.inTurn(() => this.storage.remove(PREFIX + clientId)).catch(() => undefined);
    this.show(this.without(clientId));
  }

  private without(clientId: string): Outgoing<File>[] {
    return this.entries.filter((entry) => entry.clientId !== clientId);
  }

  private show(entries: Outgoing<File>[]): void {
    entries.sort((a, b) => a.queuedAt - b.queuedAt);
    this.store.setState(entries, true);
  }

  private inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = this.lastCall.then(call);
    this.lastCall = result.catch(() => undefined);
    return result;
  }
}
