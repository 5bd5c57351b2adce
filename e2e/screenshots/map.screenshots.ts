import type { Season } from '@/types/api';

import { captureScreen } from '../support/captureScreen';
import { failDatabase } from '../support/databaseFaults';
import { LAKE_GUNTERSVILLE, listServerLakes } from '../support/lakes';
import { getCatchPins, getSyncPill } from '../support/map';
import { getButton, openTab, signIn, signInToMap } from '../support/navigation';
import { CAPTURE_DATE, test } from '../support/screenshotFixtures';
import { ServerAccount } from '../support/ServerAccount';

const FRAMING_DELAY_MS = 1000;

/** Open water on Lake Guntersville, with the season of each catch made there. */
const GUNTERSVILLE_SPOTS: { lat: number; lng: number; seasons: Season[] }[] = [
  { lat: 34.57, lng: -86.06, seasons: ['fall'] },
  { lat: 34.53, lng: -86.14, seasons: ['summer', 'summer', 'fall', 'winter', 'summer', 'fall'] },
  { lat: 34.455, lng: -86.21, seasons: ['post_spawn'] },
  { lat: 34.385, lng: -86.225, seasons: ['spawn'] },
  { lat: 34.415, lng: -86.32, seasons: ['pre_spawn', 'spawn', 'spawn', 'post_spawn'] },
  { lat: 34.33, lng: -86.35, seasons: ['pre_spawn'] },
];

test('map with pins of every season', async ({ page, context, account }) => {
  await context.setGeolocation({ latitude: 34.378, longitude: -86.262, accuracy: 4 });
  await account.grantPro();
  const { id: lakeId } = await account.addLake(LAKE_GUNTERSVILLE);
  await account.addCatches(
    GUNTERSVILLE_SPOTS.flatMap(({ seasons, ...position }) =>
      seasons.map((season) => ({ ...position, lakeId, season })),
    ),
  );
  await account.generatePlan({ lakeId, date: CAPTURE_DATE, useConfidence: false });
  await signIn(page, account.email);
  await openTab(page, 'Map');
  await getCatchPins(page).first().waitFor();
  await captureScreen(page, 'map');
});

test('map of the Pro demo account', async ({ page }) => {
  const account = await ServerAccount.signIn('pro@example.com');
  const activeLakes = (await listServerLakes(account)).filter((lake) => lake.isActive);
  await Promise.all(
    activeLakes.map(({ id }) =>
      account.generatePlan({ lakeId: id, date: CAPTURE_DATE, useConfidence: false }),
    ),
  );
  await signIn(page, account.email);
  await openTab(page, 'Map');
  await getButton(page, 'Sync status: Synced').waitFor();
  await getButton(page, /^Group of/)
    .first()
    .waitFor();
  await captureScreen(page, 'map-pro');
  await getButton(page, 'Season key').click();
  await captureScreen(page, 'map-key-toggled');
  await getButton(page, 'Season key').click();

  await getButton(page, /^Season(?! key)/).click();
  await page.getByRole('radio', { name: 'Spawn', exact: true }).click();
  await getButton(page, /Clear filters$/).waitFor();
  await captureScreen(page, 'map-filtered');
  await getButton(page, /Clear filters$/).click();
  await getButton(page, 'Map style').click();
  await captureScreen(page, 'map-style');
  await page.getByRole('radio', { name: 'Street map' }).click();
  await captureScreen(page, 'map-street');
  await getButton(page, 'Map style').click();
  await page.getByRole('radio', { name: 'Offline map' }).click();
  await getButton(page, /^Switch lake/).click();
  await captureScreen(page, 'map-lake-switcher');
  await page.getByRole('radio', { name: 'All waters' }).click();
  await captureScreen(page, 'map-all-waters');
  await openTab(page, 'Lakes');
  await captureScreen(page, 'lakes-pro');
});

