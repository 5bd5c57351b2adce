import type { KeyValueStorage } from '@/device/storage';

import type { Database, SqlReader, Transaction } from '../database';
import { upsertRows } from '../upsertRows';

const LAST_SYNC_KEY = 'lastSyncedAtMs';

export async function getMetadata(reader: SqlReader, key: string): Promise<string | undefined> {
  const row = await reader.getFirstRow<{ value: string }>(
    'SELECT value FROM metadata WHERE key = ?',
    [key],
  );
  return row?.value;
}

export function setMetadata(transaction: Transaction, key: string, value: string): Promise<void> {
  return upsertRows(transaction, 'metadata', [{ key, value }]);
}

export async function removeMetadata(transaction: Transaction, key: string): Promise<void> {
  await transaction.writeRows('metadata', 'DELETE FROM metadata WHERE key = ?', [key]);
}

/** Returns undefined until a sync has stored every record and the catalog. */
export async function getLastSyncedAtMs(reader: SqlReader): Promise<number | undefined> {
  const value = await getMetadata(reader, LAST_SYNC_KEY);
  return value === undefined ? undefined : Number(value);
}

export function setLastSyncedAtMs(transaction: Transaction, timeMs: number): Promise<void> {
  return setMetadata(transaction, LAST_SYNC_KEY, String(timeMs));
}

export function createMetadataStorage(database: Database): KeyValueStorage {
  return {
    getItem: async (key) => (await getMetadata(database, key)) ?? null,
    setItem: (key, value) =>
      database.runTransaction((transaction) => setMetadata(transaction, key, value)),
    removeItem: (key) => database.runTransaction((transaction) => removeMetadata(transaction, key)),
  };
}
