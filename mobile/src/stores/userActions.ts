import { fetchUser, postReceipt } from '@/services/accountApi';
import type { User } from '@/types/api';

import type { Account } from './account';

/** An upgrade requeues refused records, so a sync follows. */
async function updateUser({ sync }: Account, sendRequest: () => Promise<User>): Promise<User> {
  const user = await sync.records.updateUser(sendRequest);
  sync.requestSync();
  return user;
}

export function submitReceipt(account: Account, receipt: string): Promise<User> {
  return updateUser(account, () => postReceipt(account.api, receipt));
}

export function refreshUser(account: Account): Promise<User> {
  return updateUser(account, () => fetchUser(account.api));
}
