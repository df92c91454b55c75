import { limits } from '@art-jobs/contract/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openChat } from '../../testing/chatClient';
import { startTestServer } from '../../testing/testServer';

let server;
let admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.user('admin');
});
afterAll(() => server.close());

const sees = async (employer, { id }) =>
  (await employer.send('GET /seekers/:userId', { params: { userId: id } })).ok;
const blockNames = async (her) => (await her.call('GET /me/blocks')).items.map(({ name }) => name);
const blockNamed = (her, nameOrCode) => her.call('POST /me/blocks', { body: { nameOrCode } });
const unblock = (her, institutionId) =>
  her.call('DELETE /me/blocks/:institutionId', { params: { institutionId } });

async function resubmit(owner, credentials) {
  const { mediaPath: licencePath } = await server.image(owner);
  const { id } = await owner.call('POST /institutions', {
    body: { city: '510100', disciplines: ['music'], title: '校长', licencePath, ...credentials },
  });
  await admin.call('POST /admin/institutions/:id/review', {
    params: { id },
    body: { verifyState: 'approved' },
  });
}

test('a block can be repeated, listed and lifted, and closes the chat for the employer meanwhile', async () => {
  const owner = await server.employer();
  const { seeker, employer, institutionId } = await openChat(server, { employer: owner });
  for (const _ of [1, 2])
    await seeker.call('PUT /me/blocks/:institutionId', { params: { institutionId } });
  expect((await seeker.call('GET /me/blocks')).items).toMatchObject([
    { id: institutionId, city: '510100' },
  ]);
  expect(await sees(owner, seeker)).toBe(false);
  expect((await employer.failToSay('在吗')).code).toBe('conversation_closed');
  expect(employer.heard('conversation.changed')).toHaveLength(1);

  await unblock(seeker, institutionId);
  expect(await blockNames(seeker)).toEqual([]);
  expect(await sees(owner, seeker)).toBe(true);
  await employer.say('在吗');
  expect(employer.heard('conversation.changed')).toHaveLength(2);
});

test('onboarding with an unknown institution saves nothing, so she is never exposed', async () => {
  const user = await server.user();
  const body = {
    displayName: '林',
    discipline: 'music',
    city: '成都',
    yearsExp: 1,
    salaryMin: 8000,
    salaryMax: 9000,
    status: 'looking',
    visible: true,
    blockedInstitutionIds: [crypto.randomUUID()],
  };
  expect((await user.refused('PUT /me/seeker', { body })).fields).toHaveProperty(
    'blockedInstitutionIds',
  );
  expect((await user.call('GET /me')).seeker).toBeNull();
  const her = await server.seeker();
  const params = { institutionId: crypto.randomUUID() };
  expect((await her.refused('PUT /me/blocks/:institutionId', { params })).status).toBe(404);
});

test.each([
  ['name', ' 星河（成都）Art Studio ', { name: '星河(成都) art studio' }],
  ['credit code', '９１５１０１００ ma6c-0001x1', { creditCode: '91510100MA6C0001X1' }],
])('a block by %s binds before and after the employer joins', async (_by, typed, credentials) => {
  const early = await server.seeker({ blockedNames: [typed] });
  expect((await early.call('GET /me/blocks')).items).toMatchObject([
    { name: typed.trim(), city: null },
  ]);
  const employer = await server.employer(credentials);
  const late = await server.seeker();
  expect(await sees(employer, late)).toBe(true);
  await blockNamed(late, typed);

  for (const her of [early, late]) {
    expect(await sees(employer, her)).toBe(false);
    expect((await her.call('GET /me/blocks')).items).toMatchObject([
      { id: employer.institutionId },
    ]);
  }
});

test('a block by name also binds a second employer of that name, until she lifts it', async () => {
  const her = await server.seeker({ blockedNames: ['春芽舞蹈'] });
  const [first, second] = [
    await server.employer({ name: '春芽舞蹈' }),
    await server.employer({ name: '春芽舞蹈' }),
  ];
  expect([await sees(first, her), await sees(second, her)]).toEqual([false, false]);
  await unblock(her, first.institutionId);
  const third = await server.employer({ name: '春芽舞蹈' });
  expect([await sees(first, her), await sees(second, her), await sees(third, her)]).toEqual([
    true,
    false,
    true,
  ]);
});

test('a waiting block can be lifted, by its owner only', async () => {
  const her = await server.seeker({ blockedNames: ['未名画室'] });
  const [{ id }] = (await her.call('GET /me/blocks')).items;
  await unblock(await server.seeker(), id);
  expect(await blockNames(her)).toEqual(['未名画室']);
  await unblock(her, id);
  expect(await sees(await server.employer({ name: '未名画室' }), her)).toBe(true);
});

test('a block follows the institution through a new name, and every code that it has held', async () => {
  const [oldCode, newCode] = ['91510100MA6C0002X2', '91510100MA6C0003X3'];
  const original = await server.employer({ creditCode: oldCode });
  const her = await server.seeker({ blockedInstitutionIds: [original.institutionId] });
  await resubmit(original, { name: '改名艺术中心', creditCode: newCode });
  expect(await sees(original, her)).toBe(false);

  const underOldCode = await server.employer({ creditCode: oldCode });
  await original.call('DELETE /me');
  const underNewCode = await server.employer({ creditCode: newCode });
  expect([await sees(underOldCode, her), await sees(underNewCode, her)]).toEqual([false, false]);

  // From an old chat, she can block an institution whose code has already passed on.
  const later = await server.seeker({ blockedInstitutionIds: [original.institutionId] });
  expect(await sees(underNewCode, later)).toBe(false);
});

test('the list is paged, and stops at its limit', async () => {
  const blockedNames = Array.from({ length: limits.blocks }, (_, index) => `画室 ${index}`);
  const her = await server.seeker({ blockedNames });
  const refusal = await her.refused('POST /me/blocks', { body: { nameOrCode: '再多一家' } });
  expect(refusal.message).toContain('200');

  const first = await her.call('GET /me/blocks', { query: { limit: 100 } });
  const second = await her.call('GET /me/blocks', {
    query: { limit: 100, cursor: first.nextCursor },
  });
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map(({ name }) => name).sort()).toEqual(
    blockedNames.sort(),
  );
});
