import { DAY_MS, toTimeMs } from '@/utils/time';

import { buildCatchFilterSql } from './catchFilterSql';
import type { SqlReader } from './database';

/** Counts the bass caught on a lake on `localDate` (`YYYY-MM-DD`). */
export async function countDailyBass(
  reader: SqlReader,
  lakeId: string,
  localDate: string,
): Promise<number> {
  const { sql, parameters } = buildCatchFilterSql({
    lakeId,
    fromDate: localDate,
    toDate: localDate,
    isBassOnly: true,
  });
  // The caught_at_ms range contains the date in every time zone, and lets SQLite seek the index.
  const utcMidnightMs = toTimeMs(localDate);
  const row = await reader.getFirstRow<{ count: number }>(
    `SELECT count(*) AS count FROM catches
     WHERE ${sql} AND caught_at_ms BETWEEN ? AND ?`,
    [...parameters, utcMidnightMs - DAY_MS, utcMidnightMs + 2 * DAY_MS],
  );
  return row?.count ?? 0;
}
