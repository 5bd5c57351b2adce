import type { SqlValue } from '@/device/database';
import { splitIntoBatches } from '@/utils/batches';

import type { TableName, Transaction } from './database';

/** Keeps the widest table below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 250;

/**
 * Inserts or updates rows that all have the same columns. Other columns keep their values, and an
 * identical row does not count as changed, so the echo of a pushed record refreshes no screen.
 */
export async function upsertRows<Column extends string>(
  transaction: Transaction,
  table: TableName,
  rows: Record<Column, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as Column[];
  const columnList = columns.join(', ');
  const excludedList = columns.map((column) => `excluded.${column}`).join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;

  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    await transaction.writeRows(
      table,
      `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => rowPlaceholders).join(',')}
       ON CONFLICT DO UPDATE SET (${columnList}) = (${excludedList})
       WHERE (${columnList}) IS NOT (${excludedList})`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
