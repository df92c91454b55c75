import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../../testing/fixtures';
import { addLearningItem } from '../../testing/staffFixtures';
import { startTestServer, type TestServer } from '../../testing/testServer';

let server: TestServer;
let admin: TestUser;
let seeker: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freezeAt('2031-03-01T12:00:00+08:00');
  admin = await server.user('admin', 'Admin');
  seeker = await server.seeker();
});
afterAll(() => server.close());

const publish = (publishDate: string) => addLearningItem(server, admin, { publishDate });

async function datesShownAt(time: string) {
  server.clock.freezeAt(time);
  return (await seeker.call('GET /learning')).items.map(({ publishDate }) => publishDate);
}

test("the day's item appears at 06:00, and a day without one shows the last 7", async () => {
  for (const day of ['02', '03', '09', '11']) await publish(`2031-03-${day}`);
  expect(await datesShownAt('2031-03-02T05:59:59+08:00')).toEqual([]);
  expect(await datesShownAt('2031-03-03T05:59:59+08:00')).toEqual(['2031-03-02']);
  expect(await datesShownAt('2031-03-03T06:00:00+08:00')).toEqual(['2031-03-03']);
  expect(await datesShownAt('2031-03-10T06:00:00+08:00')).toEqual(['2031-03-09', '2031-03-03']);
});

test('a scheduled item is for admins only', async () => {
  const { id, timing } = await publish('2040-01-01');
  expect(timing).toBe('scheduled');
  for (const route of ['GET /learning/:id', 'PUT /learning/:id/read'] as const)
    expect((await seeker.refused(route, { params: { id } })).status).toBe(404);
});

test("a scheduled item's files open for admins only, until its day turns", async () => {
  const { mediaPath, thumbPath } = await server.image(admin);
  await addLearningItem(server, admin, { coverPath: mediaPath, publishDate: '2031-03-12' });
  const statusesFor = (user: TestUser) =>
    Promise.all(
      [mediaPath, thumbPath].map(async (path) => (await user.fetch(`/api/media/${path}`)).status),
    );
  server.clock.freezeAt('2031-03-12T05:59:59+08:00');
  expect(await statusesFor(seeker)).toEqual([404, 404]);
  expect(await statusesFor(await server.user('admin'))).toEqual([200, 200]);
  server.clock.advance(1000);
  expect(await statusesFor(seeker)).toEqual([200, 200]);
});

test('a read mark is personal and keeps its first time, and the cover opens', async () => {
  const params = { id: (await publish('2031-02-01')).id };
  await seeker.call('PUT /learning/:id/read', { params });
  const readAt = server.clock.now().toISOString();
  server.clock.advance(1000);
  await seeker.call('PUT /learning/:id/read', { params });
  const item = await seeker.call('GET /learning/:id', { params });
  expect(item.readAt).toBe(readAt);
  expect((await admin.call('GET /learning/:id', { params })).readAt).toBeNull();
  expect((await server.signedOut.fetch(item.coverUrl)).status).toBe(200);
});

test('a date takes one item, also when two come at once', async () => {
  const results = await Promise.allSettled([publish('2031-04-01'), publish('2031-04-01')]);
  const refusals = results.flatMap((it) => (it.status === 'rejected' ? [it.reason.message] : []));
  expect(refusals).toEqual([expect.stringContaining('2031-04-01 already has an item')]);
});

test('another admin edits it with its files, and deletes it', async () => {
  const { id, title, body, coverPath } = await publish('2031-05-01');
  const editor = await server.user('admin');
  const edit = { title, body, coverPath, discipline: 'dance', publishDate: '2031-05-02' } as const;
  expect(
    await editor.call('PUT /admin/learning/:id', { params: { id }, body: edit }),
  ).toMatchObject(edit);
  await editor.call('DELETE /admin/learning/:id', { params: { id } });
  expect((await editor.refused('GET /learning/:id', { params: { id } })).status).toBe(404);
});

test('bad input names its field', async () => {
  const { mediaPath: coverPath } = await server.image(admin);
  const item = { title: '题', body: '文', coverPath, publishDate: '2031-06-01' };
  const wrong = {
    publishDate: ['2031-02-30', '0000-01-01', ''],
    body: [' '],
    videoPath: [coverPath],
    coverPath: [(await server.image(seeker)).mediaPath],
  };
  for (const [field, values] of Object.entries(wrong)) {
    for (const value of values) {
      const { fields } = await admin.refused('POST /admin/learning', {
        body: { ...item, [field]: value },
      });
      expect(Object.keys(fields!)).toEqual([field]);
    }
  }
});

test("the admin's list pages through every date, latest first", async () => {
  const all = await admin.call('GET /admin/learning');
  const first = await admin.call('GET /admin/learning', { query: { limit: 2 } });
  const rest = await admin.call('GET /admin/learning', { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items]).toEqual(all.items);
  expect(first.items[0]?.publishDate).toBe('2040-01-01');
});
