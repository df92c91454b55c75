import { randomUUID } from 'node:crypto';
import { countsAsUnread } from '@art-jobs/contract/chat/rules';
import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { joinChat, openChat } from '../../testing/chatClient';
import { nextEvent } from '../../testing/testClient';
import { DAY } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';
import { createGroupCommit } from './groupCommit';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.context.log.level = 'silent';
});
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const numbers = (count, first = 1) => Array.from({ length: count }, (_, index) => first + index);
const bodies = async (chatter) => (await chatter.history()).slice(1).map(({ body }) => body);
const text = (body, extra = {}) => ({ type: 'text', body, clientId: randomUUID(), ...extra });

/** The next group commit loses its connection, before or after the database has stored it. */
function loseNextCommit(when) {
  const { pool } = server.context;
  const query = pool.query.bind(pool);
  const spy = vi.spyOn(pool, 'query').mockImplementation(async (statement, ...rest) => {
    if (!statement.name?.startsWith('append-messages')) return query(statement, ...rest);
    spy.mockRestore();
    if (when === 'after') await query(statement);
    throw new Error('Connection terminated unexpectedly');
  });
}

describe('a send', () => {
  test('is acknowledged to its socket and reaches every device of both sides', async () => {
    const { id, seeker, employer } = await openChat(server);
    const tablet = await joinChat(seeker, id);
    const ack = await seeker.say('您好');
    await Promise.all([seeker, tablet, employer].map((device) => device.settle()));

    const message = {
      ...ack,
      conversationId: id,
      senderId: seeker.id,
      type: 'text',
      body: '您好',
      meta: {},
    };
    expect(ack.seq).toBe(2);
    expect((await employer.history()).at(-1)).toEqual(message);
    for (const device of [seeker, tablet, employer])
      expect(device.heard('message.new')).toEqual([message]);
    expect(tablet.heard('message.ack')).toEqual([]);
    expect(employer.heard('unread.count')).toMatchObject([
      { conversationId: id, count: 2, total: 2 },
    ]);
    expect(seeker.heard('unread.count')).toEqual([]);
  });

  test('keeps its text as typed, without control characters', async () => {
    const { seeker } = await openChat(server);
    const kept = [
      '  两行\n\t第二行 ',
      '👩‍🎨 ＡＢＣ１２３',
      `</script>'; -- "\\u0000"`,
      '🎹'.repeat(2000),
    ];
    for (const body of [...kept, 'a\u0000b', 'half\ud83c']) await seeker.say(body);
    expect(await bodies(seeker)).toEqual([...kept, 'ab', 'half']);
  });

  test.each([
    ['body', { type: 'text' }],
    ['body', { type: 'text', body: ' \n' }],
    ['body', { type: 'text', body: '字'.repeat(2001) }],
    ['body', { type: 'text', body: 7 }],
    ['type', { type: 'event', meta: { kind: 'accepted' } }],
    ['type', { body: 'hello' }],
    ['clientId', { type: 'text', body: 'hello', clientId: 'one' }],
    ['conversationId', { type: 'text', body: 'hello', conversationId: 5 }],
    ['meta', { type: 'image' }],
    ['meta.mediaPath', { type: 'image', meta: { mediaPath: '../secret' } }],
    ['meta.at', { type: 'invite', meta: { at: 'tomorrow', place: 'A' } }],
  ])('with a bad %s is refused by name, and stores nothing', async (field, send) => {
    const { seeker } = await openChat(server);
    const error = await seeker.failToSay(send);
    expect(error).toMatchObject({ code: 'invalid', message: expect.stringContaining(field) });
    expect(error.retryAfterMs).toBeUndefined();
    expect((await seeker.say('next')).seq).toBe(2);
  });

  test('events without a readable payload get an error and leave the socket working', async () => {
    const { seeker } = await openChat(server);
    for (const event of ['message.send', 'read', 'typing']) {
      for (const payload of [[], [null], ['text'], [[1]], [{}]]) {
        seeker.socket.emit(event, ...payload);
        expect(await nextEvent(seeker.socket, 'message.error')).toMatchObject({
          clientId: null,
          code: 'invalid',
        });
      }
    }
    seeker.socket.emit('probe', 'no callback');
    await seeker.say('still here');
  });
});

