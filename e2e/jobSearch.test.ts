import type { TestEmployer, TestUser } from '@art-jobs/server/testing/fixtures';
import { beforeAll, test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button, choose, field, shown } from './support/locators';

const app = setUpWebApp();
let school: TestEmployer;
let seeker: TestUser;
let pianoId: string;

// Five institutions hire music teachers in Chengdu, at midpoints of 5,500 to 15,500.
beforeAll(async () => {
  const { server } = app;
  seeker = await server.seeker();
  school = await server.employer();
  const others = [
    ['Cello teacher', 4000, 7000],
    ['Choir director', 13_000, 18_000],
    ['Flute teacher', 5000, 8000],
    ['Harp teacher', 10_000, 15_000],
  ] as const;
  for (const [title, salaryMin, salaryMax] of others) {
    const employer = await server.employer({ name: `${title} studio` });
    await server.job(employer, { title, salaryMin, salaryMax });
  }
  await server.job(school, {
    title: '芭蕾老师',
    discipline: 'dance',
    type: 'partTime',
    city: '110100',
    salaryMin: 3000,
    salaryMax: 5000,
  });
  ({ id: pianoId } = await server.job(school, {
    salaryMin: 9000,
    salaryMax: 13_000,
    description: '<script>alert(1)</script>',
    payNote: 'Housing included',
  }));
});

test('a new job of her discipline, city and pay is recommended at 90 or more, three cards a screen', async () => {
  const page = await app.open({ as: seeker });
  const cards = button(page, /\d+ match/);
  await expect(cards.first()).toContainText(/钢琴老师.*98 match.*¥9,000–13,000.*Active today/);
  await expect(button(page, /Cello teacher/)).toContainText(/75 match.*Pays below your range/);
  await expect(button(page, /Choir director/)).toContainText('Pays above your range');
  await expect(cards.nth(2)).toBeInViewport({ ratio: 1 });
  await expect(button(page, /芭蕾老师/)).toBeHidden();

  await page.getByRole('tab', { name: 'Latest' }).click();
  await expect(button(page, /芭蕾老师/)).toContainText('10 match');
});

test('search and filters combine, are remembered, and reset in one tap', async () => {
  const page = await app.open({ as: seeker });
  const cards = button(page, /\d+ match/);
  await page.getByRole('searchbox').fill('琴');
  await expect(cards).toHaveText([/钢琴老师/]);
  await button(page, 'Clear').click();

  await page.getByRole('tab', { name: 'Latest' }).click();
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Part-time' }).click();
  await button(page, 'City: Any city').click();
  await page.getByRole('searchbox', { name: /pinyin/ }).fill('bj');
  await button(page, /^Beijing/).click();
  await button(page, 'Show jobs').click();
  await expect(cards).toHaveText([/芭蕾老师/]);

  await page.reload();
  await expect(button(page, 'Remove the filter Beijing')).toBeVisible();
  await expect(shown(page, 'No jobs match yet — widen your filters')).toBeVisible();
  await button(page, 'Reset filters').click();
  await expect(cards.first()).toContainText('钢琴老师');
});

test('after a restart offline, the list and its jobs still read, under a banner', async () => {
  const page = await app.open({ as: seeker });
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('钢琴老师');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, /You're offline/)).toBeVisible();
  await button(page, /钢琴老师/).click();
  await expect(shown(page, 'Housing included')).toBeVisible();
});

test('Job Detail explains the score and the pay, and follows new expectations', async () => {
  const page = await app.open({ as: await app.server.seeker() });
  await button(page, /钢琴老师/).click();
  await expect(shown(page, '<script>alert(1)</script>')).toBeVisible();
  const parts = page.getByRole('listitem');
  await expect(parts).toHaveText([/40 \/ 40/, /25 \/ 25/, /23 \/ 25/, /10 \/ 10/]);
  await expect(shown(page, 'Chengdu · Music · Full-time · 5 institutions')).toBeVisible();
  await expect(shown(page, 'At the median')).toBeVisible();
  await expect(shown(page, '¥6,500')).toBeVisible();

  await button(page, 'Edit expectations').click();
  await field(page, 'Min salary').fill('14k');
  await field(page, 'Max salary').fill('18k');
  await button(page, 'Save').click();
  await expect(parts.nth(2)).toHaveText(/pays less.*0 \/ 25/);
  await button(page, 'Back').click();
  // Rows are recycled, so their order shows in their positions, not in the document.
  const topOf = async (card: RegExp) => (await button(page, card).boundingBox())!.y;
  await expect
    .poll(
      async () => (await topOf(/Choir director.*100 match/)) - (await topOf(/钢琴老师.*75 match/)),
    )
    .toBeLessThan(0);
});

