import { randomUUID } from 'node:crypto';
import type { Message } from '@art-jobs/contract/chat/messages';
import { ApiError, unanswered } from '@/lib/api/ApiError';
import { accountStorage, eraseAccountStorage, openAccountStorage } from '@/lib/platform/storage';
import { employer, seeker } from '@/testing/accounts';
import {
  CONVERSATION_ID as ID,
  conversationFor,
  eventAbout,
  messageFrom,
  pageOfHistory,
} from '@/testing/chat';
import { ACK_DELAY_MS, chatSocket } from '@/testing/chatStandIn';
import { buildRows } from '../rows';
import { ChatClient } from './ChatClient';
import { unreadTotal } from './Inbox';
import { defaultTimes, type ChatPorts, type Request } from './ports';

const HOUR = 3_600_000;
const running: ChatClient<string>[] = [];
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const storedBodies = () => chatSocket().stored.map(({ body }) => body);
const heldBodies = (client: ChatClient<string>) =>
  client.threads.find(ID)?.messages.map(({ body }) => body);
const say = (client: ChatClient<string>, body: string, id = ID) =>
  client.outbox.add(id, { type: 'text', body });

/** Answers from what the stand-in has stored, with nothing read yet. */
const request = (async (route, input) => {
  const { network, stored } = chatSocket();
  if (network !== 'up') throw unanswered('offline');
  const unread = stored.filter(({ senderId }) => senderId !== seeker.id).length;
  const conversation = conversationFor(seeker, stored, { readSeq: 0, unread });
  if (route === 'GET /me/unread') return { total: unread, version: unread };
  if (route === 'GET /conversations') return { items: [conversation], nextCursor: null };
  if (route === 'GET /conversations/:id') return conversation;
  return pageOfHistory(stored, (input as { query: Record<string, unknown> }).query);
}) as Request;

async function launch(ports: Partial<ChatPorts<string>> = {}): Promise<ChatClient<string>> {
  const client = new ChatClient<string>({
    userId: seeker.id,
    transport: chatSocket().transport,
    request,
    tokens: { fresh: async () => 'token', renew: async () => 'renewed' },
    storage: accountStorage(seeker.id),
    files: { upload: async (file) => `${file}.jpg`, discard: jest.fn() },
    newId: randomUUID,
    ...ports,
  });
  running.push(client);
  client.watch(ID);
  await pass(0);
  return client;
}

/** The other side writes. No event is sent. */
function peerWrites(content: string | ((seq: number) => Message)): Message {
  const seq = ++chatSocket().lastSeq;
  const message = typeof content === 'string' ? messageFrom(employer, seq, content) : content(seq);
  chatSocket().stored.push(message);
  return message;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
  openAccountStorage(seeker.id);
  chatSocket().senderId = seeker.id;
});

afterEach(async () => {
  for (const client of running.splice(0)) client.stop();
  await eraseAccountStorage(seeker.id);
  jest.useRealTimers();
});