describe('a repeat', () => {
  test('gets the first ack again, a month later and after the chat was closed', async () => {
    const { id, seeker, employer } = await openChat(server);
    const send = text('once');
    const ack = await seeker.say(send);
    server.clock.advance(30 * DAY);
    await employer.call('PATCH /conversations/:id', { params: { id }, body: { closed: true } });

    expect(await seeker.say({ ...send, body: 'changed' })).toEqual(ack);
    expect(await bodies(employer)).toEqual(['once']);
    expect(employer.heard('message.new')).toHaveLength(1);
    expect((await employer.conversation()).unread).toBe(2);
  });

  test('that meets its original in one commit is stored once', async () => {
    const { id, seeker } = await openChat(server);
    const draft = (clientId, body) => ({
      conversationId: id,
      senderId: seeker.id,
      clientId,
      type: 'text',
      body,
      meta: {},
    });
    const [a, b] = [draft(randomUUID(), 'a'), draft(randomUUID(), 'b')];
    const results = await createGroupCommit(server.context).submit([a, a, b, a]);
    expect(results.map(({ kind }) => kind)).toEqual(['stored', 'repeat', 'stored', 'repeat']);
    expect(results[3].ack.id).toBe(results[0].message.id);
    expect(await bodies(seeker)).toEqual(['a', 'b']);
  });

  test('is answered with the client id in the letter case it was sent in', async () => {
    const { seeker } = await openChat(server);
    const clientId = randomUUID().toUpperCase();
    expect(await seeker.say(text('a', { clientId }))).toMatchObject({ clientId, seq: 2 });
    expect(await seeker.say(text('a', { clientId }))).toMatchObject({ clientId, seq: 2 });
  });

  test('is per sender: the other side may use the same client id', async () => {
    const { seeker, employer } = await openChat(server);
    const send = text('same id');
    expect([(await seeker.say(send)).seq, (await employer.say(send)).seq]).toEqual([2, 3]);
  });
});

describe('order', () => {
  test('holds for texts and cards sent without waiting, from both sides at once', async () => {
    const { jobId, seeker, employer } = await openChat(server);
    const burst = (chatter) =>
      Promise.all(
        numbers(60).map((n) => chatter.say(n % 7 ? `${n}` : { type: 'job', meta: { jobId } })),
      );
    const acks = await Promise.all([burst(seeker), burst(employer)]);
    for (const own of acks) expect(own).toEqual(own.toSorted((a, b) => a.seq - b.seq));
    expect((await seeker.history()).map(({ seq }) => seq)).toEqual(numbers(121));
    await employer.settle();
    const counts = employer.heard('unread.count').toSorted((a, b) => a.version - b.version);
    expect(counts.map(({ count, total }) => [count, total])).toEqual(
      numbers(60, 2).map((n) => [n, n]),
    );
  });

  test('one bad message of a commit refuses only itself', async () => {
    const [open, closed] = [await openChat(server), await openChat(server)];
    await closed.employer.call('PATCH /conversations/:id', {
      params: { id: closed.id },
      body: { closed: true },
    });
    const draft = (body, { id, seeker } = open) => ({
      conversationId: id,
      senderId: seeker.id,
      clientId: randomUUID(),
      type: 'text',
      body,
      meta: {},
    });
    const results = await createGroupCommit(server.context).submit([
      draft('a'),
      draft('closed', closed),
      draft('b'),
      draft('the database rejects \u0000'),
      draft('outsider', { id: open.id, seeker: closed.seeker }),
      draft('c'),
    ]);
    expect(results.map((result) => result.error?.code ?? result.message.seq)).toEqual([
      2,
      'conversation_closed',
      3,
      'internal',
      'not_found',
      4,
    ]);
    expect(await bodies(open.seeker)).toEqual(['a', 'b', 'c']);
  });

  test('holds past the rate limit: nothing overtakes the send that must wait', async () => {
    const { seeker, employer } = await openChat(server);
    server.clock.freezeAt(server.clock.now());
    const sends = numbers(203).map((n) => text(`${n}`, { pipelined: true }));
    const answers = await Promise.all(sends.slice(0, 202).map(seeker.attempt));
    expect(answers.filter((answer) => 'seq' in answer)).toHaveLength(200);
    expect(answers[200]).toMatchObject({
      code: 'message_limit',
      message: 'Over the limit of 200 messages in 10 s',
      retryAfterMs: 10_000,
    });
    await employer.say('others carry on');

    server.clock.advance(10_000);
    expect(await seeker.failToSay(sends[202])).toMatchObject({
      code: 'message_limit',
      retryAfterMs: 1000,
    });
    await Promise.all(sends.slice(200).map(seeker.say));
    expect((await bodies(seeker)).filter(Number)).toEqual(numbers(203).map(String));
  });

  test('a client that gives a refused send up may go on after the wait', async () => {
    const { seeker } = await openChat(server);
    server.clock.freezeAt(server.clock.now());
    loseNextCommit('before');
    const { retryAfterMs } = await seeker.failToSay('given up');
    expect((await seeker.failToSay('too soon')).code).toBe('unavailable');
    server.clock.advance(retryAfterMs);
    await seeker.say('later');
    expect(await bodies(seeker)).toEqual(['later']);
  });

  test.each(['before', 'after'])(
    'holds when the connection is lost %s the commit',
    async (when) => {
      const { id, jobId, seeker, employer } = await openChat(server);
      const card = { type: 'job', meta: { jobId }, clientId: randomUUID() };
      const sends = [text('a'), text('b'), card, text('c')].map((send) => ({
        ...send,
        pipelined: true,
      }));
      loseNextCommit(when);
      for (const error of await Promise.all(sends.map(seeker.failToSay)))
        expect(error).toMatchObject({ code: 'unavailable', retryAfterMs: expect.any(Number) });

      await Promise.all(sends.map(seeker.say));
      expect(await bodies(employer)).toEqual(['a', 'b', '', 'c']);
      // Nobody was told of what the lost commit stored, so its repeat asks them to look.
      await employer.settle();
      expect(employer.heard('conversation.changed').at(0)).toEqual(
        when === 'after' ? { conversationId: id } : undefined,
      );
    },
  );
});

