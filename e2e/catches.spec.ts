import {
  addClip,
  downloadMedia,
  EXIF_PHOTO_PATH,
  logCatch,
  openLogCatch,
  PHOTO_PATH,
  pickFile,
  saveCatch,
  SYNC_TIMEOUT_MS,
  waitForServerCatch,
} from './support/catches';
import { LAKE_CENTER } from './support/environment';
import { expect, test } from './support/fixtures';
import { getCatchPins } from './support/map';
import { getButton, getField, getVisibleText, signInToMap } from './support/navigation';
import { rejectNextPush } from './support/network';

let lakeId: string;

test.use({ permissions: ['geolocation', 'camera'] });

test.beforeEach(async ({ account }) => {
  lakeId = (await account.addLake()).id;
});

test('acceptance 2: offline catch sync', async ({ page, context, account }) => {
  await signInToMap(page, account);
  await context.setOffline(true);

  await openLogCatch(page);
  await pickFile(page, 'Take photo', PHOTO_PATH);
  await saveCatch(page);

  await expect(page.getByText('Saved, will sync')).toBeVisible();
  await expect(getCatchPins(page)).toHaveAccessibleName(/on this phone$/);
  expect(await account.listCatches()).toEqual([]);

  await context.setOffline(false);

  await expect(getCatchPins(page)).toHaveAccessibleName(/synced$/, { timeout: SYNC_TIMEOUT_MS });
  expect(await account.listCatches()).toMatchObject([
    { ...LAKE_CENTER, photoKey: expect.any(String) },
  ]);
});

test('acceptance 5: lure prefill', async ({ page, account }) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await getButton(page, 'Lure: Choose').click();
  await getField(page, 'Search lures').fill('spinner');
  await page.getByRole('radio', { name: 'Spinnerbait' }).click();
  await saveCatch(page);

  await openLogCatch(page);

  await expect(getButton(page, 'Lure: Spinnerbait')).toBeVisible();
});

test('acceptance 10: delete a catch', async ({ page, account }) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await pickFile(page, 'Pick photo', PHOTO_PATH);
  await saveCatch(page);
  const { photoKey } = await waitForServerCatch(account, { photoKey: expect.any(String) });
  expect(await account.getResponseStatus(`/media/${photoKey}`)).toBe(200);

  await getCatchPins(page).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete catch').click();

  await expect(getButton(page, 'Log catch')).toBeVisible();
  await expect(getCatchPins(page)).toHaveCount(0);
  await waitForServerCatch(account, { deletedAt: expect.any(String) });
  expect(await account.getResponseStatus(`/media/${photoKey}`)).toBe(404);
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('acceptance 11: location denied', async ({ page, account }) => {
    await signInToMap(page, account);
    await openLogCatch(page);
    await expect(page.getByText('Drop the pin where you caught it.')).toBeVisible();

    await page.getByRole('group', { name: 'Pin picker' }).click({ position: { x: 100, y: 100 } });
    await expect(page.getByText('Pinned by you')).toBeVisible();
    await saveCatch(page);

    const { lng } = await waitForServerCatch(account, { positionSource: 'manual' });
    expect(lng).toBeLessThan(LAKE_CENTER.lng);
  });
});

test.describe('without camera permission', () => {
  test.use({ permissions: ['geolocation'] });

  test('a catch saves without a photo', async ({ page, account }) => {
    await signInToMap(page, account);
    await openLogCatch(page);

    await getButton(page, 'Take photo').click();
    await expect(page.getByText('No camera access')).toBeVisible();
    await saveCatch(page);

    expect(await waitForServerCatch(account, { lakeId })).not.toHaveProperty('photoKey');
  });
});

test('Retry on Catch Detail syncs a rejected catch', async ({ page, account }) => {
  await signInToMap(page, account);
  await rejectNextPush(page);
  await logCatch(page, { pounds: 4, ounces: 8 });
  await getCatchPins(page, 'sync failed').click();
  await expect(page.getByText('This catch didn’t sync')).toBeVisible();
  expect(await account.listCatches()).toEqual([]);

  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await expect(page.getByText('This catch didn’t sync')).toBeHidden();
  expect(await account.listCatches()).toMatchObject([{ weightLb: 4.5 }]);
});

