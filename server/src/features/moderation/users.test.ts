import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_PASSWORD, type TestUser } from '../../testing/fixtures';
import { addColleague } from '../../testing/staffFixtures';
import { DAY } from '../../testing/testClock';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { users } from '../accounts/tables';

let server: TestServer;
let admin: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.user('admin', 'Admin');
});
afterAll(() => server.close());

const SUSPEND = 'PUT /admin/users/:id/suspension';
const RESET = 'POST /admin/users/:id/reset-link';
const setSuspended = ({ id }: TestUser, suspended: boolean) =>
  admin.call(SUSPEND, { params: { id }, body: { suspended } });

test('a consultant gets a new account, which only the link opens', async () => {
  const email = 'xu@example.com';
  const { user, token } = await admin.call('POST /admin/consultants', {
    body: { email: ' Xu@Example.com', displayName: '许安然' },
  });
  const body = { token, password: 'her-own-password' };
  const early = await server.signedOut.refused('POST /auth/login', { body: { ...body, email } });
  expect(early.status).toBe(401);
  const { profile } = await server.signedOut.call('POST /auth/reset', { body });
  expect(profile).toMatchObject({ id: user.id, role: 'consultant', email });
  expect((await server.signedOut.refused('POST /auth/reset', { body })).code).toBe('link_expired');
  expect((await admin.call('GET /admin/users')).items).toEqual([user]);
});

test('whoever registered an address first is not made a consultant', async () => {
  const squatter = await server.user();
  const body = { email: squatter.email, displayName: '许安然' };
  expect((await admin.refused('POST /admin/consultants', { body })).code).toBe(
    'consultant_email_taken',
  );
  expect((await squatter.call('GET /me')).role).toBe('seeker');
});

test("a reset link ends the user's sessions, and is logged", async () => {
  const user = await server.user('seeker', '林晓雨');
  const { token } = await admin.call(RESET, { params: { id: user.id } });
  expect((await admin.call('GET /admin/log')).items[0]).toMatchObject({
    action: 'issueResetLink',
    subject: '林晓雨',
  });
  await server.signedOut.call('POST /auth/reset', { body: { token, password: 'a-new-password' } });
  expect((await user.refused('GET /me')).status).toBe(401);
});

test('an admin can neither take over nor lock out an admin', async () => {
  const params = { id: (await server.user('admin')).id };
  expect((await admin.refused(RESET, { params })).code).toBe('admin_protected');
  const body = { suspended: true };
  expect((await admin.refused(SUSPEND, { params, body })).code).toBe('admin_protected');
});

test('only a whole email or phone number finds a user; a phone account has no reset', async () => {
  const user = await server.user();
  const find = async (q: string) =>
    (await admin.call('GET /admin/users', { query: { q } })).items.map(({ id }) => id);
  expect(await find(user.email.toUpperCase())).toEqual([user.id]);
  expect(await find('@example.com')).toEqual([]);
  const byPhone = { email: null, phone: '+8613800138000' };
  await server.context.db.update(users).set(byPhone).where(eq(users.id, user.id));
  expect(await find('138 0013 8000')).toEqual([user.id]);
  expect((await admin.refused(RESET, { params: { id: user.id } })).code).toBe('no_password');
});

test('suspension shuts a consultant out and frees her requests, until it is lifted', async () => {
  const consultant = await server.user('consultant');
  const employer = await server.employer();
  const jobId = (await server.job(employer)).id;
  const params = { id: (await employer.call('POST /consultant-requests', { body: { jobId } })).id };
  await consultant.call('PATCH /consultant-requests/:id', {
    params,
    body: { state: 'inProgress' },
  });

  await setSuspended(consultant, true);
  const body = { email: consultant.email, password: TEST_PASSWORD };
  expect((await server.signedOut.refused('POST /auth/login', { body })).code).toBe(
    'account_suspended',
  );
  expect((await employer.call('GET /consultant-requests/:id', { params })).state).toBe('open');
  const suspended = await admin.call('GET /admin/users', { query: { group: 'suspended' } });
  expect(suspended.items).toMatchObject([{ id: consultant.id }]);

  await setSuspended(consultant, false);
  expect((await server.signedOut.send('POST /auth/login', { body })).status).toBe(200);
});

test('the log and the queues keep no trace of a purged user, and her licence photo stays', async () => {
  const owner = await server.employer({ displayName: '独一无二' });
  const colleague = await addColleague(server, owner);
  const { id } = await owner.call('POST /tickets', { body: { body: '我是独一无二' } });
  await admin.call('POST /admin/tickets/:id/reply', { params: { id }, body: { reply: '你好' } });
  await admin.call(RESET, { params: { id: owner.id } });
  const body = {
    targetType: 'seeker',
    targetId: (await server.seeker()).id,
    reason: '独一无二',
  } as const;
  await owner.call('POST /reports', { body });
  const jobId = (await server.job(owner)).id;
  await owner.call('POST /consultant-requests', { body: { jobId, note: '独一无二' } });
  const stored = async () => {
    const tables = ['staff_log', 'tickets', 'reports', 'consultant_requests', 'submissions'];
    const results = await Promise.all(
      tables.map((name) => server.context.pool.query(`select * from ${name}`)),
    );
    return JSON.stringify(results.map(({ rows }) => rows));
  };
  expect(await stored()).toContain(owner.id);

  await owner.call('DELETE /me');
  server.clock.advance(29 * DAY);
  await server.runTasks();
  expect(await stored()).not.toMatch(new RegExp(`${owner.id}|独一无二`));
  const { licenceUrl } = await colleague.call('GET /me/institution');
  expect((await colleague.fetch(licenceUrl)).status).toBe(200);
});

test('the badges count what waits', async () => {
  const before = await admin.call('GET /admin/waiting');
  const applicant = await server.employer({ verifyState: 'pending' });
  await applicant.call('POST /tickets', { body: { body: '还要等多久？' } });
  expect(await admin.call('GET /admin/waiting')).toEqual({
    institutions: before.institutions + 1,
    reports: before.reports,
    tickets: before.tickets + 1,
  });
});

test("suspending a recruiter closes her jobs, and not her colleague's", async () => {
  const owner = await server.employer({ name: '停用测试琴行' });
  const recruiter = await addColleague(server, owner);
  const [kept] = [await server.job(owner), await server.job(recruiter)];
  await setSuspended(recruiter, true);
  const { items } = await owner.call('GET /jobs', { query: { q: '停用测试' } });
  expect(items.map(({ id }) => id)).toEqual([kept.id]);
});
