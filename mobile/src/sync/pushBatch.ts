import type { SqlReader } from '@/database/database';
import { listEntries, type OutboxEntry } from '@/database/repositories/outboxRepository';
import type { Catch, Change } from '@/types/api';
import type { StoredCatch } from '@/types/records';

import {
  CATCH_TABLE,
  CONFIDENCE_BAIT_TABLE,
  getRecordsById,
  LAKE_TABLE,
  PREFERENCE_TABLE,
  type RecordTable,
} from './recordTables';

export interface OutgoingChange {
  entry: OutboxEntry;
  change: Change;
}

export const MAX_PUSH_CHANGE_COUNT = 500;

function toWireCatch(record: StoredCatch): Catch {
  const { lat, lng, weather, positionRequestedAtMs, ...fields } = record;
  if (lat === undefined || lng === undefined) {
    throw new Error(`catch ${record.id} is pending without lat and lng`);
  }
  return { ...fields, lat, lng };
}

/** Reads the next pending changes. Run it in a transaction, so each record matches its entry. */
export async function readPushBatch(
  reader: SqlReader,
  maxPriority: number,
): Promise<OutgoingChange[]> {
  const entries = await listEntries(reader, 'pending', MAX_PUSH_CHANGE_COUNT, maxPriority);

  function readRecords<Stored>(table: RecordTable<Stored>): Promise<Map<string, Stored>> {
    const ids = entries
      .filter((entry) => entry.recordType === table.recordType)
      .map((entry) => entry.recordId);
    return getRecordsById(reader, table, ids);
  }
  const catches = await readRecords(CATCH_TABLE);
  const recordsByType = {
    catch: new Map([...catches].map(([id, record]) => [id, toWireCatch(record)])),
    lake: await readRecords(LAKE_TABLE),
    confidenceBait: await readRecords(CONFIDENCE_BAIT_TABLE),
    preference: await readRecords(PREFERENCE_TABLE),
  };

  return entries.map((entry) => {
    const { mutationId, recordType, recordId } = entry;
    return { entry, change: { mutationId, [recordType]: recordsByType[recordType].get(recordId) } };
  });
}
