import type { Locator, Page } from '@playwright/test';

import type { Catch } from '@/types/api';
import { DAY_MS, MINUTE_MS, toIsoString } from '@/utils/time';

import { captureScreen } from '../support/captureScreen';
import { openLogCatch, PHOTO_PATH, pickFile, saveCatch } from '../support/catches';
import { failDatabase, stallDatabase } from '../support/databaseFaults';
import { LAKE_CENTER } from '../support/environment';
import { expect } from '../support/fixtures';
import { getTripHeadings, openImport, pickSample, signInToLogbook } from '../support/logbook';
import {
  getButton,
  getField,
  getToast,
  getVisibleText,
  openTab,
  signIn,
  signInToMap,
} from '../support/navigation';
import { CAPTURE_DATE, CAPTURE_TIME_MS, test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';
import type { ServerAccount } from '../support/ServerAccount';

const LONG_LAKE_NAME = 'Lake Chargoggagoggmanchauggagoggchaubunagungamaugg North Arm';

const TRIP_CATCHES: Partial<Catch>[] = [
  { weightLb: 5.75, lureId: 'bladed_jig', color: 'Fire craw' },
  { weightLb: 3.375, lureId: 'bladed_jig', color: 'Fire craw' },
  { lengthIn: 14.5, lureId: 'jerkbait' },
  { weightLb: 2.5625, lureId: 'lipless_crankbait', species: 'spotted' },
  { weightLb: 4.875, lureId: 'flipping_jig', color: 'Black and blue' },
  { weightLb: 3.6875, lureId: 'bladed_jig', color: 'Fire craw' },
  { weightLb: 1.75, lureId: 'texas_rig' },
];

function buildTrip(lakeId: string, daysAgo: number, catches: Partial<Catch>[]): Partial<Catch>[] {
  return catches.map((overrides, index) => ({
    lakeId,
    season: 'pre_spawn',
    caughtAt: toIsoString(
      CAPTURE_TIME_MS - daysAgo * DAY_MS - (10 + index * (25 + index * 3)) * MINUTE_MS,
    ),
    lat: LAKE_CENTER.lat + 0.12 * Math.sin(index),
    lng: LAKE_CENTER.lng + 0.12 * Math.cos(index),
    ...overrides,
  }));
}

async function addCatchesWithWeather(
  account: ServerAccount,
  catches: Partial<Catch>[],
): Promise<void> {
  await account.addCatches(catches);
  await expect
    .poll(async () => (await account.listCatches()).every(({ weather }) => weather))
    .toBe(true);
}

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

async function deleteOpenCatch(page: Page): Promise<void> {
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete catch').click();
  await getToast(page).waitFor();
  await getToast(page).waitFor({ state: 'hidden' });
}

test('Logbook and trip', async ({ page, account }) => {
  const lake = await account.addLake();
  await addCatchesWithWeather(account, [
    ...buildTrip(lake.id, 0, TRIP_CATCHES),
    ...buildTrip(lake.id, 6, [{ weightLb: 4.125, lureId: 'swim_jig' }, { lureId: '' }]),
  ]);
  await account.generatePlan({ lakeId: lake.id, date: CAPTURE_DATE, useConfidence: false });
  await signInToLogbook(page, account);
  await expect(getTripHeadings(page).first()).toBeVisible();
  await captureScreen(page, 'logbook');

  await getField(page, 'Search catches').fill('chatterbait');
  await captureScreen(page, 'logbook-search');
  await getField(page, 'Search catches').fill('muskie');
  await captureScreen(page, 'logbook-no-matches');
  await getButton(page, 'Show all catches').click();

  await getButton(page, 'Import and export').click();
  await captureScreen(page, 'logbook-export');
  await getButton(page, 'Close').click();

  await getButton(page, /^Trip: .*7 bass/).click();
  await getHeading(page, 'Timeline').waitFor();
  await captureScreen(page, 'trip');
  await captureScreen(
    page,
    'trip-plan',
    createScrollStep(page.getByRole('region', { name: /Plan and results|What caught fish/ })),
  );
  await captureScreen(
    page,
    'trip-conditions',
    createScrollStep(page.getByRole('region', { name: 'Conditions' })),
  );
  await captureScreen(page, 'trip-timeline', createScrollStep(getHeading(page, 'Timeline')));
});

test('Logbook offline, with long text', async ({ page, context, account }) => {
  await account.grantPro();
  await account.addLake({ name: 'Lake Champlain', centerLat: 44.5, centerLng: -73.33 });
  const lake = await account.addLake({ name: LONG_LAKE_NAME });
  await addCatchesWithWeather(
    account,
    buildTrip(lake.id, 400, [
      {
        species: 'Hybrid striped bass, or maybe a white bass, hard to tell',
        weightLb: 12.9375,
        season: 'post_spawn',
      },
      {
        species: 'smallmouth',
        weightLb: 10.9375,
        lureId: 'flat_sided_crankbait',
        season: 'post_spawn',
      },
    ]),
  );
  await signInToMap(page, account);
  await context.setOffline(true);
  await openLogCatch(page);
  await pickFile(page, 'Pick photo', PHOTO_PATH);
  await saveCatch(page);
  await expect(page.getByRole('status')).toBeHidden();
  await getButton(page, 'Logbook').click();
  await getTripHeadings(page).first().waitFor();
  await captureScreen(page, 'logbook-offline-long-text');
  await captureScreen(
    page,
    'logbook-rows',
    createScrollStep(page.getByRole('radiogroup', { name: 'Show' })),
  );

  await getButton(page, /^Trip: Today/).click();
  await getHeading(page, 'Timeline').waitFor();
  await captureScreen(page, 'trip-offline');
  await getButton(page, 'Back').click();

  await getButton(page, /^Logbook lake/).click();
  await captureScreen(page, 'logbook-lake-sheet');
  await page.getByRole('dialog').getByRole('radio', { name: 'Lake Champlain' }).click();
  await captureScreen(page, 'logbook-empty-lake');
});

test('catch list', async ({ page, account }) => {
  await account.grantPro();
  const lake = await account.addLake();
  await addCatchesWithWeather(
    account,
    [0, 9, 380].flatMap((daysAgo) => buildTrip(lake.id, daysAgo, TRIP_CATCHES)),
  );
  await signIn(page, account.email);
  await openTab(page, 'Insights');
  await getButton(page, /^Bladed jig/)
    .first()
    .click();
  await expect(getVisibleText(page, '9 catches')).toBeVisible();
  await captureScreen(page, 'catch-list');

  await getButton(page, 'Back').click();
  await getButton(page, /^Texas rig/).waitFor();
  await failDatabase(page);
  await getButton(page, /^Texas rig/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'catch-list-error');
  await stallDatabase(page);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'catch-list-loading');
});

