import { issueLink } from '@art-jobs/server/features/accounts/oneTimeLinks';
import { listDay } from '@art-jobs/server/features/candidates/listDay';
import { joinChat } from '@art-jobs/server/testing/chatClient';
import type { TestUser } from '@art-jobs/server/testing/fixtures';
import { addColleague, addLearningItem } from '@art-jobs/server/testing/staffFixtures';
import type { TestServer } from '@art-jobs/server/testing/testServer';

export type Role = 'seeker' | 'employer' | 'consultant' | 'admin' | 'newSeeker' | 'newEmployer';

export interface World {
  people: Record<Role, TestUser>;
  /** A value for each parameter of the screens' paths. */
  params: Record<string, string>;
  tokens: Record<'AdminSetup' | 'PasswordReset' | 'SharedPortfolio' | 'JoinInstitution', string>;
}

const longTitle = 'Head of piano and music theory 钢琴教研组长';

async function fillPortfolio(server: TestServer, seeker: TestUser): Promise<void> {
  for (const caption of ['Student recital, summer 2026', '']) {
    const { mediaPath } = await server.image(seeker);
    await seeker.call('POST /me/works', { body: { mediaPath, caption } });
  }
  await seeker.call('POST /me/experiences', {
    body: { kind: 'work', org: '四川音乐学院附属中学', title: 'Piano teacher', start: '2021.9' },
  });
  await seeker.call('POST /me/blocks', { body: { nameOrCode: '成都市锦江区春芽少儿艺术中心' } });
  await seeker.call('PATCH /me/quick-replies', { body: { seeker: ['Is housing included?'] } });
}

/** Every kind of card, with the ones that wait for an answer last. */
async function holdChat(server: TestServer, seeker: TestUser, employer: TestUser, jobId: string) {
  const { id } = await seeker.call('POST /conversations', { body: { jobId } });
  const [hers, his] = [await joinChat(seeker, id), await joinChat(employer, id)];
  const at = new Date(Date.now() + 2 * 86_400_000).toISOString();
  await hers.say('您好，这个岗位还在招吗？');
  await his.say({ type: 'job', meta: { jobId } });
  await his.say('还在招，这次要两位。');
  await hers.say({ type: 'contact', meta: { kind: 'wechat', value: 'ouyang_piano' } });
  await his.say({ type: 'invite', meta: { at, place: '锦江区望溪街 6 号 301 琴房' } });
  await his.say('See you then');
  return id;
}

/** One hire under way, with long names and five-digit pay, and something in every queue. */
export async function buildWorld(server: TestServer): Promise<World> {
  const [admin, consultant] = [
    await server.user('admin', 'Ada'),
    await server.user('consultant', '许安然'),
  ];
  const seeker = await server.seeker({
    displayName: '欧阳晓雨',
    salaryMin: 12_000,
    salaryMax: 18_000,
  });
  const employer = await server.employer({ name: '成都市青禾国际少儿音乐艺术培训学校' });
  await server.seeker({ displayName: 'Alexandra Wang' });
  await server.employer({ name: '听澜琴社', verifyState: 'pending' });
  await addColleague(server, employer);
  await fillPortfolio(server, seeker);
  // The pay chart needs five institutions.
  for (const salaryMin of [5000, 7000, 9000, 11_000]) {
    const { id } = await server.job(await server.employer(), { salaryMin });
    if (salaryMin === 9000) await seeker.call('POST /jobs/:id/applications', { params: { id } });
  }
  const pay = { salaryMin: 15_000, salaryMax: 22_000, payNote: '含五险一金，提供住宿' };
  const { id: jobId } = await server.job(employer, { title: longTitle, ...pay });
  await seeker.call('PUT /me/saved-jobs/:jobId', { params: { jobId } });
  const application = await seeker.call('POST /jobs/:id/applications', { params: { id: jobId } });
  const conversationId = await holdChat(server, seeker, employer, jobId);

  const request = await employer.call('POST /consultant-requests', {
    body: { jobId, note: '希望有考级辅导经验，下学期开学前到岗。' },
  });
  for (const body of [{ state: 'inProgress' as const }, { shortlist: [seeker.id] }]) {
    await consultant.call('PATCH /consultant-requests/:id', { params: { id: request.id }, body });
  }
  const item = await addLearningItem(server, admin, { publishDate: listDay(server.context) });
  await seeker.call('POST /tickets', { body: { body: '请问怎样让现在的单位看不到我的简历？' } });
  await seeker.call('POST /reports', {
    body: { targetType: 'conversation', targetId: conversationId, reason: '要求先交押金' },
  });

  return {
    people: {
      seeker,
      employer,
      consultant,
      admin,
      newSeeker: await server.user('seeker'),
      newEmployer: await server.user('employer'),
    },
    params: {
      jobId,
      conversationId,
      institutionId: employer.institutionId,
      applicationId: application.id,
      userId: seeker.id,
      itemId: item.id,
      requestId: request.id,
      targetType: 'job',
      targetId: jobId,
    },
    tokens: {
      AdminSetup: await issueLink(server.context, 'adminSetup'),
      PasswordReset: await issueLink(server.context, 'passwordReset', seeker.id),
      SharedPortfolio: (await seeker.call('POST /me/share-link')).shareToken,
      JoinInstitution: (await employer.call('POST /me/institution/invites')).token,
    },
  };
}
