import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { addWeighIn } from '../support/weight';

test('the Weight tab with twelve weeks', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await openTab(page, 'Weight');
  await captureScreen(page, 'weight-90-days');

  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('slider').tap();
  await captureScreen(page, 'weight-readout');

  await pressButton(page, /^(Goal|Set a goal)/);
  await captureScreen(page, 'weight-goal-editor');
  await pressButton(page, 'Back');

  await pressButton(page, /^Yesterday/);
  await captureScreen(page, 'weight-editor');
  await page.getByRole('textbox', { name: 'Weight' }).fill('58');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weight-editor-confirmation');
});

test('the Weight tab with one weigh-in and with none', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openTab(page, 'Weight');
  await captureScreen(page, 'weight-one');

  await pressButton(page, 'Add weigh-in');
  await page.getByRole('textbox', { name: 'Weight' }).fill('8');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weight-editor-error');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Today/);
  await pressButton(page, 'Delete weigh-in');
  await captureScreen(page, 'weight-empty');
});

test('the Weight tab with five years', async ({ page }) => {
  await openApp(page, { sample: 'years5' });
  await openTab(page, 'Weight');
  await page.getByRole('radio', { name: '365 days' }).click();
  await captureScreen(page, 'weight-365-days');
  await pressButton(page, 'All weigh-ins');
  await captureScreen(page, 'weight-history');
});

test('the coach with twelve weeks', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-suggestion');

  await pressButton(page, 'How this was worked out');
  await captureScreen(page, 'coach-explanation');
  await page.getByText(/^The first estimates lag/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'coach-explanation-end');
  await pressButton(page, 'Back');

  await pressButton(page, 'Dismiss');
  await page.getByText('Enough data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'coach-dismissed');

  await pressButton(page, 'Show it again');
  await expect(page.getByText('New targets suggested')).toBeVisible();
  await openApp(page, { now: '2027-01-29T08:30' });
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-expired');
});

test('the coach with too little data', async ({ page }) => {
  await openApp(page, { sample: 'week1' });
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-insufficient-data');
  await pressButton(page, 'How this was worked out');
  await captureScreen(page, 'coach-explanation-starting-guess');
});

test('the coach after accepting', async ({ page }) => {
  await openApp(page, { sample: 'flat21', store: 'pro' });
  await openTab(page, 'Coach');
  await pressButton(page, 'Accept');
  await captureScreen(page, 'coach-accepted');

  await openApp(page, { now: '2027-01-18T08:30' });
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-on-target');
});

test('the coach at the 1,200 kcal floor', async ({ page }) => {
  await openApp(page, { sample: 'flat21' });
  await openTab(page, 'Weight');
  await addWeighIn(page, '95');
  await pressButton(page, 'Yes, save it');
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-floor');
});

test('Trends', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await pressButton(page, 'Trends');
  await captureScreen(page, 'trends-week');
  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await page.getByRole('slider').tap();
  await captureScreen(page, 'trends-month');
  await page.getByRole('radio', { name: '3 months' }).click();
  await captureScreen(page, 'trends-3-months');
  await pressButton(page, 'Earlier');
  await captureScreen(page, 'trends-empty');
});
