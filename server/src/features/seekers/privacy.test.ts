import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addColleague, addLearningItem } from '../../testing/staffFixtures';
import { DAY } from '../../testing/testClock';
import { startTestServer } from '../../testing/testServer';

let server;
let admin;
let consultant;
beforeAll(async () => {
  server = await startTestServer();
  [admin, consultant] = [await server.user('admin'), await server.user('consultant', '顾问')];
});
afterAll(() => server.close());

const NAME = '沈知夏';
const LISTS = ['candidates', 'search'];
const PORTFOLIO = ['profile', 'work', 'thumbnail', 'photo', 'earlier URL'];
const LINK = ['link', 'linked work'];
const APPLICATION = ['application', 'applicants'];

/**
 * What shows her to each viewer. Everything that is not listed must not.
 * She sent every institution her résumé card before hiding. In `applied` she is hidden too, and had
 * applied to each of them. The blocks, and her joining one, came after all of that.
 */
const expected = {
  visible: {
    'signed out': LINK,
    'another seeker': LINK,
    pending: LINK,
    approved: [...LISTS, ...PORTFOLIO, ...LINK, 'card', 'shortlist'],
    blocked: [],
    'blocked, switched to seeker': [],
    'her own institution': [],
    'consultant for approved': ['search', ...PORTFOLIO, ...LINK, 'shortlist'],
    // The link is for anyone who is not a member of a blocked institution.
    'consultant for blocked': LINK,
    'consultant outside a request': LINK,
    admin: LINK,
  },
  hidden: {},
  applied: {
    approved: [...PORTFOLIO, ...APPLICATION, 'card', 'shortlist'],
    'consultant for approved': [...PORTFOLIO, 'shortlist'],
  },
  deleted: {},
};

/** Everything that an institution, and a consultant working for it, can collect while she is open to it. */
async function acquaint(her, { applies }) {
  const member = await server.employer();
  const job = await server.job(member);
  const params = { userId: her.id };
  const chat = await her.call('POST /conversations', { body: { jobId: job.id } });
  const application = applies && (await her.call('POST /jobs/:id/applications', { params: job }));
  const request = await member.call('POST /consultant-requests', { body: { jobId: job.id } });
  const body = { state: 'inProgress', shortlist: [her.id] };
  await consultant.call('PATCH /consultant-requests/:id', { params: request, body });
  const today = await member.call('GET /candidates/today');
  expect(today.items.map(({ userId }) => userId)).toContain(her.id);

  const urlFor = async (user, query) =>
    (await user.call('GET /seekers/:userId', { params, query })).works[0].mediaUrl;
  const records = {
    jobId: job.id,
    cardId: chat.lastMessage.id,
    applicationId: application?.id,
    shortlistId: request.id,
  };
  return {
    member: { ...member, ...records, earlierUrl: await urlFor(member) },
    consultant: {
      ...consultant,
      ...records,
      requestId: request.id,
      earlierUrl: await urlFor(consultant, { requestId: request.id }),
    },
  };
}

async function setUp(state) {
  const her = await server.seeker({ displayName: NAME });
  const [work, photo] = [await server.image(her), await server.image(her)];
  await her.call('POST /me/works', { body: { mediaPath: work.mediaPath } });
  await her.call('PUT /me/avatar', { body: { mediaPath: photo.mediaPath } });
  const { shareToken } = await her.call('POST /me/share-link');

  const options = { applies: state === 'applied' || state === 'deleted' };
  const [approved, blocked, switched, own] = [
    await acquaint(her, options),
    await acquaint(her, options),
    await acquaint(her, options),
    await acquaint(her, options),
  ];
  server.clock.advance(1000);
  for (const { member } of [blocked, switched])
    await her.call('PUT /me/blocks/:institutionId', { params: member });
  await switched.member.call('PATCH /me', { body: { role: 'seeker' } });
  const { token } = await own.member.call('POST /me/institution/invites');
  await her.call('POST /invites/accept', { body: { token, title: '老师' } });
  if (state === 'deleted') await her.call('DELETE /me');
  else if (state !== 'visible') await her.call('PATCH /me/seeker', { body: { visible: false } });

  // Those with no records of their own try the approved institution's.
  const outsider = (client) => ({ ...approved.member, ...client, earlierUrl: undefined });
  const viewers = {
    'signed out': outsider(server.signedOut),
    'another seeker': outsider(await server.seeker()),
    pending: outsider(await server.employer({ verifyState: 'pending' })),
    approved: approved.member,
    blocked: blocked.member,
    'blocked, switched to seeker': switched.member,
    'her own institution': own.member,
    'consultant for approved': approved.consultant,
    'consultant for blocked': blocked.consultant,
    'consultant outside a request': { ...outsider(consultant), shortlistId: her.id },
    admin: outsider(admin),
  };
  return { her, work, photo, shareToken, viewers };
}

