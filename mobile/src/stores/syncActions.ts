import { requeueRejectedEntries } from '@/database/repositories/outboxRepository';
import { requeueRefusedUploads } from '@/database/uploadQueue';

import type { Account } from './account';

/** Syncs, then tries every failed item again. Without a connection they keep their reasons. */
export async function retrySync({ database, sync }: Account): Promise<void> {
  await sync.syncNow();
  await database.runTransaction(async (transaction) => {
    await requeueRejectedEntries(transaction);
    await requeueRefusedUploads(transaction);
  });
  await sync.syncNow();
}
