import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openChat } from '../../testing/chatClient';
import { TEST_PASSWORD } from '../../testing/fixtures';
import { filesOnDisk } from '../../testing/mediaSamples';
import { addColleague, addLearningItem } from '../../testing/staffFixtures';
import { nextEvent } from '../../testing/testClient';
import { DAY, HOUR } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';

let server;
let admin;
let consultant;
beforeAll(async () => {
  server = await startTestServer({ config: { demo: true } });
  [admin, consultant] = [await server.user('admin'), await server.user('consultant', '顾问')];
});
afterAll(() => server.close());

/** Searches every column of every table, so that a table added later is covered too. */
async function tablesHolding(...traces) {
  const { pool } = server.context;
  const tables = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { tablename } of tables.rows) {
    const { rowCount } = await pool.query(
      `select from "${tablename}" row where row::text like any($1) limit 1`,
      [traces.map((trace) => `%${trace}%`)],
    );
    if (rowCount) holding.push(tablename);
  }
  return holding;
}

async function filesLeft(...uploads) {
  const onDisk = await filesOnDisk(server.context);
  return uploads
    .flatMap(({ mediaPath, thumbPath }) => [mediaPath, thumbPath])
    .filter((path) => onDisk.includes(`media/${path}`));
}

async function purge() {
  server.clock.advance(HOUR);
  await server.runTasks();
}

test('deletion ends access at once, withdraws her applications and frees her email', async () => {
  const her = await server.seeker();
  const { seeker, employer, jobId } = await openChat(server, { seeker: her });
  await her.call('POST /jobs/:id/applications', { params: { id: jobId } });
  const { refreshToken } = await her.newSession();
  const disconnected = nextEvent(seeker.socket, 'disconnect');

  await her.call('DELETE /me');
  await disconnected;
  expect((await her.refused('GET /me')).status).toBe(401);
  expect(
    (await server.signedOut.refused('POST /auth/refresh', { body: { refreshToken } })).status,
  ).toBe(401);
  const { rows } = await server.context.pool.query(
    'select state from applications where seeker_id = $1',
    [her.id],
  );
  expect(rows).toEqual([{ state: 'withdrawn' }]);
  expect(await employer.conversation()).toMatchObject({
    closed: true,
    peer: { displayName: 'Deleted user' },
  });

  const body = { email: her.email, password: TEST_PASSWORD, role: 'seeker' };
  expect((await server.signedOut.refused('POST /auth/login', { body })).status).toBe(401);
  const { profile } = await server.signedOut.call('POST /auth/register', { body });
  expect(profile).toMatchObject({ seeker: null, displayName: '' });
});

test('her phone number signs in to a new account at once', async () => {
  const body = { phone: '13800138000', code: '000000', role: 'seeker' };
  const signIn = () => server.signedOut.call('POST /auth/otp/verify', { body });
  const first = await signIn();
  const headers = { authorization: `Bearer ${first.accessToken}` };
  expect((await server.signedOut.fetch('/api/me', { method: 'DELETE', headers })).status).toBe(204);
  expect((await signIn()).profile.id).not.toBe(first.profile.id);
});

