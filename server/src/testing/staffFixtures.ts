import type { RouteInput, RouteOutput } from '@art-jobs/contract/api';
import type { Fixtures, TestUser } from './fixtures';

/** Someone who has joined the owner's institution by invite. */
export async function addColleague(
  fixtures: Fixtures,
  owner: TestUser,
  displayName = '何静',
): Promise<TestUser> {
  const colleague = await fixtures.user('employer', displayName);
  const { token } = await owner.call('POST /me/institution/invites');
  await colleague.call('POST /invites/accept', { body: { token, title: '人事' } });
  return colleague;
}

type ItemInput = RouteInput<'POST /admin/learning'>['body'];

export async function addLearningItem(
  fixtures: Fixtures,
  admin: TestUser,
  item: Partial<ItemInput> & Pick<ItemInput, 'publishDate'>,
): Promise<RouteOutput<'POST /admin/learning'>> {
  const { mediaPath: coverPath } = await fixtures.image(admin);
  return admin.call('POST /admin/learning', {
    body: { title: '试讲的前五分钟', body: '先让学生动起来。', coverPath, ...item },
  });
}
