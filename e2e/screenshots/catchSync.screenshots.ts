import { captureScreen } from '../support/captureScreen';
import {
  addClip,
  logCatch,
  openLogCatch,
  PHOTO_PATH,
  pickFile,
  saveCatch,
  waitForServerCatch,
} from '../support/catches';
import { expect } from '../support/fixtures';
import { getCatchPins, getSyncPill } from '../support/map';
import { getButton, getRegion, getToast, signInToMap } from '../support/navigation';
import { rejectNextPush, switchToCellular } from '../support/network';
import { SPOT_GEOLOCATION, TACKLE, TROPHY } from '../support/sampleCatches';
import { test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

let lakeId: string;

test.use({ geolocation: SPOT_GEOLOCATION });

test.beforeEach(async ({ account }) => {
  await account.grantPro();
  lakeId = (await account.addLake()).id;
  await account.setPreference('lastLureId', TACKLE.lureId);
});

test('weighed catches while the server is unreachable', async ({ page, account }) => {
  await signInToMap(page, account);
  await getButton(page, 'Sync status: Synced').click();
  await captureScreen(page, 'map-sync-done');
  await getButton(page, 'Close').click();

  await page.route('**/sync', (route) => route.abort());
  await logCatch(page, { pounds: 3, ounces: 6 });
  await getToast(page).waitFor({ state: 'hidden' });
  await logCatch(page, { pounds: 10, ounces: 15 });
  await getToast(page).waitFor({ state: 'hidden' });
  await getButton(page, /^Sync status: Retrying/).click();
  await getButton(page, /^Largemouth/)
    .first()
    .waitFor();
  await captureScreen(page, 'map-sync-weights');
  await getButton(page, 'Sync now').click();
  await page.getByText('Still can’t get through.').waitFor();
  await captureScreen(page, 'map-sync-retry-failed');
});

test('a clip on cellular', async ({ page, account }) => {
  await signInToMap(page, account);
  await switchToCellular(page);
  await openLogCatch(page);
  await addClip(page);
  await saveCatch(page);
  await getToast(page).waitFor({ state: 'hidden' });
  await getButton(page, 'Sync status: Waiting for Wi-Fi').click();
  await getButton(page, /^Clip 1/).waitFor();
  await captureScreen(page, 'map-sync-waiting-for-wifi');
  await getButton(page, /^Clip 1/).click();
  await captureScreen(
    page,
    'catch-detail-waiting-for-wifi',
    createScrollStep(getRegion(page, 'Action camera'), 'center'),
  );
});

test('a clip during its upload', async ({ page, account }) => {
  await signInToMap(page, account);
  await page.route('**/media/uploads/*/parts/*', () => undefined);
  await openLogCatch(page);
  await addClip(page);
  await saveCatch(page);
  await getToast(page).waitFor({ state: 'hidden' });
  await getSyncPill(page).click();
  await getButton(page, /^Clip 1.*Uploading/).waitFor();
  await captureScreen(page, 'map-sync-uploading');
});

test('a rejected catch', async ({ page, account }) => {
  await signInToMap(page, account);
  await rejectNextPush(page);
  await logCatch(page, { pounds: 4, ounces: 8 });
  await getCatchPins(page, 'sync failed').click();
  await page.getByText('This catch didn’t sync').waitFor();
  await getToast(page).waitFor({ state: 'hidden' });
  await captureScreen(
    page,
    'catch-detail-rejected',
    createScrollStep(page.getByRole('alert'), 'end'),
  );
});

test('another phone’s photo, offline', async ({ page, browser, context, account }) => {
  await account.addCatches([{ ...TROPHY, lakeId }]);
  const otherPage = await browser.newPage();
  await signInToMap(otherPage, account);
  await getCatchPins(otherPage).click();
  await getButton(otherPage, 'Add photo').click();
  await pickFile(otherPage, 'Pick photo', PHOTO_PATH);
  await waitForServerCatch(account, { photoKey: expect.any(String), weather: expect.any(Object) });
  await otherPage.close();

  await signInToMap(page, account);
  await getCatchPins(page).waitFor();
  await context.setOffline(true);
  await getCatchPins(page).click();
  await page.getByText('Photo needs a connection').waitFor();
  await captureScreen(page, 'catch-detail-photo-offline');
  await getButton(page, 'View photo').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'catch-detail-photo-viewer-offline');
});
