import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const NARROW = { width: 320, height: 640 };
const USUAL = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1100 };
const LOOKS = [
  [USUAL, 'light'],
  [USUAL, 'dark'],
  [NARROW, 'light'],
  [TABLET, 'dark'],
] as const;

// A sheet's entrance, with room to spare.
const SETTLE_MS = 250;

async function seriousViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run(
      // A toast fades in and out, so its contrast cannot be judged at any one instant.
      { exclude: ['[data-testid="toastAnimatedContainer"]'] },
      // A phone scrolls by touch, and its screen reader needs no focusable region to do so.
      { resultTypes: ['violations'], rules: { 'scrollable-region-focusable': { enabled: false } } },
    ),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

const smallTargets = (page: Page) =>
  page.locator('[role=button], [role=radio], [role=switch]').evaluateAll(controls =>
    controls
      .filter(control => {
        const { width, height } = control.getBoundingClientRect();
        return width > 0 && Math.round(Math.min(width, height)) < 44;
      })
      .map(control => control.ariaLabel ?? control.textContent),
  );

/** With SCREENS_DIR set, it also saves the screen light and dark, narrow and on a tablet. */
export async function inspect(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForTimeout(SETTLE_MS);
  expect.soft(await seriousViolations(page), `access on ${name}`).toEqual([]);
  expect.soft(await smallTargets(page), `touch targets under 44 on ${name}`).toEqual([]);

  const folder = process.env.SCREENS_DIR;
  if (!folder) return;
  const size = page.viewportSize() ?? USUAL;
  for (const [index, [viewport, colorScheme]] of LOOKS.entries()) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `${folder}/${name}.${index}-${viewport.width}-${colorScheme}.png`,
    });
  }
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme: 'light' });
}