test('catch list after its only catch is deleted', async ({ page, account }) => {
  await account.grantPro();
  const lake = await account.addLake();
  await account.addCatches(buildTrip(lake.id, 1, TRIP_CATCHES.slice(0, 1)));
  await signIn(page, account.email);
  await openTab(page, 'Insights');
  await getButton(page, /^Bladed jig/).click();
  await getButton(page, /^Largemouth/).click();
  await deleteOpenCatch(page);
  await captureScreen(page, 'catch-list-empty');
});

test('trip of one catch', async ({ page, account }) => {
  const lake = await account.addLake();
  await addCatchesWithWeather(account, buildTrip(lake.id, 2, TRIP_CATCHES.slice(0, 1)));
  await signInToLogbook(page, account);
  await getTripHeadings(page).click();
  await getHeading(page, 'Timeline').waitFor();
  await captureScreen(page, 'trip-short-of-limit');
  await getButton(page, /^Number 1/).click();
  await deleteOpenCatch(page);
  await captureScreen(page, 'trip-deleted');
});

test('export without a file', async ({ page, account }) => {
  await account.addLake();
  await signInToLogbook(page, account);
  await getButton(page, 'Import and export').click();
  await getButton(page, /^Export spreadsheet/).click();
  await page.getByText(/^Nothing to export yet/).waitFor();
  await captureScreen(page, 'logbook-export-empty');

  await failDatabase(page);
  await getButton(page, /^Export spreadsheet/).click();
  await page.getByText(/^Couldn’t share the file/).waitFor();
  await captureScreen(page, 'logbook-export-failed');

  await stallDatabase(page);
  await getButton(page, /^Export spreadsheet/).click();
  await page.getByText('Preparing your file…').waitFor();
  await captureScreen(page, 'logbook-export-preparing');
});

test('trip loading and failed', async ({ page, account }) => {
  const lake = await account.addLake();
  await addCatchesWithWeather(account, buildTrip(lake.id, 1, TRIP_CATCHES));
  await signInToLogbook(page, account);
  await getTripHeadings(page).waitFor();

  await failDatabase(page);
  await getTripHeadings(page).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'trip-error');

  await stallDatabase(page);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'trip-loading');
});

test('Logbook loading and failed', async ({ page, account }) => {
  await account.addLake();
  await signInToMap(page, account);
  await failDatabase(page);
  await getButton(page, 'Logbook').click();
  await captureScreen(page, 'logbook-error');

  await stallDatabase(page);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'logbook-loading');
  await openImport(page);
  await pickSample(page, 'clean.csv');
  await captureScreen(page, 'import-reading');
});
