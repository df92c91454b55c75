import { limits } from '@art-jobs/contract/limits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { filesOnDisk, sample, uploadForm } from '../../testing/mediaSamples';
import { DAY } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const addWork = async (her, caption = '') =>
  her.call('POST /me/works', { body: { mediaPath: (await server.image(her)).mediaPath, caption } });
const captions = async (her) =>
  (await her.call('GET /me/portfolio')).works.map((work) => work.caption);
const isOnDisk = async (path) => (await filesOnDisk(server.context)).includes(`media/${path}`);
const entry = { kind: 'education', org: '四川音乐学院', title: '钢琴 本科', start: '2016-09-01' };

describe('the profile', () => {
  test('takes figures and cities as people type them, and any width of range', async () => {
    const her = await server.seeker({
      city: 'Chengdu',
      yearsExp: '３',
      salaryMin: '2k',
      salaryMax: '5万',
    });
    expect(await her.call('GET /me')).toMatchObject({
      displayName: '林晓雨',
      seeker: { city: '510100', yearsExp: 3, salaryMin: 2000, salaryMax: 50_000, bio: '' },
    });
  });

  test('a change is checked against the merged record, and leaves the rest alone', async () => {
    const her = await server.seeker({ visible: false, bio: '教钢琴' });
    const refusal = await her.refused('PATCH /me/seeker', {
      body: { salaryMin: 13_000, displayName: '改' },
    });
    expect(refusal).toMatchObject({
      status: 400,
      fields: { salaryMax: 'Max must be at least min' },
    });
    expect((await her.call('GET /me')).displayName).toBe('林晓雨');
    expect(await her.call('PATCH /me/seeker', { body: { status: 'open' } })).toMatchObject({
      status: 'open',
      visible: false,
      bio: '教钢琴',
      salaryMin: 8000,
    });
  });

  test('a bio holds 5,000 characters', async () => {
    const her = await server.seeker({ bio: '🎹'.repeat(limits.longText) });
    const body = { bio: '琴'.repeat(limits.longText + 1) };
    expect((await her.refused('PATCH /me/seeker', { body })).fields.bio).toContain('5000');
  });

  test('edits to works, history and photo, and "Still looking", count as updates', async () => {
    const her = await server.seeker();
    const work = await addWork(her);
    const edits = [
      () => her.call('POST /me/seeker/still-looking'),
      () => her.call('PATCH /me/works/:id', { params: work, body: { caption: '独奏' } }),
      () => her.call('PUT /me/works/order', { body: { ids: [work.id] } }),
      () => her.call('DELETE /me/works/:id', { params: work }),
      () => her.call('POST /me/experiences', { body: entry }),
      async () => her.call('PUT /me/avatar', { body: await server.image(her) }),
    ];
    for (const edit of edits) {
      server.clock.freezeAt(new Date(server.clock.now().getTime() + DAY));
      await edit();
      expect((await her.call('GET /me')).seeker.updatedAt).toBe(server.clock.now().toISOString());
    }
  });
});

