import { captureScreen } from '../support/captureScreen';
import { addClip, openLogCatch, saveCatch, waitForServerCatch } from '../support/catches';
import { failDatabase, stallDatabase } from '../support/databaseFaults';
import { expect } from '../support/fixtures';
import { getCatchPins } from '../support/map';
import { getButton, getRegion, signInToMap } from '../support/navigation';
import { TROPHY } from '../support/sampleCatches';
import { test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test('Log Catch after a failed save', async ({ page, account }) => {
  await account.addLake();
  await signInToMap(page, account);
  await openLogCatch(page);
  await page.getByText(/^GPS/).waitFor();
  await failDatabase(page);
  await getButton(page, 'Save catch').click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await captureScreen(page, 'log-catch-save-failed');
});

test('Catch Detail after a failed read', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.addCatches([{ lakeId: lake.id }]);
  await signInToMap(page, account);
  await getCatchPins(page).waitFor();
  await failDatabase(page);
  await getCatchPins(page).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'catch-detail-error');

  await stallDatabase(page);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'catch-detail-loading');
});

test('Catch Detail after a failed deletion', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.addCatches([{ ...TROPHY, lakeId: lake.id }]);
  await waitForServerCatch(account, { weather: expect.any(Object) });
  await signInToMap(page, account);
  await getCatchPins(page).click();
  await getButton(page, 'Delete').click();
  await failDatabase(page);
  await getButton(page, 'Delete catch').click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await captureScreen(page, 'catch-detail-delete-failed');
});

test('Catch Detail during an upload', async ({ page, account }) => {
  await account.grantPro();
  await account.addLake();
  await signInToMap(page, account);
  await page.route('**/media/uploads/*/parts/*', () => undefined);
  await openLogCatch(page);
  await addClip(page);
  await saveCatch(page);
  await getCatchPins(page).click();
  await captureScreen(
    page,
    'catch-detail-uploading',
    createScrollStep(getRegion(page, 'Action camera'), 'end'),
  );
});
