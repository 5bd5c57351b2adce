import type { Transaction } from '@/database/database';
import { discardUnseenUploads, listMediaInState } from '@/database/repositories/mediaRepository';
import {
  getMetadata,
  removeMetadata,
  setMetadata,
} from '@/database/repositories/metadataRepository';
import { enqueueAllRecords } from '@/database/repositories/outboxRepository';
import { storePlans } from '@/database/repositories/planRepository';
import { storeUser } from '@/database/repositories/userRepository';
import { requeueFinishedUploads } from '@/database/uploadQueue';
import { hasErrorCode } from '@/services/errors';
import { fetchPullPage } from '@/services/syncApi';
import type { PullPage } from '@/types/api';

import { mergeServerMedia } from './mergeServerMedia';
import { mergeServerRecords } from './mergeServerRecords';
import type { SyncContext } from './syncContext';

const CURSOR_KEY = 'syncCursor';

/** Makes the device push every record and file that it holds, and then pull everything. */
export async function prepareFullResync(transaction: Transaction): Promise<void> {
  await removeMetadata(transaction, CURSOR_KEY);
  await enqueueAllRecords(transaction);
  await requeueFinishedUploads(transaction);
}

/** `uploadedIds` are the uploads that had finished before `page` was requested. */
async function storePage(
  transaction: Transaction,
  page: PullPage,
  uploadedIds: string[],
): Promise<void> {
  await mergeServerRecords(transaction, page);
  await mergeServerMedia(transaction, page.catches);
  if (!page.hasMore) {
    // The pull has now listed each of these uploads, unless another device removed it first.
    await discardUnseenUploads(transaction, uploadedIds);
  }
  await storePlans(transaction, page.plans);
  await storeUser(transaction, page.user);
  await setMetadata(transaction, CURSOR_KEY, page.cursor);
}

/** Stores one page together with its cursor. Returns undefined if the sync epoch has changed. */
export async function pullNextPage(
  { api, database }: SyncContext,
  signal?: AbortSignal,
): Promise<PullPage | undefined> {
  const cursor = await getMetadata(database, CURSOR_KEY);
  const uploadedIds = (await listMediaInState(database, 'uploaded')).map((media) => media.id);
  try {
    const page = await fetchPullPage(api, cursor, signal);
    await database.runTransaction((transaction) => storePage(transaction, page, uploadedIds), {
      isNotificationDeferred: true,
    });
    return page;
  } catch (error) {
    if (!hasErrorCode(error, 'sync_epoch_changed')) {
      throw error;
    }
    await database.runTransaction(prepareFullResync);
    return undefined;
  }
}
