import type { SqlReader, Transaction } from '@/database/database';
import { listStoredCatches, storeCatches } from '@/database/repositories/catchRepository';
import {
  listStoredConfidenceBaits,
  storeConfidenceBaits,
} from '@/database/repositories/confidenceBaitRepository';
import { listStoredLakes, storeLakes } from '@/database/repositories/lakeRepository';
import {
  listStoredPreferences,
  storePreferences,
} from '@/database/repositories/preferenceRepository';
import type { ConfidenceBait, Preference } from '@/types/api';
import type { RecordType, StoredCatch, StoredLake } from '@/types/records';

/** Uniform access to a table whose records are pushed and pulled. */
export interface RecordTable<Stored> {
  recordType: RecordType;
  getId: (record: Stored) => string;
  listRecords: (reader: SqlReader, ids: string[]) => Promise<Stored[]>;
  storeRecords: (transaction: Transaction, records: Stored[]) => Promise<void>;
}

export const CATCH_TABLE: RecordTable<StoredCatch> = {
  recordType: 'catch',
  getId: (record) => record.id,
  listRecords: listStoredCatches,
  storeRecords: storeCatches,
};

export const LAKE_TABLE: RecordTable<StoredLake> = {
  recordType: 'lake',
  getId: (lake) => lake.id,
  listRecords: listStoredLakes,
  storeRecords: storeLakes,
};

export const CONFIDENCE_BAIT_TABLE: RecordTable<ConfidenceBait> = {
  recordType: 'confidenceBait',
  getId: (bait) => bait.lureId,
  listRecords: listStoredConfidenceBaits,
  storeRecords: storeConfidenceBaits,
};

export const PREFERENCE_TABLE: RecordTable<Preference> = {
  recordType: 'preference',
  getId: (preference) => preference.key,
  listRecords: listStoredPreferences,
  storeRecords: storePreferences,
};

export async function getRecordsById<Stored>(
  reader: SqlReader,
  table: RecordTable<Stored>,
  ids: string[],
): Promise<Map<string, Stored>> {
  const records = ids.length > 0 ? await table.listRecords(reader, ids) : [];
  return new Map(records.map((record) => [table.getId(record), record]));
}
