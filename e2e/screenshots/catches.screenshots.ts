import { HOUR_MS, toIsoString } from '@/utils/time';

import { captureScreen } from '../support/captureScreen';
import {
  addClip,
  EXIF_PHOTO_PATH,
  openLogCatch,
  PHOTO_PATH,
  pickFile,
  saveCatch,
} from '../support/catches';
import { signInToLogbook } from '../support/logbook';
import { getCatchPins } from '../support/map';
import { getButton, getField, getToast, getVisibleText, signInToMap } from '../support/navigation';
import { SPOT_GEOLOCATION, TACKLE, TROPHY } from '../support/sampleCatches';
import {
  advanceClock,
  CAPTURE_DATE,
  CAPTURE_TIME_MS,
  suspendLongTimeouts,
  test,
} from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test.use({ geolocation: SPOT_GEOLOCATION });

test('Log Catch', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.generatePlan({ lakeId: lake.id, date: CAPTURE_DATE, useConfidence: false });
  await account.addCatches([TACKLE]);
  await account.setPreference('lastLureId', TACKLE.lureId);
  const updatedAt = new Date().toISOString();
  await account.pushChanges([{ confidenceBait: { lureId: 'spinnerbait', updatedAt } }]);
  await signInToMap(page, account);
  await openLogCatch(page);
  await getField(page, 'Weight').fill('5');
  await getField(page, 'Ounces').fill('12');
  await getField(page, 'Length').fill('21.5');
  await getField(page, 'Length').blur();
  await captureScreen(page, 'log-catch');

  await getButton(page, /^Lure:/).click();
  await captureScreen(page, 'log-catch-lures');
  await getField(page, 'Search lures').fill('nightcrawler');
  await captureScreen(page, 'log-catch-lures-no-matches');
  await getButton(page.getByRole('dialog', { name: 'Lure' }), 'Close').click();
  await getButton(page, /^Color:/).click();
  await captureScreen(page, 'log-catch-colors');
  await page.getByRole('radio', { name: TACKLE.color }).click();
  await getButton(page, /^Technique:/).click();
  await captureScreen(page, 'log-catch-techniques');
  await page.getByRole('radio', { name: TACKLE.technique }).click();

  await pickFile(page, 'Pick photo', EXIF_PHOTO_PATH);
  await captureScreen(
    page,
    'log-catch-photo-offer',
    createScrollStep(getButton(page, 'More'), 'end'),
  );
  await getButton(page, 'No thanks').click();
  await getButton(page, 'More').click();
  await captureScreen(page, 'log-catch-more', createScrollStep(getField(page, 'Notes'), 'end'));

  await page.getByRole('radio', { name: 'Other' }).click();
  await getField(page, 'Weight').fill('31');
  await getButton(page, 'Save catch').click();
  await captureScreen(
    page,
    'log-catch-invalid',
    createScrollStep(page.getByRole('alert').last(), 'end'),
  );
  await getButton(page, 'Close').click();
  await captureScreen(page, 'log-catch-discard');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Quick log').click();
  await captureScreen(page, 'quick-log');
});

test('Log Catch with location denied', async ({ page, context, account }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await account.addLake();
  await signInToMap(page, account);
  await openLogCatch(page);
  await captureScreen(page, 'log-catch-location-denied');
});

test('Log Catch left open', async ({ page, account }) => {
  await account.addLake();
  await signInToMap(page, account);
  await openLogCatch(page);
  await page.getByText(/^GPS/).waitFor();
  await advanceClock(page, 2 * HOUR_MS);
  await getButton(page, 'Use now').waitFor();
  await captureScreen(page, 'log-catch-stale');
});

test('a catch without a GPS fix', async ({ page, context, account }) => {
  await context.setGeolocation(null);
  await account.addLake();
  await signInToMap(page, account);
  await openLogCatch(page);
  await captureScreen(page, 'log-catch-locating');
  await saveCatch(page);
  await page.getByText('Your catch needs a pin').waitFor();
  await page.getByText('Your catch needs a pin').waitFor({ state: 'hidden' });
  await getButton(page, 'Logbook').click();
  await getButton(page, /^Largemouth/).click();
  await getButton(page, 'Drop pin').waitFor();
  await captureScreen(page, 'catch-detail-needs-pin');
});

