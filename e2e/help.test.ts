import { listDay } from '@art-jobs/server/features/candidates/listDay';
import { addLearningItem } from '@art-jobs/server/testing/staffFixtures';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { button, field, shown } from './support/locators';

const app = setUpWebApp();

test("the day's item is fetched when the app opens, then read and marked", async () => {
  const { server } = app;
  const { title } = await addLearningItem(server, await server.user('admin'), {
    publishDate: listDay(server.context),
  });
  let fetched;
  const page = await app.open({
    as: await server.seeker(),
    prepare: async (page) => void (fetched = page.waitForResponse(/api\/learning/)),
  });
  await fetched;
  await page.getByRole('tab', { name: 'Learn' }).click();
  await expect(shown(page, 'Today')).toBeVisible();
  await button(page, new RegExp(title)).click();
  await button(page, 'Mark as read').click();
  await expect(button(page, 'Mark as read')).toBeHidden();
  await button(page, 'Back').click();
  await expect(shown(page, 'Read')).toBeVisible();
});

test('a ticket keeps its draft over a restart, and is sent and closed', async () => {
  const page = await app.open({ as: await app.server.seeker(), path: '/support' });
  await field(page, 'Your message').fill('<script>No code came</script>');
  await page.reload();
  await button(page, 'Send').click();
  await expect(shown(page, 'Open')).toBeVisible();
  await expect(shown(page, '<script>No code came</script>')).toBeVisible();
  await button(page, 'Close ticket').click();
  await expect(shown(page, 'Closed')).toBeVisible();
});

test('a job and a profile are reported from their screens', async () => {
  const { server } = app;
  const [seeker, employer, admin] = [
    await server.seeker(),
    await server.employer(),
    await server.user('admin'),
  ];
  const job = await server.job(employer);
  for (const [as, path] of [
    [seeker, `/jobs/${job.id}`],
    [employer, `/seekers/${seeker.id}`],
  ]) {
    const page = await app.open({ as, path });
    await button(page, /^Report/).click();
    await page.getByRole('radio', { name: 'False information' }).click();
    await button(page, 'Send report').click();
    await expect(page).toHaveURL(new RegExp(`${path}$`));
  }
  const { items } = await admin.call('GET /admin/reports');
  expect(items.map(({ targetType }) => targetType).sort()).toEqual(['job', 'seeker']);
});
