import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { beforeAll, test } from 'vitest';
import { expect, setUpWebApp } from './support';
import { findAccessFaults } from './support/access';
import { wordsIn } from './support/words';
import { tours, unreachedOverlays } from './tour/stops';
import { pathOf, Visitor } from './tour/Visitor';
import { buildWorld, type World } from './tour/world';

const app = setUpWebApp({ config: { demo: true } });
const pictureDir = process.env.TOUR_PICTURES;
const stops = Object.values(tours).flat();
let world: World;

beforeAll(async () => {
  world = await buildWorld(app.server);
});

const mobile = fileURLToPath(new URL('../mobile', import.meta.url));
const sources = ['app', 'components', 'lib']
  .flatMap((folder) =>
    readdirSync(join(mobile, folder), { recursive: true }).map((file) =>
      join(mobile, folder, file),
    ),
  )
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => ({ name: parse(file).name, text: readFileSync(file, 'utf8') }));

test('the tour leaves out no screen', () => {
  const screens = sources.flatMap(({ name }) =>
    /^[A-Z]\w+Screen$/.test(name) && name !== 'QueueScreen' ? name.replace(/Screen$/, '') : [],
  );
  expect(new Set(stops.map(({ screen }) => screen))).toEqual(new Set(screens));
});

test('the tour leaves out no sheet or dialog', () => {
  const opened = sources
    .filter(({ name }) => !['dialogs', 'ModalLayer'].includes(name))
    .flatMap(({ name, text }) =>
      [...text.matchAll(/<(Sheet|Modal)\s|\b(confirm|chooseAction)[(<]/g)].map(() => name),
    );
  const toured = stops.flatMap(({ overlays = [] }) => overlays.map(([file]) => file));
  expect([...toured, ...unreachedOverlays].sort()).toEqual(opened.sort());
});

const brokenPage = `<html lang="en"><title>Faults</title>
  <style>body { margin: 0; overflow: hidden } p { margin: 0 0 40px; font-size: 14px; line-height: 20px }</style>
  <main tabindex="0" style="height: calc(100vh - 500px); overflow: auto"><p style="height: 900px">Long</p></main>
  <p style="width: 360px; text-align: right">Far</p>
  <p style="height: 24px; overflow: hidden">Tall</p>
  <p style="width: 90px; overflow-wrap: anywhere">Candidates</p>
  <p style="height: 20px; margin: 0">One</p><p>Two</p>
  <p style="width: 90px; overflow: hidden; text-overflow: ellipsis">Messages</p>
  <p style="color: #bbb">Pale</p>`;

test('the check reports each kind of fault', async () => {
  const page = await app.open({ path: 'about:blank' });
  await page.setContent(brokenPage);
  expect(await findAccessFaults(page, { settleMs: 0 })).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^color-contrast: .*Pale/),
      'largeText, sticks out: Tall',
      'largeText, broken word: Candidates',
      'largeText, overlaps: Two / One',
      'largeText, shortened: Messages',
      'narrow, sticks out: Far',
      'narrow, only 68 px are left to scroll in',
    ]),
  );
});

test.each(['zh', 'en'] as const)(
  'in %s, everything passes axe-core, at 320 px and with large text',
  { timeout: 300_000 },
  async (language) => {
    const visitor = new Visitor(wordsIn(language));
    const page = await app.open({ language, prepare: visitor.watch });
    await page.addStyleTag({ content: '* { animation-duration: 1ms !important }' });
    const faults: string[] = [];
    let count = 0;

    async function check(view: string): Promise<void> {
      const name = `${language}-${String(++count).padStart(3, '0')}-${view}.png`;
      const inEachLayout = (layout: string) =>
        pictureDir && page.screenshot({ path: join(pictureDir, layout, name) });
      const found = await findAccessFaults(page, { inEachLayout });
      faults.push(...found.map((fault) => `${view}: ${fault}`));
    }

    for (const [role, tour] of Object.entries(tours)) {
      await visitor.become(await world.people[role]?.newSession());
      for (const { screen, overlays = [], views = [] } of tour) {
        await visitor.go(pathOf(screen, world));
        await check(screen);
        for (const [file, ...taps] of overlays) {
          await visitor.tap(taps);
          await expect(page.getByRole('dialog').last(), file).toBeVisible();
          await check(file);
          await visitor.closeOverlays();
        }
        for (const taps of views) {
          await visitor.tap(taps);
          await check(screen);
        }
      }
    }
    expect(faults).toEqual([]);
  },
);
