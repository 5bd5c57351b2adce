import type { MediaAttachment, MediaRecord, SyncErrorCode } from '@/types/records';

import type { SqlReader, Transaction } from './database';
import { JSON_LIST } from './sqlFragments';

export interface QueuedUpload extends Omit<MediaAttachment, 'sizeBytes'> {
  catchId: string;
}

/**
 * An upload needs its catch on the server, and the catch's removals done so that they do not count
 * against the media limit. A deleted catch has an outbox entry until its media is discarded.
 */
const IS_UPLOADABLE = `
  media.state = 'pending'
  AND NOT EXISTS (
    SELECT 1 FROM outbox WHERE record_type = 'catch' AND record_id = media.catch_id
  )
  AND NOT EXISTS (
    SELECT 1 FROM media AS sibling
    WHERE sibling.catch_id = media.catch_id AND sibling.state = 'removing'
  )`;

/** Prefers items with fewer failed attempts, so that one bad item does not block the rest. */
export function getNextUpload(
  reader: SqlReader,
  kind: MediaRecord['kind'],
): Promise<QueuedUpload | undefined> {
  return reader.getFirstRow(
    `SELECT id, catch_id AS catchId, media_type AS mediaType, kind, relative_path AS relativePath
     FROM media WHERE kind = ? AND ${IS_UPLOADABLE} ORDER BY attempt_count, rowid LIMIT 1`,
    [kind],
  );
}

export async function isUploadable(reader: SqlReader, id: string): Promise<boolean> {
  const row = await reader.getFirstRow(`SELECT 1 FROM media WHERE id = ? AND ${IS_UPLOADABLE}`, [
    id,
  ]);
  return row !== undefined;
}

export async function markUploaded(
  transaction: Transaction,
  id: string,
  key: string,
): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'uploaded', key = ? WHERE id = ? AND state = 'pending'`,
    [key, id],
  );
}

export async function markUploadRefused(
  transaction: Transaction,
  id: string,
  errorCode: SyncErrorCode,
): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'failed', error_code = ? WHERE id = ? AND state = 'pending'`,
    [errorCode, id],
  );
}

export async function incrementAttemptCount(transaction: Transaction, id: string): Promise<void> {
  await transaction.writeRows(
    'media',
    'UPDATE media SET attempt_count = attempt_count + 1 WHERE id = ?',
    [id],
  );
}

/** Requeues the uploads refused with `errorCode`, or all refused uploads without it. */
export async function requeueRefusedUploads(
  transaction: Transaction,
  errorCode?: SyncErrorCode,
): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'pending', error_code = NULL
     WHERE state = 'failed' AND error_code = coalesce(?, error_code)`,
    [errorCode ?? null],
  );
}

/** Requeues every file that this device holds. The server skips the ones that it still has. */
export async function requeueFinishedUploads(transaction: Transaction): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'pending'
     WHERE state IN ('uploaded', 'synced') AND relative_path IS NOT NULL`,
  );
}

/** Undoes `requeueFinishedUploads` for the photos of these catches. Only such a row has a key. */
export async function cancelPhotoReuploads(
  transaction: Transaction,
  catchIds: string[],
): Promise<void> {
  await transaction.writeRows(
    'media',
    `UPDATE media SET state = 'synced'
     WHERE catch_id IN ${JSON_LIST} AND media_type = 'photo' AND state = 'pending'
       AND key IS NOT NULL`,
    [JSON.stringify(catchIds)],
  );
}
