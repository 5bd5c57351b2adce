import { captureScreen } from '../support/captureScreen';
import { logCatch } from '../support/catches';
import { failDatabase } from '../support/databaseFaults';
import { getButton, getToast, signInToMap } from '../support/navigation';
import { test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test.beforeEach(async ({ page, account }) => {
  await account.addLake();
  await signInToMap(page, account);
});

test('Settings export and a failed change', async ({ page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Export catches').click();
  await captureScreen(page, 'settings-export');
  await getButton(page, 'Close').click();

  await failDatabase(page);
  await page.getByRole('radio', { name: 'Metric' }).click();
  await captureScreen(
    page,
    'settings-units-failed',
    createScrollStep(page.getByRole('alert'), 'end'),
  );
});

test('sign-out with an unsynced catch', async ({ page, context }) => {
  await context.setOffline(true);
  await logCatch(page, { pounds: 3, ounces: 6 });
  await getToast(page).waitFor({ state: 'hidden' });
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out-unsynced');
});

test('upgrade with an expired sign-in', async ({ page }) => {
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'token expired' } }),
  );
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await getButton(page, 'Sign in again').waitFor();
  await getButton(page, 'Get Pro or restore it').click();
  await getButton(page, /^Subscribe/).waitFor();
  await captureScreen(page, 'paywall-sign-in-expired');
});
