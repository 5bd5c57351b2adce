import { screen } from '@testing-library/react-native';

import { buildLakeInput } from '../../../test/builders';
import { IMPORT_CATALOG, readSampleCsv } from '../../../test/catchCsv';
import { pressButton, pressControl } from '../../../test/interactions';
import { LogbookStack } from '../../../test/LogbookStack';
import { renderWithAccount } from '../../../test/renderWithAccount';

async function pickFile(text, documentOverrides, accountOptions) {
  const app = await renderWithAccount(<LogbookStack initialRouteName="Import" />, {
    catalog: IMPORT_CATALOG,
    lakes: [buildLakeInput()],
    isOnline: false,
    ...accountOptions,
  });
  app.device.documents.setPickedText(text, documentOverrides);
  await pressButton('Choose a CSV file');
  return app;
}

test('refuses an oversized file without reading it', async () => {
  const readText = jest.fn();

  await pickFile('', { sizeBytes: 25_000_000, readText });

  expect(await screen.findByText(/25 MB, and the limit is 20 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('names the fix for a file that the phone cannot decode', async () => {
  await pickFile('', { readText: () => Promise.reject(new Error('invalid UTF-8')) });

  expect(await screen.findByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

test('waits until every question is answered', async () => {
  await pickFile('Date,Weight\n04/05/2024,2');

  await pressControl('radio', 'May 4, 2024');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('opens on the problems when no row is new', async () => {
  await pickFile('Date,Lbs\n2024-04-13,31');

  expect(await screen.findByText('Weight “31”: Enter a weight up to 25 lb.')).toBeOnTheScreen();
  expect(screen.getByText('Line 2')).toBeOnTheScreen();
});

test('saves no lake when the angler turns that off', async () => {
  const { account } = await pickFile(readSampleCsv('clean.csv'), {}, { isPro: true });

  await pressControl('switch', 'Save 1 new lake');
  await pressButton('Import 3 catches');

  await screen.findByText('3 catches added');
  expect(account.snapshot.getState().lakes).toHaveLength(1);
});

test('returns to the preview when the catches cannot be stored', async () => {
  const { account } = await pickFile(readSampleCsv('clean.csv'));
  jest.spyOn(account.database, 'runTransaction').mockRejectedValue(new Error('disk is full'));

  await pressButton('Import 3 catches');

  expect(await screen.findByText('Nothing was imported')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 3 catches' })).toBeEnabled();
});
