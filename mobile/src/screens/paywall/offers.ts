import type { Offer } from '@/device/billing';

const MONTHS_PER_YEAR = 12;

export const PERIOD_LABELS: Record<Offer['period'], string> = { month: 'Monthly', year: 'Yearly' };

/** Returns how much less a yearly offer costs than paying monthly, rounded down, or 0. */
export function getSavingsPercent(offer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) {
    return 0;
  }
  return Math.max(0, Math.floor(100 * (1 - offer.price / (monthlyOffer.price * MONTHS_PER_YEAR))));
}
