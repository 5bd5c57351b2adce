import { buildCatalog } from '../../test/builders';
import { getSeasonPeriod } from './season';

const { seasons } = buildCatalog();

test.each([
  ['2026-01-01', 'winter'],
  ['2026-03-15', 'pre_spawn'],
  ['2026-03-16', 'spawn'],
  ['2026-12-31', 'winter'],
])('%s is %s in the southeast', (localDate, expectedSeason) => {
  expect(getSeasonPeriod(seasons, 'southeast', localDate).season).toBe(expectedSeason);
});

test('names the region that the table lacks', () => {
  expect(() => getSeasonPeriod({}, 'west', '2026-03-16')).toThrow('region west');
});
