import { GPS_TIMEOUT_MS, MAX_NOTES_LENGTH } from '@/constants/limits';
import { getCatchPrefill } from '@/database/catchPrefill';
import { getCatchRecord, listCatchesAwaitingPosition } from '@/database/catchRecords';
import { NO_UNSYNCED_ITEMS } from '@/database/unsyncedItems';

import { buildCatchInput, buildWeather } from '../../test/builders';
import { openTestAccount, restartApp } from '../../test/testAccount';
import { pickPhoto } from '../../test/testMedia';
import { deleteCatch, saveCatch, setCatchPosition } from './catchActions';

describe('saveCatch', () => {
  test('sets the prefill of the next catch', async () => {
    const { account } = await openTestAccount();
    const expectedPrefill = { lureId: 'ned_rig', color: 'Green pumpkin', technique: 'Dragging' };

    await saveCatch(account, { catch: buildCatchInput(expectedPrefill) });

    expect(await getCatchPrefill(account.database)).toEqual(expectedPrefill);
  });

  test.each([
    [{ weightLb: 3 }, 'ned_rig'],
    [{ lureId: 'flipping_jig' }, 'flipping_jig'],
  ])(
    'after the edit %j of an earlier catch, the prefill is %s',
    async (changes, expectedLureId) => {
      const earlier = buildCatchInput({ lureId: 'spinnerbait' });
      const { account } = await openTestAccount({ catches: [earlier] });
      await saveCatch(account, { catch: buildCatchInput({ lureId: 'ned_rig' }) });

      await saveCatch(account, { catch: { ...earlier, ...changes } });

      expect(await getCatchPrefill(account.database)).toMatchObject({ lureId: expectedLureId });
    },
  );

  test.each([
    [{ lureId: 'ned_rig' }, true],
    [{ lat: 35 }, false],
    [{ caughtAt: '2026-04-09T14:00:00Z' }, false],
  ])('after the edit %j, keeping the weather is %s', async (changes, expectedHasWeather) => {
    const input = { ...buildCatchInput(), weather: buildWeather() };
    const { account } = await openTestAccount({ catches: [input] });

    await saveCatch(account, { catch: { ...input, ...changes } });

    const { weather } = await getCatchRecord(account.database, input.id);
    expect(weather !== undefined).toBe(expectedHasWeather);
  });

  test('replaces the previous photo', async () => {
    const app = await openTestAccount({ isOnline: false });
    const input = buildCatchInput();
    const replacement = await pickPhoto(app);
    await saveCatch(app.account, { catch: input, addedMedia: [await pickPhoto(app)] });

    await saveCatch(app.account, { catch: input, addedMedia: [replacement] });

    expect((await getCatchRecord(app.account.database, input.id)).media).toMatchObject([
      replacement,
    ]);
  });
});

describe('on a full disk', () => {
  async function failSave() {
    const app = await openTestAccount({ catches: [buildCatchInput()], isOnline: false });
    const save = {
      catch: buildCatchInput({ notes: 'é'.repeat(MAX_NOTES_LENGTH) }),
      addedMedia: [await pickPhoto(app)],
    };
    // SQLite raises a limit below the current size to that size.
    await app.account.database.getRows('PRAGMA max_page_count = 1');
    await expect(saveCatch(app.account, save)).rejects.toThrow('database or disk is full');
    return { ...app, save };
  }

  test('a save fails as a whole and keeps earlier catches', async () => {
    const { account } = await failSave();

    expect(await account.database.getRows('SELECT id FROM catches')).toHaveLength(1);
    expect(
      await account.database.getRows('SELECT 1 FROM outbox UNION SELECT 1 FROM media'),
    ).toEqual([]);
  });

  test('the same save succeeds once there is space', async () => {
    const { account, save } = await failSave();
    await account.database.getRows('PRAGMA max_page_count = 100000');

    await saveCatch(account, save);

    expect(await getCatchRecord(account.database, save.catch.id)).toMatchObject({
      ...save.catch,
      media: save.addedMedia,
    });
  });

  test('a failed photo copy leaves no partial file', async () => {
    const app = await openTestAccount();
    const { files } = app.device;
    jest.spyOn(files, 'copyFile').mockImplementation(async (_uri, relativePath) => {
      files.storedFiles.set(relativePath, new Uint8Array(10));
      throw new Error('ENOSPC');
    });

    await expect(pickPhoto(app)).rejects.toThrow('ENOSPC');

    expect(files.storedFiles.size).toBe(0);
  });
});

describe('a catch awaiting a position', () => {
  async function saveCatchWithoutPosition() {
    const app = await openTestAccount();
    const input = buildCatchInput({ lat: undefined, lng: undefined, positionSource: undefined });
    const { id: catchId, timeZone, season } = input;
    await saveCatch(app.account, { catch: input });
    const fix = { catchId, lat: 34.5, lng: -86.1, positionSource: 'gps', timeZone, season };
    return { ...app, input, fix };
  }

  async function listPushedCatches({ account, server }) {
    await account.sync.waitUntilIdle();
    return server.pushedChanges.flatMap((change) => change.catch ?? []);
  }

  test('is not pushed', async () => {
    expect(await listPushedCatches(await saveCatchWithoutPosition())).toEqual([]);
  });

  test('survives a restart', async () => {
    const app = await saveCatchWithoutPosition();

    const { account } = await restartApp(app);

    expect(await listCatchesAwaitingPosition(account.database)).toMatchObject([
      { id: app.input.id },
    ]);
  });

  test('is pushed with a fix that arrives within the timeout', async () => {
    const app = await saveCatchWithoutPosition();
    app.device.clock.advanceTimeMs(GPS_TIMEOUT_MS);

    await setCatchPosition(app.account, app.fix);

    expect(await listPushedCatches(app)).toMatchObject([{ lat: 34.5, lng: -86.1 }]);
  });

  test.each([
    ['gps', false],
    ['manual', true],
  ])('after the timeout, storing a %s position returns %s', async (positionSource, expected) => {
    const { account, device, fix } = await saveCatchWithoutPosition();
    device.clock.advanceTimeMs(GPS_TIMEOUT_MS + 1);

    expect(await setCatchPosition(account, { ...fix, positionSource })).toBe(expected);
  });

  test('keeps a manual pin when a fix follows', async () => {
    const { account, fix } = await saveCatchWithoutPosition();
    await setCatchPosition(account, { ...fix, positionSource: 'manual' });

    expect(await setCatchPosition(account, fix)).toBe(false);
  });

  test('keeps a fix that arrived while its edit form was open', async () => {
    const { account, input, fix } = await saveCatchWithoutPosition();
    await setCatchPosition(account, fix);

    await saveCatch(account, { catch: { ...input, weightLb: 3 } });

    expect(await getCatchRecord(account.database, input.id)).toMatchObject({
      lat: 34.5,
      weightLb: 3,
    });
  });

  test('leaves nothing to sync when it is deleted', async () => {
    const { account, input } = await saveCatchWithoutPosition();

    await deleteCatch(account, input.id);

    expect(account.snapshot.getState().unsyncedCounts).toEqual(NO_UNSYNCED_ITEMS);
  });
});
