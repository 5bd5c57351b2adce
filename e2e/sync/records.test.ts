import { deleteCatch, deleteCatches, saveCatch } from '@/stores/catchActions';
import { importCatches } from '@/stores/catchImport';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import { buildCatchInput } from '../../mobile/test/builders';
import { listServerCatches } from './support/serverData';
import { TestPhone } from './support/TestPhone';
import { setUpTestServer } from './support/testServer';
import { waitUntil } from './support/waitUntil';

const server = setUpTestServer();

async function signInTwoPhones() {
  const first = await TestPhone.signIn(server);
  const second = await TestPhone.signIn(server, { email: first.email });
  return [first, second];
}

async function syncPhones(first, second) {
  await first.syncAll();
  await second.syncAll();
  await first.syncAll();
}

async function shareCatchAndGoOffline() {
  const [first, second] = await signInTwoPhones();
  const input = await first.logCatch();
  await syncPhones(first, second);
  first.setOnline(false);
  second.setOnline(false);
  return { first, second, input };
}

test.each(['dropRequest', 'loseResponse'])(
  'phones that add 3 and 2 catches offline both end with 5 when the first sync fails by %s',
  async (fault) => {
    const [first, second] = await signInTwoPhones();
    first.setOnline(false);
    second.setOnline(false);
    await Promise.all([first, first, first, second, second].map((phone) => phone.logCatch()));
    first.transport.selectFault = () => fault;
    first.setOnline(true);
    await expect(first.account.sync.syncNow()).rejects.toThrow();

    await syncPhones(first, second);

    expect(await first.listCatches()).toHaveLength(5);
    expect(await second.listCatches()).toHaveLength(5);
  },
);

test('every field of a catch reaches a second phone unchanged', async () => {
  const [first, second] = await signInTwoPhones();
  const input = await first.logCatch({
    lakeId: first.device.createUuid(),
    lat: 34.42314159265358,
    positionAccuracyM: 4.5,
    caughtAt: '2026-04-11T04:50:00.120Z',
    weightLb: 2.5 / 0.45359237,
    lengthIn: 0,
    waterTempC: -0.5,
    depthFt: 12,
    structureTag: 'laydowns',
    notes: `"Big" 🐟'); DROP TABLE catches; --\nsecond line`,
  });

  await syncPhones(first, second);

  expect(await second.getCatch(input.id)).toMatchObject(input);
});

test('the later edit wins although it is pushed first', async () => {
  const { first, second, input } = await shareCatchAndGoOffline();
  first.device.clock.advanceTimeMs(MINUTE_MS);
  await first.logCatch({ ...input, notes: 'later' });
  await second.logCatch({ ...input, notes: 'earlier' });

  await syncPhones(first, second);

  expect(await second.getCatch(input.id)).toMatchObject({ notes: 'later', syncState: 'synced' });
});

test('edits with equal updatedAt end as the same version on both phones', async () => {
  const { first, second, input } = await shareCatchAndGoOffline();
  first.device.clock.setTimeMs(second.device.clock.getTimeMs());
  await first.logCatch({ ...input, notes: 'first' });
  await second.logCatch({ ...input, notes: 'second' });

  await syncPhones(first, second);

  expect((await first.getCatch(input.id)).notes).toBe((await second.getCatch(input.id)).notes);
});

test('an edit from a phone whose clock is a day behind beats the version it was made from', async () => {
  const { first, second, input } = await shareCatchAndGoOffline();
  second.device.clock.advanceTimeMs(-DAY_MS);
  await second.logCatch({ ...input, notes: 'edited' });

  await syncPhones(first, second);

  expect(await first.getCatch(input.id)).toMatchObject({ notes: 'edited' });
});

test('a deletion reaches a second phone', async () => {
  const { first, second, input } = await shareCatchAndGoOffline();
  await deleteCatch(first.account, input.id);

  await syncPhones(first, second);

  expect(await second.listCatches()).toEqual([]);
});

test('a rejected catch keeps its reason', async () => {
  const phone = await TestPhone.signIn(server);
  const { id } = await phone.logCatch({ weightLb: 31.5 });

  await phone.syncAll();

  expect(await phone.getCatch(id)).toMatchObject({
    syncState: 'error',
    syncErrorCode: 'invalid_request',
  });
});

test('a rejected catch blocks no other', async () => {
  const phone = await TestPhone.signIn(server);
  phone.setOnline(false);
  await phone.logCatch({ weightLb: 31.5 });
  const validCatch = await phone.logCatch();

  await phone.syncAll();

  expect(await listServerCatches(phone)).toMatchObject([{ id: validCatch.id }]);
});

test('a rejected catch syncs after it is corrected', async () => {
  const phone = await TestPhone.signIn(server);
  const input = await phone.logCatch({ weightLb: 31.5 });
  await phone.syncAll();

  await saveCatch(phone.account, { catch: { ...input, weightLb: 3.15 } });
  await phone.syncAll();

  expect(await listServerCatches(phone)).toMatchObject([{ weightLb: 3.15 }]);
});

test('the weather that the server attaches reaches the catch', async () => {
  const phone = await TestPhone.signIn(server, { hasSocket: true });

  const { id } = await phone.logCatch();

  await waitUntil(async () => expect((await phone.getCatch(id)).weather).toBeDefined());
});

test('a second phone gets a new catch over its socket', async () => {
  const first = await TestPhone.signIn(server);
  const second = await TestPhone.signIn(server, { email: first.email, hasSocket: true });
  await first.logCatch();
  await waitUntil(async () => expect(await second.listCatches()).toHaveLength(1));

  await first.logCatch();

  await waitUntil(async () => expect(await second.listCatches()).toHaveLength(2));
});

test('live updates resume after a server restart', async () => {
  const first = await TestPhone.signIn(server);
  const second = await TestPhone.signIn(server, { email: first.email, hasSocket: true });
  await server.restartProcess();

  await first.logCatch();

  await waitUntil(async () => expect(await second.listCatches()).toHaveLength(1));
});

test('an import of several batches reaches a new phone', async () => {
  const first = await TestPhone.signIn(server);
  const catches = Array.from({ length: 1200 }, () => buildCatchInput());
  await importCatches(first.account, { catches });
  await first.syncAll();

  const second = await TestPhone.signIn(server, { email: first.email });

  expect(await second.listCatches()).toHaveLength(1200);
});

test('undoing an import while it is being pushed leaves no catch on the server', async () => {
  const phone = await TestPhone.signIn(server);
  const catches = Array.from({ length: 1200 }, () => buildCatchInput());
  const addedIds = await importCatches(phone.account, { catches });
  await waitUntil(() => expect(phone.transport.requestedRoutes).toContain('POST /sync'));

  await deleteCatches(phone.account, addedIds);
  await phone.syncAll();

  expect(await listServerCatches(phone)).toEqual([]);
});
