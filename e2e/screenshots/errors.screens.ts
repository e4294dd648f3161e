import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

/** A read that is still pending when the database fails would replace Today with the error. */
const STARTUP_READS_DELAY_MS = 3000;

/** SQLite runs in a worker, so this makes every later statement fail. */
function disableDatabase() {
  Worker.prototype.postMessage = () => {
    throw new Error('Simulated storage failure');
  };
}

/** React logs each error that a boundary catches. Any other error still fails the test. */
test.afterEach(({ browserErrors }) => {
  const otherErrors = browserErrors.filter(
    (error) => !/Simulated storage|Failed query/.test(error),
  );
  browserErrors.splice(0, browserErrors.length, ...otherErrors);
});

test('a failed write and a failed read', async ({ page }) => {
  await openApp(page, { sample: 'week1' });
  await page.waitForTimeout(STARTUP_READS_DELAY_MS);
  await page.evaluate(disableDatabase);

  await pressButton(page, 'Mark eaten: Salmon and rice');
  await expect(page.getByText('That didn’t go through')).toBeVisible();
  await captureScreen(page, 'error-write');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Trends');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'error-screen');
});

test('a database that cannot be opened', async ({ page }) => {
  await page.addInitScript(disableDatabase);
  await openApp(page);
  await expect(page.getByText('Your diary couldn’t be opened')).toBeVisible();
  await captureScreen(page, 'error-startup');
});
