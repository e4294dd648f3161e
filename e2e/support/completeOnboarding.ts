import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import { expect } from './fixtures';

export function pressContinue(page: Page): Promise<void> {
  return pressButton(page, 'Continue');
}

/** A man born in 1990, 180 cm tall. The weight is 80 kg unless an import has prefilled it. */
export async function fillBodyStep(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByLabel('Birth year').fill('1990');
  await page.getByLabel('Height').fill('180');
  const weightField = page.getByLabel('Current weight');
  if ((await weightField.inputValue()) === '') await weightField.fill('80');
}

/** Goes from the body step to the targets step, as lightly active and losing weight. */
export async function advanceToTargetsStep(page: Page): Promise<void> {
  await pressContinue(page);
  await page.getByRole('radio', { name: /Lightly active/ }).click();
  await pressContinue(page);
  await page.getByRole('radio', { name: /Lose weight/ }).click();
  await pressContinue(page);
}

export async function startDiary(page: Page): Promise<void> {
  await pressButton(page, 'Start my diary');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

/** Goes from the welcome to Today. At 80 kg in 2027 the suggested target is 2,040 kcal. */
export async function completeOnboarding(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await fillBodyStep(page);
  await advanceToTargetsStep(page);
  await startDiary(page);
}
