import type { StoredCatch } from '@/types/records';

import { type CatchRow, toStoredCatch } from './catchRows';
import type { SqlReader } from './database';

/** Lists every undeleted catch, oldest first, for an export or a duplicate check. */
export async function listCatchHistory(reader: SqlReader): Promise<StoredCatch[]> {
  const rows = await reader.getRows<CatchRow>(
    'SELECT * FROM catches WHERE deleted_at_ms IS NULL ORDER BY caught_at_ms, id',
  );
  return rows.map(toStoredCatch);
}
