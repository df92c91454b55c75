import type { Message } from '@art-jobs/contract/chat/messages';
import type { ChatStorage } from './ports';
import { HISTORY_PAGE, Thread, type ThreadOptions } from './Thread';
import { Timers } from './timers';

const PREFIX = 'thread:';
const KEPT_THREADS = 20;
/** With the above, this bounds the device's copy at about 0.6 million characters. */
const STORED_LENGTH = 30_000;

/** The newest messages that fit the device's copy. */
function storedPart(messages: readonly Message[]): Message[] {
  let room = STORED_LENGTH;
  const fits = (message: Message): boolean => (room -= JSON.stringify(message).length) >= 0;
  return messages.slice(-HISTORY_PAGE).reverse().filter(fits).reverse();
}

/** The open threads and the most recent others, which are kept on the device for offline reading. */
export class Threads {
  /** Least recently used first. */
  private readonly held = new Map<string, Thread>();
  private readonly watchers = new Map<string, number>();
  private readonly timers = new Timers();

  constructor(
    private readonly storage: ChatStorage,
    private readonly options: ThreadOptions,
  ) {}

  get watchedIds(): string[] {
    return [...this.watchers.keys()];
  }

  async restore(): Promise<void> {
    const stored = Object.entries(await this.storage.entries<Message[]>(PREFIX));
    const lastTime = (messages: Message[]): string => messages.at(-1)?.sentAt ?? '';
    stored.sort(([, a], [, b]) => (lastTime(a) < lastTime(b) ? -1 : 1));
    for (const [id, messages] of stored) {
      // A screen that opened during start-up has an empty thread already.
      if (this.held.has(id)) this.held.get(id)?.receive(messages);
      else this.create(id, messages);
    }
  }

  find(id: string): Thread | undefined {
    return this.held.get(id);
  }

  use(id: string): Thread {
    const thread = this.held.get(id);
    if (!thread) return this.create(id, []);
    this.held.delete(id);
    this.held.set(id, thread);
    return thread;
  }

  /** Keeps the thread whole until the returned function is called. */
  watch(id: string): () => void {
    this.watchers.set(id, (this.watchers.get(id) ?? 0) + 1);
    return () => {
      const others = (this.watchers.get(id) ?? 1) - 1;
      if (others > 0) return void this.watchers.set(id, others);
      this.watchers.delete(id);
      this.held.get(id)?.keepLast(HISTORY_PAGE);
    };
  }

  forget(id: string): void {
    this.held.get(id)?.stop();
    this.held.delete(id);
    this.timers.cancel(id);
    this.storage.remove(PREFIX + id).catch(() => undefined);
  }

  forgetAll(): void {
    for (const id of [...this.held.keys()]) this.forget(id);
  }

  stop(): void {
    this.timers.stop();
    for (const thread of this.held.values()) thread.stop();
  }

  private create(id: string, messages: Message[]): Thread {
    const closed = [...this.held.keys()].filter((each) => !this.watchers.has(each));
    for (const old of closed.slice(0, 1 - KEPT_THREADS)) this.forget(old);

    const thread = new Thread(id, messages, this.options);
    thread.store.subscribe((state, previous) => {
      if (state.messages === previous.messages) return;
      this.timers.startUnlessRunning(id, this.options.times.saveMs, () => this.save(id));
    });
    this.held.set(id, thread);
    return thread;
  }

  private save(id: string): void {
    const thread = this.held.get(id);
    if (!thread) return;
    if (!this.watchers.has(id)) thread.keepLast(HISTORY_PAGE);
    // It is only a copy: without it the chat loads from the server.
    this.storage.set(PREFIX + id, storedPart(thread.messages)).catch(() => undefined);
  }
}
