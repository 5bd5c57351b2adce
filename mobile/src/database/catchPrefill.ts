import type { CatchInput } from '@/types/records';

import type { SqlReader, Transaction } from './database';
import { getMetadata, setMetadata } from './repositories/metadataRepository';
import { getPreferences, setPreference } from './repositories/preferenceRepository';

export type CatchPrefill = Pick<CatchInput, 'lureId' | 'color' | 'technique'>;

const PREFILL_KEY = 'catchPrefill';

/** The lure is synced as `lastLureId`. Its color and technique stay on this device. */
export async function storeCatchPrefill(
  transaction: Transaction,
  { lureId, color, technique }: CatchPrefill,
  nowMs: number,
): Promise<void> {
  await setPreference(transaction, 'lastLureId', lureId, nowMs);
  await setMetadata(transaction, PREFILL_KEY, JSON.stringify({ lureId, color, technique }));
}

/** If another device set `lastLureId`, that lure's latest logged catch supplies the other fields. */
export async function getCatchPrefill(reader: SqlReader): Promise<CatchPrefill> {
  const { lastLureId } = await getPreferences(reader);
  const storedJson = await getMetadata(reader, PREFILL_KEY);
  const stored = storedJson === undefined ? undefined : (JSON.parse(storedJson) as CatchPrefill);
  if (stored?.lureId === lastLureId) {
    return stored;
  }
  const latest = await reader.getFirstRow<Omit<CatchPrefill, 'lureId'>>(
    `SELECT color, technique FROM catches
     WHERE lure_id = ? AND deleted_at_ms IS NULL
       AND coalesce(position_source, '') NOT IN ('imported', 'lake_center')
     ORDER BY caught_at_ms DESC LIMIT 1`,
    [lastLureId],
  );
  return { lureId: lastLureId, color: '', technique: '', ...latest };
}
