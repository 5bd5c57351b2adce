import type { LakeInput, LakeRecord, StoredLake } from '@/types/records';
import { toIsoString, toTimeMs } from '@/utils/time';

import type { SqlReader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';
import { upsertRows } from '../upsertRows';
import { toVersion, toVersionColumns, type VersionColumns } from '../versions';
import { getEntriesByRecordId, getSyncState } from './outboxRepository';
import { getPreferences } from './preferenceRepository';

interface LakeRow extends VersionColumns {
  id: string;
  lake_json: string;
  created_at_ms: number;
}

function toStoredLake(row: LakeRow): StoredLake {
  return {
    ...(JSON.parse(row.lake_json) as LakeInput),
    createdAt: toIsoString(row.created_at_ms),
    ...toVersion(row),
  };
}

function toLakeRow(lake: StoredLake): LakeRow {
  // Listed by name, because callers pass wider objects with derived and server-owned fields.
  const fields: LakeInput = {
    id: lake.id,
    name: lake.name,
    centerLat: lake.centerLat,
    centerLng: lake.centerLng,
    region: lake.region,
    timeZone: lake.timeZone,
    clarity: lake.clarity,
    depthType: lake.depthType,
    structureTags: lake.structureTags,
    notes: lake.notes,
    customSpots: lake.customSpots,
  };
  return {
    id: lake.id,
    lake_json: JSON.stringify(fields),
    created_at_ms: toTimeMs(lake.createdAt),
    ...toVersionColumns(lake),
  };
}

/** Includes tombstones. */
export async function listStoredLakes(reader: SqlReader, ids: string[]): Promise<StoredLake[]> {
  const rows = await reader.getRows<LakeRow>(`SELECT * FROM lakes WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  return rows.map(toStoredLake);
}

export function storeLakes(transaction: Transaction, lakes: StoredLake[]): Promise<void> {
  return upsertRows(transaction, 'lakes', lakes.map(toLakeRow));
}

/**
 * Returns the undeleted lakes, oldest first. If the `activeLakeId` preference names none of them,
 * the oldest lake that the server has not refused is active.
 */
export async function listLakeRecords(reader: SqlReader): Promise<LakeRecord[]> {
  const rows = await reader.getRows<LakeRow>(
    'SELECT * FROM lakes WHERE deleted_at_ms IS NULL ORDER BY created_at_ms, id',
  );
  const ids = rows.map((row) => row.id);
  const entries = await getEntriesByRecordId(reader, 'lake', ids);
  const preferences = await getPreferences(reader);
  const activeLakeId =
    ids.find((id) => id === preferences.activeLakeId) ??
    ids.find((id) => entries.get(id)?.state !== 'rejected') ??
    ids[0];

  return rows.map((row) => ({
    ...toStoredLake(row),
    isActive: row.id === activeLakeId,
    syncState: getSyncState(entries.get(row.id)),
    syncErrorCode: entries.get(row.id)?.errorCode ?? undefined,
  }));
}
