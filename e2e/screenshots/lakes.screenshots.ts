import type { Lake } from '@/types/api';

import { captureScreen } from '../support/captureScreen';
import {
  addLakesAndDowngrade,
  FARM_POND,
  LAKE_GUNTERSVILLE,
  LAKE_ST_CLAIR,
  saveRejectedLake,
} from '../support/lakes';
import { getButton, openTab, signIn } from '../support/navigation';
import { test } from '../support/screenshotFixtures';

const CUSTOMIZED_LAKE: Partial<Lake> = {
  ...LAKE_GUNTERSVILLE,
  clarity: 'stained',
  depthType: 'mixed',
  structureTags: ['grass', 'ledges', 'bridges'],
  customSpots: [{ name: 'Causeway riprap', lat: 34.36, lng: -86.33 }],
  notes: 'The bite picks up when they pull water at the dam.',
};

test('first lake', async ({ page, account }) => {
  await signIn(page, account.email);
  await page.getByText('From pin').waitFor();
  await captureScreen(page, 'lake-form-new');
  await captureScreen(page, 'lake-form-locked', () =>
    getButton(page, 'Customize with Pro').scrollIntoViewIfNeeded(),
  );
  await getButton(page, 'Back').click();
  await captureScreen(page, 'lakes-empty');
  await getButton(page, 'Add lake').click();
  await saveRejectedLake(page, account);
  await page.getByText('Lake saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'lakes-rejected');
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('invalid lake', async ({ page, account }) => {
    await signIn(page, account.email);
    await getButton(page, 'Save lake').click();
    await captureScreen(page, 'lake-form-invalid');
    await getButton(page, 'Zoom in').click({ clickCount: 2 });
    await captureScreen(page, 'lake-form-states');
  });
});

test('customized lake', async ({ page, account }) => {
  await account.grantPro();
  await account.addLake(CUSTOMIZED_LAKE);
  await signIn(page, account.email);
  await getButton(page, 'Edit Lake Guntersville').click();
  await captureScreen(page, 'lake-form-pro', () =>
    page.getByRole('checkbox', { name: 'Grass' }).scrollIntoViewIfNeeded(),
  );
  await captureScreen(page, 'lake-form-spots', () =>
    getButton(page, 'Delete lake').scrollIntoViewIfNeeded(),
  );
  await getButton(page, 'Add spot').click();
  await captureScreen(page, 'lake-form-add-spot');
  await getButton(page.getByRole('dialog'), 'Map style').click();
  await page.getByRole('radio', { name: 'Street map' }).click();
  await captureScreen(page, 'lake-form-street-map');
});

test('a pond that the offline map lacks', async ({ page, account }) => {
  await account.addLake(FARM_POND);
  await signIn(page, account.email);
  await page.getByText(/Water about/).waitFor();
  await captureScreen(page, 'lakes-pond');
  await getButton(page, /on the map$/).click();
  await page.getByText('This lake isn’t on the offline map.').waitFor();
  await captureScreen(page, 'map-pond');
});

test('downgraded account without weather', async ({ page, account }) => {
  await addLakesAndDowngrade(account, [
    CUSTOMIZED_LAKE,
    { ...LAKE_ST_CLAIR, name: 'Lake St. Clair, with Anchor Bay and the whole South Channel' },
    { name: 'Lake Fork', centerLat: 32.83, centerLng: -95.57, region: 'south_central' },
  ]);
  await page.route('**/weather/**', (route) => route.abort());
  await signIn(page, account.email);
  await captureScreen(page, 'lakes-downgraded');
  await getButton(page, 'View Lake Guntersville').click();
  await captureScreen(page, 'lake-read-only');
  await getButton(page, 'Back').click();
  await openTab(page, 'Plan');
  await page.getByText('No forecast yet').waitFor();
  await getButton(page, /^Switch lake/).click();
  await captureScreen(page, 'plan-lake-switcher-locked');
  await getButton(page, 'Close').click();
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-downgraded');
});