async function surfacesShowing({ her, work, photo, shareToken }, viewer) {
  const request = viewer.requestId ? `requestId=${viewer.requestId}` : '';
  const ask = async (path, client = viewer) => {
    const response = await client.fetch(path);
    expect(response.status, path).toBeLessThan(500);
    return { ok: response.ok, text: await response.text() };
  };
  const opens = async (path, client) => (await ask(path, client)).ok;
  const mentions = async (path) => (await ask(path)).text.includes(her.id);

  const surfaces = {
    candidates: await mentions('/api/candidates/today'),
    search: await mentions(`/api/seekers?q=${NAME}&${request}`),
    profile: await mentions(`/api/seekers/${her.id}?${request}`),
    link: await mentions(`/api/shared/${shareToken}`),
    'linked work': await opens(`/api/media/${work.mediaPath}?share=${shareToken}`),
    application: await mentions(`/api/applications/${viewer.applicationId}`),
    applicants: await mentions(`/api/jobs/${viewer.jobId}/applications`),
    card: await mentions(`/api/messages/${viewer.cardId}/card`),
    shortlist: await mentions(`/api/consultant-requests/${viewer.shortlistId}`),
    work: await opens(`/api/media/${work.mediaPath}?${request}`),
    thumbnail: await opens(`/api/media/${work.thumbPath}?${request}`),
    photo: await opens(`/api/media/${photo.thumbPath}?${request}`),
    'earlier URL': viewer.earlierUrl && (await opens(viewer.earlierUrl, server.signedOut)),
  };
  return Object.keys(surfaces).filter((surface) => surfaces[surface]);
}

describe.each(Object.keys(expected))('when she is %s', (state) => {
  let scene;
  beforeAll(async () => {
    scene = await setUp(state);
  });

  test.each(Object.keys(expected.visible))('%s', async (viewer) => {
    const shown = await surfacesShowing(scene, scene.viewers[viewer]);
    expect(shown.toSorted()).toEqual((expected[state][viewer] ?? []).toSorted());
  });
});

const profileOf = (viewer, { id }) =>
  viewer.send('GET /seekers/:userId', { params: { userId: id } });

test('hidden, blocked, deleted and non-existent profiles give the same answer', async () => {
  const employer = await server.employer();
  const hidden = await server.seeker({ visible: false });
  const blocking = await server.seeker({ blockedInstitutionIds: [employer.institutionId] });
  const deleted = await server.seeker();
  await deleted.call('DELETE /me');
  for (const her of [hidden, blocking, deleted, { id: crypto.randomUUID() }]) {
    const response = await profileOf(employer, her);
    expect([response.status, await response.json()]).toEqual([
      404,
      { error: { code: 'profile_unavailable', message: 'Profile unavailable' } },
    ]);
  }
  expect((await profileOf(hidden, hidden)).status).toBe(200);
});

test('a résumé card sent while hidden opens her profile to that institution only', async () => {
  const [employer, other] = [await server.employer(), await server.employer()];
  const colleague = await addColleague(server, employer);
  const her = await server.seeker({ visible: false });
  await her.call('POST /conversations', { body: { jobId: (await server.job(employer)).id } });
  // Saving "hidden" again is not hiding again.
  server.clock.advance(1000);
  await her.call('PATCH /me/seeker', { body: { visible: false } });

  expect((await profileOf(other, her)).status).toBe(404);
  expect((await (await profileOf(employer, her)).json()).colleagues).toEqual([]);
  expect((await (await profileOf(colleague, her)).json()).colleagues).toEqual([
    { userId: employer.id, displayName: '周明远' },
  ]);
});

