import { once } from 'node:events';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestClient } from '../../testing/testClient';
import { DAY, MINUTE } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';
import { closeOrphanedSockets } from './sessions';
import { sessions } from './tables';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const clientOf = ({ accessToken }) => createTestClient(server.url, () => accessToken);
const refresh = ({ refreshToken }) =>
  server.signedOut.call('POST /auth/refresh', { body: { refreshToken } });
const newSession = async () => (await server.user()).newSession();

test('an access token expires, and the refresh token renews it', async () => {
  const session = await newSession();
  server.clock.advance(16 * MINUTE);
  expect(await clientOf(session).refused('GET /me')).toMatchObject({ status: 401 });
  await expect(clientOf(session).connect()).rejects.toMatchObject({
    data: { code: 'unauthenticated' },
  });
  expect(await clientOf(await refresh(session)).call('GET /me')).toMatchObject({
    id: session.profile.id,
  });
});

test('a refresh can be retried after a lost reply, until its successor is used', async () => {
  const first = await newSession();
  const lost = await refresh(first);
  server.clock.advance(DAY);
  const second = await refresh(first);
  expect(second.refreshToken).toBe(lost.refreshToken);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  await refresh(second);
  await expect(refresh(first)).rejects.toThrow(/401/);
});

test('refresh tokens are stored hashed', async () => {
  const { refreshToken } = await newSession();
  expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(
    refreshToken,
  );
});

test("sign-out ends that session's requests and socket at once, and no other", async () => {
  const user = await server.user();
  const session = await user.newSession();
  const [socket, otherSocket] = [await clientOf(session).connect(), await user.connect()];
  const closed = once(socket, 'disconnect');
  await server.signedOut.call('POST /auth/logout', {
    body: { refreshToken: session.refreshToken },
  });
  await closed;
  expect((await clientOf(session).send('GET /me')).status).toBe(401);
  await expect(refresh(session)).rejects.toThrow(/401/);
  await server.signedOut.call('POST /auth/logout', { body: { refreshToken: 'unknown' } });
  expect((await user.send('GET /me')).status).toBe(200);
  expect(otherSocket.connected).toBe(true);
  otherSocket.close();
});

test('a socket whose session ends during its handshake does not stay', async () => {
  const session = await newSession();
  const { pool } = server.context;
  const query = pool.query.bind(pool);
  const spy = vi.spyOn(pool, 'query').mockImplementationOnce(async (...args) => {
    const beforeSignOut = await query(...args);
    await server.signedOut.call('POST /auth/logout', { body: session });
    return beforeSignOut;
  });
  const socket = await clientOf(session).connect();
  spy.mockRestore();
  await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
});

test('a socket whose session ended unannounced is closed by the repair', async () => {
  const socket = await (await server.user()).connect();
  const closed = once(socket, 'disconnect');
  await server.context.db.delete(sessions);
  await closeOrphanedSockets(server.context);
  expect((await closed)[0]).toBe('io server disconnect');
});

test('a session unused for 60 days ends', async () => {
  const session = await newSession();
  server.clock.advance(60 * DAY + 1);
  await expect(refresh(session)).rejects.toThrow(/401/);
  await server.runTasks();
  expect(await server.context.db.$count(sessions)).toBe(0);
});

test('one user past 600 requests in 10 s is refused while another carries on', async () => {
  const [busy, other] = [await server.user(), await server.user()];
  server.clock.freezeAt(server.clock.now());
  for (let sent = 0; sent < 600; sent += 50)
    await Promise.all(Array.from({ length: 50 }, () => busy.call('GET /me')));
  expect(await busy.refused('GET /me')).toMatchObject({
    status: 429,
    message: expect.stringContaining('600'),
  });
  expect((await other.send('GET /me')).status).toBe(200);
});
