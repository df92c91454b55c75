import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button } from './support/locators';

const app = setUpWebApp();

test('once she blocks an institution, its members lose her from candidates, search and her link', async () => {
  const employer = await app.server.employer({ name: '锦江音乐学校' });
  await app.server.job(employer);
  const her = await app.server.seeker({ displayName: '沈知夏' });
  await app.server.seeker({ displayName: '沈听澜' });

  const office = await app.open({ as: employer, path: '/candidates' });
  const card = (name) => office.getByRole('button', { name: new RegExp(name) });
  await expect(card('沈知夏')).toContainText('100 match');
  await card('沈知夏').click();
  await expect(button(office, 'Chat')).toBeVisible();

  const phone = await app.open({ as: her, path: '/privacy' });
  await button(phone, 'Block an institution').click();
  await phone.getByRole('searchbox').fill('锦江');
  const result = phone.getByRole('button', { name: /锦江音乐学校/ });
  await expect(result).toBeVisible();
  await result.click();
  await expect(button(phone, 'Unblock 锦江音乐学校')).toBeVisible();

  await office.reload();
  await expect(office.getByText('Profile unavailable')).toBeVisible();
  await button(office, 'Back').click();
  await expect(card('沈听澜')).toBeVisible();
  await expect(card('沈知夏')).toHaveCount(0);
  await button(office, 'Search seekers').click();
  await office.getByRole('searchbox').fill('沈');
  await expect(card('沈听澜')).toBeVisible();
  await expect(card('沈知夏')).toHaveCount(0);

  await phone.getByText('锦江音乐学校', { exact: true }).hover();
  const row = await phone.getByText('锦江音乐学校', { exact: true }).boundingBox();
  await phone.mouse.down();
  await phone.mouse.move(row.x - 40, row.y + row.height / 2, { steps: 10 });
  await phone.mouse.up();
  await button(phone, 'Unblock').click();
  await expect(phone.getByText('You block nobody')).toBeVisible();

  await office.getByRole('searchbox').fill('知夏');
  await card('沈知夏').click();
  await button(office, 'Chat').click();
  await expect(office).toHaveURL(/\/chat\//);
});

test('she hides from her employer while onboarding, changes her expectations, and deletes her account', async () => {
  const employer = await app.server.employer({ name: '春芽艺术中心' });
  const her = await app.server.user('seeker');
  const page = await app.open({ as: her });
  const fill = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  await fill('Name', '顾南');
  await page.getByRole('radio', { name: 'Dance' }).click();
  await button(page, 'City: Choose a city').click();
  await button(page, 'Chengdu').click();
  await fill('Years of experience', '2');
  await fill('Min salary', '8k');
  await fill('Max salary', '1.2万');
  await page.getByRole('button', { name: /Hide me from my current employer/ }).click();
  await page.getByRole('searchbox').fill('春芽');
  await page.getByRole('button', { name: /春芽艺术中心/ }).click();

  await page.reload();
  await expect(button(page, 'Unblock 春芽艺术中心')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save and see jobs').click();
  await expect(page.getByRole('tab', { name: 'Recommended' })).toBeVisible();
  expect(
    (await employer.refused('GET /seekers/:userId', { params: { userId: her.id } })).status,
  ).toBe(404);

  await page.goto('/expectations');
  await fill('Max salary', '15000');
  await button(page, 'Save').click();
  await expect.poll(async () => (await her.call('GET /me')).seeker.salaryMax).toBe(15_000);

  await page.goto('/delete-account');
  await expect(button(page, 'Delete my account')).toBeVisible();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();
  await expect(page.getByText("I'm looking for work")).toBeVisible();
  expect((await her.refused('GET /me')).status).toBe(401);
});
