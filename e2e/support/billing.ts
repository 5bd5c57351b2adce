import type { Page } from '@playwright/test';

import { RECEIPT_STORAGE_KEY } from '../../dev/common/createFakeBilling';
import { requestJson } from './ServerAccount';

/** Gives the fake store account a subscription that the server has not seen. */
export async function addStoreSubscription(page: Page): Promise<void> {
  const { receipt } = await requestJson<{ receipt: string }>('POST', '/dev/receipts', {
    offerId: 'pro_yearly',
  });
  await page.addInitScript((item) => localStorage.setItem(item.key, item.value), {
    key: `store:${RECEIPT_STORAGE_KEY}`,
    value: receipt,
  });
}