test('Catch Detail while waiting for GPS', async ({ page, context, account }) => {
  await context.setGeolocation(null);
  await account.addLake();
  await signInToMap(page, account);
  await suspendLongTimeouts(page);
  await openLogCatch(page);
  await saveCatch(page);
  await getButton(page, 'Logbook').click();
  await getButton(page, /^Largemouth/).click();
  await page.getByText('Finding GPS for the pin…').waitFor();
  await getToast(page).waitFor({ state: 'hidden' });
  await captureScreen(page, 'catch-detail-locating');
});

test('Catch Detail of an imported catch', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.addCatches([
    { lakeId: lake.id, species: 'smallmouth', lengthIn: 18.5, positionSource: 'lake_center' },
  ]);
  await signInToLogbook(page, account);
  await getButton(page, /^Smallmouth/).click();
  await page.getByText('Imported without a spot.').waitFor();
  await captureScreen(page, 'catch-detail-imported');
});

test('Catch Detail', async ({ page, account }) => {
  const lake = await account.addLake();
  const [trophy] = await account.addCatches([{ ...TROPHY, lakeId: lake.id }, { weightLb: 3 }]);
  await signInToMap(page, account);
  await getCatchPins(page).click();
  await getVisibleText(page, 'Sample weather').waitFor();
  await captureScreen(page, 'catch-detail');
  await captureScreen(
    page,
    'catch-detail-end',
    createScrollStep(page.getByRole('region', { name: 'Details' }), 'end'),
  );
  await getButton(page, 'Expand map').click();
  await captureScreen(page, 'catch-detail-map');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'catch-detail-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Add photo').click();
  await captureScreen(page, 'catch-detail-add-photo');
  await pickFile(page, 'Pick photo', PHOTO_PATH);
  await getButton(page, 'View photo').click();
  await captureScreen(page, 'catch-detail-photo-viewer');
  await getButton(page, 'Close').click();
  await page.getByText('Saved, will sync').waitFor({ state: 'hidden' });
  await captureScreen(
    page,
    'catch-detail-photo',
    createScrollStep(getButton(page, 'View photo'), 'end'),
  );

  const deletedAt = toIsoString(CAPTURE_TIME_MS + HOUR_MS);
  await account.pushChanges([{ catch: { ...trophy!, updatedAt: deletedAt, deletedAt } }]);
  await page.getByText('This catch was deleted').waitFor();
  await captureScreen(page, 'catch-detail-deleted');
});

test('Catch Detail with long text, clips and problems', async ({ page, account }) => {
  await account.grantPro();
  const lake = await account.addLake({
    name: 'Lake Okeechobee, Port Mayaca to the Pahokee breakwater',
  });
  await account.addCatches([
    {
      ...TROPHY,
      lakeId: lake.id,
      species: 'butterfly peacock bass from the rim canal',
      weightLb: 10.9375,
      color: 'Green pumpkin with a chartreuse-dipped tail',
      positionSource: 'stale_last_known',
    },
  ]);
  await signInToMap(page, account);
  await getCatchPins(page).click();
  await getButton(page, 'Move pin').waitFor();
  await captureScreen(page, 'catch-detail-confirm-position');

  await getButton(page, 'Edit').click();
  await captureScreen(
    page,
    'edit-catch-confirm-position',
    createScrollStep(getButton(page, 'Confirm'), 'end'),
  );
  await getButton(page, 'Confirm').click();
  await pickFile(page, 'Pick photo', PHOTO_PATH);
  await getButton(page, 'Remove photo').waitFor();
  await addClip(page);
  await addClip(page, PHOTO_PATH);
  await addClip(page, { name: 'damaged.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(40_000) });
  await getButton(page, 'Action camera').click();
  await getButton(page, 'Files').click();
  await captureScreen(
    page,
    'edit-catch-media-limit',
    createScrollStep(page.getByRole('alert'), 'end'),
  );

  await saveCatch(page);
  await page.getByText('Clip 2 didn’t upload').waitFor();
  await page.getByText('Saved, will sync').waitFor({ state: 'hidden' });
  await captureScreen(page, 'catch-detail-sync-error');
  const mediaCard = page.getByRole('region', { name: 'Action camera' });
  await captureScreen(page, 'catch-detail-clips', createScrollStep(mediaCard, 'end'));
  await getButton(page, 'Play clip 1').click();
  await captureScreen(page, 'catch-detail-clip-player');
  await getButton(page, 'Close').click();
  await getButton(page, 'Play clip 2').click();
  await captureScreen(page, 'catch-detail-clip-error');
});
