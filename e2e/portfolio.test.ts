import { sample } from '@art-jobs/server/testing/mediaSamples';
import sharp from 'sharp';
import { test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { expectAccessible } from './support/access';
import { button } from './support/locators';

const app = setUpWebApp();

const tile = (page, number) =>
  page.getByRole('button', { name: new RegExp(`^(Image|Video) ${number}`) });

async function photo(width, height = 300) {
  const create = { width, height, channels: 3, background: `hsl(${width % 360}, 60%, 50%)` };
  return {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp({ create }).jpeg().toBuffer(),
  };
}

async function choose(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

async function centreOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

test('she adds 3 images, drags the third to first, and the order is kept when she reopens the app', async () => {
  const her = await app.server.seeker();
  const page = await app.open({ as: her, path: '/portfolio' });
  const works = async () => (await her.call('GET /me/portfolio')).works;
  await choose(page, 'Add work', [await photo(400), await photo(500), await photo(3000)]);
  await expect(tile(page, 3)).toBeVisible();
  expect((await works()).map(({ width }) => width)).toEqual([400, 500, 2048]);
  const [first, second, third] = (await works()).map(({ thumbPath }) => thumbPath);

  const to = await centreOf(tile(page, 1));
  await centreOf(tile(page, 3));
  const { width } = await tile(page, 3).boundingBox();
  await page.mouse.down();
  // A held tile grows once it is lifted.
  await expect
    .poll(async () => (await tile(page, 3).boundingBox()).width)
    .toBeGreaterThan(width + 2);
  await page.mouse.move(...to, { steps: 10 });
  await expect.poll(async () => (await tile(page, 1).boundingBox()).x).toBeGreaterThan(to[0]);
  await page.mouse.up();
  await expect.poll(async () => (await works())[0].thumbPath).toBe(third);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const reopened = await app.open({ as: her, path: '/portfolio' });
  for (const [index, path] of [third, first, second].entries())
    await expect(tile(reopened, index + 1).locator('img')).toHaveAttribute('src', new RegExp(path));

  await tile(reopened, 1).click();
  await reopened.getByRole('textbox', { name: 'Caption' }).fill('<b>Recital</b>');
  await button(reopened, 'Save').click();
  await expect(button(reopened, 'Image 1: <b>Recital</b>')).toBeVisible();
});

test('a failed upload survives a restart as a retry tile, and a bad file says why', async () => {
  const page = await app.open({ as: await app.server.seeker(), path: '/portfolio' });
  await page.route('**/api/media', (route) => route.abort());
  await choose(page, 'Add work', [await photo(400)]);
  await expect(button(page, 'Retry upload')).toBeVisible();
  await expectAccessible(page);

  await page.unroute('**/api/media');
  await page.reload();
  await button(page, 'Retry upload').click();
  await expect(tile(page, 1)).toBeVisible();

  // Chromium cannot read HEIC, so the server converts it.
  await choose(page, 'Add work', [
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: sample('p3.heic') },
    { name: 'b.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') },
  ]);
  await expect(tile(page, 2)).toBeVisible();
  await expect(page.getByText('This is not a supported image')).toBeVisible();
  await button(page, 'Cancel upload').click();
  await expect(button(page, 'Retry upload')).toHaveCount(0);
});

test('a video gets a poster and plays through the public link, until she revokes it', async () => {
  const her = await app.server.seeker();
  const page = await app.open({ as: her, path: '/portfolio' });
  await choose(page, 'Add work', [
    { name: 'a.mp4', mimeType: 'video/mp4', buffer: sample('61s.mp4') },
  ]);
  await expect(page.getByText('The video is over the limit of 60 s')).toBeVisible();
  await choose(page, 'Add work', [
    { name: 'a.mov', mimeType: 'video/quicktime', buffer: sample('located.mov') },
  ]);
  const poster = tile(page, 1).locator('img');
  await expect
    .poll(() => poster.evaluate((image) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([64, 96]);

  await button(page, 'Share').click();
  await page.getByRole('radio', { name: 'Anyone with the link' }).click();
  const link = await page.getByText(/\/p\/[\w-]+$/).textContent();

  const stranger = await app.open({ path: link });
  await expect(stranger.getByText('林晓雨')).toBeVisible();
  await tile(stranger, 1).click();
  await expect
    .poll(() => stranger.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);

  await button(page, 'Revoke link').click();
  await page
    .getByRole('dialog', { name: 'Revoke the public link?' })
    .getByRole('button', { name: 'Revoke link' })
    .click();
  await expect(page.getByText(`/seekers/${her.id}`)).toBeVisible();
  await stranger.reload();
  await expect(stranger.getByText('Profile unavailable')).toBeVisible();
});