describe('works', () => {
  test('keep their order for her and for employers', async () => {
    const her = await server.seeker();
    const [a, b, c] = [await addWork(her, 'a'), await addWork(her, 'b'), await addWork(her, 'c')];
    await her.call('PUT /me/works/order', { body: { ids: [c.id, a.id, b.id] } });
    const { works } = await (
      await server.employer()
    ).call('GET /seekers/:userId', { params: { userId: her.id } });
    expect(works.map(({ caption, order }) => caption + order)).toEqual(['c0', 'a1', 'b2']);

    await addWork(her, 'd');
    await her.call('PUT /me/works/order', { body: { ids: [b.id, c.id, a.id] } });
    expect(await captions(her)).toEqual(['b', 'c', 'a', 'd']);
  });

  test("another user's work or upload is out of reach", async () => {
    const [her, other] = [await server.seeker(), await server.seeker()];
    const work = await addWork(her, 'hers');
    const { mediaPath } = await server.image(her);
    for (const route of ['POST /me/works', 'PUT /me/avatar'])
      expect((await other.refused(route, { body: { mediaPath } })).fields).toHaveProperty(
        'mediaPath',
      );
    expect(
      (await other.refused('PATCH /me/works/:id', { params: work, body: { caption: 'x' } })).status,
    ).toBe(404);
    expect((await other.refused('DELETE /me/works/:id', { params: work })).status).toBe(404);
    expect((await other.refused('PUT /me/works/order', { body: { ids: [work.id] } })).status).toBe(
      400,
    );
    expect(
      (await her.refused('PUT /me/works/order', { body: { ids: [work.id, work.id] } })).status,
    ).toBe(400);
    expect(await captions(her)).toEqual(['hers']);
  });

  test('stop at 30, also when added together, and a repeat adds no twin', async () => {
    const her = await server.seeker();
    const uploads = await Promise.all(
      Array.from({ length: limits.works + 2 }, () => server.image(her)),
    );
    const responses = await Promise.all(
      uploads.map((body) => her.send('POST /me/works', { body })),
    );
    const refused = responses.filter(({ ok }) => !ok);
    expect(refused.map(({ status }) => status)).toEqual([409, 409]);
    expect((await refused[0].json()).error.message).toContain('30');

    const { works } = await her.call('GET /me/portfolio');
    expect((await her.call('POST /me/works', { body: works[3] })).id).toBe(works[3].id);
    expect(await captions(her)).toHaveLength(limits.works);
  });

  test('a file goes when its last use does', async () => {
    const her = await server.seeker();
    const work = await addWork(her);
    await her.call('PUT /me/avatar', { body: work });
    await her.call('DELETE /me/works/:id', { params: work });
    expect((await her.fetch((await her.call('GET /me')).avatarUrl)).status).toBe(200);
    await her.call('DELETE /me/avatar');
    expect([await isOnDisk(work.mediaPath), await isOnDisk(work.thumbPath)]).toEqual([
      false,
      false,
    ]);
  });

  test('a video can be a work but not a photo', async () => {
    const her = await server.seeker();
    const body = await her.call('POST /media', { body: uploadForm('video', sample('clip.webm')) });
    expect((await her.call('POST /me/works', { body })).kind).toBe('video');
    expect((await her.refused('PUT /me/avatar', { body })).fields.mediaPath).toBe('Expected image');
  });
});

describe('education and work history', () => {
  test.each(['2021.09', '2021-9', '2021年9月', '２０２１／０９／０１', '2021-09-01'])(
    'reads %s',
    async (start) => {
      const her = await server.seeker();
      const added = await her.call('POST /me/experiences', { body: { ...entry, start, end: '' } });
      expect(added).toMatchObject({ start: '2021-09-01', end: null });
    },
  );

  test('refuses an impossible date, an end before the start, and a 31st entry', async () => {
    const her = await server.seeker();
    const fieldsOf = async (change) =>
      (await her.refused('POST /me/experiences', { body: { ...entry, ...change } })).fields;
    expect(await fieldsOf({ start: '2021-02-30' })).toEqual({
      start: expect.stringContaining('date'),
    });
    expect(await fieldsOf({ end: '2016.08' })).toEqual({
      end: 'The end cannot be before the start',
    });
    for (let count = 0; count < limits.experiences; count++)
      await her.call('POST /me/experiences', { body: entry });
    expect((await her.refused('POST /me/experiences', { body: entry })).message).toContain('30');
  });

  test('is listed latest first, and only she can change it', async () => {
    const [her, other] = [await server.seeker(), await server.seeker()];
    const params = await her.call('POST /me/experiences', { body: entry });
    await her.call('POST /me/experiences', { body: { ...entry, org: '现在', start: '2015' } });
    const body = { ...entry, end: '2020.06' };
    expect((await other.refused('PUT /me/experiences/:id', { params, body })).status).toBe(404);
    expect((await other.refused('DELETE /me/experiences/:id', { params })).status).toBe(404);
    const orgs = async () =>
      (await her.call('GET /me/portfolio')).experiences.map(({ org }) => org);

    await her.call('PUT /me/experiences/:id', { params, body });
    expect(await orgs()).toEqual(['现在', entry.org]);
    await her.call('DELETE /me/experiences/:id', { params });
    expect(await orgs()).toEqual(['现在']);
  });
});
