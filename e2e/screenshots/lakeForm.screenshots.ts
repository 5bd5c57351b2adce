import { MAX_CUSTOM_SPOT_COUNT } from '@/constants/limits';

import { captureScreen } from '../support/captureScreen';
import { failDatabase } from '../support/databaseFaults';
import { LAKE_GUNTERSVILLE } from '../support/lakes';
import { getButton, getField, getToast, signIn } from '../support/navigation';
import { rejectNextPush } from '../support/network';
import { test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

const SPOT = { name: 'Causeway riprap', lat: 34.36, lng: -86.33 };

test('lake sheets and a failed save', async ({ page, account }) => {
  await account.addLake(LAKE_GUNTERSVILLE);
  await signIn(page, account.email);
  await getButton(page, 'Edit Lake Guntersville').click();
  await getField(page, 'Lake name').fill('The Big G');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'lake-form-discard');
  await getButton(page, 'Keep editing').click();

  await failDatabase(page);
  await getButton(page, 'Save lake').click();
  await page.getByText(/^Couldn’t save the lake/).waitFor();
  await captureScreen(page, 'lake-form-save-failed');

  await getButton(page, /^Region:/).click();
  await captureScreen(page, 'lake-form-regions');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete lake').click();
  await captureScreen(page, 'lake-form-delete');
});

test('a rejected lake edit', async ({ page, account }) => {
  await account.addLake(LAKE_GUNTERSVILLE);
  await signIn(page, account.email);
  await getButton(page, 'Edit Lake Guntersville').click();
  await getField(page, 'Lake name').fill('The Big G');
  await rejectNextPush(page);
  await getButton(page, 'Save lake').click();
  await getButton(page, 'Edit The Big G').click();
  await page.getByText('Only on this phone').waitFor();
  await getToast(page).waitFor({ state: 'hidden' });
  await captureScreen(page, 'lake-form-rejected');
});

test('a lake at its spot limit', async ({ page, account }) => {
  await account.grantPro();
  const customSpots = Array.from({ length: MAX_CUSTOM_SPOT_COUNT }, (_, index) => ({
    ...SPOT,
    name: `Brush pile ${index + 1}`,
  }));
  await account.addLake({ ...LAKE_GUNTERSVILLE, customSpots });
  await signIn(page, account.email);
  await getButton(page, 'Edit Lake Guntersville').click();
  await captureScreen(
    page,
    'lake-form-spot-limit',
    createScrollStep(page.getByText(/^A lake holds up to/), 'center'),
  );
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('editing a spot', async ({ page, account }) => {
    await account.grantPro();
    await account.addLake({ ...LAKE_GUNTERSVILLE, customSpots: [SPOT] });
    await signIn(page, account.email);
    await getButton(page, 'Edit Lake Guntersville').click();
    await getButton(page, SPOT.name).click();
    await captureScreen(page, 'lake-form-edit-spot');
    await getButton(page.getByRole('dialog'), 'Go to my location').click();
    await page.getByText('Location is off').waitFor();
    await getField(page, 'Spot name').clear();
    await getButton(page, 'Save spot').click();
    await captureScreen(page, 'lake-form-spot-invalid');
  });
});
