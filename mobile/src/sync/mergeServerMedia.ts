import type { Transaction } from '@/database/database';
import {
  discardMedia,
  getMediaStatesById,
  type ServerMedia,
  storeServerMedia,
} from '@/database/repositories/mediaRepository';
import type { Catch, MediaType } from '@/types/api';

const VIDEO_EXTENSIONS = ['mp4', 'mov'];

/** A key is the item's ID and the extension of its detected type. */
function parseMediaKey(key: string, catchId: string, mediaType: MediaType): ServerMedia {
  const [id = key, extension = ''] = key.split('.');
  const kind = VIDEO_EXTENSIONS.includes(extension) ? 'video' : 'image';
  return { id, key, catchId, mediaType, kind };
}

function listServerMedia({ id, photoKey, mediaKeys = [] }: Catch): ServerMedia[] {
  const items = mediaKeys.map((key) => parseMediaKey(key, id, 'action_camera'));
  return photoKey ? [parseMediaKey(photoKey, id, 'photo'), ...items] : items;
}

/**
 * Applies the server-owned `photoKey` and `mediaKeys`. Call it only for pulled catches: a pull has
 * passed the epoch check, so a missing key means a removal and not a restored backup.
 */
export async function mergeServerMedia(transaction: Transaction, catches: Catch[]): Promise<void> {
  const serverItems = catches.flatMap(listServerMedia);
  const serverIds = new Set(serverItems.map((item) => item.id));
  const localStates = await getMediaStatesById(
    transaction,
    catches.map((record) => record.id),
  );

  await storeServerMedia(
    transaction,
    serverItems.filter((item) => localStates.get(item.id) !== 'removing'),
  );
  const removedIds = [...localStates.keys()].filter(
    (id) => localStates.get(id) === 'synced' && !serverIds.has(id),
  );
  await discardMedia(transaction, removedIds);
}
