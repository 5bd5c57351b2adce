import type { Transaction } from '@/database/database';

import type { Account } from './account';

/** Commits a change to SQLite, then syncs it in the background. */
export async function commitLocalChange<Result>(
  { database, device, sync }: Account,
  work: (transaction: Transaction, nowMs: number) => Promise<Result>,
): Promise<Result> {
  const result = await database.runTransaction((transaction) =>
    work(transaction, device.clock.getTimeMs()),
  );
  sync.requestSync();
  return result;
}