describe('unread counts', () => {
  test('follow a read position that only moves forward, on every device', async () => {
    const { id, seeker, employer } = await openChat(server);
    const other = await openChat(server, { employer });
    const tablet = await joinChat(employer, id);
    await seeker.say('2');
    await employer.say('3');
    await seeker.say('4');
    expect(await employer.conversation()).toMatchObject({
      unread: 3,
      unreadEmployer: 3,
      unreadSeeker: 1,
    });

    await employer.read(2);
    await employer.read(1);
    await Promise.all([tablet.settle(), seeker.settle()]);
    expect(tablet.heard('unread.count').at(-1)).toMatchObject({
      count: 1,
      total: 2,
      readSeq: 2,
      lastSeq: 4,
    });
    for (const device of [tablet, seeker])
      expect(device.heard('read')).toEqual([{ conversationId: id, userId: employer.id, seq: 2 }]);

    await employer.read(1e15);
    await seeker.say('5');
    expect(await employer.conversation()).toMatchObject({ unread: 1, readSeq: 4 });
    expect(await seeker.conversation()).toMatchObject({ unread: 1, peerReadSeq: 4 });
    await other.employer.read(1);
    expect((await employer.call('GET /me/unread')).total).toBe(1);
  });

  test('match a recount after any mix of simultaneous sends, reads and recalls', async () => {
    const first = await openChat(server);
    const chats = [
      first,
      await openChat(server, { employer: first.employer }),
      await openChat(server, { seeker: first.seeker }),
    ];
    const seats = chats.flatMap(({ seeker, employer }) => [seeker, employer]);
    const actions = {
      say: (seat) => seat.say('hello'),
      read: async (seat, back) =>
        seat.read(Math.max((await seat.conversation()).lastSeq - back, 0)),
      recall: async (seat) =>
        seat.call('POST /messages/:id/recall', { params: { id: (await seat.say('oops')).id } }),
    };
    const step = fc.tuple(
      fc.constantFrom(...Object.keys(actions)),
      fc.nat(seats.length - 1),
      fc.nat(6),
    );

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 25 }),
      async (steps) => {
        server.clock.advance(10_000);
        await Promise.all(steps.map(([action, seat, back]) => actions[action](seats[seat], back)));
        const totals = new Map();
        for (const seat of seats) {
          const { unread, readSeq } = await seat.conversation();
          const history = await seat.history();
          expect(history.map(({ seq }) => seq)).toEqual(numbers(history.length));
          const recount = history
            .slice(readSeq)
            .filter((one) => one.senderId !== seat.id && countsAsUnread(one));
          expect(unread).toBe(recount.length);
          totals.set(seat.id, (totals.get(seat.id) ?? 0) + unread);
        }
        for (const seat of seats) {
          const { total, version } = await seat.call('GET /me/unread');
          expect(total).toBe(totals.get(seat.id));
          await seat.settle();
          for (const told of seat.heard('unread.count').filter((one) => one.version === version))
            expect(told.total).toBe(total);
        }
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 8 });
  });
});

describe('history', () => {
  test('pages backwards from the end and forwards from a position, always in rising order', async () => {
    const { id, seeker } = await openChat(server);
    await Promise.all(numbers(44).map((n) => seeker.say(`${n}`)));
    const walk = async (query) => {
      const pages = [];
      for (let cursor; cursor !== null;) {
        const page = await seeker.call('GET /conversations/:id/messages', {
          params: { id },
          query: { ...query, cursor },
        });
        pages.push(page.items.map(({ seq }) => seq));
        cursor = page.nextCursor;
      }
      return pages;
    };
    expect(await walk({})).toEqual([numbers(20, 26), numbers(20, 6), numbers(5)]);
    expect(await walk({ afterSeq: 5 })).toEqual([numbers(20, 6), numbers(20, 26)]);
    expect(await walk({ beforeSeq: 4, limit: 2 })).toEqual([[2, 3], [1]]);
    expect(await walk({ afterSeq: 1, beforeSeq: 5, limit: 2 })).toEqual([[2, 3], [4]]);
    expect(await walk({ afterSeq: 9e15 })).toEqual([[]]);
    for (const query of [{ afterSeq: -1 }, { beforeSeq: 'x' }, { cursor: 'x' }, { limit: 101 }]) {
      const error = await seeker.refused('GET /conversations/:id/messages', {
        params: { id },
        query,
      });
      expect([error.status, Object.keys(error.fields)]).toEqual([400, Object.keys(query)]);
    }
  });
});
