import type { Transaction } from '@/database/database';
import { storeCatches } from '@/database/repositories/catchRepository';
import { discardMediaOfCatches } from '@/database/repositories/mediaRepository';
import {
  getEntriesByRecordId,
  removeEntries,
  requeueRejectedEntries,
} from '@/database/repositories/outboxRepository';
import { storeServerPreferences } from '@/database/repositories/preferenceRepository';
import type { Version } from '@/database/versions';
import type { Catch, PullPage } from '@/types/api';
import { toTimeMs } from '@/utils/time';

import {
  CATCH_TABLE,
  CONFIDENCE_BAIT_TABLE,
  getRecordsById,
  LAKE_TABLE,
  PREFERENCE_TABLE,
  type RecordTable,
} from './recordTables';

type ServerRecords = Pick<PullPage, 'catches' | 'lakes' | 'confidenceBaits' | 'preferences'>;

interface MergeResult<Stored> {
  applied: Stored[];
  skipped: { local: Stored; remote: Stored }[];
}

/**
 * Stores each record unless an unsynced local version is at least as new. On equal `updatedAt` the
 * local version stays, and the server breaks the tie when it is pushed.
 */
async function mergeTable<Stored extends Version>(
  transaction: Transaction,
  table: RecordTable<Stored>,
  records: Stored[],
): Promise<MergeResult<Stored>> {
  const result: MergeResult<Stored> = { applied: [], skipped: [] };
  if (records.length === 0) {
    return result;
  }
  const { recordType, getId } = table;
  const entries = await getEntriesByRecordId(transaction, recordType, records.map(getId));
  const unsyncedRecords = await getRecordsById(transaction, table, [...entries.keys()]);

  for (const remote of records) {
    const local = unsyncedRecords.get(getId(remote));
    if (local && toTimeMs(local.updatedAt) >= toTimeMs(remote.updatedAt)) {
      result.skipped.push({ local, remote });
    } else {
      result.applied.push(remote);
    }
  }
  await table.storeRecords(transaction, result.applied);
  await removeEntries(transaction, recordType, result.applied.map(getId));
  return result;
}

async function mergeCatches(transaction: Transaction, catches: Catch[]): Promise<void> {
  const { applied, skipped } = await mergeTable(transaction, CATCH_TABLE, catches);
  // Weather is server-owned, so it also applies to a catch with a newer local version.
  await storeCatches(
    transaction,
    skipped.map(({ local, remote }) => ({ ...local, weather: remote.weather })),
  );
  const deletedIds = applied.filter((record) => record.deletedAt).map((record) => record.id);
  await discardMediaOfCatches(transaction, deletedIds);
}

/** Applies the server's versions, from a pulled page or from superseded changes. */
export async function mergeServerRecords(
  transaction: Transaction,
  { catches, lakes, confidenceBaits, preferences }: ServerRecords,
): Promise<void> {
  await mergeCatches(transaction, catches);
  await mergeTable(transaction, CONFIDENCE_BAIT_TABLE, confidenceBaits);
  await mergeTable(transaction, PREFERENCE_TABLE, preferences);
  await storeServerPreferences(transaction, preferences);
  await mergeTable(transaction, LAKE_TABLE, lakes);
  if (lakes.some((lake) => lake.deletedAt)) {
    await requeueRejectedEntries(transaction, 'lake_limit');
  }
}
