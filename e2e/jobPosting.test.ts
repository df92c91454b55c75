import type { TestUser } from '@art-jobs/server/testing/fixtures';
import type { Page } from '@playwright/test';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button, choose, field, shown } from './support/locators';

const app = setUpWebApp();

const jobsOf = async (employer: TestUser) => (await employer.call('GET /me/jobs')).items;

async function fillRoleAndPay(page: Page, title: string, min: string, max: string) {
  await field(page, 'Job title').fill(title);
  await button(page, 'Next').click();
  await field(page, 'Min salary').fill(min);
  await field(page, 'Max salary').fill(max);
}

test('Publish is disabled with the reason until the admin approves; then the job opens', async () => {
  const employer = await app.server.employer({ verifyState: 'pending' });
  const page = await app.open({ as: employer, path: '/job-form' });
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(shown(page, /still being verified/)).toBeVisible();
  await expectAccessible(page);
  await fillRoleAndPay(page, 'Piano teacher', '8k', '1.2万');
  await button(page, 'Save draft').click();
  await expect(page.getByRole('tab', { name: 'Drafts 1', selected: true })).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();

  const admin = await app.server.user('admin', 'Admin');
  await admin.call('POST /admin/institutions/:id/review', {
    params: { id: employer.institutionId },
    body: { verifyState: 'approved' },
  });
  await page.reload();
  await page.getByRole('tab', { name: 'Drafts 1' }).click();
  await button(page, /Piano teacher.*¥8,000–12,000/).click();
  await field(page, 'Headcount').fill('2');
  await button(page, 'Publish').click();
  await expect(page.getByRole('tab', { name: 'Open 1', selected: true })).toBeVisible();
  expect(await jobsOf(employer)).toMatchObject([
    { state: 'open', salaryMax: 12_000, headcount: 2 },
  ]);
});

test('a max under the min blocks saving; the draft survives a restart and is previewed, then published', async () => {
  const { server } = app;
  for (const pay of [5000, 6000, 7000, 8000, 9000]) {
    const rival = await server.employer();
    await server.job(rival, {
      discipline: 'design',
      city: '110100',
      salaryMin: pay,
      salaryMax: pay,
    });
  }
  const employer = await server.employer({ disciplines: ['design'] });
  const page = await app.open({ as: employer, path: '/my-jobs' });
  await button(page, 'Post a job').click();
  await fillRoleAndPay(page, 'Set designer', '8,000', '5,000');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Max must be at least min')).toBeVisible();
  expect(await jobsOf(employer)).toEqual([]);

  await field(page, 'Max salary').fill('12000');
  await expect(shown(page, 'In the top quarter')).toBeVisible();
  await expect(shown(page, /Chengdu has too few such jobs/)).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(shown(page, 'Continue your draft?')).toBeVisible();
  await button(page, 'Next').click();
  await field(page, 'Pay note').fill('Housing included');
  await button(page, 'Next').click();
  await field(page, 'Work address').fill('88 East Street');
  await button(page, 'Next').click();
  await expect(shown(page, 'Set designer')).toBeVisible();
  await expect(shown(page, '¥8,000–12,000')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(button(page, /Set designer.*Hired 0 of 1/)).toBeVisible();
  expect(await jobsOf(employer)).toMatchObject([
    { state: 'open', payNote: 'Housing included', address: '88 East Street' },
  ]);
});

test('publishing again after a lost reply makes one job', async () => {
  const employer = await app.server.employer();
  const page = await app.open({ as: employer, path: '/job-form' });
  await fillRoleAndPay(page, 'Viola teacher', '8000', '9000');
  await page.route('**/api/jobs', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish').click();
  await expect(shown(page, /Can't reach the server/)).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Job published')).toBeVisible();
  expect(await jobsOf(employer)).toHaveLength(1);
});

test('a job is edited, duplicated, closed, reopened and deleted', async () => {
  const employer = await app.server.employer();
  await app.server.job(employer, { title: 'Piano teacher' });
  const page = await app.open({ as: employer, path: '/my-jobs' });
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });

  await button(page, 'Edit').click();
  await field(page, 'Job title').fill('Senior pianist');
  await button(page, 'Save').click();
  await button(page, 'More for Senior pianist').click();
  await choose(page, 'Duplicate');
  await expect(field(page, 'Job title')).toHaveValue('Senior pianist');
  await field(page, 'Job title').fill('Junior pianist');
  await button(page, 'Save draft').click();
  await expect(button(page, /Junior pianist.*¥8,000–12,000/)).toBeVisible();

  await tab('Open 1').click();
  await button(page, 'Close job').click();
  await choose(page, 'Close job');
  await tab('Closed 1').click();
  await button(page, 'Reopen').click();
  await expect(tab('Open 1')).toHaveAttribute('aria-selected', 'true');
  await button(page, 'More for Senior pianist').click();
  await choose(page, 'Delete');
  await choose(page, 'Delete');
  await expect(shown(page, 'No open jobs')).toBeVisible();
  expect(await jobsOf(employer)).toMatchObject([{ title: 'Junior pianist', state: 'draft' }]);
});

test('applicants show their scores; opening marks one viewed, and the last hire offers to close the job', async () => {
  const { server } = app;
  const employer = await server.employer();
  const { id } = await server.job(employer, { title: 'Piano teacher' });
  for (const profile of [{ displayName: 'Lin Yu' }, { displayName: 'Su Qing', city: '110100' }]) {
    const seeker = await server.seeker(profile);
    await seeker.call('POST /jobs/:id/applications', { params: { id } });
  }
  const page = await app.open({ as: employer, path: '/my-jobs' });
  const job = button(page, /Piano teacher.*2 new.*2 applicants.*Hired 0 of 1/);
  await expect(job).toBeVisible();
  await job.click();
  await expect(button(page, /\d+ match/)).toHaveText([/Su Qing75 match/, /Lin Yu100 match/]);

  await button(page, /Lin Yu/).click();
  await expect(shown(page, 'Applicant expects')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Viewed 1' }).click();
  await expect(button(page, /\d+ match/)).toHaveText([/Lin Yu/]);

  await button(page, 'Change state').click();
  await choose(page, 'Hire');
  await choose(page, 'Hire');
  await expect(shown(page, 'Every opening is filled')).toBeVisible();
  await choose(page, 'Close job');
  await expect(shown(page, 'Job closed')).toBeVisible();
  await expect(shown(page, 'Hired 1 of 1').last()).toBeVisible();
  expect(await jobsOf(employer)).toMatchObject([
    { state: 'closed', applicants: { hired: 1, sent: 1 } },
  ]);

  await page.getByRole('radio', { name: 'Hired 1' }).click();
  await button(page, 'Chat').click();
  await expect(page).toHaveURL(/\/chat\//);
});
