import type { Page } from '@playwright/test';

import {
  FAULT_STORAGE_KEY,
  RECEIPT_STORAGE_KEY,
  type StoreFault,
} from '../../dev/common/createFakeBilling';
import { requestJson } from './ServerAccount';

export function setStoreFault(page: Page, fault: StoreFault): Promise<void> {
  return page.evaluate((item) => localStorage.setItem(item.key, item.value), {
    key: `store:${FAULT_STORAGE_KEY}`,
    value: fault,
  });
}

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
