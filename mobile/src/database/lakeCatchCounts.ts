import type { SqlReader } from './database';

/** Returns the number of catches by lake ID. A lake without catches has no entry. */
export async function countCatchesByLake(reader: SqlReader): Promise<Record<string, number>> {
  const rows = await reader.getRows<{ lakeId: string; catchCount: number }>(
    `SELECT lake_id AS lakeId, count(*) AS catchCount FROM catches
     WHERE deleted_at_ms IS NULL AND lake_id IS NOT NULL GROUP BY lake_id`,
  );
  return Object.fromEntries(rows.map(({ lakeId, catchCount }) => [lakeId, catchCount]));
}
