import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton } from '../support/controls';
import { chooseFile, createMacroFactorCsv, downloadFile } from '../support/dataFiles';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/settings';

const AMBIGUOUS_CSV = 'Date;Weight;Calories\n01/02/2026;180;2.150\n02/02/2026;179;1.980';

function removeRecords(backupText: string): string {
  return JSON.stringify(JSON.parse(backupText), (_key, value: unknown) =>
    Array.isArray(value) ? [] : value,
  );
}

async function openImport(page: Page, sample: 'onboarded' | 'week1'): Promise<void> {
  await openApp(page, { sample });
  await openSettingsRow(page, 'Your data');
  await pressButton(page, /^Import from another app/);
}

async function captureQuestion(page: Page, name: string, answer: RegExp): Promise<void> {
  await page.getByRole('radio', { name: answer }).click();
  await captureScreen(page, name);
  await pressButton(page, 'Continue');
}

test('your data and restore', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await openSettingsRow(page, 'Your data');
  const backupText = await downloadFile(page, /^Back up to a file/);
  await captureScreen(page, 'data-menu');
  await pressButton(page, 'Erase all data on this phone');
  await captureScreen(page, 'data-erase');

  await openApp(page, { sample: 'onboarded', now: '2027-02-20T08:30' });
  await openSettingsRow(page, 'Your data');
  await pressButton(page, /^Restore a backup/);
  await captureScreen(page, 'data-restore-start');
  await chooseFile(page, 'Choose a backup file', 'backup.json', backupText.slice(0, 500));
  await expect(page.getByText('This file can’t be restored')).toBeVisible();
  await captureScreen(page, 'data-restore-damaged');
  await chooseFile(page, 'Choose another file', 'trendplate-backup-2027-01-14.json', backupText);
  await expect(page.getByText('What comes back')).toBeVisible();
  await captureScreen(page, 'data-restore-preview');
  await chooseFile(page, 'Change', 'empty-backup.json', removeRecords(backupText));
  await expect(page.getByText(/This backup is empty/)).toBeVisible();
  await captureScreen(page, 'data-restore-empty');
});

test('import questions and errors', async ({ page }) => {
  await openImport(page, 'onboarded');
  await captureScreen(page, 'data-import-start');
  await chooseFile(page, 'Choose a CSV file', 'export.zip', 'PK');
  await expect(page.getByText('This file can’t be imported')).toBeVisible();
  await captureScreen(page, 'data-import-zip');
  await chooseFile(page, 'Choose another file', 'my-diary.csv', AMBIGUOUS_CSV);
  await captureQuestion(page, 'data-import-date-order', /Day first/);
  await captureQuestion(page, 'data-import-decimal', /A whole number/);
  await captureQuestion(page, 'data-import-unit', /Pounds/);
});

test('import preview and result', async ({ page }) => {
  const text = createMacroFactorCsv(30).replace(',2200,', ',lots,');
  await openImport(page, 'week1');
  await chooseFile(page, 'Choose a CSV file', 'MacroFactor-20270114.csv', text);
  await expect(page.getByText('A number can’t be read')).toBeVisible();
  await captureScreen(page, 'data-import-preview');
  await page.getByRole('radio', { name: 'Replace' }).click();
  await captureScreen(page, 'data-import-replace');
  await pressButton(page, 'Import');
  await expect(page.getByText('Your history is in')).toBeVisible();
  await captureScreen(page, 'data-import-done');
  await chooseFile(page, 'Import another file', 'MacroFactor-20270114.csv', text);
  await expect(page.getByText(/nothing new to import/)).toBeVisible();
  await captureScreen(page, 'data-import-nothing-new');
  await pressButton(page, 'Back');
  await expect(page.getByText('Last import')).toBeVisible();
  await captureScreen(page, 'data-import-last');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await openTab(page, 'Wednesday 13 January');
  await captureScreen(page, 'data-imported-day');
});

test('import progress', async ({ page }) => {
  const text = `Date,Food,Calories\n${'2026-12-01,Grape,3\n'.repeat(50_000)}`;
  await openImport(page, 'onboarded');
  await chooseFile(page, 'Choose a CSV file', 'food-logs.csv', text);
  await pressButton(page, 'Import');
  await expect(page.getByText(/^[1-9]\d?%$/)).toBeVisible();
  await captureScreen(page, 'data-import-progress');
});