describe('the outbox', () => {
  test('a, b, c, d written offline survive a restart and arrive once each, in order', async () => {
    chatSocket().network = 'down';
    const before = await launch();
    for (const body of 'abcd') await say(before, body);
    before.stop();

    const after = await launch();
    expect(after.outbox.unsent).toHaveLength(4);
    chatSocket().network = 'up';
    await pass(5000);

    expect(chatSocket().sends).toHaveLength(4);
    expect(heldBodies(after)).toEqual(['a', 'b', 'c', 'd']);
    expect(after.outbox.queue.entries).toEqual([]);
    expect(await accountStorage(seeker.id).entries('outbox:')).toEqual({});
  });

  test('a send whose ack was lost is repeated an hour later under the same id', async () => {
    const before = await launch();
    await say(before, 'once');
    before.stop();
    await pass(HOUR);

    const after = await launch({ request: () => Promise.reject(unanswered('timeout')) });
    await pass(ACK_DELAY_MS);
    const [first, second] = chatSocket().sends;
    expect(second).toEqual(first);
    expect(storedBodies()).toEqual(['once']);
    expect(after.outbox.unsent).toEqual([]);
  });

  test('an own message that arrives before its ack is one bubble throughout', async () => {
    const client = await launch();
    const thread = client.threads.use(ID);
    const keys: string[][] = [];
    const record = () => {
      const input = { messages: thread.messages, outgoing: client.outbox.queue.entries };
      keys.push(buildRows({ ...input, userId: seeker.id, peerReadSeq: 0 }).map(({ key }) => key));
    };
    thread.store.subscribe(record);
    client.outbox.queue.store.subscribe(record);

    await say(client, 'hello');
    chatSocket().push('message.new', chatSocket().stored[0]!);
    await pass(ACK_DELAY_MS);

    expect(new Set(keys.map(String))).toEqual(new Set([chatSocket().sends[0]!.clientId]));
    expect(client.outbox.queue.entries).toEqual([]);
  });

  test('a refused message keeps its reason, holds up nothing, and can be sent again', async () => {
    const closed = { code: 'conversation_closed', message: 'Conversation closed' } as const;
    chatSocket().refusalOf = (send) => ('body' in send && send.body === 'bad' ? closed : undefined);
    const client = await launch();
    for (const body of ['a', 'bad', 'c']) await say(client, body);
    await pass(HOUR);
    expect(storedBodies()).toEqual(['a', 'c']);
    expect(chatSocket().sends).toHaveLength(3);
    expect(client.outbox.unsent).toMatchObject([{ refusal: closed }]);

    chatSocket().refusalOf = () => undefined;
    client.outbox.retry(client.outbox.unsent[0]!.clientId);
    await pass(ACK_DELAY_MS);
    expect(heldBodies(client)).toEqual(['a', 'c', 'bad']);
  });

  test('over the rate limit it waits as long as it is told, and keeps the order', async () => {
    const client = await launch();
    chatSocket().refusalOf = () => ({ code: 'message_limit', message: '', retryAfterMs: 3000 });
    for (const body of 'ab') await say(client, body);
    chatSocket().refusalOf = () => undefined;
    await pass(3000);
    expect(storedBodies()).toEqual([]);
    await pass(1000);
    expect(storedBodies()).toEqual(['a', 'b']);
  });

  test('two tabs keep each other’s messages, and either sends them all', async () => {
    chatSocket().network = 'down';
    const [one, two] = [await launch(), await launch()];
    for (const [tab, body] of [
      [one, 'a'],
      [two, 'b'],
      [one, 'c'],
    ] as const) {
      await say(tab, body);
      await pass(10);
    }
    one.stop();
    chatSocket().network = 'up';
    await pass(5000);
    expect(storedBodies()).toEqual(['a', 'b', 'c']);
  });

  test('an image keeps its place through a failed upload, and its copy goes once it is sent', async () => {
    const upload = jest
      .fn()
      .mockRejectedValueOnce(unanswered('offline'))
      .mockResolvedValue('a.jpg');
    const discard = jest.fn();
    const client = await launch({ files: { upload, discard } });
    await client.outbox.add(ID, { type: 'image', file: 'copy' });
    await say(client, 'after it');
    expect(discard).not.toHaveBeenCalled();
    await pass(5000);
    expect(chatSocket().sends).toMatchObject([
      { meta: { mediaPath: 'a.jpg' } },
      { body: 'after it' },
    ]);
    expect(discard.mock.calls).toEqual([['copy']]);
  });

  test('an image that the server refuses holds up nothing', async () => {
    const refusal = new ApiError(400, { code: 'file_broken', message: 'Unreadable' });
    const client = await launch({
      files: { upload: () => Promise.reject(refusal), discard: jest.fn() },
    });
    await client.outbox.add(ID, { type: 'image', file: 'copy' });
    await say(client, 'after it');
    await pass(1000);
    expect(storedBodies()).toEqual(['after it']);
    expect(client.outbox.unsent).toMatchObject([{ refusal: { code: 'file_broken' } }]);
  });

  test('on a full disk a message still goes out', async () => {
    chatSocket().network = 'down';
    const storage = { ...accountStorage(seeker.id), set: () => Promise.reject(new Error('Full')) };
    await say(await launch({ storage }), 'hello');
    chatSocket().network = 'up';
    await pass(5000);
    expect(storedBodies()).toEqual(['hello']);
  });
});