test('Quick log saves in one tap and offers to add details', async ({ page, account }) => {
  await signInToMap(page, account);

  await getButton(page, 'Quick log').dblclick();
  await getButton(page, 'Add details').click();
  await getField(page, 'Weight').fill('4');
  await getField(page, 'Ounces').fill('8');
  await saveCatch(page);

  await waitForServerCatch(account, { weightLb: 4.5, positionSource: 'gps', lakeId });
});

test('a metric weight typed with a comma does not drift in an edit', async ({ page, account }) => {
  await account.setPreference('units', 'metric');
  await signInToMap(page, account);
  await openLogCatch(page);
  await getField(page, 'Weight').fill('2,5');
  await saveCatch(page);
  const { weightLb } = await waitForServerCatch(account, { weightLb: expect.closeTo(5.5116, 3) });

  await getCatchPins(page).click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Lure: Choose').click();
  await page.getByRole('radio', { name: 'Bladed jig' }).click();
  await saveCatch(page);

  await expect(getVisibleText(page, /^2\.5 kg$/)).toBeVisible();
  await waitForServerCatch(account, { lureId: 'bladed_jig', weightLb });
});

test('a phone in New York shows a Chicago catch at its own time', async ({ page, account }) => {
  const caughtAt = '2024-07-19T04:50:00Z';
  await account.addCatches([{ lakeId, caughtAt, timeZone: 'America/Chicago' }]);
  await signInToMap(page, account);

  await getCatchPins(page).click();

  await expect(page.getByText('Jul 18, 2024 · 11:50 PM')).toBeVisible();
});

test('a draft and its photo survive a restart', async ({ page, context, account }) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await getField(page, 'Length').fill('21.5');
  await pickFile(page, 'Take photo', PHOTO_PATH);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'More').click();

  await page.close();
  const restartedPage = await context.newPage();
  await restartedPage.goto('/');
  await saveCatch(restartedPage);

  await waitForServerCatch(account, { lengthIn: 21.5, photoKey: expect.any(String) });
});

test('a photo’s own time and position apply once accepted', async ({ page, account }) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await pickFile(page, 'Pick photo', EXIF_PHOTO_PATH);

  await getButton(page, 'Use both').click();
  await saveCatch(page);

  const { caughtAt } = await waitForServerCatch(account, { lat: 27.05, lng: -80.8 });
  expect(new Date(caughtAt)).toEqual(new Date('2024-04-13T06:42:00-04:00'));
});

test('an uploaded photo carries no EXIF data', async ({ page, account }) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await pickFile(page, 'Pick photo', EXIF_PHOTO_PATH);
  await saveCatch(page);

  const { photoKey } = await waitForServerCatch(account, { photoKey: expect.any(String) });

  expect((await downloadMedia(account, photoKey)).includes('Exif')).toBe(false);
});

test('the locked action-camera tile opens the Paywall and returns to the draft', async ({
  page,
  account,
}) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await getField(page, 'Weight').fill('6');

  await getButton(page, 'Action camera, Pro').click();
  await expect(page.getByText('LAYDOWN PRO')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(getField(page, 'Weight')).toHaveValue('6');
});

test('a photo and a clip open on a second device', async ({ page, browser, account }) => {
  await account.grantPro();
  await signInToMap(page, account);
  await openLogCatch(page);
  await addClip(page);
  await pickFile(page, 'Pick photo', PHOTO_PATH);
  await saveCatch(page);
  await waitForServerCatch(account, {
    photoKey: expect.any(String),
    mediaKeys: [expect.any(String)],
  });

  const secondPage = await browser.newPage();
  await signInToMap(secondPage, account);
  await getCatchPins(secondPage).click();
  await expect(secondPage.getByAltText('Catch photo')).toHaveJSProperty('naturalWidth', 960);
  await getButton(secondPage, 'Play clip 1').click();

  await expect(secondPage.locator('video')).toHaveJSProperty('ended', true);
  await secondPage.close();
});
