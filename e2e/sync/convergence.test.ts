import { NO_UNSYNCED_ITEMS } from '@/database/unsyncedItems';

import { generateFaults, generateSteps } from './support/randomSteps';
import { listServerCatches } from './support/serverData';
import { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 50);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
const STEP_COUNT = 60;
const FAULT_COUNT = 1000;

/** Copies each catch version that a phone writes, before a pull can overwrite it. */
const VERSION_LOG_SQL = `
  CREATE TABLE version_log (id, notes, updated_at_ms, deleted_at_ms);
  CREATE TRIGGER log_version AFTER INSERT ON outbox WHEN new.record_type = 'catch' BEGIN
    INSERT INTO version_log
    SELECT id, notes, updated_at_ms, deleted_at_ms FROM catches WHERE id = new.record_id;
  END`;

const server = setUpTestServer();

async function signInThreePhones() {
  const first = await TestPhone.signIn(server, { hasSocket: true });
  await first.upgradeToPro();
  const second = await TestPhone.signIn(server, { email: first.email });
  const third = await TestPhone.signIn(server, { email: first.email });
  return [first, second, third];
}

/** The seed fixes the steps and faults. Syncs run in the background, so their timing varies. */
async function runRandomSteps(seed, phones) {
  const history = {
    startTimeMs: Date.now(),
    addedCatchIds: new Set(),
    deletedCatchIds: new Set(),
    photographedCatchIds: new Set(),
  };
  const faults = generateFaults(seed, FAULT_COUNT);
  for (const { device, transport } of phones) {
    device.databases.databaseFiles.forEach((database) => database.exec(VERSION_LOG_SQL));
    device.clock.setTimeMs(history.startTimeMs);
    transport.selectFault = () => faults.pop();
  }
  for (const { action, phoneIndex, randomValue } of generateSteps(
    seed,
    STEP_COUNT,
    phones.length,
  )) {
    await action.runStep({ server, phone: phones[phoneIndex], history, randomValue });
  }
  return history;
}

async function readPhoneData(phone) {
  const { lakes, preferences, confidenceBaits, unsyncedCounts } = phone.snapshot;
  const catches = (await phone.listCatches()).map(({ media, ...record }) => ({
    ...record,
    mediaKeys: media.map((item) => item.key),
  }));
  return { catches, lakes, preferences, confidenceBaits, unsyncedCounts };
}

/** Polls, because the server's weather job can change a catch between two phones' pulls. */
function waitUntilIdentical(phones) {
  return waitUntil(async () => {
    await Promise.all(phones.map((phone) => phone.syncAll()));
    const [expectedData, ...otherData] = await Promise.all(phones.map(readPhoneData));
    expect(otherData).toEqual([expectedData, expectedData]);
    expect(expectedData.unsyncedCounts).toEqual(NO_UNSYNCED_ITEMS);

    const serverCatches = await listServerCatches(phones[0]);
    expect(serverCatches.map(({ id, notes, photoKey }) => [id, notes, photoKey]).sort()).toEqual(
      expectedData.catches.map(({ id, notes, mediaKeys }) => [id, notes, mediaKeys[0]]),
    );
  });
}

async function expectNoLostCatch(phone, history) {
  for (const id of history.addedCatchIds) {
    if (!history.deletedCatchIds.has(id)) {
      const expectedMediaCount = history.photographedCatchIds.has(id) ? 1 : 0;
      expect((await phone.getCatch(id))?.media).toHaveLength(expectedMediaCount);
    }
  }
}

async function expectLatestVersionsToWin(phones) {
  const logs = phones.map(({ account }) => account.database.getRows('SELECT * FROM version_log'));
  const writtenVersions = (await Promise.all(logs)).flat();
  const finalVersions = await phones[0].account.database.getRows(
    'SELECT id, notes, updated_at_ms, deleted_at_ms FROM catches',
  );
  for (const finalVersion of finalVersions) {
    const versions = writtenVersions.filter(({ id }) => id === finalVersion.id);
    const expectedUpdatedAtMs = Math.max(...versions.map((version) => version.updated_at_ms));
    expect(versions).toContainEqual(finalVersion);
    expect(finalVersion.updated_at_ms).toBe(expectedUpdatedAtMs);
  }
}

test.each(SEEDS)(
  'three phones end with identical data and no lost catch (seed %i)',
  async (seed) => {
    const phones = await signInThreePhones();

    const history = await runRandomSteps(seed, phones);

    await waitUntilIdentical(phones);
    await expectNoLostCatch(phones[0], history);
    await expectLatestVersionsToWin(phones);
  },
);
