import type { Account } from './account';
import { refreshUser, submitReceipt } from './userActions';

export async function purchaseOffer(
  account: Account,
  offerId: string,
): Promise<'purchased' | 'cancelled'> {
  const { billing } = account.device;
  // The store may hold a paid subscription whose receipt never reached the server.
  if ((await billing.isPro()) && (await restorePurchases(account))) {
    return 'purchased';
  }
  const result = await billing.purchase(offerId);
  if (result.status === 'purchased') {
    await submitReceipt(account, result.receipt);
  }
  return result.status;
}

/** Resolves to whether the account is Pro afterward. */
export async function restorePurchases(account: Account): Promise<boolean> {
  const receipt = await account.device.billing.restore();
  const user =
    receipt === undefined ? await refreshUser(account) : await submitReceipt(account, receipt);
  return user.isPro;
}
