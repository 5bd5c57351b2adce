import { storeCatches } from '@/database/repositories/catchRepository';
import { enqueueChanges, PUSH_PRIORITY } from '@/database/repositories/outboxRepository';
import { getNextUpdatedAt } from '@/database/versions';
import { CATCH_TABLE, getRecordsById } from '@/sync/recordTables';
import type { Coordinates } from '@/types/geo';
import type { CatchInput, StoredCatch } from '@/types/records';
import { splitIntoBatches } from '@/utils/batches';

import type { Account } from './account';
import { commitLocalChange } from './localChange';

export interface CatchImportInput {
  catches: (CatchInput & Coordinates)[];
  /** Receives the number of catches handled so far. */
  onProgress?: (handledCount: number) => void;
}

const PROGRESS_BATCH_SIZE = 1000;

/**
 * Adds the catches in one transaction and returns their IDs, without those that already exist. They
 * are pushed behind other changes, and `lastLureId` stays as it is.
 */
export function importCatches(
  account: Account,
  { catches, onProgress }: CatchImportInput,
): Promise<string[]> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const addedIds = new Set<string>();
    let handledCount = 0;
    for (const batch of splitIntoBatches(catches, PROGRESS_BATCH_SIZE)) {
      const batchIds = batch.map((input) => input.id);
      const storedCatches = await getRecordsById(transaction, CATCH_TABLE, batchIds);
      const records = batch.flatMap((input): StoredCatch[] => {
        const previous = storedCatches.get(input.id);
        const isDuplicate = previous !== undefined && !previous.deletedAt;
        return isDuplicate ? [] : [{ ...input, updatedAt: getNextUpdatedAt(previous, nowMs) }];
      });
      await storeCatches(transaction, records);
      records.forEach((record) => addedIds.add(record.id));
      handledCount += batch.length;
      onProgress?.(handledCount);
    }
    await enqueueChanges(transaction, 'catch', [...addedIds], { priority: PUSH_PRIORITY.bulk });
    return [...addedIds];
  });
}