test('an admin sees her, and her works, only while a report on her is open', async () => {
  const [her, employer] = [await server.seeker(), await server.employer()];
  const { mediaPath } = await server.image(her);
  await her.call('POST /me/works', { body: { mediaPath } });
  const statuses = async () => [
    (await profileOf(admin, her)).status,
    (await admin.fetch(`/api/media/${mediaPath}`)).status,
  ];
  expect(await statuses()).toEqual([404, 404]);

  const body = { targetType: 'seeker', targetId: her.id, category: 'stolenWork' };
  const report = await employer.call('POST /reports', { body });
  await her.call('PATCH /me/seeker', { body: { visible: false } });
  expect(await statuses()).toEqual([200, 200]);
  expect((await employer.refused('GET /admin/reports')).status).toBe(403);
  expect((await employer.refused('POST /reports', { body })).code).toBe('profile_unavailable');

  await admin.call('POST /admin/reports/:id/resolve', {
    params: report,
    body: { action: 'dismiss' },
  });
  expect(await statuses()).toEqual([404, 404]);
});

test('her tickets and read marks show to no other user', async () => {
  const [her, other, employer] = [
    await server.seeker(),
    await server.seeker(),
    await server.employer(),
  ];
  const publishDate = new Date(server.clock.now().getTime() - 2 * DAY).toISOString().slice(0, 10);
  const params = await addLearningItem(server, admin, { publishDate });
  await her.call('PUT /learning/:id/read', { params });
  await her.call('POST /tickets', { body: { body: '请不要让现在的单位看到我' } });
  const seenBy = async (user) => [
    (await user.call('GET /tickets')).items.length,
    (await user.call('GET /learning/:id', { params })).readAt !== null,
  ];

  expect(await seenBy(her)).toEqual([1, true]);
  for (const user of [other, employer, consultant]) {
    expect(await seenBy(user)).toEqual([0, false]);
    expect((await user.refused('GET /admin/tickets')).status).toBe(403);
  }
});

describe('the link for anyone', () => {
  test('omits her pay and status, opens her works, and ends when replaced or revoked', async () => {
    const her = await server.seeker({ bio: '教钢琴' });
    const [work, unattached] = [await server.image(her), await server.image(her)];
    await her.call('POST /me/works', { body: { mediaPath: work.mediaPath } });
    const open = (token) => server.signedOut.send('GET /shared/:token', { params: { token } });
    const fetchStatus = async (url) => (await server.signedOut.fetch(url)).status;

    const { shareToken: first } = await her.call('POST /me/share-link');
    const shared = await (await open(first)).json();
    expect(shared.bio).toBe('教钢琴');
    expect(Object.keys(shared).filter((key) => /salary|status|updated|token/i.test(key))).toEqual(
      [],
    );
    expect(await fetchStatus(shared.works[0].thumbUrl)).toBe(200);
    expect(await fetchStatus(`/api/media/${unattached.mediaPath}?share=${first}`)).toBe(404);
    const { shareToken: strangers } = await (await server.seeker()).call('POST /me/share-link');
    expect(await fetchStatus(`/api/media/${work.mediaPath}?share=${strangers}`)).toBe(404);

    const { shareToken: second } = await her.call('POST /me/share-link');
    expect([(await open(first)).status, (await open(second)).status]).toEqual([404, 200]);
    expect(await fetchStatus(shared.works[0].thumbUrl)).toBe(404);
    await her.call('DELETE /me/share-link');
    expect((await open(second)).status).toBe(404);
  });

  test("a member's URLs from it close when she blocks the institution", async () => {
    const [her, employer] = [await server.seeker(), await server.employer()];
    await her.call('POST /me/works', { body: { mediaPath: (await server.image(her)).mediaPath } });
    const { shareToken: token } = await her.call('POST /me/share-link');
    const { works } = await employer.call('GET /shared/:token', { params: { token } });
    expect((await server.signedOut.fetch(works[0].mediaUrl)).status).toBe(200);
    await her.call('PUT /me/blocks/:institutionId', { params: employer });
    expect((await server.signedOut.fetch(works[0].mediaUrl)).status).toBe(404);
  });
});
