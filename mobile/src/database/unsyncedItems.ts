import type { MediaRecord, UnsyncedItem } from '@/types/records';

import { listCatchRecords } from './catchRecords';
import type { SqlReader } from './database';
import { listStoredLakes } from './repositories/lakeRepository';
import { listMediaInState } from './repositories/mediaRepository';
import { listEntries, type OutboxEntry } from './repositories/outboxRepository';
import { JSON_LIST } from './sqlFragments';

/** Counts of catches, lakes and media items. Preferences and confidence baits are not shown. */
export interface UnsyncedCounts {
  pendingRecordCount: number;
  awaitingPositionCount: number;
  pendingImageCount: number;
  pendingVideoCount: number;
  failedCount: number;
}

export const NO_UNSYNCED_ITEMS: UnsyncedCounts = {
  pendingRecordCount: 0,
  awaitingPositionCount: 0,
  pendingImageCount: 0,
  pendingVideoCount: 0,
  failedCount: 0,
};

const MAX_ITEMS_PER_STATE = 25;
const IS_SHOWN = `record_type IN ('catch', 'lake')`;

/** Scans neither synced nor pending records, so its cost does not grow with the history. */
export async function countUnsyncedItems(reader: SqlReader): Promise<UnsyncedCounts> {
  const counts = await reader.getFirstRow<UnsyncedCounts>(
    `SELECT
       (SELECT total(entry_count) FROM outbox_counts WHERE ${IS_SHOWN})
         - (SELECT count(*) FROM outbox INDEXED BY outbox_by_state
            WHERE state IN ('awaiting_position', 'rejected') AND ${IS_SHOWN}) AS pendingRecordCount,
       (SELECT count(*) FROM outbox WHERE state = 'awaiting_position') AS awaitingPositionCount,
       (SELECT count(*) FROM media WHERE state = 'pending' AND kind = 'image') AS pendingImageCount,
       (SELECT count(*) FROM media WHERE state = 'pending' AND kind = 'video') AS pendingVideoCount,
       (SELECT count(*) FROM outbox INDEXED BY outbox_by_state
        WHERE state = 'rejected' AND ${IS_SHOWN})
         + (SELECT count(*) FROM media WHERE state = 'failed') AS failedCount`,
  );
  return counts ?? NO_UNSYNCED_ITEMS;
}

async function loadItems(
  reader: SqlReader,
  entries: OutboxEntry[],
  mediaItems: MediaRecord[],
): Promise<UnsyncedItem[]> {
  const recordIds = entries.map((entry) => entry.recordId);
  const lakes = await listStoredLakes(reader, recordIds);
  const catches = await listCatchRecords(reader, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify([...recordIds, ...mediaItems.map((media) => media.catchId)]),
  ]);

  const recordItems = entries.flatMap((entry): UnsyncedItem[] => {
    const item = { id: entry.recordId, errorCode: entry.errorCode ?? undefined };
    const lake = lakes.find(({ id }) => id === item.id);
    if (lake) {
      return [{ ...item, type: 'lake', lake }];
    }
    const record = catches.find(({ id }) => id === item.id);
    return record ? [{ ...item, type: 'catch', catch: record }] : [];
  });
  const fileItems = mediaItems.flatMap((media): UnsyncedItem[] => {
    const record = catches.find(({ id }) => id === media.catchId);
    const item = { id: media.id, errorCode: media.syncErrorCode };
    return record ? [{ ...item, type: 'media', media, catch: record }] : [];
  });
  return [...recordItems, ...fileItems];
}

/** Returns the first items of each state, failed ones first. A record may be a deletion. */
export async function listUnsyncedItems(reader: SqlReader): Promise<UnsyncedItem[]> {
  const failedItems = await loadItems(
    reader,
    await listEntries(reader, 'rejected', MAX_ITEMS_PER_STATE),
    await listMediaInState(reader, 'failed', MAX_ITEMS_PER_STATE),
  );
  const pendingItems = await loadItems(
    reader,
    [
      ...(await listEntries(reader, 'awaiting_position', MAX_ITEMS_PER_STATE)),
      ...(await listEntries(reader, 'pending', MAX_ITEMS_PER_STATE)),
    ],
    await listMediaInState(reader, 'pending', MAX_ITEMS_PER_STATE),
  );
  return [...failedItems, ...pendingItems];
}
