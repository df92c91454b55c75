import type { Session } from '@art-jobs/contract/accounts/schemas';
import type { MessageAck } from '@art-jobs/contract/chat/events';
import type { Message } from '@art-jobs/contract/chat/messages';
import { countsAsUnread } from '@art-jobs/contract/chat/rules';
import type { Cleanups } from '@art-jobs/server/platform/cleanups';
import { waitFor } from '@art-jobs/server/testing/processes/child';
import type { Settings } from '@art-jobs/server/testing/processes/serverProcess';
import { createScratchDatabase } from '@art-jobs/server/testing/scratchDatabase';
import type { TestClient } from '@art-jobs/server/testing/testClient';
import type { TestServer } from '@art-jobs/server/testing/testServer';
import { expect, test, vi } from 'vitest';
import { unreadTotal } from '@/lib/features/chat/client/Inbox';
import { embeddedInstall, startNode, withInstall } from '../faults/installs';
import { clientOf, times } from '../faults/people';
import { linkFaults, type Weather } from './chat/BadNetwork';
import { Device } from './chat/Device';
import { createDice, type Dice } from './chat/dice';
import { cleanupsAfterTest } from './cleanups';

// The seed fixes what is sent and which faults strike; how they interleave is up to the machine.
const MESSAGES = Number(process.env.CHAT_FAULT_MESSAGES ?? 1500);
const SEED = process.env.CHAT_FAULT_SEED ?? '1';
const PAIRS = Math.min(20, Math.max(3, Math.ceil(MESSAGES / 5000)));
const SERVER_KILLS = Math.max(2, Math.floor(MESSAGES / 10_000));
/** Each broken link stalls its device, so a long run spreads them out. */
const DISTURB_EVERY = Math.ceil(MESSAGES / 20_000);
const BACKLOG_PER_DEVICE = 8;
const SETTLING = { timeout: 60_000, interval: 100 };

/** On PostgreSQL where there is one, and otherwise on the embedded store. */
async function install(cleanups: Cleanups): Promise<Settings> {
  const settings = { ...(await embeddedInstall(cleanups)), LOG_LEVEL: 'warn' };
  if (!process.env.TEST_DATABASE_URL) return settings;
  const database = await createScratchDatabase(process.env.TEST_DATABASE_URL);
  cleanups.add(database.drop);
  return { ...settings, DATABASE_URL: database.url };
}

interface Person {
  /** One for each of two devices. */
  sessions: Session[];
  conversationIds: string[];
}

/** Each seeker talks to two employers, and so each employer to two seekers. */
async function seedPeople(server: TestServer): Promise<Person[]> {
  const people: Person[] = [];
  const join = async <User extends { newSession(): Promise<Session> }>(user: User) => {
    const person: Person = {
      sessions: await times(2, () => user.newSession()),
      conversationIds: [],
    };
    people.push(person);
    return { user, person };
  };
  const employers = await times(PAIRS, async () => {
    const employer = await join(await server.employer());
    return { ...employer, jobId: (await server.job(employer.user)).id };
  });
  await times(PAIRS, async (index) => {
    const seeker = await join(await server.seeker());
    for (const { jobId, person } of [employers[index]!, employers[(index + 1) % PAIRS]!]) {
      const { id } = await seeker.user.call('POST /conversations', { body: { jobId } });
      for (const side of [seeker.person, person]) side.conversationIds.push(id);
    }
  });
  return people;
}

/** What a user and her phone may do between two messages. */
async function disturb(device: Device, dice: Dice, tally: Weather['tally']): Promise<void> {
  const id = dice.pick(device.conversationIds);
  const held = device.client.threads.find(id)?.messages.at(-1);
  const [opens, leaves, reads, recalls, breaks, restarts] = [
    0.05, 0.05, 0.15, 0.01, 0.03, 0.01,
  ].map(dice.chance);
  const fault = dice.pick(linkFaults);

  if (opens) device.openChat(id);
  if (leaves) device.leaveChat(id);
  if (reads && held) device.client.markRead(id, held.seq);
  if (recalls && held) {
    device.network
      .request('POST /messages/:id/recall', { params: { id: held.id } })
      .catch(() => undefined);
  }
  if (breaks) device.network.strike(fault);
  if (restarts) {
    tally['app restarts'] = (tally['app restarts'] ?? 0) + 1;
    await device.restart();
  }
}

async function readHistory(client: TestClient, id: string): Promise<Message[]> {
  const history: Message[] = [];
  for (;;) {
    const query = { afterSeq: history.at(-1)?.seq ?? 0, limit: 100 };
    const { items } = await client.call('GET /conversations/:id/messages', {
      params: { id },
      query,
    });
    if (items.length === 0) return history;
    history.push(...items);
  }
}

