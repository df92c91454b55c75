import sharp from 'sharp';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button, choose, field, shown } from './support/locators';

const app = setUpWebApp();
const CODE = '91350100M000100Y43';

async function uploadLicence(page) {
  const create = { width: 600, height: 420, channels: 3, background: '#FDE68A' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Licence photo/).click();
  await (await chooser).setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, /^Licence photo: Replace/)).toBeVisible();
}

test('an employer applies, is rejected, resubmits, is approved, and then changes the name', async () => {
  const admin = await app.server.user('admin');
  const owner = await app.server.user('employer');
  const page = await app.open({ as: owner });
  async function review(body) {
    const { id } = await owner.call('GET /me/institution', {});
    await admin.call('POST /admin/institutions/:id/review', { params: { id }, body });
    await page.goto('/verification');
  }

  await field(page, 'Institution name').fill('锦江音乐学校');
  await field(page, 'Credit code').fill('9135 0100 m000 100y 44');
  await expect(shown(page, /check digit does not match/)).toBeVisible();
  await button(page, 'City: Choose a city').click();
  await choose(page, 'Chengdu');
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await uploadLicence(page);
  await field(page, 'Your name').fill('周明远');
  await field(page, 'Your role').fill('校长');

  await page.reload();
  await expect(shown(page, 'Continue your draft?')).toBeVisible();
  await button(page, 'Submit for review').click();
  await button(page, 'View verification').click();
  await expect(page.getByRole('heading', { name: 'Pending review' })).toBeVisible();
  await expectAccessible(page);

  await review({ verifyState: 'rejected', rejectReason: 'The code differs from the licence' });
  await expect(shown(page, 'The code differs from the licence')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit and resubmit').click();
  await field(page, 'Credit code').fill(CODE);
  await expect(shown(page, /check digit does not match/)).toHaveCount(0);
  await button(page, 'Submit for review').click();
  await expect(page.getByRole('heading', { name: 'Pending review' })).toBeVisible();
  await expect(shown(page, CODE)).toBeVisible();

  await review({ verifyState: 'approved' });
  await expect(page.getByRole('heading', { name: 'Verified' })).toBeVisible();
  await button(page, 'View licence').click();
  await expect(page.getByRole('img', { name: 'Licence photo' })).toHaveJSProperty(
    'naturalWidth',
    600,
  );
  await choose(page, 'Close');

  await button(page, 'Edit details').click();
  await field(page, 'Institution name').fill('锦江艺术学校');
  await button(page, 'Save').click();
  await expect(shown(page, 'Change under review')).toBeVisible();
  await expect(shown(page, '锦江艺术学校')).toBeVisible();
  await expectAccessible(page);
  expect((await owner.call('GET /me', {})).membership?.institution.name).toBe('锦江音乐学校');
});

test('a colleague joins by a link that works once, and the owner removes her', async () => {
  const owner = await app.server.employer({ name: '春芽艺术中心' });
  const office = await app.open({ as: owner, path: '/colleagues' });
  await button(office, 'Invite a colleague').click();
  const { pathname: path } = new URL(await shown(office, /\/join\//).innerText());
  await choose(office, 'Close');
  await expect(button(office, 'Revoke')).toBeVisible();

  const phone = await app.open({ as: await app.server.user('employer'), path });
  await expect(shown(phone, '春芽艺术中心')).toBeVisible();
  await field(phone, 'Your name').fill('何静');
  await field(phone, 'Your role').fill('人事主管');
  await button(phone, 'Join').click();
  await expect(phone.getByRole('tab', { name: 'My Jobs' })).toBeVisible();

  await phone.goto(path);
  await expect(shown(phone, /expired or was already used/)).toBeVisible();

  await office.reload();
  await button(office, 'Remove 何静').click();
  await choose(office, 'Remove');
  await expect(shown(office, '何静')).toHaveCount(0);
  await phone.goto('/');
  await expect(field(phone, 'Credit code')).toBeVisible();
});

test('the last member is warned, leaves, and is back at the verification form', async () => {
  const page = await app.open({ as: await app.server.employer(), path: '/colleagues' });
  await button(page, 'Leave').click();
  await expect(shown(page, /You are its only member/)).toBeVisible();
  await choose(page, 'Leave');
  await expect(field(page, 'Credit code')).toHaveValue('');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
