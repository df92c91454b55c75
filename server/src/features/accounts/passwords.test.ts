import { verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { TEST_PASSWORD } from '../../testing/fixtures';
import { createTestClient } from '../../testing/testClient';
import { HOUR, MINUTE } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';
import { addAdmin, createAdminSetupLink } from './admins';
import { issueLink } from './oneTimeLinks';
import { sessions } from './tables';

vi.mock('@node-rs/argon2', { spy: true });

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const signIn = (email, password) =>
  server.signedOut.send('POST /auth/login', { body: { email, password } });

test('the printed link creates the first admin, once', async () => {
  const links = [
    await createAdminSetupLink(server.context, server.url),
    await createAdminSetupLink(server.context, server.url),
  ];
  const [token, spareToken] = links.map((link) => link.split('/setup/')[1]);
  const body = { token, email: 'first@example.com', password: 'long enough' };
  expect(
    await server.signedOut.refused('POST /auth/setup', { body: { ...body, token: 'guess' } }),
  ).toMatchObject({ code: 'link_expired' });
  expect((await server.signedOut.call('POST /auth/setup', { body })).profile.role).toBe('admin');
  for (const used of [token, spareToken]) {
    const again = { ...body, token: used, email: 'second@example.com' };
    expect(await server.signedOut.refused('POST /auth/setup', { body: again })).toMatchObject({
      code: 'link_expired',
    });
  }
  expect(await createAdminSetupLink(server.context, server.url)).toBeNull();
});

test('the console creates an admin or resets one, and never promotes an account', async () => {
  expect(await addAdmin(server.context, 'Boss@example.com', 'first password')).toBe('created');
  expect(await addAdmin(server.context, 'boss@example.com', 'second password')).toBe('reset');
  expect((await signIn('boss@example.com', 'first password')).status).toBe(401);
  expect((await signIn('boss@example.com', 'second password')).status).toBe(200);
  const { email } = await server.user();
  await expect(addAdmin(server.context, email, 'any password')).rejects.toThrow(/ordinary account/);
});

test('every spelling of an email is one account', async () => {
  const body = { email: ' Lin@Example.COM ', password: 'correct horse', role: 'employer' };
  const { profile } = await server.signedOut.call('POST /auth/register', { body });
  expect(profile).toMatchObject({
    email: 'lin@example.com',
    role: 'employer',
    seeker: null,
    membership: null,
  });
  const again = await server.signedOut.call('POST /auth/login', {
    body: { email: 'lin@example.com', password: body.password },
  });
  expect(again.profile.id).toBe(profile.id);
  expect(await server.signedOut.refused('POST /auth/register', { body })).toMatchObject({
    status: 409,
    code: 'email_taken',
  });
});

test.each(['admin', 'consultant'])('no request makes its sender %s', async (role) => {
  const user = await server.user();
  const refusals = [
    await server.signedOut.refused('POST /auth/register', {
      body: { email: 'a@example.com', password: 'long enough', role },
    }),
    await server.signedOut.refused('POST /auth/otp/verify', {
      body: { phone: '13800138000', code: '000000', role },
    }),
    await user.refused('PATCH /me', { body: { role } }),
  ];
  for (const refusal of refusals)
    expect(refusal).toMatchObject({ status: 400, fields: { role: expect.any(String) } });
  expect((await user.call('GET /me')).role).toBe('seeker');
});

test('a user switches role, and staff cannot', async () => {
  const [user, admin] = [await server.user(), await server.user('admin')];
  expect(await user.call('PATCH /me', { body: { role: 'employer' } })).toMatchObject({
    role: 'employer',
  });
  expect(await admin.refused('PATCH /me', { body: { role: 'seeker' } })).toMatchObject({
    code: 'staff_role_fixed',
  });
});

test('ten wrong passwords, even at once, lock that account for 15 minutes', async () => {
  const [user, other] = [await server.user(), await server.user()];
  const answers = await Promise.all(
    Array.from({ length: 14 }, () => signIn(user.email, 'wrong password')),
  );
  expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
  const locked = await signIn(user.email, TEST_PASSWORD);
  expect([locked.status, (await locked.json()).error.code]).toEqual([429, 'too_many_passwords']);
  expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(800);
  expect((await signIn(other.email, TEST_PASSWORD)).status).toBe(200);
  server.clock.advance(15 * MINUTE);
  expect((await signIn(user.email, TEST_PASSWORD)).status).toBe(200);
});

test('a password change needs the old one and ends the other sessions', async () => {
  const user = await server.user();
  const { accessToken } = await user.newSession();
  const body = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' };
  expect(
    (await user.refused('PUT /me/password', { body: { ...body, currentPassword: 'wrong' } }))
      .fields,
  ).toHaveProperty('currentPassword');
  await user.call('PUT /me/password', { body });
  expect((await user.send('GET /me')).status).toBe(200);
  expect((await createTestClient(server.url, () => accessToken).send('GET /me')).status).toBe(401);
  expect((await signIn(user.email, body.newPassword)).status).toBe(200);
});

test('a reset link works once, for a day, and ends the sessions', async () => {
  const user = await server.user();
  const reset = (token) =>
    server.signedOut.send('POST /auth/reset', { body: { token, password: 'a new password' } });
  const stale = await issueLink(server.context, 'passwordReset', user.id);
  server.clock.advance(24 * HOUR + 1);
  expect((await reset(stale)).status).toBe(404);
  const token = await issueLink(server.context, 'passwordReset', user.id);
  expect([(await reset(token)).status, (await reset(token)).status]).toEqual([200, 404]);
  expect((await user.send('GET /me')).status).toBe(401);
});

test('a sign-in with the old password that crosses a change gets no session', async () => {
  const user = await server.user();
  const body = { currentPassword: TEST_PASSWORD, newPassword: 'a newer password' };
  vi.mocked(verify).mockImplementationOnce(async () => {
    await user.call('PUT /me/password', { body });
    return true;
  });
  expect((await signIn(user.email, TEST_PASSWORD)).status).toBe(401);
  expect(await server.context.db.$count(sessions, eq(sessions.userId, user.id))).toBe(1);
});
