import type { Message } from '@art-jobs/contract/chat/messages';
import { applyEvent } from '@art-jobs/contract/chat/rules';
import { limits } from '@art-jobs/contract/limits';
import { createStore } from 'zustand/vanilla';
import type { Request, Times } from './ports';
import { isPassing, retryDelay, Timers } from './timers';

export const HISTORY_PAGE = 50;
/** Further behind than this, the thread starts again from the newest page. */
const LONGEST_CATCH_UP = 300;

export interface ThreadState {
  /** A run without gaps, in rising `seq`. */
  messages: readonly Message[];
  isLoadingOlder: boolean;
  /** Why the last request for messages failed. */
  error?: unknown;
}

export interface ThreadOptions {
  request: Request;
  times: Times;
  /** Gets the messages that were added at the end. */
  onAppended(messages: readonly Message[]): void;
}

/** Changes each event's target, where the run holds it. */
function applyEvents(run: Message[], events: readonly Message[]): Message[] {
  const firstSeq = run[0]?.seq ?? 0;
  for (const event of events) {
    if (event.type !== 'event') continue;
    const index = event.meta.targetSeq - firstSeq;
    const target = run[index];
    if (target) run[index] = applyEvent(target, event.meta);
  }
  return run;
}

/** One conversation's latest messages. They may arrive in any order and any number of times. */
export class Thread {
  readonly store = createStore<ThreadState>(() => ({ messages: [], isLoadingOlder: false }));
  /** Messages that came before their turn. */
  private readonly early = new Map<number, Message>();
  private readonly timers = new Timers();
  private expectedSeq = 0;
  private isCatchingUp = false;
  private failures = 0;

  constructor(
    private readonly id: string,
    messages: readonly Message[],
    private readonly options: ThreadOptions,
  ) {
    this.store.setState({ messages });
  }

  get messages(): readonly Message[] {
    return this.store.getState().messages;
  }

  get lastSeq(): number {
    return this.messages.at(-1)?.seq ?? 0;
  }

  get hasOlder(): boolean {
    return (this.messages[0]?.seq ?? 1) > 1;
  }

  receive(arrived: readonly Message[]): void {
    for (const message of arrived) {
      if (message.seq > this.lastSeq) this.early.set(message.seq, message);
    }
    // An empty thread starts wherever its first message does.
    this.appendFrom(this.messages.length > 0 ? this.lastSeq + 1 : (arrived[0]?.seq ?? 1));
    this.expect(arrived.at(-1)?.seq ?? 0, this.options.times.gapMs);
  }

  /** The conversation has reached `seq`: fetches what is still missing after the delay. */
  expect(seq: number, delayMs = 0): void {
    this.expectedSeq = Math.max(this.expectedSeq, seq);
    if (this.lastSeq >= this.expectedSeq) return;
    if (delayMs === 0) void this.catchUp();
    else this.timers.startUnlessRunning('catchUp', delayMs, () => this.catchUp());
  }

  async loadOlder(): Promise<void> {
    if (!this.hasOlder || this.store.getState().isLoadingOlder) return;
    const beforeSeq = this.messages[0]?.seq;
    this.store.setState({ isLoadingOlder: true, error: undefined });
    try {
      const older = await this.fetch({ beforeSeq, limit: HISTORY_PAGE });
      const { messages } = this;
      if (messages[0]?.seq !== beforeSeq) return;
      // An event may have arrived while the page was on its way.
      this.store.setState({ messages: [...applyEvents(older, messages), ...messages] });
    } catch (error) {
      this.store.setState({ error });
    } finally {
      this.store.setState({ isLoadingOlder: false });
    }
  }

  keepLast(count: number): void {
    if (this.messages.length > count)
      this.store.setState({ messages: this.messages.slice(-count) });
  }

  stop(): void {
    this.timers.stop();
  }

  private appendFrom(seq: number, kept = this.messages): void {
    const added: Message[] = [];
    for (let next = this.early.get(seq); next; next = this.early.get(next.seq + 1))
      added.push(next);
    const lastSeq = added.at(-1)?.seq;
    if (lastSeq === undefined) return;
    for (const held of this.early.keys()) if (held <= lastSeq) this.early.delete(held);
    this.store.setState({ messages: applyEvents([...kept, ...added], added) });
    this.options.onAppended(added);
  }

  private async catchUp(): Promise<void> {
    if (this.isCatchingUp) return;
    this.isCatchingUp = true;
    try {
      while (this.lastSeq < this.expectedSeq) {
        const { lastSeq } = this;
        await this.fetchMissing();
        if (this.lastSeq === lastSeq) break;
      }
      this.failures = 0;
      if (this.store.getState().error) this.store.setState({ error: undefined });
    } catch (error) {
      this.store.setState({ error });
      if (isPassing(error)) this.expect(0, retryDelay(this.failures++, this.options.times));
    } finally {
      this.isCatchingUp = false;
    }
  }

  private async fetchMissing(): Promise<void> {
    if (this.messages.length > 0 && this.expectedSeq - this.lastSeq <= LONGEST_CATCH_UP) {
      return this.receive(await this.fetch({ afterSeq: this.lastSeq, limit: limits.pageSize.max }));
    }
    const newest = await this.fetch({ limit: HISTORY_PAGE });
    const firstSeq = newest[0]?.seq ?? 0;
    if (firstSeq <= this.lastSeq + 1) return this.receive(newest);
    for (const message of newest) this.early.set(message.seq, message);
    this.appendFrom(firstSeq, []);
  }

  private async fetch(query: {
    afterSeq?: number;
    beforeSeq?: number;
    limit: number;
  }): Promise<Message[]> {
    const input = { params: { id: this.id }, query };
    return (await this.options.request('GET /conversations/:id/messages', input)).items;
  }
}
