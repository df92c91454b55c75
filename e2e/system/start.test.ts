import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { waitFor } from '@art-jobs/server/testing/processes/child';
import { runCli, type Settings } from '@art-jobs/server/testing/processes/serverProcess';
import { beforeAll, expect, test } from 'vitest';
import { embeddedInstall, startNode, type Node } from '../faults/installs';
import { clientOf } from '../faults/people';
import { cleanupsAfterAll } from './cleanups';

const cleanups = cleanupsAfterAll();
let settings: Settings;
let node: Node;

beforeAll(async () => {
  const { DATA_DIR } = await embeddedInstall(cleanups);
  settings = {
    DATA_DIR: join(DATA_DIR, '艺术 招聘', 'a folder too deep for the path of a socket'.repeat(2)),
    LOG_LEVEL: 'info',
  };
  node = await startNode(settings, cleanups);
});

const register = (email: string) =>
  clientOf(node).call('POST /auth/register', {
    body: { email, password: 'first-password', role: 'seeker' },
  });
const signIn = (email: string, password: string) =>
  clientOf(node).call('POST /auth/login', { body: { email, password } });

test('it names its folder, which only its owner can enter', () => {
  expect(node.process().output()).toContain(settings.DATA_DIR);
  expect(statSync(settings.DATA_DIR).mode & 0o077).toBe(0);
});

test('it has no demo accounts and no demo code', async () => {
  const visitor = clientOf(node);
  expect(await visitor.call('GET /config')).toMatchObject({ demo: null, phoneSignIn: false });
  const demoAdmin = { email: 'admin@demo.test', password: 'demo-password' };
  expect((await visitor.refused('POST /auth/login', { body: demoAdmin })).status).toBe(401);
  const demoCode = { phone: '13800138000', code: '000000', role: 'seeker' };
  expect((await visitor.refused('POST /auth/otp/verify', { body: demoCode })).status).toBeLessThan(
    500,
  );
});

test('the link that it prints creates the first admin, once', async () => {
  const token = /\/setup\/(\S+)/.exec(node.process().output())![1];
  const body = { token, email: 'first@example.com', password: 'admin-password' };
  expect((await clientOf(node).call('POST /auth/setup', { body })).profile.role).toBe('admin');
  await clientOf(node).refused('POST /auth/setup', {
    body: { ...body, email: 'second@example.com' },
  });
});

test('a second server on the same folder is refused', async () => {
  const { status, output } = await runCli(['start'], settings);
  expect({ status, output }).toEqual({
    status: 1,
    output: expect.stringContaining('Another Art Jobs process'),
  });
});

test('"admin add" works while it runs, and refuses a seeker or a short password', async () => {
  expect(
    (await runCli(['admin', 'add', 'Ops@Example.com'], settings, 'piped password\n')).status,
  ).toBe(0);
  expect((await signIn('ops@example.com', 'piped password')).profile.role).toBe('admin');

  await register('seeker@example.com');
  expect(
    (await runCli(['admin', 'add', 'seeker@example.com'], settings, 'piped password')).status,
  ).toBe(1);
  expect((await signIn('seeker@example.com', 'first-password')).profile.role).toBe('seeker');
  expect(await runCli(['admin', 'add', 'new@example.com'], settings, 'short')).toEqual({
    status: 1,
    output: expect.stringMatching(/^[^\n]*password[^\n]*\n$/),
  });
});

test('its log holds no token, address or password', async () => {
  const session = await register('private@example.com');
  await clientOf(node, session).call('GET /me');
  for (const secret of [session.accessToken, session.refreshToken, 'private@', 'first-password']) {
    expect(node.process().output()).not.toContain(secret);
  }
});

test('accounts and sessions outlive a kill -9', async () => {
  const session = await register('survivor@example.com');
  await node.process().stop('SIGKILL');
  await node.start();
  expect((await clientOf(node, session).call('GET /me')).id).toBe(session.profile.id);
  expect(node.process().output()).not.toContain('/setup/');
});

test('on SIGTERM it finishes the request in hand, and all is there after a restart', async () => {
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${node.url}/api/auth/register`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exited = node.process().stop('SIGTERM');
  await waitFor('the shutdown to begin', () => node.process().output().includes('Stopping'));
  slow.end(
    JSON.stringify({ email: 'late@example.com', password: 'late-password', role: 'seeker' }),
  );
  const [response] = await once(slow, 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exited).toBe(0);

  expect(
    (await runCli(['admin', 'add', 'ops@example.com'], settings, 'reset password')).status,
  ).toBe(0);
  await node.start();
  expect((await signIn('late@example.com', 'late-password')).profile.role).toBe('seeker');
  expect((await signIn('ops@example.com', 'reset password')).profile.role).toBe('admin');
});

test('a wrong setting or a taken port is one plain sentence', async () => {
  expect(await runCli(['start'], { ...settings, TIME_ZONE: 'Beijing' })).toEqual({
    status: 1,
    output: expect.stringContaining('TIME_ZONE must be'),
  });
  const PORT = new URL(node.url).port;
  expect(await runCli(['start'], { ...(await embeddedInstall(cleanups)), PORT })).toEqual({
    status: 1,
    output: `Port ${PORT} is in use. Set PORT to another.\n`,
  });
});
