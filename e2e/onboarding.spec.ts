import { advanceToTargetsStep, fillBodyStep, startDiary } from './support/completeOnboarding';
import { openTab, pressButton } from './support/controls';
import { getMeal, getSummary } from './support/diary';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test.beforeEach(async ({ page }) => {
  await openApp(page, { sample: 'fresh' });
  await pressButton(page, 'Get started');
  await fillBodyStep(page);
});

test('acceptance 1: onboarding with a preset ends on an empty day with its kcal', async ({
  page,
}) => {
  await advanceToTargetsStep(page);
  await page.getByRole('radio', { name: 'Preset' }).click();
  await page.getByRole('radio', { name: /High protein/ }).click();
  await startDiary(page);

  await expect(getSummary(page)).toHaveAccessibleName(/^0 of 2,040 kcal eaten. Protein 0 of 204 g/);
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  for (const mealName of ['Breakfast', 'Lunch', 'Dinner', 'Snacks']) {
    await expect(getMeal(page, mealName).getByRole('button')).toHaveAccessibleName(
      `Add to ${mealName}`,
    );
  }
});

test('180.2 lb is still 180.2 lb after a unit switch and a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'lb and ft' }).click();
  await page.getByLabel('Current weight').fill('180.2');
  await page.getByRole('radio', { name: 'kg and cm' }).click();
  await expect(page.getByLabel('Current weight')).toHaveValue('81.7');
  await page.getByRole('radio', { name: 'lb and ft' }).click();
  await advanceToTargetsStep(page);
  await startDiary(page);

  await openApp(page);
  await openTab(page, 'Weight');
  await pressButton(page, /180\.2\slb/);

  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('180.2');
});
