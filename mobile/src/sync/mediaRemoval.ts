import {
  discardMedia,
  eraseDiscardedMedia,
  listMediaInState,
} from '@/database/repositories/mediaRepository';
import { deleteMedia } from '@/services/mediaApi';

import type { SyncContext } from './syncContext';

export async function pushMediaRemovals(
  { api, database }: SyncContext,
  signal?: AbortSignal,
): Promise<void> {
  for (const { id } of await listMediaInState(database, 'removing')) {
    await deleteMedia(api, id, signal);
    await database.runTransaction((transaction) => discardMedia(transaction, [id]));
  }
}

/** Deletes each file before its row, so that an interruption leaves no untracked file. */
export async function deleteDiscardedFiles({ database, device }: SyncContext): Promise<void> {
  for (const { id, relativePath } of await listMediaInState(database, 'discarded')) {
    if (relativePath) {
      await device.files.deleteFile(relativePath);
    }
    await database.runTransaction((transaction) => eraseDiscardedMedia(transaction, [id]), {
      isNotificationDeferred: true,
    });
  }
}
