import type { Billing, Offer } from '@/device/billing';
import type { KeyValueStorage } from '@/device/storage';

export const RECEIPT_STORAGE_KEY = 'fakeBilling.receipt';
export const FAULT_STORAGE_KEY = 'fakeBilling.fault';

export type StoreFault = 'offersPending' | 'offersFailed' | 'noOffers' | 'purchaseCancelled';

const SAMPLE_OFFERS: Offer[] = [
  { id: 'pro_yearly', period: 'year', price: 39.99, formattedPrice: '$39.99' },
  { id: 'pro_monthly', period: 'month', price: 4.99, formattedPrice: '$4.99' },
];

/**
 * A store that approves every purchase, unless FAULT_STORAGE_KEY holds a StoreFault. The dev server
 * signs its receipts, which then pass through the real validation. `storage` stands for the store
 * account.
 */
export function createFakeBilling(apiUrl: string, storage: KeyValueStorage): Billing {
  async function hasFault(fault: StoreFault): Promise<boolean> {
    return (await storage.getItem(FAULT_STORAGE_KEY)) === fault;
  }

  return {
    async getOffers() {
      if (await hasFault('offersPending')) {
        return new Promise(() => undefined);
      }
      if (await hasFault('offersFailed')) {
        throw new Error('getOffers failed because the store fault is "offersFailed"');
      }
      return (await hasFault('noOffers')) ? [] : SAMPLE_OFFERS;
    },
    async purchase(offerId) {
      if (await hasFault('purchaseCancelled')) {
        return { status: 'cancelled' };
      }
      const response = await fetch(`${apiUrl}/dev/receipts`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ offerId }),
      });
      if (!response.ok) {
        throw new Error(`POST /dev/receipts for offerId "${offerId}" returned ${response.status}`);
      }
      const { receipt } = (await response.json()) as { receipt: string };
      await storage.setItem(RECEIPT_STORAGE_KEY, receipt);
      return { status: 'purchased', receipt };
    },
    restore: async () => (await storage.getItem(RECEIPT_STORAGE_KEY)) ?? undefined,
    isPro: async () => (await storage.getItem(RECEIPT_STORAGE_KEY)) !== null,
  };
}
