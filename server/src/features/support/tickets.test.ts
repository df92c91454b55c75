import { limits } from '@art-jobs/contract/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../../testing/fixtures';
import { startTestServer, type TestServer } from '../../testing/testServer';

let server: TestServer;
let admin: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.user('admin', 'Admin');
});
afterAll(() => server.close());

const REPLY = 'POST /admin/tickets/:id/reply';

test('a ticket is open, then answered, then closed by its author', async () => {
  const user = await server.user('seeker', '林晓雨');
  const { id } = await user.call('POST /tickets', { body: { body: "收不到\u0000验证码\n'; --" } });
  const params = { id };
  expect((await admin.call('GET /admin/tickets')).items).toMatchObject([
    { id, state: 'open', body: "收不到验证码\n'; --", author: { displayName: '林晓雨' } },
  ]);

  await admin.call(REPLY, { params, body: { reply: '已修复' } });
  expect((await user.call('GET /tickets')).items).toMatchObject([
    { state: 'answered', reply: '已修复' },
  ]);
  expect((await admin.call('GET /admin/tickets')).items).toEqual([]);

  expect((await user.call('POST /tickets/:id/close', { params })).state).toBe('closed');
  expect((await admin.refused(REPLY, { params, body: { reply: '还在吗' } })).code).toBe(
    'ticket_closed',
  );
});

test("nobody lists, closes or answers another user's ticket", async () => {
  const author = await server.user();
  const params = { id: (await author.call('POST /tickets', { body: { body: '建议' } })).id };
  const other = await server.user('consultant');
  expect((await other.call('GET /tickets')).items).toEqual([]);
  expect((await other.refused('POST /tickets/:id/close', { params })).status).toBe(404);
  expect((await other.refused(REPLY, { params, body: { reply: '好' } })).status).toBe(403);
});

test('a ticket holds 5,000 characters, and a user sends 20 a day', async () => {
  const user = await server.user();
  const tooLong = await user.refused('POST /tickets', { body: { body: '🎻'.repeat(5001) } });
  expect(tooLong.fields).toEqual({ body: 'Use at most 5000 characters' });
  const body = { body: '🎻'.repeat(5000) };
  for (let sent = 0; sent < limits.ticketsPerUser.points; sent += 1)
    await user.call('POST /tickets', { body });
  expect(await user.refused('POST /tickets', { body })).toMatchObject({
    status: 429,
    message: expect.stringContaining('20 tickets a day'),
  });

  const first = await user.call('GET /tickets', { query: { limit: 15 } });
  const rest = await user.call('GET /tickets', { query: { cursor: first.nextCursor! } });
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(20);
});
