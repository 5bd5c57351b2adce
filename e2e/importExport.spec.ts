import type { Catch } from '@/types/api';

import { SYNC_TIMEOUT_MS } from './support/catches';
import { expect, test } from './support/fixtures';
import {
  exportCatches,
  getTripHeadings,
  openImport,
  pickCsvText,
  pickSample,
  signInToLogbook,
} from './support/logbook';
import { getCatchPins } from './support/map';
import { getButton, getVisibleText } from './support/navigation';
import { ServerAccount } from './support/ServerAccount';

/** Waits until the server's undeleted catches, oldest first, match `expected`. */
async function waitForServerCatches(
  account: ServerAccount,
  expected: Partial<Record<keyof Catch, unknown>>[],
): Promise<void> {
  async function listLiveCatches(): Promise<Catch[]> {
    const catches = await account.listCatches();
    return catches
      .filter(({ deletedAt }) => !deletedAt)
      .sort((first, second) => Date.parse(first.caughtAt) - Date.parse(second.caughtAt));
  }
  await expect.poll(listLiveCatches, { timeout: SYNC_TIMEOUT_MS }).toMatchObject(expected);
}

test('an offline import reaches the Logbook, and later the server with its weather', async ({
  page,
  context,
  account,
}) => {
  await account.addLake();
  await signInToLogbook(page, account);
  await context.setOffline(true);

  await openImport(page);
  await pickSample(page, 'anglers-log.csv');
  await getButton(page, 'Import 3 catches').click();
  await getButton(page, 'Open Logbook').click();

  await expect(getTripHeadings(page)).toHaveCount(2);
  await context.setOffline(false);
  await waitForServerCatches(account, [
    { caughtAt: '2024-04-13T11:42:00Z', lureId: 'football_jig', weather: expect.anything() },
    { caughtAt: '2024-04-13T14:05:00Z', lureId: 'spinnerbait', weather: expect.anything() },
    { caughtAt: '2024-07-19T04:50:00Z', lureId: 'buzzbait', weather: expect.anything() },
  ]);
});

test('the same catches in another format are duplicates', async ({ page, account }) => {
  await account.addLake();
  await signInToLogbook(page, account);
  await openImport(page);
  await pickSample(page, 'clean.csv');
  await getButton(page, 'Import 3 catches').click();
  await getButton(page, 'Open Logbook').click();

  await openImport(page);
  await pickSample(page, 'spreadsheet-metric.csv');

  await expect(page.getByRole('tab', { name: 'Duplicates: 3' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'New: 0' })).toBeVisible();
});

test('Undo removes a synced import from the phone and the server', async ({ page, account }) => {
  await account.addLake();
  await signInToLogbook(page, account);
  await openImport(page);
  await pickSample(page, 'clean.csv');
  await getButton(page, 'Import 3 catches').click();
  await waitForServerCatches(account, [{}, {}, {}]);

  await getButton(page, 'Undo import').click();
  await getButton(page, 'Remove 3 catches').click();

  await waitForServerCatches(account, []);
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No catches yet')).toBeVisible();
});

test('an ambiguous file without coordinates follows the answers and gets no pin', async ({
  page,
  account,
}) => {
  const lake = await account.addLake();
  await account.addCatches([{ lakeId: lake.id, lat: 27.05 }]);
  await signInToLogbook(page, account);
  await openImport(page);

  await pickCsvText(page, 'Date,Time,Weight\n04/05/2024,7:00 AM,72');
  await page.getByRole('radio', { name: 'May 4, 2024' }).click();
  await page.getByRole('radio', { name: 'oz' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, '1 catch: Pick a lake').click();
  await page.getByRole('dialog').getByRole('radio', { name: lake.name }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 1 catch').click();

  await waitForServerCatches(account, [
    {
      caughtAt: '2024-05-04T11:00:00Z',
      weightLb: 4.5,
      lakeId: lake.id,
      positionSource: 'lake_center',
    },
    { lat: 27.05 },
  ]);
  await getButton(page, 'Open Logbook').click();
  await getButton(page, 'Back').click();
  await expect(getCatchPins(page)).toHaveCount(1);
});

test('a CSV export restores a catch in another account', async ({ page, browser, account }) => {
  const enteredFields = {
    caughtAt: '2024-11-03T06:30:15.25Z',
    lat: 27.012345,
    lng: -80.754321,
    species: 'smallmouth',
    weightLb: 4.99,
    lengthIn: 20.25,
    lureId: 'ned_rig',
    color: '+Green pumpkin',
    technique: 'Dragging',
    waterTempC: 14.444444,
    depthFt: 12,
    structureTag: 'rock',
    notes: '=SUM(A1), "PB"\nsecond line',
  } satisfies Partial<Catch>;
  const lake = await account.addLake();
  await account.addCatches([{ ...enteredFields, lakeId: lake.id }]);
  await signInToLogbook(page, account);
  const csvText = await exportCatches(page, 'CSV');
  const otherAccount = await ServerAccount.signIn();
  const otherLake = await otherAccount.addLake();
  const otherPage = await browser.newPage();

  await signInToLogbook(otherPage, otherAccount);
  await openImport(otherPage);
  await pickCsvText(otherPage, csvText);
  await getButton(otherPage, 'Import 1 catch').click();

  await waitForServerCatches(otherAccount, [{ ...enteredFields, lakeId: otherLake.id }]);
  await otherPage.close();
});

test('a GPX export has a waypoint for each pin', async ({ page, account }) => {
  await account.addLake();
  await account.addCatches([{ lat: 27.05, lng: -80.8 }, { positionSource: 'lake_center' }]);
  await signInToLogbook(page, account);

  const gpxText = await exportCatches(page, 'GPX');

  expect(gpxText.match(/<wpt .*>/g)).toEqual(['<wpt lat="27.0500000" lon="-80.8000000">']);
});
