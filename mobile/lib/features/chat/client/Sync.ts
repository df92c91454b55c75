import type { RouteInput } from '@art-jobs/contract/api';
import type {
  Conversation,
  ConversationChange,
  ConversationStart,
} from '@art-jobs/contract/chat/schemas';
import type { Page } from '@art-jobs/contract/paging';
import { isApiError } from '@/lib/api/ApiError';
import type { Connection } from './Connection';
import type { Inbox } from './Inbox';
import type { Request, Times } from './ports';
import type { Threads } from './Threads';
import { isPassing, retryDelay, Timers } from './timers';

export type InboxSearch = NonNullable<RouteInput<'GET /conversations'>['query']>;

const FIRST_PAGE = 50;

interface Parts {
  request: Request;
  times: Times;
  connection: Connection;
  inbox: Inbox;
  threads: Threads;
}

/** Every request that returns conversations. Each reply also brings the held threads up to date. */
export class Sync {
  private readonly timers = new Timers();
  /** The refreshes in flight, and whether each has been asked for again since it began. */
  private refreshing = new Map<string, boolean>();
  private requests = 0;

  constructor(private readonly parts: Parts) {}

  list(query: InboxSearch): Promise<Page<Conversation>> {
    return this.take(this.parts.request('GET /conversations', { query }), (page) => page.items);
  }

  start(body: ConversationStart): Promise<Conversation> {
    return this.takeOne(this.parts.request('POST /conversations', { body }));
  }

  change(id: string, body: ConversationChange): Promise<Conversation> {
    return this.takeOne(this.parts.request('PATCH /conversations/:id', { params: { id }, body }));
  }

  async fetch(id: string): Promise<Conversation> {
    try {
      return await this.takeOne(this.parts.request('GET /conversations/:id', { params: { id } }));
    } catch (error) {
      if (isApiError(error) && error.status === 404) {
        this.parts.inbox.forget(id);
        this.parts.threads.forget(id);
      }
      throw error;
    }
  }

  refresh(id: string): void {
    this.inBackground(id, () => this.fetch(id));
  }

  /** For a change that may include a message whose own events were lost. */
  noteChange(id: string): void {
    // An unknown chat is left to the list, which omits one that was opened and never written in.
    if (this.parts.inbox.find(id)) this.refresh(id);
    else this.refreshFirstPage();
    this.refreshTotal();
  }

  /** Learns what was missed while there was no link. */
  catchUp(): void {
    // A request that hangs on the old network must not hold these up.
    this.refreshing = new Map();
    for (const id of this.parts.threads.watchedIds) this.refresh(id);
    this.refreshFirstPage();
    this.refreshTotal();
  }

  stop(): void {
    this.timers.stop();
  }

  private refreshFirstPage(): void {
    this.inBackground('inbox', () => this.list({ limit: FIRST_PAGE }));
  }

  private refreshTotal(): void {
    const { request, inbox } = this.parts;
    this.inBackground('total', async () => inbox.takeTotal(await request('GET /me/unread', {})));
  }

  /** A burst of calls makes two requests at most. */
  private inBackground(name: string, task: () => Promise<unknown>): void {
    const { refreshing } = this;
    if (refreshing.has(name)) return void refreshing.set(name, true);
    refreshing.set(name, false);
    void this.keepTrying(name, task).then(() => {
      const isAskedAgain = refreshing.get(name);
      refreshing.delete(name);
      if (isAskedAgain && this.parts.connection.isOnline) this.inBackground(name, task);
    });
  }

  /** Tries once, and again later while the link stays up. The next link catches up anyway. */
  private async keepTrying(
    name: string,
    task: () => Promise<unknown>,
    failures = 0,
  ): Promise<void> {
    const { connection, times } = this.parts;
    await task().catch((error: unknown) => {
      if (!isPassing(error) || !connection.isOnline) return;
      this.timers.start(name, retryDelay(failures, times), () =>
        this.keepTrying(name, task, failures + 1),
      );
    });
  }

  private takeOne(reply: Promise<Conversation>): Promise<Conversation> {
    return this.take(reply, (conversation) => [conversation]);
  }

  private async take<Reply>(
    pending: Promise<Reply>,
    conversationsOf: (reply: Reply) => Conversation[],
  ): Promise<Reply> {
    const requestNumber = ++this.requests;
    const reply = await pending;
    const conversations = conversationsOf(reply);
    this.parts.inbox.takeFetched(conversations, requestNumber);
    for (const { id, lastMessage, lastSeq } of conversations) {
      const thread = this.parts.threads.find(id);
      if (lastMessage) thread?.receive([lastMessage]);
      thread?.expect(lastSeq);
    }
    return reply;
  }
}
