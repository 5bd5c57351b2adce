import { deleteCatch } from '@/stores/catchActions';

import { buildCatchInput, buildWeather } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { buildCatchFilterSql } from './catchFilterSql';

// 23:50 on April 10 in Chicago.
const NIGHT_CATCH = {
  ...buildCatchInput({ id: 'night', lakeId: 'lake', caughtAt: '2026-04-11T04:50:00Z' }),
  weather: buildWeather({ cloudCode: 8, windSpeedMs: 0, pressureTrend: 'rising' }),
};
const BARE_CATCH = buildCatchInput({
  id: 'bare',
  caughtAt: '2026-07-01T12:00:00Z',
  season: 'summer',
  species: 'Crappie',
  lureId: '',
  technique: '',
});

async function listMatchingIds({ database }, filter) {
  const { sql, parameters } = buildCatchFilterSql(filter);
  const rows = await database.getRows(
    `SELECT id FROM catches WHERE ${sql} ORDER BY id`,
    parameters,
  );
  return rows.map((row) => row.id);
}

test.each([
  [{}, ['bare', 'night']],
  [{ lakeId: 'lake' }, ['night']],
  [{ fromDate: '2026-04-10', toDate: '2026-04-10' }, ['night']],
  [{ fromDate: '2026-04-11' }, ['bare']],
  [{ season: 'summer' }, ['bare']],
  [{ isBassOnly: true }, ['night']],
  [{ lureId: '' }, ['bare']],
  [{ technique: `' OR 1 = 1 --` }, []],
  [{ localHours: [22, 23] }, ['night']],
  [{ localHours: [] }, []],
  [{ sky: 'overcast', windStrength: 'calm', pressureTrend: 'rising' }, ['night']],
  [{ lakeId: 'lake', season: 'summer' }, []],
])('filter %j matches %j', async (filter, expectedIds) => {
  const { account } = await openTestAccount({ catches: [NIGHT_CATCH, BARE_CATCH] });

  expect(await listMatchingIds(account, filter)).toEqual(expectedIds);
});

test('no filter matches a deleted catch', async () => {
  const { account } = await openTestAccount({ catches: [BARE_CATCH] });

  await deleteCatch(account, 'bare');

  expect(await listMatchingIds(account, {})).toEqual([]);
});
