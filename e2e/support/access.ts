import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect } from 'vitest';
import { allWords } from './words';

const probe = readFileSync(new URL('layoutProbe.js', import.meta.url), 'utf8');

const layouts = {
  largeText: { viewport: { width: 390, height: 844 }, textScale: 2 },
  narrow: { viewport: { width: 320, height: 568 }, textScale: 1 },
};

interface CheckOptions {
  /** How long a layout may take to come right: a list places its rows a few frames late. */
  settleMs?: number;
  inEachLayout?: (name: string) => unknown;
}

async function seriousViolations(page: Page): Promise<string[]> {
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(layoutProbe.topLayer(), { resultTypes: ['violations'], preload: false })
      .then(({ violations }) => violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/** Serious axe-core violations, and what clips at 320 px or with text of twice the size. */
export async function findAccessFaults(
  page: Page,
  { settleMs = 3000, inEachLayout }: CheckOptions = {},
): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) {
    await page.evaluate(
      `${axe.source}; ${probe}; layoutProbe.prepare(${JSON.stringify(allWords)})`,
    );
  }
  await page.evaluate('layoutProbe.finishAnimations()');
  const faults = await seriousViolations(page);
  await inEachLayout?.('usual');

  const usual = page.viewportSize()!;
  for (const [name, { viewport, textScale }] of Object.entries(layouts)) {
    await page.setViewportSize(viewport);
    const found = await page.evaluate<string[]>(`layoutProbe.check(${textScale}, ${settleMs})`);
    faults.push(...found.map((fault) => `${name}, ${fault}`));
    await inEachLayout?.(name);
  }
  await page.setViewportSize(usual);
  return faults;
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await findAccessFaults(page), page.url()).toEqual([]);
}
