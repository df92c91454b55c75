import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCleanups } from '../../platform/cleanups';
import { joinChat, openChat } from '../../testing/chatClient';
import { startRedis } from '../../testing/processes/services';
import { lacks } from '../../testing/requirements';
import { createScratchDatabase } from '../../testing/scratchDatabase';
import { createTestClient, nextEvent } from '../../testing/testClient';
import { startTestServer } from '../../testing/testServer';

// The embedded store is for one process.
const isSkipped = lacks('The chat tests on two servers', 'redis');

describe.skipIf(isSkipped)('two servers on one database', () => {
  const cleanups = createCleanups();
  let redis;
  let here;
  let there;

  beforeAll(async () => {
    redis = await startRedis();
    cleanups.add(redis.close);
    const { url, drop } = await createScratchDatabase(process.env.TEST_DATABASE_URL);
    cleanups.add(drop);
    const config = { database: { kind: 'server', url, poolSize: 4 }, redisUrl: redis.url };
    here = await startTestServer({ config });
    cleanups.add(here.close);
    there = await startTestServer({ config });
    cleanups.add(there.close);
  });
  afterAll(cleanups.run);

  async function joinThere(user, conversationId) {
    const { accessToken } = await user.newSession();
    return joinChat({ ...user, ...createTestClient(there.url, () => accessToken) }, conversationId);
  }

  test('the same sends and reads through both at once are stored once, in order and without gaps', async () => {
    const employer = await here.employer();
    const chats = await Promise.all([1, 2, 3].map(() => openChat(here, { employer })));
    const bodies = Array.from({ length: 25 }, (_, n) => `${n}`);
    async function sendTwice(chatter, conversationId) {
      const twin = await joinThere(chatter, conversationId);
      for (const body of bodies) {
        const send = { type: 'text', body, clientId: randomUUID() };
        const [first, second] = await Promise.all([
          chatter.say(send),
          twin.say(send),
          twin.read(Number(body)),
        ]);
        expect(second).toEqual(first);
      }
    }
    await Promise.all(
      chats.flatMap((chat) => [sendTwice(chat.seeker, chat.id), sendTwice(chat.employer, chat.id)]),
    );

    let total = 0;
    for (const chat of chats) {
      const history = await chat.employer.history();
      const hers = history.filter(({ senderId }) => senderId === chat.seeker.id);
      expect(history.map(({ seq }) => seq)).toEqual(Array.from({ length: 51 }, (_, n) => n + 1));
      expect(hers.map(({ body }) => body)).toEqual(['', ...bodies]);
      const { unread, readSeq } = await chat.employer.conversation();
      expect(unread).toBe(hers.filter(({ seq }) => seq > readSeq).length);
      total += unread;
    }
    expect((await employer.call('GET /me/unread')).total).toBe(total);
  });

  test('what is committed while Redis is down reaches a socket of the other server', async () => {
    const { id, seeker, employer } = await openChat(here);
    const remote = await joinThere(employer, id);
    const arrival = (name, matches) => nextEvent(remote.socket, name, matches);
    await Promise.all([arrival('message.new'), seeker.say('through Redis')]);

    await redis.stop();
    await Promise.all([
      arrival('message.new', ({ body }) => body === 'during the outage'),
      arrival('unread.count', ({ count, total }) => count === 3 && total === 3),
      seeker.say('during the outage'),
    ]);
    await Promise.all([
      arrival('read', ({ userId, seq }) => userId === seeker.id && seq === 3),
      seeker.read(3),
    ]);
    expect(remote.heard('message.new').filter(({ seq }) => seq === 3)).toHaveLength(1);

    await redis.start();
    await Promise.all([arrival('message.new', ({ seq }) => seq === 4), seeker.say('afterwards')]);
  });
});
