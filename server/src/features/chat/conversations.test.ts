import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { joinChat, openChat } from '../../testing/chatClient';
import { addColleague } from '../../testing/staffFixtures';
import { nextEvent } from '../../testing/testClient';
import { DAY, HOUR, MINUTE } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';
import { colleaguesTalkingTo } from './colleagues';
import { refreshReplyFigures } from './replyFigures';
import { devices } from './tables';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const start = (user, body) => user.call('POST /conversations', { body });
const failToStart = (user, body) => user.refused('POST /conversations', { body });
const change = (user, id, body) => user.call('PATCH /conversations/:id', { params: { id }, body });
const inbox = async (user, query) =>
  (await user.call('GET /conversations', { query })).items.map(({ id }) => id);

describe('"Chat now"', () => {
  test('sends one résumé card to the poster, however often it is tapped', async () => {
    const [seeker, owner] = [await server.seeker(), await server.employer()];
    const poster = await addColleague(server, owner);
    const { id: jobId } = await server.job(poster);
    const socket = await poster.connect();
    const told = nextEvent(socket, 'unread.count');

    const taps = await Promise.all([1, 2, 3, 4].map(() => start(seeker, { jobId })));
    const { id } = await start(seeker, { jobId });
    expect(taps.map((tap) => tap.id)).toEqual([id, id, id, id]);
    expect(await told).toMatchObject({ conversationId: id, count: 1, total: 1 });
    expect((await poster.call('GET /conversations')).items).toMatchObject([
      {
        seekerId: seeker.id,
        employerId: poster.id,
        lastSeq: 1,
        unread: 1,
        score: 100,
        lastMessage: { type: 'resume', meta: { seekerId: seeker.id } },
        peer: { displayName: '林晓雨' },
        job: { id: jobId, salaryMin: 8000, salaryMax: 12_000 },
      },
    ]);
    expect(await inbox(owner)).toEqual([]);
  });

  test("lifts her own close but never the other side's", async () => {
    const { id, jobId, seeker, employer } = await openChat(server);
    await change(seeker, id, { closed: true });
    expect(await start(seeker, { jobId })).toMatchObject({ closed: false, lastSeq: 1 });
    await change(employer, id, { closed: true });
    expect(await start(seeker, { jobId })).toMatchObject({
      closed: true,
      closedByMe: false,
      lastSeq: 1,
    });
  });

  test('is refused for a closed job, whose chats stay open', async () => {
    const { id, jobId, seeker, employer } = await openChat(server);
    await employer.call('DELETE /jobs/:id', { params: { id: jobId } });
    expect((await failToStart(await server.seeker(), { jobId })).code).toBe('job_closed');
    expect(await start(seeker, { jobId })).toMatchObject({
      id,
      closed: false,
      job: { state: 'closed' },
    });
    await seeker.say('还在招吗？');
  });

  test('is refused for a draft, an unknown job, the own institution and without a profile', async () => {
    const [seeker, employer] = [await server.seeker(), await server.employer()];
    const [open, draft] = [
      await server.job(employer),
      await server.job(employer, { state: 'draft' }),
    ];
    for (const jobId of [draft.id, randomUUID()])
      expect((await failToStart(seeker, { jobId })).status).toBe(404);
    expect((await failToStart(seeker, {})).fields).toHaveProperty('jobId');
    expect((await failToStart(await server.user(), { jobId: open.id })).code).toBe(
      'seeker_profile_required',
    );

    const { token } = await employer.call('POST /me/institution/invites');
    await seeker.call('POST /invites/accept', { body: { token, title: '老师' } });
    expect((await failToStart(seeker, { jobId: open.id })).code).toBe('chat_own_institution');
    expect((await failToStart(seeker, { seekerId: seeker.id })).code).toBe('chat_own_institution');
    expect((await failToStart(employer, { seekerId: seeker.id })).code).toBe('profile_unavailable');
  });
});

