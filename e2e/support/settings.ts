import type { Page } from '@playwright/test';

import { openTab, pressButton } from './controls';

/** Opens the Settings tab and presses the row whose title starts with `rowTitle`. */
export async function openSettingsRow(page: Page, rowTitle: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${rowTitle}`));
}
