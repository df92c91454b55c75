import { randomInt, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { TestUser } from '../../testing/fixtures';
import { addColleague } from '../../testing/staffFixtures';
import { startTestServer, type TestServer } from '../../testing/testServer';

let server: TestServer;
let admin: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.user('admin', 'Admin');
});
afterAll(() => server.close());

const REVIEW = 'POST /admin/institutions/:id/review';
const APPROVE = { verifyState: 'approved' } as const;
const REJECT = { verifyState: 'rejected', rejectReason: '照片模糊' } as const;
const newCode = () => `915101${randomInt(1e11, 1e12)}`;

async function applicant(fields = {}) {
  const user = await server.user('employer');
  const form = {
    name: '青禾画室',
    creditCode: newCode(),
    city: '成都',
    disciplines: ['fineArt' as const],
    licencePath: (await server.image(user)).mediaPath,
    title: '校长',
    ...fields,
  };
  const submit = (change = {}) => user.call('POST /institutions', { body: { ...form, ...change } });
  const refused = (change = {}) =>
    user.refused('POST /institutions', { body: { ...form, ...change } });
  return { user, form, submit, refused };
}

async function approvedApplicant(fields = {}) {
  const owner = await applicant(fields);
  const { id } = await owner.submit();
  await admin.call(REVIEW, { params: { id }, body: APPROVE });
  return { ...owner, params: { id } };
}

describe('submitting', () => {
  test('makes the applicant the owner of a pending institution, under her name', async () => {
    const { user, submit } = await applicant();
    expect(await submit({ displayName: '周明远' })).toMatchObject({
      city: '510100',
      verifyState: 'pending',
      reviewedAt: null,
    });
    expect(await user.call('GET /me')).toMatchObject({
      displayName: '周明远',
      membership: { title: '校长', isOwner: true },
    });
  });

  test.each([
    '91350203m0001qkt19',
    '9135 0203 M000 1QKT 19',
    '９１３５０２０３Ｍ０００１ＱＫＴ１９',
  ])('accepts %s and flags its check digit to both sides', async (creditCode) => {
    const { id, ...institution } = await (await applicant({ creditCode })).submit();
    expect(institution).toMatchObject({ creditCode: '91350203M0001QKT19', checkDigitValid: false });
    const { submission } = await admin.call('GET /admin/institutions/:id', { params: { id } });
    expect(submission.checkDigitValid).toBe(false);
  });

  test('names each wrong field, and stores nothing', async () => {
    const { user, refused } = await applicant();
    const { fields } = await refused({ creditCode: '123', disciplines: [], name: ' ' });
    expect(Object.keys(fields!).sort()).toEqual(['creditCode', 'disciplines', 'name']);
    const { mediaPath } = await server.image(admin);
    expect((await refused({ licencePath: mediaPath, displayName: '周' })).problems).toEqual({
      licencePath: { code: 'notYourUpload' },
    });
    expect(await user.call('GET /me')).toMatchObject({ membership: null, displayName: '' });
  });

  test('ignores a state that the sender gives herself', async () => {
    const { user, submit } = await applicant();
    const { id, verifyState } = await submit(APPROVE);
    expect(verifyState).toBe('pending');
    expect((await user.refused(REVIEW, { params: { id }, body: APPROVE })).status).toBe(403);
  });

  test('a double tap makes one institution', async () => {
    const { submit } = await applicant();
    const [first, second] = await Promise.all([submit(), submit()]);
    expect(second).toEqual(first);
  });

  test('staff cannot apply', async () => {
    const { form } = await applicant();
    const body = { ...form, licencePath: (await server.image(admin)).mediaPath };
    expect((await admin.refused('POST /institutions', { body })).code).toBe('staff_cannot_hire');
  });
});

