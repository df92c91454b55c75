import { randomUUID } from 'node:crypto';
import { limits } from '@art-jobs/contract/limits';
import type { ReportAction } from '@art-jobs/contract/moderation/vocabulary';
import type { ReportTarget } from '@art-jobs/contract/vocabulary';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../../testing/fixtures';
import { addColleague } from '../../testing/staffFixtures';
import { nextEvent } from '../../testing/testClient';
import { startTestServer, type TestServer } from '../../testing/testServer';

let server: TestServer;
let admin: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.user('admin', 'Admin');
});
afterAll(() => server.close());

const RESOLVE = 'POST /admin/reports/:id/resolve';
const about = (targetType: ReportTarget, targetId: string) => ({
  body: { targetType, targetId, reason: '要求先交押金' },
});
const resolve = (id: string, action: ReportAction) =>
  admin.call(RESOLVE, { params: { id }, body: { action } });

async function reportedJob() {
  const employer = await server.employer();
  const job = await server.job(employer, { description: '入职需交押金' });
  const seeker = await server.seeker();
  const { id } = await seeker.call('POST /reports', about('job', job.id));
  const isListed = async () => {
    const { items } = await seeker.call('GET /jobs', { query: { tab: 'latest' } });
    return items.some((listed) => listed.id === job.id);
  };
  return { employer, job, seeker, id, isListed };
}

test('a report keeps the text it was about, and taking the job down is for good', async () => {
  const { employer, job, id, isListed } = await reportedJob();
  const params = { id: job.id };
  await employer.call('PATCH /jobs/:id', { params, body: { description: '不收费' } });
  expect((await admin.call('GET /admin/reports')).items).toMatchObject([
    { id, evidence: { job: { description: '入职需交押金' } }, user: { id: employer.id } },
  ]);
  expect(await isListed()).toBe(true);
  expect((await resolve(id, 'takeDownJob')).state).toBe('actioned');
  expect(await isListed()).toBe(false);
  expect((await employer.send('PATCH /jobs/:id', { params, body: { state: 'open' } })).ok).toBe(
    false,
  );
  expect((await admin.call('GET /admin/log')).items[0]).toMatchObject({
    action: 'takeDownJob',
    actorName: 'Admin',
    subject: job.title,
  });
});

test("suspension hides an institution's jobs and stops its sends, until it is lifted", async () => {
  const { employer, job, seeker, id, isListed } = await reportedJob();
  const chat = await seeker.call('POST /conversations', { body: { jobId: job.id } });
  const socket = await employer.connect();
  await resolve(id, 'suspendInstitution');
  expect(await isListed()).toBe(false);
  const refused = nextEvent(socket, 'message.error');
  const clientId = randomUUID();
  socket.emit('message.send', { conversationId: chat.id, clientId, type: 'text', body: '在吗' });
  expect(await refused).toMatchObject({ clientId });
  socket.close();

  const params = { id: employer.institutionId };
  await admin.call('PUT /admin/institutions/:id/suspension', {
    params,
    body: { suspended: false },
  });
  expect(await isListed()).toBe(true);
});

test('an admin sees a reported profile only while the report is open', async () => {
  const seeker = await server.seeker();
  const status = async () =>
    (await admin.send('GET /seekers/:userId', { params: { userId: seeker.id } })).status;
  expect(await status()).toBe(404);
  const { id } = await (await server.employer()).call('POST /reports', about('seeker', seeker.id));
  expect(await status()).toBe(200);
  expect((await admin.refused('POST /reports', about('seeker', seeker.id))).status).toBe(403);
  const wrongAction = await admin.refused(RESOLVE, {
    params: { id },
    body: { action: 'takeDownJob' },
  });
  expect(wrongAction.fields).toEqual({ action: 'Choose one of: dismiss, suspendUser' });
  await resolve(id, 'dismiss');
  expect(await status()).toBe(404);
});

