import { listCatchHistory } from '@/database/catchHistory';
import { getCatchPrefill } from '@/database/catchPrefill';
import { saveCatch } from '@/stores/catchActions';
import { exportCatches } from '@/stores/catchExport';
import { getLastImport, runImport, undoImport } from '@/stores/importActions';

import { buildCatchInput, buildLakeInput } from '../../../test/builders';
import { IMPORT_CATALOG, readSampleCsv } from '../../../test/catchCsv';
import { openTestAccount } from '../../../test/testAccount';
import { listLakesToSave, openDocument } from './importSteps';

const CLEAN_CSV = readSampleCsv('clean.csv');
const TWO_LAKES_CSV = `Date,Lake,Lat,Lon
2024-04-13,Lake Champlain,44.5,-73.3
2024-05-13,Lake Fork,32.8,-95.6
2024-05-14,Fork,32.8,-95.6`;

async function openAccount(options) {
  return (await openTestAccount({ catalog: IMPORT_CATALOG, isOnline: false, ...options })).account;
}

function openText(account, text, isPro = false) {
  return openDocument(account, isPro, {
    fileName: 'log.csv',
    sizeBytes: text.length,
    readText: async () => text,
  });
}

async function importText(account, text, { isPro, onProgress } = {}) {
  const step = await openText(account, text, isPro);
  const catches = step.preview.additions.map(({ record }) => record);
  return runImport(account, {
    fileName: 'log.csv',
    lakes: listLakesToSave(step),
    catches,
    onProgress,
  });
}

function listLakeNames(account) {
  return account.snapshot
    .getState()
    .lakes.map(({ name }) => name)
    .sort();
}

describe('import', () => {
  test('adds nothing when repeated', async () => {
    const account = await openAccount();
    await importText(account, CLEAN_CSV);

    await importText(account, CLEAN_CSV);

    expect(await listCatchHistory(account.database)).toHaveLength(3);
  });

  test('leaves no catch or lake when interrupted', async () => {
    const account = await openAccount();
    const onProgress = () => {
      throw new Error('database or disk is full');
    };

    await expect(importText(account, CLEAN_CSV, { onProgress })).rejects.toThrow('disk is full');

    expect(await listCatchHistory(account.database)).toEqual([]);
    expect(listLakeNames(account)).toEqual([]);
  });

  test('keeps the prefill, even for a newer catch on the same lure', async () => {
    const account = await openAccount();
    const prefill = { lureId: 'buzzbait', color: 'White', technique: 'Buzzing' };
    await saveCatch(account, {
      catch: buildCatchInput({ ...prefill, caughtAt: '2023-05-01T12:00:00Z' }),
    });

    await importText(account, CLEAN_CSV);

    expect(await getCatchPrefill(account.database)).toEqual(prefill);
  });

  test('restores an export, with its lake, in an empty account', async () => {
    const lake = buildLakeInput();
    const record = buildCatchInput({ lakeId: lake.id, weightLb: 4.5, notes: '=PB' });
    const source = await openAccount({ lakes: [lake], catches: [record] });
    await exportCatches(source, 'csv');
    const target = await openAccount();

    await importText(target, source.device.documents.sharedDocuments[0].text);

    const [restoredLake] = target.snapshot.getState().lakes;
    expect(restoredLake).toMatchObject({ ...lake, id: expect.any(String) });
    expect(await listCatchHistory(target.database)).toMatchObject([
      { ...record, lakeId: restoredLake.id },
    ]);
  });
});

describe('lakes in the file', () => {
  test.each([
    ['all for Pro', true, [], ['Lake Champlain', 'Lake Fork']],
    ['the most fished one for a free angler without a lake', false, [], ['Lake Fork']],
    ['none for a free angler with a lake', false, [buildLakeInput()], ['Lake Guntersville']],
  ])('saves %s', async (_name, isPro, lakes, expectedNames) => {
    const account = await openAccount({ isPro, lakes });

    await importText(account, TWO_LAKES_CSV, { isPro });

    expect(listLakeNames(account)).toEqual(expectedNames);
  });

  test('asks once per unknown lake of the rows without coordinates', async () => {
    const account = await openAccount({ lakes: [buildLakeInput()] });
    const text =
      'Date,Lake\n2024-04-13,Guntersville\n2024-04-14,Fork\n2024-04-15,Lake Fork\n2024-04-16,';

    expect((await openText(account, text)).questions).toEqual([
      { lakeName: 'Fork', catchCount: 2 },
      { lakeName: '', catchCount: 1 },
    ]);
  });
});

describe('undo', () => {
  test('removes only what the stored manifest lists', async () => {
    const ownCatch = buildCatchInput();
    const account = await openAccount({ catches: [ownCatch] });
    await importText(account, CLEAN_CSV);

    await undoImport(account, await getLastImport(account.database));

    expect(await listCatchHistory(account.database)).toMatchObject([{ id: ownCatch.id }]);
    expect(listLakeNames(account)).toEqual([]);
  });

  test('keeps a new lake that has gained another catch', async () => {
    const account = await openAccount();
    const manifest = await importText(account, CLEAN_CSV);
    await saveCatch(account, { catch: buildCatchInput({ lakeId: manifest.lakeIds[0] }) });

    await undoImport(account, manifest);

    expect(listLakeNames(account)).toEqual(['Pine Lake']);
  });

  test('allows the same file to be imported again', async () => {
    const account = await openAccount();
    await undoImport(account, await importText(account, CLEAN_CSV));

    await importText(account, CLEAN_CSV);

    expect(await listCatchHistory(account.database)).toHaveLength(3);
  });
});
