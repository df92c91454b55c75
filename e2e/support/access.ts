import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect } from 'vitest';

const NARROWEST_PHONE = { width: 320, height: 568 };

/** Text and controls that stick out of the screen or of a box that hides the rest, unless they scroll. */
const FIND_CLIPPED = `[...document.querySelectorAll('[dir], [role=button], input, textarea')]
  .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
  .filter((element) => {
    const { left, right, width } = element.getBoundingClientRect();
    if (width === 0) return false;
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, textOverflow, webkitLineClamp } = getComputedStyle(box);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return false;
      const edges = box.getBoundingClientRect();
      if (overflowX === 'hidden' && (left < edges.left - 1 || right > edges.right + 1)) return true;
    }
    return left < -1 || right > innerWidth + 1;
  })
  .map((element) => element.ariaLabel ?? element.textContent)`;

/** The page as it is now has no serious axe-core violation, and nothing clips at 320 px. */
export async function expectAccessible(page: Page): Promise<void> {
  // A dialog that is still fading in would fail the contrast rule.
  await page.evaluate(`Promise.allSettled(document.getAnimations()
    .filter(({ effect }) => effect.getTiming().iterations !== Infinity).map(({ finished }) => finished))`);
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  expect(serious, `axe-core on ${page.url()}`).toEqual([]);

  const usual = page.viewportSize()!;
  await page.setViewportSize(NARROWEST_PHONE);
  await expect.poll(() => page.evaluate(FIND_CLIPPED), { timeout: 10_000 }).toEqual([]);
  await page.setViewportSize(usual);
}