test(
  `${MESSAGES} messages arrive once and in order on every device, through every fault`,
  { timeout: 200_000 + MESSAGES * 30 },
  async () => {
    const cleanups = cleanupsAfterTest();
    const settings = await install(cleanups);
    const people = await withInstall(settings, seedPeople);
    const node = await startNode(settings, cleanups);

    const acks: MessageAck[] = [];
    const weather: Weather = { isStormy: true, tally: {}, onAck: (ack) => acks.push(ack) };
    const devices = people.flatMap(({ sessions, conversationIds }, person) =>
      sessions.map((session, place) => {
        const dice = createDice(`${SEED} device ${person} ${place}`);
        return new Device(node.url, session, conversationIds, dice, weather);
      }),
    );
    cleanups.add(() => devices.forEach(({ client }) => client.stop()));
    const backlog = () => devices.reduce((sum, { client }) => sum + client.outbox.unsent.length, 0);

    const dice = createDice(SEED);
    const written = new Map<string, { sender: number; id: string; body: string }>();
    const killEvery = Math.ceil(MESSAGES / (SERVER_KILLS + 1));
    let serverIsUp = Promise.resolve();
    for (let count = 1; count <= MESSAGES; count++) {
      const sender = dice.below(devices.length);
      const device = devices[sender]!;
      const [id, body] = [dice.pick(device.conversationIds), `消息 ${count} 🎹`];
      const stored = device.client.outbox.add(id, { type: 'text', body });
      written.set(device.client.outbox.queue.entries.at(-1)!.clientId, { sender, id, body });
      await stored;
      if (count % DISTURB_EVERY === 0) await disturb(device, dice, weather.tally);
      if (count % killEvery === 0 && count < MESSAGES) {
        console.log(`Killing the server after ${count} messages`);
        await serverIsUp;
        serverIsUp = node.process().stop('SIGKILL').then(node.start);
        weather.tally['server kills'] = (weather.tally['server kills'] ?? 0) + 1;
      }
      await waitFor(
        'room in the outboxes',
        () => backlog() < devices.length * BACKLOG_PER_DEVICE,
        180_000,
      );
    }

    // From here nothing new breaks, and nothing helps: the clients must heal by themselves.
    await serverIsUp;
    weather.isStormy = false;
    await waitFor('empty outboxes', () => backlog() === 0);

    const histories = new Map<string, Message[]>();
    const readers = people.map(({ sessions }) => clientOf(node, sessions[0]));
    for (const [index, { conversationIds }] of people.entries()) {
      for (const id of conversationIds.filter((each) => !histories.has(each))) {
        histories.set(id, await readHistory(readers[index]!, id));
      }
    }

    const texts = [...histories.values()].flat().filter(({ type }) => type === 'text');
    const stored = new Map(texts.map((message) => [message.clientId, message]));
    expect(stored.size, 'no message is stored twice').toBe(texts.length);
    const lastSeqs = new Map<string, number>();
    for (const [clientId, { sender, id, body }] of written) {
      const message = stored.get(clientId);
      const isRecalled = message && 'recalled' in message.meta;
      expect(message).toMatchObject({ conversationId: id, body: isRecalled ? '' : body });
      expect(message!.seq, 'in the order written').toBeGreaterThan(
        lastSeqs.get(`${sender} ${id}`) ?? 0,
      );
      lastSeqs.set(`${sender} ${id}`, message!.seq);
    }
    for (const ack of acks) expect(stored.get(ack.clientId)).toMatchObject(ack);

    for (const [index, device] of devices.entries()) {
      const { client, userId, conversationIds } = device;
      await vi.waitFor(async () => {
        const { items } = await readers[Math.floor(index / 2)]!.call('GET /conversations');
        const recounts = items.map(({ id, readSeq, peerReadSeq, unread }) => {
          const history = histories.get(id)!;
          const recount = history
            .slice(readSeq)
            .filter((each) => each.senderId !== userId && countsAsUnread(each)).length;
          expect(unread).toBe(recount);
          expect(client.inbox.find(id)).toMatchObject({
            unread: recount,
            readSeq,
            peerReadSeq,
            lastSeq: history.length,
          });
          return recount;
        });
        expect(unreadTotal(client.inbox.store.getState())).toBe(
          recounts.reduce((sum, count) => sum + count),
        );
        expect(client.outbox.queue.entries).toEqual([]);
      }, SETTLING);

      for (const id of conversationIds) {
        const history = histories.get(id)!;
        await vi.waitFor(
          () => expect(client.threads.find(id)?.lastSeq ?? history.length).toBe(history.length),
          SETTLING,
        );
        device.openChat(id);
        const thread = client.threads.use(id);
        await waitFor('the whole history', async () => {
          while (thread.hasOlder && !thread.store.getState().error) await thread.loadOlder();
          await thread.loadOlder();
          return thread.messages.length >= history.length;
        });
        expect(thread.messages).toEqual(history);
        device.leaveChat(id);
      }
      expect(device.disorders).toEqual([]);
    }

    const recalls = texts.filter(({ meta }) => 'recalled' in meta).length;
    console.table({ messages: MESSAGES, devices: devices.length, recalls, ...weather.tally });
    expect(Object.keys(weather.tally), 'every kind of fault struck').toHaveLength(11);
  },
);