describe('reviewing', () => {
  test('a rejection needs its reason, and can be resubmitted', async () => {
    const { user, submit } = await applicant();
    const params = { id: (await submit()).id };
    const unexplained = await admin.refused(REVIEW, { params, body: { verifyState: 'rejected' } });
    expect(unexplained.problems).toEqual({ rejectReason: { code: 'required' } });

    await admin.call('GET /admin/institutions/:id', { params });
    await admin.call(REVIEW, { params, body: REJECT });
    expect(await user.call('GET /me/institution')).toMatchObject(REJECT);

    const again = await submit({ name: '青禾美术' });
    expect(again).toMatchObject({ ...params, verifyState: 'pending', rejectReason: null });
    expect(await admin.call(REVIEW, { params, body: APPROVE })).toMatchObject({
      name: '青禾美术',
      verifyState: 'approved',
    });
  });

  test('of two decisions at once, one stands', async () => {
    const params = { id: (await (await applicant()).submit()).id };
    const answers = await Promise.all(
      [APPROVE, REJECT].map((body) => admin.send(REVIEW, { params, body })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('an unknown institution is not found', async () => {
    const params = { id: randomUUID() };
    expect((await admin.refused(REVIEW, { params, body: APPROVE })).status).toBe(404);
  });

  test('the queue pages from the oldest submission', async () => {
    const ids = [];
    for (const name of ['排队一', '排队二', '排队三'])
      ids.push((await (await applicant({ name })).submit()).id);
    const query = { q: '排队', limit: 2 };
    const first = await admin.call('GET /admin/institutions', { query });
    const rest = await admin.call('GET /admin/institutions', {
      query: { ...query, cursor: first.nextCursor! },
    });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
    expect(rest.nextCursor).toBeNull();
  });
});

describe('an approval covers only the version that was reviewed', () => {
  test('a pending submission is not replaced by accident', async () => {
    const { submit, refused } = await applicant();
    const { id } = await submit();
    expect((await refused({ name: '中央美术学院' })).code).toBe('under_review');
    expect((await admin.call(REVIEW, { params: { id }, body: APPROVE })).name).toBe('青禾画室');
  });

  test('a correction must be read first, whether or not the review names a version', async () => {
    const { submit } = await applicant();
    const params = { id: (await submit()).id };
    await submit({ name: '中央美术学院', replaces: 1 });
    for (const body of [APPROVE, { ...APPROVE, version: 1 }])
      expect((await admin.refused(REVIEW, { params, body })).code).toBe('review_outdated');
    await admin.call('GET /admin/institutions/:id', { params });
    expect((await admin.call(REVIEW, { params, body: APPROVE })).name).toBe('中央美术学院');
  });

  test("a resubmission after another admin's rejection is not approved unread", async () => {
    const { submit } = await applicant();
    const params = { id: (await submit()).id };
    await admin.call('GET /admin/institutions/:id', { params });
    await (await server.user('admin')).call(REVIEW, { params, body: REJECT });
    await submit({ name: '中央美术学院' });
    for (let tries = 0; tries < 2; tries += 1)
      expect((await admin.refused(REVIEW, { params, body: APPROVE })).code).toBe('review_outdated');
  });
});

describe('changing an approved institution', () => {
  test('the approved name and code stay until the new ones are approved', async () => {
    const { user, form, params, submit } = await approvedApplicant();
    await server.job(user);
    const change = { name: '远山艺术中心', creditCode: newCode() };
    expect(await submit({ ...change, city: '北京' })).toMatchObject({
      name: form.name,
      creditCode: form.creditCode,
      city: '110100',
      verifyState: 'approved',
      submission: { ...change, state: 'pending' },
    });
    const found = async () =>
      (await user.call('GET /institutions', { query: { q: '远山' } })).items;
    expect(await found()).toEqual([]);

    expect(await admin.call(REVIEW, { params, body: APPROVE })).toMatchObject(change);
    expect(await found()).toMatchObject([params]);
    const seeker = await server.seeker();
    const jobs = await seeker.call('GET /jobs', { query: { tab: 'latest', q: '远山' } });
    expect(jobs.items).toHaveLength(1);
  });

  test('a rejected change leaves it approved, and can be dropped', async () => {
    const { user, form, params, submit } = await approvedApplicant();
    await submit({ name: '中央美术学院' });
    expect(await admin.call(REVIEW, { params, body: REJECT })).toMatchObject({
      name: form.name,
      verifyState: 'approved',
      submission: { state: 'rejected', rejectReason: '照片模糊' },
    });
    expect((await server.job(user)).state).toBe('open');
    expect((await submit()).submission.state).toBe('approved');
  });

  test('only the owner may change it', async () => {
    const { user, form } = await approvedApplicant();
    const colleague = await addColleague(server, user);
    expect((await colleague.refused('POST /institutions', { body: form })).code).toBe('owner_only');
  });
});

describe('a credit code is unique among approved institutions', () => {
  test('knowing the code makes nobody a member', async () => {
    const { form } = await approvedApplicant();
    const { user, refused } = await applicant({ creditCode: form.creditCode });
    expect((await refused()).code).toBe('credit_code_taken');
    expect((await user.call('GET /me')).membership).toBeNull();
  });

  test('of two approvals at once one wins, and the reviewer is shown the holder', async () => {
    const creditCode = newCode();
    const submit = async () => (await (await applicant({ creditCode })).submit()).id;
    const ids = [await submit(), await submit()];
    const answers = await Promise.all(
      ids.map((id) => admin.send(REVIEW, { params: { id }, body: APPROVE })),
    );
    const statuses = answers.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 409]);
    const params = { id: ids[statuses.indexOf(409)]! };
    expect(await admin.call('GET /admin/institutions/:id', { params })).toMatchObject({
      verifyState: 'pending',
      codeHolder: { name: '青禾画室', suspended: false },
    });
  });
});

test('a licence photo opens for members and admins only', async () => {
  const { user, form } = await approvedApplicant();
  const viewers = [
    admin,
    await addColleague(server, user),
    await server.employer(),
    await server.user('consultant'),
  ];
  const answers = await Promise.all(
    viewers.map((it) => it.fetch(`/api/media/${form.licencePath}`)),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
});

test('search finds approved institutions by words in any case or width, or by code', async () => {
  const { form, params } = await approvedApplicant({ name: 'Swan 天鹅芭蕾 100%' });
  await (await applicant({ name: '天鹅芭蕾二校' })).submit();
  const search = async (q: string) =>
    (await admin.call('GET /institutions', { query: { q } })).items.map(({ id }) => id);
  for (const q of ['芭蕾', 'ＳＷＡＮ 天鹅', '%', form.creditCode])
    expect(await search(q)).toEqual([params.id]);
  expect(await search('_')).toEqual([]);
});