test('map of a spot with catches', async ({ page, context, account }) => {
  const monkeyBox = { lat: 26.93, lng: -81.02 };
  const shellBar = { lat: 26.985, lng: -80.975 };
  await context.setGeolocation({ latitude: monkeyBox.lat, longitude: monkeyBox.lng, accuracy: 4 });
  await account.grantPro();
  const { id: lakeId } = await account.addLake({
    customSpots: [
      { name: 'Monkey Box', ...monkeyBox },
      { name: 'Shell bar', ...shellBar },
      { name: 'Reed point', lat: 26.94, lng: -80.968 },
    ],
  });
  await account.addCatches([
    { lakeId, ...monkeyBox, season: 'spawn' },
    { lakeId, ...monkeyBox, season: 'spawn' },
    { lakeId, ...monkeyBox, season: 'pre_spawn' },
    { lakeId, ...shellBar, season: 'summer' },
  ]);
  await signInToMap(page, account);
  const wholeGroup = getButton(page, /^Group of 4 catches/);
  await wholeGroup.waitFor();
  // A variant with another layout frames the whole lake again.
  await captureScreen(page, 'map-spots', async () => {
    await page.waitForTimeout(FRAMING_DELAY_MS);
    if (await wholeGroup.isVisible()) {
      await wholeGroup.click();
    }
  });
});

test('map with a failed read', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await page.getByText(/Water about/).waitFor();
  await failDatabase(page);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-error');
});

test('map of a free angler', async ({ page, context, account }) => {
  await signIn(page, account.email);
  await getButton(page, 'Back').click();
  await openTab(page, 'Map');
  await captureScreen(page, 'map-no-lake');

  const { id: lakeId } = await account.addLake({
    name: 'Lake Okeechobee, from Clewiston north to the Kissimmee River',
  });
  await getButton(page, /^Switch lake: Lake/).waitFor();
  await captureScreen(page, 'map-no-catches');
  await account.addCatches([{ lat: 27.38, lng: -81.28 }]);
  await getButton(page, /^No pins on this lake/).waitFor();
  await captureScreen(page, 'map-no-pins-on-lake');

  await account.addCatches([
    { lakeId, lat: 26.85, lng: -80.9, season: 'spawn', weightLb: 5.75, lureId: 'bladed_jig' },
    { lakeId, lat: 26.85, lng: -80.9, season: 'fall', weightLb: 2.5, lureId: 'spinnerbait' },
    { lakeId, lat: 27.1, lng: -80.78, season: 'post_spawn' },
    { lakeId, lat: 26.88, lng: -80.68, season: 'summer' },
  ]);
  await getButton(page, 'Group of 2 catches').click();
  await captureScreen(page, 'map-cluster-list');
  await getButton(page, 'Close').click();

  await context.setOffline(true);
  await getButton(page, 'Quick log').click();
  await getCatchPins(page, 'on this phone').waitFor();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'map-offline');
  await getSyncPill(page).click();
  await captureScreen(page, 'map-sync-offline');

  await page.route('**/sync', (route) => {
    const { changes } = route.request().postDataJSON() as { changes: { mutationId: string }[] };
    const error = { code: 'invalid_request', message: 'rejected by the test' };
    return route.fulfill({
      json: {
        results: changes.map(({ mutationId }) => ({ mutationId, status: 'rejected', error })),
      },
    });
  });
  await context.setOffline(false);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'map-sync-failed');

  await page.route('**/sync', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'token expired' } }),
  );
  await getButton(page, 'Retry').click();
  await getButton(page, 'Sign in again').waitFor();
  await captureScreen(page, 'map-sync-expired');
  await getButton(page, 'Close').click();
  await openTab(page, 'Plan');
  await captureScreen(page, 'plan-sign-in-expired');
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-sign-in-expired');
  await getButton(page, 'Sign in again').click();
  await getButton(page, 'Send my code').waitFor();
  await captureScreen(page, 'sign-in-again');
});
