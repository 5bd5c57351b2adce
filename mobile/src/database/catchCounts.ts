import type { CatchFilter } from '@/types/catchFilter';
import { DAY_MS, toTimeMs } from '@/utils/time';

import { buildCatchFilterSql } from './catchFilterSql';
import type { SqlReader } from './database';
import { joinConditions, type SqlCondition } from './sqlFragments';

export async function countCatchesWhere(
  reader: SqlReader,
  { sql, parameters }: SqlCondition,
): Promise<number> {
  const row = await reader.getFirstRow<{ catch_count: number }>(
    `SELECT count(*) AS catch_count FROM catches WHERE ${sql}`,
    parameters,
  );
  return row?.catch_count ?? 0;
}

export function countCatches(reader: SqlReader, filter: CatchFilter): Promise<number> {
  return countCatchesWhere(reader, buildCatchFilterSql(filter));
}

export async function hasCatches(reader: SqlReader, filter: CatchFilter): Promise<boolean> {
  const { sql, parameters } = buildCatchFilterSql(filter);
  const row = await reader.getFirstRow(`SELECT 1 FROM catches WHERE ${sql} LIMIT 1`, parameters);
  return row !== undefined;
}

/** Returns the number of catches by lake ID. A lake without catches has no entry. */
export async function countCatchesByLake(reader: SqlReader): Promise<Record<string, number>> {
  const rows = await reader.getRows<{ lakeId: string; catchCount: number }>(
    `SELECT lake_id AS lakeId, count(*) AS catchCount FROM catches
     WHERE deleted_at_ms IS NULL AND lake_id IS NOT NULL GROUP BY lake_id`,
  );
  return Object.fromEntries(rows.map(({ lakeId, catchCount }) => [lakeId, catchCount]));
}

/** Counts the bass caught on a lake on `localDate` (`YYYY-MM-DD`). */
export function countDailyBass(
  reader: SqlReader,
  lakeId: string,
  localDate: string,
): Promise<number> {
  const dayCondition = buildCatchFilterSql({
    lakeId,
    fromDate: localDate,
    toDate: localDate,
    isBassOnly: true,
  });
  // The caught_at_ms range contains the date in every time zone, and lets SQLite seek the index.
  const utcMidnightMs = toTimeMs(localDate);
  const rangeCondition = {
    sql: 'caught_at_ms BETWEEN ? AND ?',
    parameters: [utcMidnightMs - DAY_MS, utcMidnightMs + 2 * DAY_MS],
  };
  return countCatchesWhere(reader, joinConditions([dayCondition, rangeCondition], 'AND'));
}
