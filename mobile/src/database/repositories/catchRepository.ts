import type { StoredCatch } from '@/types/records';

import { type CatchRow, toCatchColumns, toStoredCatch } from '../catchRows';
import type { SqlReader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';
import { upsertRows } from '../upsertRows';

/** Includes tombstones. */
export async function listStoredCatches(reader: SqlReader, ids: string[]): Promise<StoredCatch[]> {
  const rows = await reader.getRows<CatchRow>(`SELECT * FROM catches WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  return rows.map(toStoredCatch);
}

export function storeCatches(transaction: Transaction, records: StoredCatch[]): Promise<void> {
  return upsertRows(transaction, 'catches', records.map(toCatchColumns));
}

/** Removes rows without leaving tombstones. Only for catches that the server never had. */
export async function eraseCatches(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.writeRows('catches', `DELETE FROM catches WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}
