import { completeOnboarding } from './support/completeOnboarding';
import { openTab, pressButton } from './support/controls';
import { chooseFile, createMacroFactorCsv, downloadFile } from './support/dataFiles';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { openSettingsRow } from './support/settings';

const BACK_UP = /^Back up to a file/;

function readBackupData(backupText: string): unknown {
  const { settings, records } = JSON.parse(backupText) as Record<string, unknown>;
  return { settings, records };
}

test('a fresh install imports a month and the coach has an estimate at once', async ({ page }) => {
  await openApp(page, { sample: 'fresh' });
  await pressButton(page, 'Import from another app');
  await chooseFile(page, 'Choose a CSV file', 'MacroFactor.csv', createMacroFactorCsv(30));
  await pressButton(page, 'Import');
  await expect(page.getByText('30 diary entries and 30 weigh-ins')).toBeVisible();
  await pressButton(page, 'Done');

  await completeOnboarding(page);
  await openTab(page, 'Coach');

  await expect(page.getByText('You burn about')).toBeVisible();
  await expect(page.getByText(/^2,(1[89]|2[012])0/).first()).toBeVisible();
  await expect(page.getByText('Enough data', { exact: true })).toBeVisible();
});

test('an import can be undone after a restart', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openSettingsRow(page, 'Your data');
  await pressButton(page, /^Import from another app/);
  await chooseFile(page, 'Choose a CSV file', 'MacroFactor.csv', createMacroFactorCsv(30));
  await pressButton(page, 'Import');
  await expect(page.getByText('Your history is in')).toBeVisible();

  await openApp(page);
  await openSettingsRow(page, 'Your data');
  await pressButton(page, /^Import from another app/);
  await pressButton(page, 'Undo import');
  await pressButton(page, 'Undo it');
  await expect(page.getByText('Import undone')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^Diary/);
  await expect(page.getByText('Your diary is empty so far')).toBeVisible();
});

test('backup, erase and restore return the same data offline', async ({ page }) => {
  await openApp(page, { sample: 'weeks12', offline: true });
  await openSettingsRow(page, 'Your data');
  await pressButton(page, 'Erase all data on this phone');
  const backupText = await downloadFile(page, 'Back up first');
  await pressButton(page, 'Erase everything');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();

  await pressButton(page, 'Restore a backup');
  await chooseFile(page, 'Choose a backup file', 'backup.json', backupText);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Overnight oats')).toBeVisible();
  await openSettingsRow(page, 'Your data');
  expect(readBackupData(await downloadFile(page, BACK_UP))).toEqual(readBackupData(backupText));
});