test("a job's report names its poster, not the colleague who took the job over", async () => {
  const owner = await server.employer();
  const poster = await addColleague(server, owner);
  const job = await server.job(poster);
  const { id } = await (await server.seeker()).call('POST /reports', about('job', job.id));
  await owner.call('DELETE /me/institution/members/:userId', { params: { userId: poster.id } });
  expect((await resolve(id, 'suspendUser')).user?.id).toBe(poster.id);
  expect((await owner.send('GET /me')).status).toBe(200);
});

test("a job's report does not open its poster's own profile", async () => {
  const owner = await server.employer();
  const poster = await server.seeker();
  const { token } = await owner.call('POST /me/institution/invites');
  await poster.call('POST /invites/accept', { body: { token, title: '人事' } });
  const job = await server.job(poster);
  await (await server.seeker()).call('POST /reports', about('job', job.id));
  const params = { userId: poster.id };
  expect((await admin.refused('GET /seekers/:userId', { params })).status).toBe(404);
});

test("a chat's report carries the excerpt, which a recall does not remove", async () => {
  const employer = await server.employer();
  const seeker = await server.seeker();
  const jobId = (await server.job(employer)).id;
  const chat = await seeker.call('POST /conversations', { body: { jobId } });
  const socket = await employer.connect();
  const ack = nextEvent<{ id: string }>(socket, 'message.ack');
  socket.emit('message.send', {
    conversationId: chat.id,
    clientId: randomUUID(),
    type: 'text',
    body: '先转 500',
  });
  const params = { id: (await ack).id };

  const outsider = await server.seeker();
  expect((await outsider.refused('POST /reports', about('conversation', chat.id))).status).toBe(
    404,
  );
  const { id } = await seeker.call('POST /reports', about('conversation', chat.id));
  await employer.call('POST /messages/:id/recall', { params });

  const closed = nextEvent(socket, 'disconnect');
  expect((await resolve(id, 'suspendUser')).evidence.messages).toMatchObject([
    { byReporter: true, type: 'resume' },
    { byReporter: false, body: '先转 500' },
  ]);
  await closed;
  expect((await employer.refused('GET /me')).status).toBe(401);
});

test("a seeker's report of a chat names the institution; an employer's does not", async () => {
  const employer = await server.employer();
  const seeker = await server.seeker();
  const chat = await seeker.call('POST /conversations', {
    body: { jobId: (await server.job(employer)).id },
  });
  const reportBy = async (user: TestUser) =>
    resolve((await user.call('POST /reports', about('conversation', chat.id))).id, 'dismiss');
  expect(await reportBy(seeker)).toMatchObject({ institution: { id: employer.institutionId } });
  expect(await reportBy(employer)).toMatchObject({ user: { id: seeker.id }, institution: null });
});

test('only what the reporter can see, and does not own, can be reported, and once', async () => {
  const { employer, job, seeker } = await reportedJob();
  const code = async (user: TestUser, ...target: Parameters<typeof about>) =>
    (await user.refused('POST /reports', about(...target))).code;
  expect(await code(seeker, 'job', job.id)).toBe('already_reported');
  expect(await code(employer, 'job', job.id)).toBe('report_own');
  expect(await code(seeker, 'seeker', seeker.id)).toBe('report_own');
  expect(await code(seeker, 'job', (await server.job(employer, { state: 'draft' })).id)).toBe(
    'not_found',
  );
  const hidden = await server.seeker({ visible: false });
  expect(await code(employer, 'seeker', hidden.id)).toBe('profile_unavailable');
});

test('of two decisions at once, one stands', async () => {
  const params = { id: (await reportedJob()).id };
  const answers = await Promise.all(
    ['dismiss', 'takeDownJob'].map((action) => admin.send(RESOLVE, { params, body: { action } })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a user sends 30 reports a day', async () => {
  const user = await server.user();
  const report = () => user.refused('POST /reports', about('job', randomUUID()));
  for (let sent = 0; sent < limits.reportsPerUser.points; sent += 1)
    expect((await report()).status).toBe(404);
  expect((await report()).message).toContain('30 reports a day');
});
