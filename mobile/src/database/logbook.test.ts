import { parseSearch } from '@/utils/catchSearch';

import { buildCatchInput, buildLakeInput } from '../../test/builders';
import { IMPORT_CATALOG } from '../../test/catchCsv';
import { openTestAccount } from '../../test/testAccount';
import { getLogbook } from './logbook';

const LAKES = [buildLakeInput(), buildLakeInput({ name: 'Wheeler Lake' })];

function buildCatch(localTime, overrides) {
  return buildCatchInput({ lakeId: LAKES[0].id, caughtAt: `${localTime}:00-05:00`, ...overrides });
}

async function readLogbook(catches, filter = {}, limit = 40) {
  const { account } = await openTestAccount({ lakes: LAKES, catches });
  return getLogbook(account.database, filter, limit);
}

function listIdsByTrip({ trips }) {
  return trips.map(({ records }) => records.map(({ id }) => id));
}

describe('trips', () => {
  test('groups by lake and gap, newest first', async () => {
    const morning = buildCatch('2025-07-18T06:00');
    const otherLake = buildCatch('2025-07-18T08:00', { lakeId: LAKES[1].id });
    const midday = buildCatch('2025-07-18T11:00');
    const evening = buildCatch('2025-07-18T17:00');

    const logbook = await readLogbook([morning, otherLake, midday, evening]);

    expect(listIdsByTrip(logbook)).toEqual([[evening.id], [midday.id, morning.id], [otherLake.id]]);
  });

  test('keeps matches in one trip when other catches bridge their gap', async () => {
    const catches = [
      buildCatch('2025-07-18T06:00', { species: 'spotted' }),
      buildCatch('2025-07-18T11:00'),
      buildCatch('2025-07-18T16:00', { species: 'spotted' }),
    ];

    const logbook = await readLogbook(catches, { species: 'spotted' });

    expect(listIdsByTrip(logbook)).toEqual([[catches[2].id, catches[0].id]]);
  });

  test('marks the trip that the page cuts off', async () => {
    const catches = ['18T06:00', '18T07:00', '20T06:00'].map((time) =>
      buildCatch(`2025-07-${time}`),
    );

    expect(await readLogbook(catches, {}, 2)).toMatchObject({
      hasMore: true,
      trips: [{ isComplete: true }, { isComplete: false }],
    });
  });
});

describe('filters', () => {
  const target = buildCatch('2024-10-05T07:00', {
    lakeId: LAKES[1].id,
    species: 'smallmouth',
    weightLb: 4,
    lureId: 'bladed_jig',
    color: 'Fire craw',
    technique: 'Ripping',
    season: 'fall',
    structureTag: 'lily_pads',
    notes: '100% on the Île Ronde shoal',
    photoKey: '0b0c8a52-3f0e-4a57-9d0c-1f6f3c1f2a11.jpg',
  });
  const catches = [target, buildCatch('2025-04-13T07:00')];

  test.each([
    'Wheeler',
    'smallie',
    'small',
    'ChatterBait',
    'bladed jig',
    'fire craw',
    'ripping',
    'fall',
    'pads',
    'shoal',
    '%',
    'Île',
    'oct',
    'october 2024',
  ])('finds a catch by %j', async (query) => {
    const searchWords = parseSearch(query, LAKES, IMPORT_CATALOG.lures);

    expect(listIdsByTrip(await readLogbook(catches, { searchWords }))).toEqual([[target.id]]);
  });

  test.each([{ hasMedia: true }, { minWeightLb: 4 }])(
    'finds a catch by the chip %j',
    async (filter) => {
      expect(listIdsByTrip(await readLogbook(catches, filter))).toEqual([[target.id]]);
    },
  );

  test('requires every word to match', async () => {
    const searchWords = parseSearch('wheeler spinnerbait', LAKES, IMPORT_CATALOG.lures);

    expect(await readLogbook(catches, { searchWords })).toMatchObject({
      trips: [],
      hasCatches: true,
    });
  });
});

describe('best five', () => {
  test('covers the weighed bass of the latest season only', async () => {
    const { bestFive } = await readLogbook([
      buildCatch('2024-04-13T07:00', { weightLb: 9 }),
      buildCatch('2025-03-01T07:00', { weightLb: 8, season: 'pre_spawn' }),
      buildCatch('2025-03-20T07:00', { weightLb: 5 }),
      buildCatch('2025-04-13T07:00', { weightLb: 12, species: 'Catfish' }),
      buildCatch('2025-04-13T08:00', { weightLb: 3 }),
      buildCatch('2025-04-13T09:00'),
    ]);

    expect(bestFive).toMatchObject({
      season: 'spawn',
      records: [{ weightLb: 5 }, { weightLb: 3 }],
    });
  });

  test('is absent without a weighed bass', async () => {
    expect((await readLogbook([buildCatch('2025-04-13T09:00')])).bestFive).toBeUndefined();
  });
});
