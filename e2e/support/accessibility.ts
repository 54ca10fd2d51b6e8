import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Checks the screen against WCAG AA, again and again while something is still fading in. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  const violations = async () => {
    const results = await page.evaluate<axe.AxeResults>(
      `axe.run(${JSON.stringify({ runOnly: WCAG_AA, preload: false })})`,
    );
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  };
  await expect.poll(violations).toEqual([]);
}