describe('an employer', () => {
  test('has one conversation for each job and one for none, which she sees once it has a message', async () => {
    const [seeker, employer] = [await server.seeker(), await server.employer()];
    const { id: jobId } = await server.job(employer);
    const [plain, again, aboutJob] = await Promise.all(
      [undefined, undefined, jobId].map((job) =>
        start(employer, { seekerId: seeker.id, jobId: job }),
      ),
    );
    expect(again.id).toBe(plain.id);
    expect(await inbox(employer)).toHaveLength(2);
    expect(await inbox(seeker)).toEqual([]);

    await (await joinChat(employer, plain.id)).say('您好');
    expect(await inbox(seeker)).toEqual([plain.id]);
    expect(await start(seeker, { jobId })).toMatchObject({
      id: aboutJob.id,
      lastMessage: { type: 'resume' },
    });
  });

  test('needs approval, a seeker they may see, and a job of their own', async () => {
    const [seeker, hidden] = [await server.seeker(), await server.seeker({ visible: false })];
    const [employer, pending] = [
      await server.employer(),
      await server.employer({ verifyState: 'pending' }),
    ];
    const foreign = await server.job(await server.employer());
    expect((await failToStart(pending, { seekerId: seeker.id })).code).toBe('not_verified');
    expect((await failToStart(seeker, { seekerId: hidden.id })).status).toBe(403);
    for (const seekerId of [hidden.id, randomUUID()])
      expect((await failToStart(employer, { seekerId })).code).toBe('profile_unavailable');
    expect(
      (await failToStart(employer, { seekerId: seeker.id, jobId: foreign.id })).fields,
    ).toHaveProperty('jobId');
  });

  test('may start 150 conversations a day', async () => {
    const employer = await server.employer();
    const bodies = [];
    const jobs = await Promise.all(Array.from({ length: 16 }, () => server.job(employer)));
    for (let count = 0; count < 10; count += 1) {
      const { id: seekerId } = await server.seeker();
      bodies.push(...jobs.map((job) => ({ seekerId, jobId: job.id })));
    }
    for (const body of bodies.slice(0, 150)) await start(employer, body);
    expect(await failToStart(employer, bodies[150])).toMatchObject({
      status: 429,
      message: 'Over the limit of 150 new conversations a day',
    });
    await start(employer, bodies[0]);
    server.clock.advance(DAY);
    await start(employer, bodies[150]);
  });

  test('learns which colleagues already talk to a seeker', async () => {
    const { seeker, employer, institutionId } = await openChat(server);
    await openChat(server, { seeker });
    const colleague = await addColleague(server, employer);
    await start(colleague, { seekerId: seeker.id });
    const seenBy = ({ id }) =>
      colleaguesTalkingTo(
        server.context.db,
        { userId: id, membership: { institutionId } },
        seeker.id,
      );
    expect(await seenBy(colleague)).toMatchObject([{ userId: employer.id, displayName: '周明远' }]);
    expect(await seenBy(employer)).toEqual([]);
  });
});

