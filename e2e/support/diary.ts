import type { Locator, Page } from '@playwright/test';

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Add food' });
}

export function getMeal(page: Page, mealName: string): Locator {
  return page.getByRole('group', { name: mealName });
}

/** Today's calorie ring and macro bars. Its accessible name starts with "<eaten> of <target>". */
export function getSummary(page: Page): Locator {
  return page.getByRole('button', { name: /kcal eaten/ });
}
