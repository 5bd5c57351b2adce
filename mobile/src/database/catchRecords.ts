import type { SqlValue } from '@/device/database';
import type { CatchRecord, SyncState } from '@/types/records';
import { groupItems } from '@/utils/groups';

import { type CatchRow, toStoredCatch } from './catchRows';
import type { SqlReader, TableName } from './database';
import { listAttachedMedia } from './repositories/mediaRepository';
import { getEntriesByRecordId, getSyncState } from './repositories/outboxRepository';
import { JSON_LIST } from './sqlFragments';

/** The tables from which a CatchRecord is read. */
export const CATCH_RECORD_TABLES: TableName[] = ['catches', 'media', 'outbox'];

function combineSyncStates(states: SyncState[]): SyncState {
  if (states.includes('error')) {
    return 'error';
  }
  return states.includes('local') ? 'local' : 'synced';
}

/** Runs `SELECT * FROM catches ${clauses}` and adds each catch's media and sync state. */
export async function listCatchRecords(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<CatchRecord[]> {
  const rows = await reader.getRows<CatchRow>(`SELECT * FROM catches ${clauses}`, parameters);
  const ids = rows.map((row) => row.id);
  const entries = await getEntriesByRecordId(reader, 'catch', ids);
  const mediaByCatchId = groupItems(await listAttachedMedia(reader, ids), (item) => item.catchId);

  return rows.map((row) => {
    const entry = entries.get(row.id);
    const media = mediaByCatchId.get(row.id) ?? [];
    return {
      ...toStoredCatch(row),
      media,
      syncState: combineSyncStates([getSyncState(entry), ...media.map((item) => item.syncState)]),
      syncErrorCode: entry?.errorCode ?? undefined,
    };
  });
}

/** Returns undefined for a missing or deleted catch. */
export async function getCatchRecord(
  reader: SqlReader,
  id: string,
): Promise<CatchRecord | undefined> {
  const [record] = await listCatchRecords(reader, 'WHERE id = ? AND deleted_at_ms IS NULL', [id]);
  return record;
}

export function listCatchesAwaitingPosition(reader: SqlReader): Promise<CatchRecord[]> {
  return listCatchRecords(
    reader,
    `WHERE id IN (SELECT record_id FROM outbox WHERE state = 'awaiting_position')
     ORDER BY caught_at_ms`,
  );
}

/** Returns the state of each of `catchIds` that is not synced, by catch ID. */
export async function getUnsyncedCatchStates(
  reader: SqlReader,
  catchIds: string[],
): Promise<Record<string, 'local' | 'error'>> {
  const idsJson = JSON.stringify(catchIds);
  const rows = await reader.getRows<{ id: string; is_failed: number }>(
    `SELECT id, max(is_failed) AS is_failed FROM (
       SELECT record_id AS id, state = 'rejected' AS is_failed
       FROM outbox WHERE record_type = 'catch' AND record_id IN ${JSON_LIST}
       UNION ALL
       SELECT catch_id, state = 'failed'
       FROM media WHERE state IN ('pending', 'failed') AND catch_id IN ${JSON_LIST}
     ) GROUP BY id`,
    [idsJson, idsJson],
  );
  return Object.fromEntries(rows.map((row) => [row.id, row.is_failed ? 'error' : 'local']));
}