describe('the inbox', () => {
  let employer;
  let chats;
  beforeAll(async () => {
    employer = await server.employer();
    chats = [];
    for (const displayName of ['Ｌily Wang', '林晓雨', '100% 林', '陈曦'])
      chats.push(
        await openChat(server, { employer, seeker: await server.seeker({ displayName }) }),
      );
  });
  const ids = (...places) => places.map((place) => chats[place].id);

  test('lists pinned chats first, then by last message, page by page', async () => {
    await chats[1].seeker.say('newest');
    expect(await change(employer, chats[0].id, { pinned: true, muted: true })).toMatchObject({
      pinned: true,
      muted: true,
    });
    const walked = [];
    for (let cursor; cursor !== null;) {
      const page = await employer.call('GET /conversations', { query: { limit: 1, cursor } });
      walked.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(walked).toEqual(ids(0, 1, 3, 2));
    expect(await chats[0].seeker.conversation()).toMatchObject({ pinned: false, muted: false });
    expect(chats[0].seeker.heard('conversation.changed')).toEqual([]);
    expect(
      (await employer.refused('GET /conversations', { query: { cursor: 'e30' } })).status,
    ).toBe(400);
  });

  test.each([
    ['LILY', [0]],
    ['wang ｌｉ', [0]],
    ['林', [1, 2]],
    ['%', [2]],
    ['_', []],
    ['钢琴 陈', [3]],
  ])('finds %s by name', async (q, places) => {
    expect((await inbox(employer, { q })).sort()).toEqual(ids(...places).sort());
  });

  test('filters by unread, interview and job', async () => {
    for (const place of [0, 1, 3]) await chats[place].employer.read(99);
    const at = new Date(server.clock.now().getTime() + HOUR).toISOString();
    await chats[3].employer.say({ type: 'invite', meta: { at, place: '琴房' } });
    expect(await inbox(employer, { filter: 'unread' })).toEqual(ids(2));
    expect(await inbox(employer, { filter: 'interview' })).toEqual(ids(3));
    expect(await inbox(chats[3].seeker, { filter: 'interview' })).toEqual(ids(3));
    expect(await inbox(employer, { jobId: chats[1].jobId })).toEqual(ids(1));
  });

  test('holds the chats of both roles, whichever is active', async () => {
    const first = await openChat(server);
    const { token } = await employer.call('POST /me/institution/invites');
    await first.seeker.call('POST /invites/accept', { body: { token, title: 'HR' } });
    const second = await openChat(server, { employer: first.seeker });
    await first.seeker.call('PATCH /me', { body: { role: 'employer' } });
    expect((await first.seeker.call('GET /conversations')).items).toMatchObject([
      { id: second.id, side: 'employer' },
      { id: first.id, side: 'seeker', closed: false },
    ]);
  });
});

test('reply figures need five chats of the last 30 days that could have been answered', async () => {
  server.clock.freezeAt(server.clock.now());
  const [employer, reader] = [await server.employer(), await server.seeker()];
  const { id } = await server.job(employer);
  const shown = async () => {
    await refreshReplyFigures(server.context);
    const { recruiter } = await reader.call('GET /jobs/:id', { params: { id } });
    return [recruiter.replyRate, recruiter.replyMinutes];
  };
  for (const minutes of [5, 20, 600, 20]) {
    const chat = await openChat(server, { employer });
    server.clock.advance(minutes * MINUTE);
    await chat.employer.say('您好');
    server.clock.advance(HOUR);
    await chat.employer.say('在吗');
  }
  await openChat(server, { employer });
  await start(employer, { seekerId: reader.id });
  expect(await shown()).toEqual([null, null]);
  server.clock.advance(DAY);
  expect(await shown()).toEqual([80, 20]);
  server.clock.advance(29 * DAY);
  expect(await shown()).toEqual([null, null]);
});

test('quick replies are kept for each role', async () => {
  const user = await server.user();
  const save = (body) => user.call('PATCH /me/quick-replies', { body });
  expect(await user.call('GET /me/quick-replies')).toEqual({ seeker: null, employer: null });
  await save({ seeker: [' 您好 ', '{"a",b}'], employer: [] });
  expect(await save({})).toEqual({ seeker: ['您好', '{"a",b}'], employer: [] });
  expect(await save({ seeker: null })).toEqual({ seeker: null, employer: [] });
  const tooMany = await user.refused('PATCH /me/quick-replies', {
    body: { seeker: Array(21).fill('a') },
  });
  expect(tooMany.fields).toEqual({ seeker: 'Choose at most 20' });
});

test('a push token belongs to whoever registered it last, and only they remove it', async () => {
  const [first, second] = [await server.user(), await server.user()];
  const body = { token: randomUUID(), platform: 'ios' };
  const holders = async () =>
    (await server.context.db.select().from(devices).where(eq(devices.token, body.token))).map(
      ({ userId }) => userId,
    );
  for (const user of [first, first, second]) await user.call('POST /devices', { body });
  await first.call('DELETE /devices', { body });
  expect(await holders()).toEqual([second.id]);
  await second.call('DELETE /devices', { body });
  expect(await holders()).toEqual([]);
});