describe('the connection', () => {
  test('retries with delays that grow to 30 s and no further, and at once when asked', async () => {
    chatSocket().network = 'down';
    const times: number[] = [];
    const client = await launch({
      transport(...args) {
        times.push(Date.now());
        return chatSocket().transport(...args);
      },
    });
    await pass(HOUR / 6);
    const delays = times.slice(1).map((time, index) => time - times[index]!);
    expect(delays[0]).toBeLessThanOrEqual(500);
    expect(Math.min(...delays.slice(6))).toBeGreaterThanOrEqual(15_000);
    expect(Math.max(...delays)).toBeLessThanOrEqual(30_000);
    expect(new Set(delays.slice(6)).size).toBeGreaterThan(1);

    chatSocket().network = 'up';
    client.connection.checkNow();
    await pass(0);
    expect(client.connection.isOnline).toBe(true);
  });

  test('renews a token that the server refuses', async () => {
    chatSocket().acceptsToken = (token) => token === 'renewed';
    const client = await launch();
    await pass(500);
    expect(chatSocket().tokens).toEqual(['token', 'renewed']);
    expect(client.connection.isOnline).toBe(true);
  });

  test('notices silently dropped traffic, reconnects and resends', async () => {
    const client = await launch();
    chatSocket().network = 'silent';
    await say(client, 'are you there?');
    await pass(defaultTimes.ackMs + 1);
    chatSocket().network = 'up';
    await pass(defaultTimes.probeAnswerMs + ACK_DELAY_MS);
    expect(chatSocket().tokens).toHaveLength(2);
    expect(heldBodies(client)).toEqual(['are you there?']);
  });

  test('notices it while idle too, and sooner on a return to the foreground', async () => {
    const { probeEveryMs, probeAnswerMs } = defaultTimes;
    const client = await launch();
    await pass(HOUR);
    expect(chatSocket().tokens).toHaveLength(1);

    chatSocket().network = 'silent';
    await pass(probeEveryMs + probeAnswerMs);
    expect(client.connection.isOnline).toBe(false);

    chatSocket().network = 'up';
    client.connection.checkNow();
    await pass(0);
    chatSocket().network = 'silent';
    client.connection.checkNow();
    await pass(probeAnswerMs);
    expect(client.connection.isOnline).toBe(false);
  });
});

