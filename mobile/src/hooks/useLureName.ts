import { useLure } from './useCatalog';

/** A stored plan can name a lure that a newer catalog has dropped. */
export function useLureName(lureId: string): string {
  return useLure(lureId)?.name ?? 'Other lure';
}
