import type { SqlReader } from './database';

/** Lists the non-empty values of `column` among the angler's catches, most frequent first. */
export async function listUsedValues(
  reader: SqlReader,
  column: 'lure_id' | 'technique',
): Promise<string[]> {
  const rows = await reader.getRows<{ value: string }>(
    `SELECT ${column} AS value FROM catches WHERE deleted_at_ms IS NULL AND ${column} != ''
     GROUP BY value ORDER BY count(*) DESC, value`,
  );
  return rows.map((row) => row.value);
}
