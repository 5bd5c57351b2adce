import { deleteCatch } from '@/stores/catchActions';

import { buildCatchInput, buildWeather } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { getInsights } from './insights';

async function getInsightsOf(overridesList, filter = {}) {
  const { account } = await openTestAccount({ catches: overridesList.map(buildCatchInput) });
  return getInsights(account.database, filter);
}

test('an unweighed fish is left out of the mean weight', async () => {
  const insights = await getInsightsOf([{ weightLb: 2 }, { weightLb: 4 }, {}, { weightLb: 0 }]);

  expect(insights).toMatchObject({ catchCount: 4, weighedBassCount: 2, meanWeightLb: 3 });
});

test('personal bests are the heaviest bass of each species', async () => {
  const { personalBests } = await getInsightsOf([
    { id: 'light', weightLb: 2 },
    { id: 'heavy', weightLb: 6 },
    { id: 'smallmouth', species: 'smallmouth', weightLb: 3 },
    { id: 'catfish', species: 'Catfish', weightLb: 20 },
  ]);

  expect(personalBests.map(({ catchId }) => catchId)).toEqual(['heavy', 'smallmouth']);
});

test('hours are counted in the time zone of each catch', async () => {
  const caughtAt = '2026-04-10T12:30:00.000Z';

  const { byHour } = await getInsightsOf([
    { caughtAt, timeZone: 'America/Los_Angeles' },
    { caughtAt, timeZone: 'America/New_York' },
  ]);

  expect(byHour.map(({ value }) => value)).toEqual([5, 8]);
});

test('a catch without weather is left out of the weather counts', async () => {
  const { bySky } = await getInsightsOf([{ weather: buildWeather() }, {}]);

  expect(bySky).toEqual([{ value: 'overcast', count: 1 }]);
});

test.each([
  { season: 'winter' },
  { lureId: 'ned_rig' },
  { technique: 'Punching' },
  { lakeId: 'another-lake' },
  { fromDate: '1999-01-01', toDate: '1999-12-31' },
])('filter %j without a match counts nothing', async (filter) => {
  const insights = await getInsightsOf([{ weightLb: 3 }], filter);

  expect(insights).toMatchObject({ catchCount: 0, tripCount: 0, personalBests: [] });
});

test('the top lure’s hours exclude other lures', async () => {
  const { topLure } = await getInsightsOf([
    { lureId: 'ned_rig', caughtAt: '2026-04-10T12:00:00.000Z', timeZone: 'UTC' },
    { lureId: 'spinnerbait', caughtAt: '2026-04-10T13:00:00.000Z', timeZone: 'UTC' },
    { lureId: 'ned_rig', caughtAt: '2026-04-11T12:00:00.000Z', timeZone: 'UTC' },
  ]);

  expect(topLure).toMatchObject({ lureId: 'ned_rig', byHour: [{ value: 12, count: 2 }] });
});

test('tied lures yield no top lure', async () => {
  const { topLure } = await getInsightsOf([{ lureId: 'ned_rig' }, { lureId: 'spinnerbait' }]);

  expect(topLure).toBeUndefined();
});

test('a deleted catch is not counted', async () => {
  const record = buildCatchInput();
  const { account } = await openTestAccount({ catches: [record] });

  await deleteCatch(account, record.id);

  expect((await getInsights(account.database, {})).catchCount).toBe(0);
});
