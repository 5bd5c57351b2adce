import type { SqlValue } from '@/device/database';
import type { MediaType } from '@/types/api';
import type { MediaAttachment, MediaRecord, SyncErrorCode, SyncState } from '@/types/records';

import type { SqlReader, Transaction } from '../database';
import { JSON_LIST } from '../sqlFragments';
import { upsertRows } from '../upsertRows';

/**
 * - `pending`: waits for upload.
 * - `failed`: refused; the file is kept.
 * - `uploaded`: stored by the server, but not yet seen in a pulled catch.
 * - `synced`: seen in a pulled catch, so a later version that lacks it proves a removal.
 * - `removing`: removed here; waits for removal on the server.
 * - `discarded`: gone from the server; waits for deletion of the local file.
 */
type MediaState = 'pending' | 'failed' | 'uploaded' | 'synced' | 'removing' | 'discarded';

export type ServerMedia = Required<
  Pick<MediaRecord, 'id' | 'catchId' | 'mediaType' | 'kind' | 'key'>
>;

interface MediaRow {
  id: string;
  catch_id: string;
  media_type: MediaType;
  kind: MediaRecord['kind'];
  state: MediaState;
  key: string | null;
  relative_path: string | null;
  size_bytes: number | null;
  error_code: SyncErrorCode | null;
}

export const IS_ATTACHED = `state NOT IN ('removing', 'discarded')`;
const UNSYNCED_STATES: Partial<Record<MediaState, SyncState>> = {
  pending: 'local',
  failed: 'error',
};

function toMediaRecord(row: MediaRow): MediaRecord {
  return {
    id: row.id,
    catchId: row.catch_id,
    mediaType: row.media_type,
    kind: row.kind,
    key: row.key ?? undefined,
    relativePath: row.relative_path ?? undefined,
    sizeBytes: row.size_bytes ?? undefined,
    syncState: UNSYNCED_STATES[row.state] ?? 'synced',
    syncErrorCode: row.error_code ?? undefined,
  };
}

async function listMediaRecords(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<MediaRecord[]> {
  const rows = await reader.getRows<MediaRow>(`SELECT * FROM media ${clauses}`, parameters);
  return rows.map(toMediaRecord);
}

/** Returns photos first, then action-camera items in the order of attachment. */
export function listAttachedMedia(reader: SqlReader, catchIds: string[]): Promise<MediaRecord[]> {
  return listMediaRecords(
    reader,
    `WHERE catch_id IN ${JSON_LIST} AND ${IS_ATTACHED} ORDER BY media_type <> 'photo', rowid`,
    [JSON.stringify(catchIds)],
  );
}

/** A negative `limit` returns every row. */
export function listMediaInState(
  reader: SqlReader,
  state: MediaState,
  limit = -1,
): Promise<MediaRecord[]> {
  return listMediaRecords(reader, 'WHERE state = ? ORDER BY rowid LIMIT ?', [state, limit]);
}

export function insertAttachments(
  transaction: Transaction,
  catchId: string,
  attachments: MediaAttachment[],
): Promise<void> {
  const rows = attachments.map((attachment) => ({
    id: attachment.id,
    catch_id: catchId,
    media_type: attachment.mediaType,
    kind: attachment.kind,
    state: 'pending',
    relative_path: attachment.relativePath,
    size_bytes: attachment.sizeBytes,
  }));
  return upsertRows(transaction, 'media', rows);
}

/** A pending item is removed on the server too, because its upload may be in flight. */
export async function markMediaForRemoval(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'removing' WHERE id IN ${JSON_LIST} AND ${IS_ATTACHED}`,
    [JSON.stringify(ids)],
  );
}

export async function discardMedia(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'discarded' WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
}

/** Discards those of `ids` that no pulled catch has listed. */
export async function discardUnseenUploads(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'discarded' WHERE id IN ${JSON_LIST} AND state = 'uploaded'`,
    [JSON.stringify(ids)],
  );
}

export async function discardMediaOfCatches(
  transaction: Transaction,
  catchIds: string[],
): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'discarded' WHERE catch_id IN ${JSON_LIST}`,
    [JSON.stringify(catchIds)],
  );
}

export async function eraseDiscardedMedia(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.writeRows(
    'media',
    `DELETE FROM media WHERE id IN ${JSON_LIST} AND state = 'discarded'`,
    [JSON.stringify(ids)],
  );
}

export async function getMediaStatesById(
  reader: SqlReader,
  catchIds: string[],
): Promise<Map<string, MediaState>> {
  const rows = await reader.getRows<Pick<MediaRow, 'id' | 'state'>>(
    `SELECT id, state FROM media WHERE catch_id IN ${JSON_LIST}`,
    [JSON.stringify(catchIds)],
  );
  return new Map(rows.map((row) => [row.id, row.state]));
}

/** Marks items as held by the server. An existing row keeps its local file. */
export function storeServerMedia(transaction: Transaction, items: ServerMedia[]): Promise<void> {
  const rows = items.map((item) => ({
    id: item.id,
    catch_id: item.catchId,
    media_type: item.mediaType,
    kind: item.kind,
    state: 'synced',
    key: item.key,
    error_code: null,
  }));
  return upsertRows(transaction, 'media', rows);
}
