import { TEST_PASSWORD } from '@art-jobs/server/testing/fixtures';
import { openChat } from '@art-jobs/server/testing/chatClient';
import sharp from 'sharp';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button, choose, field, shown } from './support/locators';

const app = setUpWebApp();

async function openConsole(section) {
  const page = await app.open({ as: await app.server.user('admin', 'Ada') });
  await button(page, new RegExp(`^${section}`)).click();
  return page;
}

test('the queue rejects with a reason and approves, and the log shows both', async () => {
  const stateOf = async (owner) => (await owner.call('GET /me/institution')).verifyState;
  const first = await app.server.employer({
    verifyState: 'pending',
    creditCode: '91350203M0001QKT19',
  });
  const page = await openConsole('Institutions');
  await expect(page.getByText(/check digit does not match/)).toBeVisible();
  await button(page, 'Reject').click();
  await expect(shown(page, 'This is required')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Reason, if you reject it').fill('The photo is blurred');
  await button(page, 'Reject').click();
  await expect(shown(page, 'Nothing here')).toBeVisible();
  expect(await stateOf(first)).toBe('rejected');

  const second = await app.server.employer({ verifyState: 'pending', name: '听澜琴社' });
  await page.reload();
  // The saved list is drawn first, and may still hold the rejected card.
  await expect(shown(page, '听澜琴社')).toBeVisible();
  await button(page, 'Approve').click();
  await choose(page, 'Approve');
  await expect(shown(page, 'Nothing here')).toBeVisible();
  expect(await stateOf(second)).toBe('approved');

  await button(page, 'Back').click();
  await expect(button(page, /^Staff log/)).toBeVisible();
  await button(page, /^Staff log/).click();
  await expect(shown(page, 'Approved an institution · 听澜琴社')).toBeVisible();
});

test('acceptance check 12: a ticket is open until staff reply, then answered with the reply', async () => {
  const hers = await app.open({ as: await app.server.seeker(), path: '/support' });
  await field(hers, 'Your message').fill('How do I hide my résumé?');
  await button(hers, 'Send').click();
  await expect(shown(hers, 'Open')).toBeVisible();

  const page = await openConsole('Tickets');
  await field(page, 'Reply').fill('Under Me, Privacy.');
  await button(page, 'Send reply').click();
  await expect(shown(page, 'Nothing here')).toBeVisible();

  await hers.reload();
  await expect(shown(hers, 'Answered')).toBeVisible();
  await expect(shown(hers, 'Under Me, Privacy.')).toBeVisible();
});

test('a reported conversation shows its last messages, and its institution is suspended and restored', async () => {
  const { id, jobId, seeker, employer } = await openChat(app.server);
  await employer.say('Pay a deposit first');
  const hers = await app.open({ as: seeker, path: `/report/conversation/${id}` });
  await hers.getByRole('radio', { name: 'Asks for money' }).click();
  await button(hers, 'Send report').click();
  await expect(shown(hers, 'Thank you. We will look into it')).toBeVisible();

  const page = await openConsole('Reports');
  await expect(shown(page, 'Other side: Pay a deposit first')).toBeVisible();
  await button(page, 'Decide').click();
  await choose(page, 'Suspend the institution');
  await expect(shown(page, 'Suspend 青禾音乐学校?')).toBeVisible();
  await choose(page, 'Suspend');
  await expect(shown(page, 'Nothing here')).toBeVisible();
  const jobStatus = async () =>
    (await seeker.send('GET /jobs/:id', { params: { id: jobId } })).status;
  expect(await jobStatus()).toBe(404);

  await page.goto('/admin/institutions');
  await page.getByRole('tab', { name: 'Suspended' }).click();
  await button(page, 'Restore').click();
  await choose(page, 'Restore');
  await expect.poll(jobStatus).toBe(200);
});

test('a learning item is scheduled, edited and deleted', async () => {
  const page = await openConsole('Learning items');
  await button(page, 'New item').click();
  await field(page, 'Title').fill('A trial lesson');
  await field(page, 'Text').fill('Teach one thing.');
  await page.getByLabel('Publish date').fill('2099-01-01');
  const buffer = await sharp({ create: { width: 64, height: 36, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Cover/).click();
  await (await chooser).setFiles({ name: 'cover.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Cover: Replace')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Scheduled')).toBeVisible();

  await button(page, /^A trial lesson/).click();
  await field(page, 'Title').fill('Ten minutes');
  await button(page, 'Save').click();
  await button(page, /^Ten minutes/).click();
  await button(page, 'Delete').click();
  await choose(page, 'Delete');
  await expect(shown(page, 'Nothing here')).toBeVisible();
});

test('a consultant is appointed by link, and a user is found, given a reset link and suspended', async () => {
  const page = await openConsole('People');
  async function passwordLink() {
    const text = await page
      .getByRole('dialog')
      .getByText(/\/reset\//)
      .textContent();
    await choose(page, 'Close');
    return { token: text.split('/reset/')[1], password: TEST_PASSWORD };
  }
  const profileBehind = async (body) =>
    (await app.server.signedOut.call('POST /auth/reset', { body })).profile;

  await button(page, 'Appoint a consultant').click();
  await field(page, 'Name').fill('Xu Anran');
  await field(page, 'Email').fill('xu@example.com');
  await button(page, 'Save').click();
  expect(await profileBehind(await passwordLink())).toMatchObject({ role: 'consultant' });
  await expect(shown(page, 'Xu Anran')).toBeVisible();

  const user = await app.server.user('seeker', 'Su Nian');
  await page.getByPlaceholder('A whole email or phone number').fill(user.email);
  await expect(shown(page, 'Su Nian')).toBeVisible();
  await button(page, 'Password link').click();
  expect(await profileBehind(await passwordLink())).toMatchObject({ id: user.id });
  await button(page, 'Suspend').click();
  await choose(page, 'Suspend');
  await expect(button(page, 'Restore')).toBeVisible();
  await expect(user.newSession()).rejects.toThrow(/suspended/);
});
