import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button, choose, field, shown } from './support/locators';

const app = setUpWebApp();
const desktop = { viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false };

test('acceptance 10: staff attach 3 seekers and mark it done, and the employer sees the shortlist', async () => {
  const employer = await app.server.employer();
  const job = await app.server.job(employer);
  const names = ['沈知夏', '林晓雨', '顾一鸣'];
  for (const displayName of names) await app.server.seeker({ displayName });
  const blocker = await app.server.seeker({ displayName: '苏青' });
  const params = { institutionId: employer.institutionId };
  await blocker.call('PUT /me/blocks/:institutionId', { params });

  const phone = await app.open({ as: employer, path: `/consultant-requests?jobId=${job.id}` });
  await expect(phone.getByRole('radio', { name: /钢琴老师/ })).toBeChecked();
  await field(phone, 'Note').fill('需要考级辅导经验');
  await choose(phone, 'Submit');
  await expect(button(phone, /钢琴老师/)).toContainText('Open');

  const desk = await app.open({
    as: await app.server.user('consultant', '陈顾问'),
    device: desktop,
  });
  await expect(button(desk, /钢琴老师/)).toContainText('需要考级辅导经验');
  await button(desk, /钢琴老师/).click();
  await button(desk, 'Claim').click();
  await button(desk, 'View profile of 沈知夏').click();
  await expect(desk).toHaveURL(/seekers.+requestId/);
  await expect(shown(desk, '沈知夏')).toBeVisible();
  await button(desk, 'Back').click();
  for (const name of names) await button(desk, `Add ${name}`).click();
  await expect(desk.getByRole('heading', { name: 'Shortlist (3)' })).toBeVisible();
  await expect(shown(desk, '苏青')).toHaveCount(0);
  await expectAccessible(desk);
  await button(desk, 'Mark done').click();
  await choose(desk, 'Mark done');
  await desk.getByRole('tab', { name: 'Done' }).click();
  await expect(button(desk, /钢琴老师/)).toContainText('Done');

  await button(phone, /钢琴老师/).click();
  await expect(shown(phone, 'Done').last()).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Shortlist (3)' })).toBeVisible();
  for (const name of names) await expect(button(phone, new RegExp(name))).toBeVisible();
  await expectAccessible(phone);
  await button(phone, /顾一鸣/).click();
  await expect(button(phone, 'Chat')).toBeVisible();
});

test('a consultant who claims a request that was just cancelled is told so', async () => {
  const employer = await app.server.employer();
  const { id: jobId } = await app.server.job(employer);
  const { id } = await employer.call('POST /consultant-requests', { body: { jobId } });
  const consultant = await app.server.user('consultant');
  const desk = await app.open({ as: consultant, path: `/consultant-console/${id}` });
  await expect(button(desk, 'Claim')).toBeVisible();

  const phone = await app.open({ as: employer, path: `/consultant-requests/${id}` });
  await button(phone, 'Cancel request').click();
  await choose(phone, 'Cancel request');
  await expect(shown(phone, 'Cancelled')).toBeVisible();

  await button(desk, 'Claim').click();
  await expect(shown(desk, 'This request is already done or cancelled')).toBeVisible();
  await expect(button(desk, 'Claim')).toHaveCount(0);
});
