import { captureScreen } from '../support/captureScreen';
import { failDatabase } from '../support/databaseFaults';
import { openImport, pickCsvText, signInToLogbook } from '../support/logbook';
import { getButton } from '../support/navigation';
import { test } from '../support/screenshotFixtures';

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

test('import', async ({ page, account }) => {
  await account.grantPro();
  const lake = await account.addLake();
  await signInToLogbook(page, account);
  await getButton(page, 'Import past catches').waitFor();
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
  await getButton(page, 'Choose another file').waitFor();
  await captureScreen(page, 'import-duplicates');
});

test('failed import', async ({ page, account }) => {
  await account.addLake();
  await signInToLogbook(page, account);
  await openImport(page);
  await pickCsvText(page, 'Date,Time,Lbs,Lure,Lat,Lon\n2024-04-05,6:42,4.5,Frog,26.95,-80.83');
  await getButton(page, 'Import 1 catch').waitFor();
  await failDatabase(page);
  await getButton(page, 'Import 1 catch').click();
  await page.getByText('Nothing was imported').waitFor();
  await captureScreen(page, 'import-failed');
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