describe('threads and counts', () => {
  test('what was written while the socket was down appears unprompted, with its count', async () => {
    peerWrites('before');
    const client = await launch();
    chatSocket().goDown();
    for (const body of 'abc') peerWrites(body);
    chatSocket().network = 'up';
    await pass(500);
    expect(heldBodies(client)).toEqual(['before', 'a', 'b', 'c']);
    expect(client.inbox.find(ID)?.unread).toBe(4);
    expect(unreadTotal(client.inbox.store.getState())).toBe(4);
  });

  test('a gap is filled by seq, and repeats are dropped', async () => {
    peerWrites('a');
    const client = await launch();
    const [, c, d] = [...'bcd'].map(peerWrites);
    for (const message of [d!, c!, d!]) chatSocket().push('message.new', message);
    expect(heldBodies(client)).toEqual(['a']);
    await pass(defaultTimes.gapMs);
    expect(heldBodies(client)).toEqual(['a', 'b', 'c', 'd']);
  });

  test('far behind, a thread starts again from the newest page', async () => {
    peerWrites('old');
    const client = await launch();
    for (let count = 0; count < 1000; count++) peerWrites('new');
    chatSocket().push('conversation.changed', { conversationId: null });
    await pass(0);
    const { messages } = client.threads.use(ID);
    expect([messages[0]?.seq, messages.length]).toEqual([952, 50]);
  });

  test('recent chats read offline, and a recall erases the text from the device', async () => {
    const secret = peerWrites('my secret');
    const first = await launch();
    await pass(defaultTimes.saveMs);
    first.stop();

    chatSocket().network = 'down';
    const second = await launch();
    expect(heldBodies(second)).toEqual(['my secret']);

    peerWrites((seq) => eventAbout(secret, 'recalled', employer, seq));
    chatSocket().network = 'up';
    await pass(2000);
    expect(second.threads.use(ID).messages[0]).toMatchObject({
      body: '',
      meta: { recalled: true },
    });
    expect(JSON.stringify(await accountStorage(seeker.id).entries(''))).not.toContain('my secret');
  });

  test('an ended session leaves the outbox on the device, and no chats', async () => {
    peerWrites('hello');
    const client = await launch();
    await pass(defaultTimes.saveMs);
    chatSocket().goDown();
    await say(client, 'unsent');
    client.leave();
    await pass(HOUR);
    const names = Object.keys(await accountStorage(seeker.id).entries(''));
    expect(names).toEqual([expect.stringMatching(/^outbox:/)]);
  });

  test('the device keeps a bounded copy, however much is said', async () => {
    await launch();
    for (let chat = 0; chat < 40; chat++) {
      const conversationId = randomUUID();
      for (let seq = 1; seq <= 60; seq++) {
        chatSocket().push(
          'message.new',
          messageFrom(employer, seq, { conversationId, body: '琴'.repeat(2000) }),
        );
      }
      await pass(defaultTimes.saveMs);
    }
    const copies = await accountStorage(seeker.id).entries<Message[]>('thread:');
    expect(Object.keys(copies)).toHaveLength(20);
    expect(JSON.stringify(copies).length).toBeLessThan(650_000);
    expect(Object.values(copies).map((messages) => messages.at(-1)?.seq)).toEqual(
      Array(20).fill(60),
    );
  });

  test('reading offline clears the count at once, and reaches the server later', async () => {
    for (const body of 'ab') peerWrites(body);
    const client = await launch();
    chatSocket().goDown();
    client.markRead(ID, 2);
    expect(unreadTotal(client.inbox.store.getState())).toBe(0);

    chatSocket().network = 'up';
    await pass(500);
    expect(chatSocket().payloadsOf('read')).toEqual([{ conversationId: ID, seq: 2 }]);
    expect(client.inbox.find(ID)?.unread).toBe(0);
  });

  test('a muted chat keeps its own count, and adds nothing to the total', async () => {
    for (const body of 'ab') peerWrites(body);
    const { inbox } = await launch();
    inbox.update(ID, (known) => ({ ...known, muted: true }));
    const report = { conversationId: ID, lastSeq: 3, readSeq: 0, count: 3 };
    chatSocket().push('unread.count', { ...report, total: 7, version: 9 });
    expect(inbox.find(ID)?.unread).toBe(3);
    expect(unreadTotal(inbox.store.getState())).toBe(4);
  });

  test('a late count never undoes a newer one', async () => {
    for (const body of 'ab') peerWrites(body);
    const client = await launch();
    const report = { conversationId: ID, lastSeq: 2 };
    chatSocket().push('unread.count', { ...report, readSeq: 2, count: 0, total: 0, version: 9 });
    chatSocket().push('unread.count', { ...report, readSeq: 1, count: 1, total: 1, version: 8 });
    expect(client.inbox.find(ID)?.unread).toBe(0);
    expect(unreadTotal(client.inbox.store.getState())).toBe(0);
  });
});