test("a job is saved, shared, and leads to its institution's other jobs", async () => {
  const page = await app.open({
    as: seeker,
    path: `/jobs/${pianoId}`,
    language: 'zh',
    device: { colorScheme: 'dark', permissions: ['clipboard-read', 'clipboard-write'] },
  });
  await button(page, '收藏职位').click();
  await expect(shown(page, '已收藏')).toBeVisible();
  await button(page, '分享').click();
  await expect(shown(page, '已复制')).toBeVisible();
  const link = await page.evaluate<string>('navigator.clipboard.readText()');
  await expectAccessible(page);

  await button(page, /已认证.*2 个在招职位/).click();
  await expect(button(page, /芭蕾老师/)).toBeVisible();

  await page.goto('/saved-jobs');
  await button(page, /钢琴老师/).click();
  await button(page, '取消收藏').click();
  await button(page, '返回').click();
  await expect(shown(page, '还没有收藏职位')).toBeVisible();
  await expectAccessible(page);

  await page.goto(link);
  await expect(page.getByRole('heading', { name: '钢琴老师' })).toBeVisible();
  await page.locator(`a[href$="/jobs/${pianoId}"]`).first().click();
  await expect(button(page, '立即沟通')).toBeVisible();
});

test('an old link says "No longer hiring", and offers neither chat nor applying', async () => {
  const { id } = await app.server.job(school, { title: 'Oboe teacher' });
  await school.call('DELETE /jobs/:id', { params: { id } });
  const page = await app.open({ as: seeker, path: `/jobs/${id}` });
  await expect(shown(page, 'No longer hiring')).toBeVisible();
  await expect(button(page, /^(Apply|Chat now)$/)).toHaveCount(0);
});

test('a second tap on Apply says "Already applied"; she follows the application and withdraws it', async () => {
  const applicant = await app.server.seeker();
  const { id } = await app.server.job(school, { title: 'Organ teacher' });
  const page = await app.open({ as: applicant });
  await button(page, /Organ teacher/).click();
  await button(page, 'Apply').click();
  await button(page, 'Applied').click();
  await expect(shown(page, 'Already applied')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Organ teacher/)).toContainText('Applied');

  await school.call('PATCH /jobs/:id', { params: { id }, body: { salaryMax: 10_000 } });
  await page.getByRole('tab', { name: 'Applications' }).click();
  const card = button(page, /Organ teacher.*It was ¥8,000–12,000 when you applied/);
  await expect(card).toContainText('has not opened it yet');

  const { items } = await school.call('GET /jobs/:id/applications', { params: { id } });
  expect(items).toHaveLength(1);
  await school.call('GET /applications/:id', { params: { id: items[0].id } });
  await expect(card).toContainText('has viewed your résumé');
  await button(page, 'Withdraw').click();
  await choose(page, 'Withdraw');
  await expect(card).toContainText('You withdrew');
  await expect(button(page, 'Withdraw')).toBeHidden();

  await button(page, 'Chat').click();
  await expect(page).toHaveURL(/\/chat\//);
});

test('scrolling through 1,000 jobs keeps a bounded number of cards mounted', async () => {
  const [model] = (await seeker.call('GET /jobs')).items;
  const pageSize = 100;
  const page = await app.open({
    as: seeker,
    prepare: (opening) =>
      opening.route('**/api/jobs?*', (route) => {
        const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
        const items = Array.from({ length: pageSize }, (_, index) => ({
          ...model,
          id: `job-${start + index}`,
          title: `Teacher #${start + index + 1}.`,
        }));
        const next = start + pageSize;
        return route.fulfill({ json: { items, nextCursor: next < 1000 ? String(next) : null } });
      }),
  });
  const cards = page.getByText(/^Teacher #/);
  await cards.first().hover();
  let mostMounted = 0;
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    mostMounted = Math.max(mostMounted, await cards.count());
    expect(await page.getByText('Teacher #1000.').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 50_000 });

  // Behind an opened job the list keeps its size and its place.
  const last = button(page, /Teacher #1000/);
  await last.click();
  await expect(shown(page, 'Job details')).toBeVisible();
  mostMounted = Math.max(mostMounted, await cards.count());
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
  expect(mostMounted).toBeGreaterThan(2);
  expect(mostMounted).toBeLessThan(40);
});
