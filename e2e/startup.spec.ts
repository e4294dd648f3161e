import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';

test('a stored diary opens on Today after a restart', async ({ page }) => {
  await openApp(page, { sample: 'week1' });

  await openApp(page);

  await expect(page.getByText('Overnight oats')).toBeVisible();
});
