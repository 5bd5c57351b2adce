import type { ConfidenceBait } from '@/types/api';

import type { SqlReader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';
import { upsertRows } from '../upsertRows';
import { toVersion, toVersionColumns, type VersionColumns } from '../versions';

interface ConfidenceBaitRow extends VersionColumns {
  lure_id: string;
  color: string | null;
}

function toConfidenceBait(row: ConfidenceBaitRow): ConfidenceBait {
  return { lureId: row.lure_id, color: row.color ?? undefined, ...toVersion(row) };
}

export async function listConfidenceBaits(reader: SqlReader): Promise<ConfidenceBait[]> {
  const rows = await reader.getRows<ConfidenceBaitRow>(
    'SELECT * FROM confidence_baits WHERE deleted_at_ms IS NULL ORDER BY lure_id',
  );
  return rows.map(toConfidenceBait);
}

/** Includes tombstones. */
export async function listStoredConfidenceBaits(
  reader: SqlReader,
  lureIds: string[],
): Promise<ConfidenceBait[]> {
  const rows = await reader.getRows<ConfidenceBaitRow>(
    `SELECT * FROM confidence_baits WHERE lure_id IN ${JSON_LIST}`,
    [JSON.stringify(lureIds)],
  );
  return rows.map(toConfidenceBait);
}

export function storeConfidenceBaits(
  transaction: Transaction,
  baits: ConfidenceBait[],
): Promise<void> {
  const rows = baits.map((bait) => ({
    lure_id: bait.lureId,
    color: bait.color ?? null,
    ...toVersionColumns(bait),
  }));
  return upsertRows(transaction, 'confidence_baits', rows);
}
