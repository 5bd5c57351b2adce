import type { ErrorCode } from '@/types/api';
import type { RecordType, SyncState } from '@/types/records';

import type { SqlReader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';

export type OutboxState = 'pending' | 'awaiting_position' | 'rejected';

/** Marks a record whose latest local version the server has not accepted. One per record. */
export interface OutboxEntry {
  recordType: RecordType;
  recordId: string;
  mutationId: string;
  state: OutboxState;
  errorCode: ErrorCode | null;
}

/**
 * Lower values are pushed first. A deleted lake frees a free user's only slot, and a lake must
 * exist before a preference activates it. `bulk` is for imports and full resyncs.
 */
export const PUSH_PRIORITY = { lakeDeletion: 0, lake: 1, normal: 2, bulk: 3 } as const;

interface EnqueueOptions {
  priority?: number;
  state?: OutboxState;
}

const ENTRY_COLUMNS = `record_type AS recordType, record_id AS recordId,
  mutation_id AS mutationId, state, error_code AS errorCode`;
const INSERT_TARGET = 'outbox (record_type, record_id, mutation_id, state, priority)';
const NEW_MUTATION_ID = 'lower(hex(randomblob(16)))';

export function getSyncState(entry: OutboxEntry | undefined): SyncState {
  if (!entry) {
    return 'synced';
  }
  return entry.state === 'rejected' ? 'error' : 'local';
}

/** Gives each record a new mutation ID, which also clears an earlier rejection. */
export async function enqueueChanges(
  transaction: Transaction,
  recordType: RecordType,
  recordIds: string[],
  { priority = PUSH_PRIORITY.normal, state = 'pending' }: EnqueueOptions = {},
): Promise<void> {
  await removeEntries(transaction, recordType, recordIds);
  await transaction.writeRows(
    'outbox',
    `INSERT INTO ${INSERT_TARGET} SELECT ?, value, ${NEW_MUTATION_ID}, ?, ? FROM json_each(?)`,
    [recordType, state, priority, JSON.stringify(recordIds)],
  );
}

/** Enqueues every record, tombstones included, that has no entry yet. */
export async function enqueueAllRecords(transaction: Transaction): Promise<void> {
  const { lakeDeletion, lake, normal, bulk } = PUSH_PRIORITY;
  await transaction.writeRows(
    'outbox',
    `INSERT OR IGNORE INTO ${INSERT_TARGET}
     SELECT record_type, id, ${NEW_MUTATION_ID}, 'pending', priority FROM (
       SELECT 'lake' AS record_type, id,
         iif(deleted_at_ms IS NULL, ${lake}, ${lakeDeletion}) AS priority FROM lakes
       UNION ALL SELECT 'preference', key, ${normal} FROM preferences
       UNION ALL SELECT 'confidenceBait', lure_id, ${normal} FROM confidence_baits
       UNION ALL SELECT 'catch', id, ${bulk} FROM catches
     )`,
  );
}

export async function getEntriesByRecordId(
  reader: SqlReader,
  recordType: RecordType,
  recordIds: string[],
): Promise<Map<string, OutboxEntry>> {
  const entries = await reader.getRows<OutboxEntry>(
    `SELECT ${ENTRY_COLUMNS} FROM outbox WHERE record_type = ? AND record_id IN ${JSON_LIST}`,
    [recordType, JSON.stringify(recordIds)],
  );
  return new Map(entries.map((entry) => [entry.recordId, entry]));
}

/** Returns entries in push order. */
export function listEntries(
  reader: SqlReader,
  state: OutboxState,
  limit: number,
  maxPriority: number = PUSH_PRIORITY.bulk,
): Promise<OutboxEntry[]> {
  return reader.getRows(
    `SELECT ${ENTRY_COLUMNS} FROM outbox WHERE state = ? AND priority <= ?
     ORDER BY priority, rowid LIMIT ?`,
    [state, maxPriority, limit],
  );
}

export async function removeEntries(
  transaction: Transaction,
  recordType: RecordType,
  recordIds: string[],
): Promise<void> {
  await transaction.writeRows(
    'outbox',
    `DELETE FROM outbox WHERE record_type = ? AND record_id IN ${JSON_LIST}`,
    [recordType, JSON.stringify(recordIds)],
  );
}

export async function markEntryRejected(
  transaction: Transaction,
  entry: OutboxEntry,
  errorCode: ErrorCode,
): Promise<void> {
  await transaction.writeRows(
    'outbox',
    `UPDATE outbox SET state = 'rejected', error_code = ? WHERE record_type = ? AND record_id = ?`,
    [errorCode, entry.recordType, entry.recordId],
  );
}

/** Requeues the entries rejected with `errorCode`, or all rejected entries without it. */
export async function requeueRejectedEntries(
  transaction: Transaction,
  errorCode?: ErrorCode,
): Promise<void> {
  await transaction.writeRows(
    'outbox',
    `UPDATE outbox SET state = 'pending', error_code = NULL
     WHERE state = 'rejected' AND error_code = coalesce(?, error_code)`,
    [errorCode ?? null],
  );
}
