import type { Locator, Page } from '@playwright/test';

import type { Catch } from '@/types/api';
import { DAY_MS, MINUTE_MS, toIsoString } from '@/utils/time';

import { captureScreen } from '../support/captureScreen';
import {
  getField,
  openLogCatch,
  PHOTO_PATH,
  pickFile,
  saveCatch,
  signInToMap,
} from '../support/catches';
import { LAKE_CENTER } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getTripHeadings, openImport, pickCsvText, signInToLogbook } from '../support/logbook';
import { getButton, getVisibleText, openTab, signIn } from '../support/navigation';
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

const MESSY_CSV = `My fishing log
Date,Time,Lake,Species,Weight,Length (in),Bait,Color,Lat,Lon
04/05/2024,6:42 AM,Lake Istokpoga,Largemouth,4.5,20,Chatterbait,Fire craw,27.38,-81.28
04/05/2024,7:15 AM,Lake Istokpoga,Largemouth,6 lb 2 oz,22,Senko,Junebug,27.39,-81.27
04/05/2024,9:30 AM,Lake Istokpoga,Largemouth,45,,Frog,Black,27.39,-81.27
05/06/2024,,Farm pond,Largemouth,2.25,,Spinnerbait,White,,
05/06/2024,,Farm pond,Bluegill,,8,Live cricket,,,
06/07/2024,8:05 PM,,Spotted,1 3/4,,Whopper Plopper,Bone,,
last summer,6:00 AM,,Largemouth,3,,Jig,,,
07/08/2024,6:10 AM,Lake Istokpoga,Largemouth,3.1,,Jig,,27.39,`;

function buildTrip(lakeId: string, daysAgo: number, catches: Partial<Catch>[]): Partial<Catch>[] {
  return catches.map((overrides, index) => ({
    lakeId,
    season: 'pre_spawn',
    caughtAt: toIsoString(
      Date.now() - daysAgo * DAY_MS - (10 + index * (25 + index * 3)) * MINUTE_MS,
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

function scrollToTopEdge(locator: Locator): () => Promise<void> {
  return async () => {
    await locator.evaluate((element) => element.scrollIntoView());
    await locator.page().waitForTimeout(300);
  };
}

function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

test('Logbook and trip', async ({ page, account }) => {
  const lake = await account.addLake();
  await addCatchesWithWeather(account, [
    ...buildTrip(lake.id, 0, TRIP_CATCHES),
    ...buildTrip(lake.id, 6, [{ weightLb: 4.125, lureId: 'swim_jig' }, { lureId: '' }]),
  ]);
  await account.generatePlan({ lakeId: lake.id, useConfidence: false });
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
    scrollToTopEdge(page.getByRole('region', { name: /Plan and results|What caught fish/ })),
  );
  await captureScreen(
    page,
    'trip-conditions',
    scrollToTopEdge(page.getByRole('region', { name: 'Conditions' })),
  );
  await captureScreen(page, 'trip-timeline', scrollToTopEdge(getHeading(page, 'Timeline')));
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
    scrollToTopEdge(page.getByRole('radiogroup', { name: 'Show' })),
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
  await account.addCatches(
    [0, 9, 380].flatMap((daysAgo) => buildTrip(lake.id, daysAgo, TRIP_CATCHES)),
  );
  await signIn(page, account.email);
  await openTab(page, 'Insights');
  await getButton(page, /^Bladed jig/)
    .first()
    .click();
  await expect(getVisibleText(page, '9 catches')).toBeVisible();
  await captureScreen(page, 'catch-list');
});

test('import', async ({ page, account }) => {
  await account.grantPro();
  const lake = await account.addLake();
  await signInToLogbook(page, account);
  await getHeading(page, 'No catches yet').waitFor();
  await captureScreen(page, 'logbook-empty');
  await openImport(page);
  await captureScreen(page, 'import-start');
  await pickCsvText(page, 'PK\x03\x04\x14\0\0\0', 'Fishing log 2019-2024.xlsx');
  await captureScreen(page, 'import-refusal');

  await pickCsvText(page, MESSY_CSV);
  await page.getByRole('radio', { name: 'Apr 5, 2024' }).click();
  await captureScreen(page, 'import-format');
  await page.getByRole('radio', { name: 'lb', exact: true }).click();
  await getButton(page, 'Continue').click();

  await getButton(page, /Farm pond/).click();
  await page.getByRole('dialog').getByRole('radio', { name: lake.name }).click();
  await captureScreen(page, 'import-lakes');
  await getButton(page, /Pick a lake$/).click();
  await page.getByRole('dialog').getByRole('radio', { name: lake.name }).click();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Import 5 catches').waitFor();
  await captureScreen(page, 'import-preview');
  await page.getByRole('tab', { name: /^Problems/ }).click();
  await captureScreen(page, 'import-problems');
  await getButton(page, 'Import 5 catches').click();
  await getButton(page, 'Undo import').waitFor();
  await captureScreen(page, 'import-done');
  await getButton(page, 'Undo import').click();
  await captureScreen(page, 'import-undo');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Open Logbook').click();
  await openImport(page);
  await captureScreen(page, 'import-last-import');
  await pickCsvText(
    page,
    'Date,Time,Lbs,Lure,Lat,Lon\n2024-04-05,6:42,4.5,Chatterbait,27.38,-81.28',
  );
  await captureScreen(page, 'import-duplicates');
});

test('large import', async ({ page, context, account }) => {
  await account.addLake();
  await signInToLogbook(page, account);
  await context.setOffline(true);
  await openImport(page);
  await pickCsvText(
    page,
    `Date,Time,Lake,Lbs,Lure,Lat,Lon\n${'2024-04-05,6:42,Lake Fork,4.5,Frog,32.8,-95.6\n'.repeat(100_000)}`,
  );
  await getButton(page, 'Import 100,000 catches').waitFor({ timeout: 120_000 });
  await captureScreen(page, 'import-preview-free');
  await getButton(page, 'Import 100,000 catches').click();
  await captureScreen(page, 'import-progress');
});
