import type { Page } from '@playwright/test';

import { openTab, pressButton } from './support/controls';
import { getSummary } from './support/diary';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { addWeighIn } from './support/weight';

/** The vertical coordinate of the end point of each absolute move or curve in an SVG path. */
async function readPathHeights(page: Page, testId: string): Promise<number[]> {
  const path = (await page.getByTestId(testId).getAttribute('d')) ?? '';
  const commands = path.match(/[MLC][-\d.,]+/g) ?? [];
  return commands.map((command) => Number(command.split(',').at(-1)));
}

function sumAbsoluteSteps(values: number[]): number {
  return values.slice(1).reduce((sum, value, index) => sum + Math.abs(value - values[index]), 0);
}

test('acceptance 6: seven weigh-ins draw a trend line that is smoother than the points', async ({
  page,
}) => {
  await openApp(page, { sample: 'onboarded' });
  await openTab(page, 'Weight');
  for (const [index, weight] of ['80.4', '79.2', '80.9', '79.5', '81.0', '79.1'].entries()) {
    await addWeighIn(page, weight, `2027-01-${String(8 + index).padStart(2, '0')}`);
  }
  await addWeighIn(page, '80.6');

  await expect(page.getByRole('button', { name: /^Today.*80\.6\skg/ })).toBeVisible();
  await expect(page.getByRole('slider', { name: /with 7 weigh-ins/ })).toBeVisible();
  const pointHeights = await readPathHeights(page, 'weigh-in-dots');
  const trendHeights = await readPathHeights(page, 'trend-line');
  expect(pointHeights).toHaveLength(7);
  expect(trendHeights).toHaveLength(7);
  expect(sumAbsoluteSteps(trendHeights)).toBeGreaterThan(0);
  expect(sumAbsoluteSteps(trendHeights)).toBeLessThan(sumAbsoluteSteps(pointHeights) / 4);
});

test('acceptance 7: a free user sees an estimate and a suggestion, and Accept opens the Paywall', async ({
  page,
}) => {
  await openApp(page, { sample: 'flat21', store: 'free' });
  await expect(page.getByRole('tab', { name: 'Coach' })).toContainText('1');

  await openTab(page, 'Coach');
  await expect(page.getByText('2,000', { exact: true }).first()).toBeVisible();
  await expect(page.getByText('New targets suggested')).toBeVisible();
  await pressButton(page, 'Accept, Pro feature');

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await pressButton(page, /^(Close|Back)$/);
  await expect(page.getByText('New targets suggested')).toBeVisible();
  await openTab(page, 'Today');
  await expect(getSummary(page)).toHaveAccessibleName(/of 2,100\skcal eaten/);
});

test('acceptance 8: accepting as a Pro user changes the target from today on', async ({ page }) => {
  await openApp(page, { sample: 'flat21', store: 'pro' });
  await openTab(page, 'Coach');
  await pressButton(page, 'Accept');

  await pressButton(page, 'View targets');
  const currentTargets = page.getByText(/^From /).locator('..');
  await expect(currentTargets.getByText('Coach', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Today');
  await expect(getSummary(page)).toHaveAccessibleName(/of 1,560\skcal eaten/);
  await openTab(page, 'Wednesday 13 January');
  await expect(getSummary(page)).toHaveAccessibleName(/of 2,100\skcal eaten/);
});

test('a purchase from Accept applies the suggestion', async ({ page }) => {
  await openApp(page, { sample: 'flat21', store: 'free' });
  await openTab(page, 'Coach');
  await pressButton(page, 'Accept, Pro feature');
  await pressButton(page, 'Subscribe');

  await expect(page.getByText('Suggestion accepted')).toBeVisible();
});

test('dragging across the weight chart reads a day', async ({ page }) => {
  await openApp(page, { sample: 'flat21' });
  await openTab(page, 'Weight');
  const chart = page.getByRole('slider');
  await chart.hover();
  const box = (await chart.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 10 });

  await expect(page.getByText(/^24 Dec 2026 · 80\.0\skg/)).toBeVisible();
});
