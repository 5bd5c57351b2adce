import {
  getNextUpload,
  incrementAttemptCount,
  isUploadable,
  markUploaded,
  markUploadRefused,
  type QueuedUpload,
} from '@/database/uploadQueue';
import { ApiError } from '@/services/errors';
import { completeUpload, createUpload, putUploadPart } from '@/services/mediaApi';
import type { ErrorCode } from '@/types/api';
import type { MediaRecord, SyncErrorCode } from '@/types/records';

import type { SyncContext } from './syncContext';

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the stored fraction of an item, then undefined when its attempt ends. */
  onProgress: (mediaId: string, fraction: number | undefined) => void;
  /** Awaited before each part, so that more urgent requests get the bandwidth. */
  waitForBandwidth: () => Promise<unknown>;
}

type UploadOutcome =
  | { status: 'uploaded'; key: string }
  | { status: 'refused'; errorCode: SyncErrorCode }
  | { status: 'interrupted' };

/** Errors that sending the same file again cannot fix. */
const REFUSAL_CODES: ErrorCode[] = [
  'body_too_large',
  'invalid_request',
  'media_limit',
  'media_too_large',
  'pro_required',
  'storage_quota',
  'unsupported_media',
];

/**
 * Sends the parts that the server lacks. Photos take this route too: Expo's fetch buffers request
 * bodies and rejects `{uri}` form parts, so each body is a byte array of at most one part.
 */
async function sendFile(
  { api, database, device }: SyncContext,
  { id, catchId, mediaType, relativePath }: QueuedUpload,
  { signal, onProgress, waitForBandwidth }: UploadOptions,
): Promise<UploadOutcome> {
  const sizeBytes = await device.files.getSizeBytes(relativePath);
  if (!sizeBytes) {
    return { status: 'refused', errorCode: sizeBytes === 0 ? 'empty_file' : 'missing_file' };
  }
  const upload = await createUpload(api, { id, catchId, mediaType, sizeBytes }, signal);
  if (upload.key) {
    return { status: 'uploaded', key: upload.key };
  }

  for (let partNumber = 1; partNumber <= upload.partCount; partNumber += 1) {
    if (upload.receivedPartNumbers.includes(partNumber)) {
      continue;
    }
    const offset = (partNumber - 1) * upload.partSizeBytes;
    onProgress(id, offset / sizeBytes);
    await waitForBandwidth();
    if (!(await isUploadable(database, id))) {
      return { status: 'interrupted' };
    }
    const length = Math.min(upload.partSizeBytes, sizeBytes - offset);
    const bytes = await device.files.readBytes(relativePath, offset, length);
    await putUploadPart(api, { id, partNumber, bytes }, signal);
  }
  onProgress(id, 1);
  return { status: 'uploaded', key: await completeUpload(api, id, signal) };
}

async function attemptUpload(
  context: SyncContext,
  item: QueuedUpload,
  options: UploadOptions,
): Promise<UploadOutcome> {
  try {
    return await sendFile(context, item, options);
  } catch (error) {
    if (error instanceof ApiError && REFUSAL_CODES.includes(error.code)) {
      return { status: 'refused', errorCode: error.code };
    }
    if (!options.signal.aborted) {
      await context.database.runTransaction((transaction) =>
        incrementAttemptCount(transaction, item.id),
      );
    }
    throw error;
  } finally {
    options.onProgress(item.id, undefined);
  }
}

/** Uploads every queued item of one kind. Throws on the first failure that a retry may fix. */
export async function uploadQueuedMedia(
  context: SyncContext,
  kind: MediaRecord['kind'],
  options: UploadOptions,
): Promise<void> {
  const { database } = context;
  for (;;) {
    const item = await getNextUpload(database, kind);
    if (!item) {
      return;
    }
    const outcome = await attemptUpload(context, item, options);
    await database.runTransaction(async (transaction) => {
      if (outcome.status === 'uploaded') {
        await markUploaded(transaction, item.id, outcome.key);
      } else if (outcome.status === 'refused') {
        await markUploadRefused(transaction, item.id, outcome.errorCode);
      }
    });
  }
}
