import { captureScreen } from '../support/captureScreen';
import { openLogCatch, PHOTO_PATH, pickFile } from '../support/catches';
import { LAKE_GUNTERSVILLE } from '../support/lakes';
import { dragPinPicker } from '../support/map';
import { getButton, getField, signInToMap } from '../support/navigation';
import { SPOT_GEOLOCATION, TACKLE } from '../support/sampleCatches';
import { test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test.use({ geolocation: SPOT_GEOLOCATION });

test.beforeEach(async ({ account }) => {
  await account.grantPro();
  await account.addLake(LAKE_GUNTERSVILLE);
  await account.addLake();
  await account.addCatches([TACKLE]);
  await account.setPreference('lastLureId', TACKLE.lureId);
});

test('Log Catch media', async ({ page, account }) => {
  const scrollToEnd = createScrollStep(getButton(page, 'More'), 'end');
  await signInToMap(page, account);
  await openLogCatch(page);
  await getButton(page, 'Take photo').click();
  await page.getByText('No camera access').waitFor();
  await captureScreen(page, 'log-catch-camera-denied', scrollToEnd);

  await getButton(page, 'Action camera').click();
  await captureScreen(page, 'log-catch-clip-sources');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Files').click();
  await page.getByText('Adding it to your catch…').waitFor();
  await captureScreen(page, 'log-catch-media-pending', scrollToEnd);

  await (
    await fileChooser
  ).setFiles({ name: 'empty.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(0) });
  await page.getByText(/^That file couldn’t be opened/).waitFor();
  await captureScreen(page, 'log-catch-media-unreadable', scrollToEnd);
});

test('Log Catch after a restart', async ({ page, account }) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await page.getByText(/^GPS/).waitFor();
  await getField(page, 'Weight').fill('5');
  await getField(page, 'Ounces').fill('12');
  // The draft is stored before a picker opens.
  await pickFile(page, 'Pick photo', PHOTO_PATH);
  await getButton(page, 'Remove photo').waitFor();
  await page.reload();
  await page.getByText('Not saved yet').waitFor();
  await captureScreen(page, 'log-catch-restored');
});

test('Log Catch in metric units, with a moved pin', async ({ page, account }) => {
  await account.setPreference('units', 'metric');
  await signInToMap(page, account);
  await openLogCatch(page);
  await page.getByText(/^GPS/).waitFor();
  await getField(page, 'Weight').fill('2.6');
  await getField(page, 'Length').fill('54.5');
  await dragPinPicker(page, { x: -40, y: 10 });
  await getButton(page, 'Put the pin back').waitFor();
  await captureScreen(page, 'log-catch-metric-pin-moved');
});

test('Log Catch optional fields', async ({ page, account }) => {
  await signInToMap(page, account);
  await openLogCatch(page);
  await getButton(page, 'More').click();
  await getButton(page, /^Lake:/).click();
  await captureScreen(page, 'log-catch-lakes');
  await page.getByRole('radio', { name: 'Lake Okeechobee' }).click();
  await getButton(page, /^Structure:/).click();
  await captureScreen(page, 'log-catch-structure');
  await page.getByRole('radio', { name: 'Grass' }).click();

  await page.getByLabel('Time', { exact: true }).fill('23:30');
  await getField(page, 'Water temp').fill('580');
  await getButton(page, 'Save catch').click();
  await captureScreen(
    page,
    'log-catch-more-invalid',
    createScrollStep(page.getByRole('alert').last(), 'end'),
  );
});

test('Log Catch after the GPS timeout', async ({ page, context, account }) => {
  await context.setGeolocation(null);
  await signInToMap(page, account);
  await openLogCatch(page);
  await page.getByText('No GPS fix').waitFor();
  await captureScreen(page, 'log-catch-no-fix');
});
