export interface Offer {
  id: string;
  period: 'month' | 'year';
  /** Amount in the store's currency, used only to compare offers. */
  price: number;
  formattedPrice: string;
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** An app store. The server validates each receipt and alone decides who is Pro. */
export interface Billing {
  getOffers: () => Promise<Offer[]>;
  purchase: (offerId: string) => Promise<PurchaseResult>;
  /** Returns the receipt of the store account's active subscription, if it has one. */
  restore: () => Promise<string | undefined>;
  /** Reports whether the store account has an active subscription. */
  isPro: () => Promise<boolean>;
}
