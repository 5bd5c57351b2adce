import { HOUR_MS, toIsoString } from '@/utils/time';

import { captureScreen } from '../support/captureScreen';
import { logCatch, openLogCatch, saveCatch } from '../support/catches';
import { failDatabase } from '../support/databaseFaults';
import { FARM_POND } from '../support/lakes';
import { getCatchPins } from '../support/map';
import { getButton, getToast, signInToMap } from '../support/navigation';
import { TROPHY } from '../support/sampleCatches';
import { CAPTURE_TIME_MS, suspendLongTimeouts, test } from '../support/screenshotFixtures';

const TILESET_URL = /\.mbtiles/;
/** The bundled tileset's `bounds`, and a value of equal length to overwrite it in the file. */
const WORLD_BOUNDS = '-180,-85,180,85';
const FLORIDA_BOUNDS = '-88,24.5,-80,31';

let lakeId: string;

test.beforeEach(async ({ account }) => {
  await account.grantPro();
  lakeId = (await account.addLake()).id;
});

test('map filter without matches', async ({ page, context, account }) => {
  await account.addCatches([{ ...TROPHY, lakeId }]);
  await signInToMap(page, account);
  await getCatchPins(page).waitFor();
  await getButton(page, /^Season filter/).click();
  await captureScreen(page, 'map-season-filter');
  await page.getByRole('radio', { name: 'Winter' }).click();
  await getButton(page, /^No catches match/).waitFor();
  await captureScreen(page, 'map-no-matches');

  await context.setOffline(true);
  await getButton(page, 'Map style').click();
  await captureScreen(page, 'map-style-offline');
});

test('map group with a failed read', async ({ page, account }) => {
  await account.addCatches([
    { ...TROPHY, lakeId },
    { ...TROPHY, lakeId },
  ]);
  await signInToMap(page, account);
  await getButton(page, 'Group of 2 catches').waitFor();
  await failDatabase(page);
  await getButton(page, 'Group of 2 catches').click();
  await page.getByText('Couldn’t open these catches.').waitFor();
  await captureScreen(page, 'map-cluster-error');
});

test('map with a damaged tileset', async ({ page, account }) => {
  await page.route(TILESET_URL, (route) => route.fulfill({ body: 'not a database' }));
  await signInToMap(page, account);
  await page.getByText(/^Shorelines didn’t load/).waitFor();
  await captureScreen(page, 'map-shorelines-error');
});

test('map outside a regional tileset’s bounds', async ({ page, account }) => {
  await account.addLake(FARM_POND);
  await page.route(TILESET_URL, async (route) => {
    const body = await (await route.fetch()).body();
    body.write(FLORIDA_BOUNDS, body.indexOf(WORLD_BOUNDS));
    await route.fulfill({ body });
  });
  await signInToMap(page, account);
  await getButton(page, 'Sync status: Synced').waitFor();
  await page.getByText('No offline map for this area.').waitFor();
  await captureScreen(page, 'map-out-of-bounds');
});

test('map after a cull', async ({ page, account }) => {
  const caughtAt = toIsoString(CAPTURE_TIME_MS - HOUR_MS);
  await account.addCatches(
    [4.5, 3.75, 3.25, 2.5, 1.75].map((weightLb) => ({ lakeId, caughtAt, weightLb })),
  );
  await signInToMap(page, account);
  await getButton(page, 'Group of 5 catches').waitFor();
  await suspendLongTimeouts(page);
  await logCatch(page, { pounds: 5, ounces: 12 });
  await getToast(page).waitFor();
  await captureScreen(page, 'map-cull');
});

test('map with a catch that needs a pin', async ({ page, context, account }) => {
  await context.setGeolocation(null);
  await signInToMap(page, account);
  await openLogCatch(page);
  await page.getByText('No GPS fix').waitFor();
  await suspendLongTimeouts(page);
  await saveCatch(page);
  await page.getByText('Your catch needs a pin').waitFor();
  await captureScreen(page, 'map-needs-pin');
  await page.reload();
  await getButton(page, 'Drop pin').waitFor();
  await getToast(page).waitFor({ state: 'hidden' });
  await getButton(page, 'Sync status: Catch needs a pin').click();
  await captureScreen(page, 'map-sync-needs-pin');
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('map after Go to my location', async ({ page, account }) => {
    await signInToMap(page, account);
    await getButton(page, 'Sync status: Synced').waitFor();
    await suspendLongTimeouts(page);
    await getButton(page, 'Go to my location').click();
    await getToast(page).waitFor();
    await captureScreen(page, 'map-location-denied');
  });
});
