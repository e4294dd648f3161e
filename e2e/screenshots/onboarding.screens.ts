import { captureScreen } from '../support/captureScreen';
import { advanceToTargetsStep, fillBodyStep, pressContinue } from '../support/completeOnboarding';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('questions', async ({ page }) => {
  await openApp(page, { sample: 'fresh' });
  await captureScreen(page, 'onboarding-welcome');

  await pressButton(page, 'Get started');
  await pressContinue(page);
  await expect(page.getByText('Choose one to continue.')).toBeVisible();
  await captureScreen(page, 'onboarding-body-errors');

  await fillBodyStep(page);
  await page.getByLabel('Current weight').fill('55');
  await captureScreen(page, 'onboarding-body');
  await page.getByRole('radio', { name: 'lb and ft' }).click();
  await captureScreen(page, 'onboarding-body-imperial');

  await pressContinue(page);
  await page.getByRole('radio', { name: /Lightly active/ }).click();
  await captureScreen(page, 'onboarding-activity');

  await pressContinue(page);
  await page.getByRole('radio', { name: /Lose weight/ }).click();
  await captureScreen(page, 'onboarding-goal-caution');
});

test('starting targets', async ({ page }) => {
  await openApp(page, { sample: 'fresh' });
  await pressButton(page, 'Get started');
  await fillBodyStep(page);
  await advanceToTargetsStep(page);
  await captureScreen(page, 'onboarding-targets-suggested');

  await page.getByRole('radio', { name: 'Preset' }).click();
  await captureScreen(page, 'onboarding-targets-preset');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Calories a day').fill('1100');
  await captureScreen(page, 'onboarding-targets-custom-warnings');
});
