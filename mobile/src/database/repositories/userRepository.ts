import type { User } from '@/types/api';

import type { SqlReader, Transaction } from '../database';
import { requeueRefusedUploads } from '../uploadQueue';
import { upsertRows } from '../upsertRows';
import { requeueRejectedEntries } from './outboxRepository';

export async function getUser(reader: SqlReader): Promise<User | undefined> {
  const row = await reader.getFirstRow<{ user_json: string }>('SELECT user_json FROM user');
  return row && (JSON.parse(row.user_json) as User);
}

/** Stores the server's user. An upgrade to Pro requeues what the free tier refused. */
export async function storeUser(transaction: Transaction, user: User): Promise<void> {
  const previous = await getUser(transaction);
  await upsertRows(transaction, 'user', [{ id: 1, user_json: JSON.stringify(user) }]);

  const isUpgrade = user.isPro && (!previous?.isPro || previous.proExpiresAt !== user.proExpiresAt);
  if (isUpgrade) {
    await requeueRejectedEntries(transaction);
    await requeueRefusedUploads(transaction, 'pro_required');
  }
}