test('after the purge, nothing of a seeker remains but the text of her chats', async () => {
  const MARK = '痕迹';
  const her = await server.seeker({ displayName: MARK, bio: MARK, blockedNames: [MARK] });
  const owner = await server.employer();
  const {
    id: chatId,
    seeker,
    employer,
    jobId,
  } = await openChat(server, { seeker: her, employer: owner });
  const uploads = await Promise.all([1, 2, 3, 4].map(() => server.image(her)));
  const [work, photo, chatImage] = uploads;

  await her.call('POST /me/works', { body: { ...work, caption: MARK } });
  await her.call('PUT /me/avatar', { body: photo });
  await her.call('POST /me/experiences', {
    body: { kind: 'work', org: MARK, title: MARK, start: '2020' },
  });
  await her.call('POST /me/share-link');
  await her.call('PUT /me/blocks/:institutionId', { params: await server.employer() });
  await her.call('POST /jobs/:id/applications', { params: { id: jobId } });
  await her.call('PUT /me/saved-jobs/:jobId', { params: { jobId } });
  await her.call('POST /devices', { body: { token: MARK, platform: 'ios' } });
  await her.call('PATCH /me/quick-replies', { body: { seeker: [MARK] } });
  await owner.call('GET /candidates/today');

  await seeker.say('周三可以试课');
  await seeker.say({ type: 'image', meta: { mediaPath: chatImage.mediaPath } });
  const at = new Date(server.clock.now().getTime() + 2 * DAY).toISOString();
  await employer.say({ type: 'invite', meta: { at, place: '琴房' } });
  const exchange = await seeker.say({
    type: 'contact',
    meta: { kind: 'wechat', value: 'wx_trace_id' },
  });
  await employer.call('POST /messages/:id/respond', {
    params: exchange,
    body: { answer: 'accept', value: 'wx_school' },
  });

  const request = await owner.call('POST /consultant-requests', { body: { jobId } });
  await consultant.call('PATCH /consultant-requests/:id', {
    params: request,
    body: { state: 'inProgress', shortlist: [her.id] },
  });
  const ticket = await her.call('POST /tickets', { body: { body: MARK } });
  await admin.call('POST /admin/tickets/:id/reply', { params: ticket, body: { reply: MARK } });
  await her.call('POST /reports', { body: { targetType: 'job', targetId: jobId, reason: MARK } });
  await owner.call('POST /reports', {
    body: { targetType: 'seeker', targetId: her.id, reason: MARK },
  });
  await owner.call('POST /reports', {
    body: { targetType: 'conversation', targetId: chatId, reason: MARK },
  });
  await her.call('PUT /learning/:id/read', {
    params: await addLearningItem(server, admin, { publishDate: '2020-01-01' }),
  });
  await admin.call('POST /admin/users/:id/reset-link', { params: her });

  const personal = [MARK, her.email, 'wx_trace_id', ...uploads.map(({ mediaPath }) => mediaPath)];
  expect(await tablesHolding(her.id)).toEqual(
    expect.arrayContaining([
      'applications',
      'blocks',
      'contact_details',
      'daily_candidates',
      'devices',
      'experiences',
      'interviews',
      'learning_reads',
      'media',
      'named_blocks',
      'reports',
      'saved_jobs',
      'shortlist_entries',
      'tickets',
      'works',
    ]),
  );
  expect(await filesLeft(...uploads)).toHaveLength(8);

  await her.call('DELETE /me');
  expect((await employer.fetch(`/api/media/${chatImage.mediaPath}`)).status).toBe(404);
  await purge();

  expect(await tablesHolding(...personal)).toEqual([]);
  expect(await tablesHolding(her.id)).toEqual(['conversations', 'messages']);
  expect(await filesLeft(...uploads)).toEqual([]);
  expect((await employer.history()).map(({ body }) => body)).toContain('周三可以试课');
  expect((await employer.conversation()).peer).toMatchObject({
    displayName: 'Deleted user',
    avatarUrl: null,
  });

  // Once the other side goes too, nobody is left to keep the text for.
  const { licencePath } = await owner.call('GET /me/institution');
  await owner.call('DELETE /me');
  await purge();
  expect(await tablesHolding(her.id, owner.id, licencePath, '周三可以试课')).toEqual([]);
  expect(await filesLeft({ mediaPath: licencePath })).toEqual([]);
});

test("an institution keeps its jobs and its licence when the owner's account goes", async () => {
  const owner = await server.employer();
  const colleague = await addColleague(server, owner);
  const job = await server.job(owner);
  await owner.call('POST /me/institution/invites');
  const { licencePath } = await owner.call('GET /me/institution');
  await owner.call('DELETE /me');
  await purge();

  expect(await tablesHolding(owner.id, owner.email)).toEqual([]);
  expect((await colleague.call('GET /me')).membership.isOwner).toBe(true);
  expect(await colleague.call('GET /jobs/:id', { params: job })).toMatchObject({
    state: 'open',
    postedBy: colleague.id,
  });
  expect((await colleague.fetch(`/api/media/${licencePath}`)).status).toBe(200);
});

test("reports on a recruiter, and staff's log of her account, outlive it without her id", async () => {
  const recruiter = await addColleague(server, await server.employer());
  const victim = await server.seeker();
  const { id, employer, jobId } = await openChat(server, { seeker: victim, employer: recruiter });
  await employer.say('先转 500 押金');
  const report = (targetType, targetId) =>
    victim.call('POST /reports', { body: { targetType, targetId, category: 'fees' } });
  const [onChat, onJob] = [await report('conversation', id), await report('job', jobId)];
  await admin.call('POST /admin/users/:id/reset-link', { params: recruiter });
  const [logged] = (await admin.call('GET /admin/log')).items;
  await recruiter.call('DELETE /me');
  await purge();

  expect(await tablesHolding(recruiter.id)).toEqual(['conversations', 'messages']);
  expect((await admin.call('GET /admin/log')).items[0]).toEqual({ ...logged, subject: null });
  const { items } = await admin.call('GET /admin/reports');
  expect(items).toMatchObject([
    { id: onChat.id, user: null, evidence: { messages: [{}, { body: '先转 500 押金' }] } },
    { id: onJob.id, user: null },
  ]);
  const body = { action: 'suspendInstitution' };
  const resolved = await admin.call('POST /admin/reports/:id/resolve', { params: onChat, body });
  expect(resolved.state).toBe('actioned');
});

test('a purge that fails halfway is finished by the next run', async () => {
  const her = await server.seeker();
  const upload = await server.image(her);
  await her.call('POST /me/works', { body: upload });
  await her.call('DELETE /me');

  server.context.log.level = 'silent';
  const { db } = server.context;
  const { run } = server.app.tasks.find(({ name }) => name === 'purge-deleted-accounts');
  const transaction = db.transaction;
  vi.spyOn(db, 'transaction')
    .mockImplementationOnce(transaction)
    .mockRejectedValueOnce(new Error('The connection was lost'));
  await run();
  expect(await tablesHolding(her.id)).toEqual(['media', 'pending_purges']);

  await run();
  expect([await tablesHolding(her.id), await filesLeft(upload)]).toEqual([[], []]);
});
