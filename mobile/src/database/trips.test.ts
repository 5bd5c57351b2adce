import { deleteCatch } from '@/stores/catchActions';

import { buildCatchInput, buildLakeInput, buildPlan } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { countTrips, findTripCull, getTrip } from './trips';

const LAKE = buildLakeInput();
const OTHER_LAKE = buildLakeInput({ name: 'Wheeler Lake' });

function buildCatch(localTime, overrides) {
  return buildCatchInput({
    lakeId: LAKE.id,
    caughtAt: `2025-07-${localTime}:00-05:00`,
    ...overrides,
  });
}

async function openAccount(catches, plans) {
  return (await openTestAccount({ lakes: [LAKE, OTHER_LAKE], catches, plans })).account;
}

async function listTripIds({ database }, catchId) {
  return (await getTrip(database, catchId))?.records.map(({ id }) => id);
}

describe('getTrip', () => {
  test('keeps a night trip together across midnight', async () => {
    const catches = ['18T20:00', '18T23:50', '19T05:49'].map((time) => buildCatch(time));

    expect(await listTripIds(await openAccount(catches), catches[1].id)).toEqual(
      catches.map(({ id }) => id),
    );
  });

  test('ends a trip at a gap of exactly 6 hours', async () => {
    const catches = ['18T06:00', '18T12:00', '18T18:00'].map((time) => buildCatch(time));

    expect(await listTripIds(await openAccount(catches), catches[1].id)).toEqual([catches[1].id]);
  });

  test('excludes another lake’s catches', async () => {
    const catches = [buildCatch('18T06:00'), buildCatch('18T07:00', { lakeId: OTHER_LAKE.id })];

    expect(await listTripIds(await openAccount(catches), catches[0].id)).toEqual([catches[0].id]);
  });

  test('groups catches that have no lake', async () => {
    const catches = ['18T06:00', '18T07:00'].map((time) => buildCatch(time, { lakeId: undefined }));

    expect(await listTripIds(await openAccount(catches), catches[0].id)).toHaveLength(2);
  });

  test('finds the rest of a trip after its identifying catch is deleted', async () => {
    const catches = [buildCatch('18T06:00'), buildCatch('18T07:00')];
    const account = await openAccount(catches);

    await deleteCatch(account, catches[0].id);

    expect(await listTripIds(account, catches[0].id)).toEqual([catches[1].id]);
  });

  test('takes the day’s plan that existed during the trip', async () => {
    const record = buildCatch('18T09:00');
    const [morningPlan, eveningPlan] = ['05:00', '19:00'].map((time) =>
      buildPlan({ lakeId: LAKE.id, date: '2025-07-18', createdAt: `2025-07-18T${time}:00-05:00` }),
    );
    const { database } = await openAccount([record], [morningPlan, eveningPlan]);

    expect((await getTrip(database, record.id)).plan.id).toBe(morningPlan.id);
  });
});

describe('findTripCull', () => {
  const fiveBass = [2.1, 2.45, 3, 3.2, 4.05].map((weightLb) =>
    buildCatch('18T07:00', { weightLb }),
  );

  test('names the bass that a sixth replaces', async () => {
    const sixth = buildCatch('18T09:00', { weightLb: 2.6 });
    const { database } = await openAccount([...fiveBass, sixth]);

    expect(await findTripCull(database, sixth.id)).toEqual({
      replacedWeightLb: 2.1,
      gainLb: expect.closeTo(0.5),
      totalLb: expect.closeTo(15.3),
    });
  });

  test('ignores the bass of an earlier trip', async () => {
    const nextDay = buildCatch('19T09:00', { weightLb: 2.6 });
    const { database } = await openAccount([...fiveBass, nextDay]);

    expect(await findTripCull(database, nextDay.id)).toBeUndefined();
  });
});

describe('countTrips', () => {
  const catches = [
    buildCatch('18T06:00', { lureId: 'ned_rig' }),
    buildCatch('18T11:00'),
    buildCatch('18T16:00', { lureId: 'ned_rig' }),
    buildCatch('18T12:00', { lakeId: OTHER_LAKE.id }),
    buildCatch('20T06:00'),
  ];

  test.each([
    ['every trip without a filter', {}, 3],
    ['one lake’s trips', { lakeId: LAKE.id }, 2],
    ['a trip once although its matches are 10 hours apart', { lureId: 'ned_rig' }, 1],
    ['none without a match', { season: 'winter' }, 0],
  ])('counts %s', async (_name, filter, expectedCount) => {
    expect(await countTrips((await openAccount(catches)).database, filter)).toBe(expectedCount);
  });
});
