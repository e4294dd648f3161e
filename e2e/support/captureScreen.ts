import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const FRAME_INTERVAL_MS = 300;
const MAX_FRAME_COUNT = 10;
const FAILING_IMPACTS = ['serious', 'critical'];

const VIEWPORTS = process.env.SCREENSHOTS_QUICK
  ? [PHONE_VIEWPORT]
  : [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT];

/**
 * Waits for two identical frames. CSS animations are disabled, or a spinner would outlast the state
 * that shows it. A screen that keeps animating is saved as its last frame.
 */
async function saveStableScreenshot(page: Page, filePath: string): Promise<void> {
  let previousFrame = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Saves the page's current state as `screenshots/<name>-<colour scheme>-<width>.png`. A serious
 * accessibility violation fails the test at its end, so later screens are still captured.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, fileName));
      if (viewport === PHONE_VIEWPORT) {
        const violations = await listAccessibilityViolations(page);
        expect.soft(violations, `Accessibility violations in ${fileName}`).toEqual([]);
      }
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
}
