import type { Preference, PreferenceKey } from '@/types/api';
import type { Preferences } from '@/types/records';
import { toIsoString, toTimeMs } from '@/utils/time';

import type { SqlReader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';
import { upsertRows } from '../upsertRows';
import { getNextUpdatedAt } from '../versions';
import { enqueueChanges } from './outboxRepository';

interface PreferenceRow {
  key: PreferenceKey;
  value: string;
  updated_at_ms: number;
}

const DEFAULT_PREFERENCES: Preferences = { units: 'imperial', activeLakeId: '', lastLureId: '' };

export async function getPreferences(reader: SqlReader): Promise<Preferences> {
  const rows = await reader.getRows<PreferenceRow>('SELECT * FROM preferences');
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(rows.map((row) => [row.key, row.value])) };
}

export async function listStoredPreferences(
  reader: SqlReader,
  keys: string[],
): Promise<Preference[]> {
  const rows = await reader.getRows<PreferenceRow>(
    `SELECT * FROM preferences WHERE key IN ${JSON_LIST}`,
    [JSON.stringify(keys)],
  );
  return rows.map(({ key, value, updated_at_ms }) => ({
    key,
    value,
    updatedAt: toIsoString(updated_at_ms),
  }));
}

export function storePreferences(transaction: Transaction, records: Preference[]): Promise<void> {
  const rows = records.map(({ key, value, updatedAt }) => ({
    key,
    value,
    updated_at_ms: toTimeMs(updatedAt),
  }));
  return upsertRows(transaction, 'preferences', rows);
}

/** Stores a local change and enqueues it. */
export async function setPreference<Key extends PreferenceKey>(
  transaction: Transaction,
  key: Key,
  value: Preferences[Key],
  nowMs: number,
): Promise<void> {
  const [previous] = await listStoredPreferences(transaction, [key]);
  const updatedAt = getNextUpdatedAt(previous, nowMs);
  await storePreferences(transaction, [{ key, value, updatedAt }]);
  await enqueueChanges(transaction, 'preference', [key]);
}

/** Records the server's version of stored preferences, for `revertPreference`. */
export async function storeServerPreferences(
  transaction: Transaction,
  records: Preference[],
): Promise<void> {
  for (const { key, value, updatedAt } of records) {
    await transaction.writeRows(
      'preferences',
      'UPDATE preferences SET server_value = ?, server_updated_at_ms = ? WHERE key = ?',
      [value, toTimeMs(updatedAt), key],
    );
  }
}

/** Returns a preference to the server's version, or to its default if the server has none. */
export async function revertPreference(transaction: Transaction, key: string): Promise<void> {
  await transaction.writeRows(
    'preferences',
    'DELETE FROM preferences WHERE key = ? AND server_value IS NULL',
    [key],
  );
  await transaction.writeRows(
    'preferences',
    'UPDATE preferences SET value = server_value, updated_at_ms = server_updated_at_ms WHERE key = ?',
    [key],
  );
}
