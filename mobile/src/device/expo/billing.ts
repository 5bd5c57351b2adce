import type { Billing } from '../billing';

/** The Billing of a build without a store adapter: it has no offers and no receipts. */
export const billingWithoutStore: Billing = {
  getOffers: () => Promise.resolve([]),
  purchase: (offerId) =>
    Promise.reject(
      new Error(`offerId "${offerId}" is unavailable: this build has no store adapter`),
    ),
  restore: () => Promise.resolve(undefined),
  isPro: () => Promise.resolve(false),
};
