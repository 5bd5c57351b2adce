import type { Catalog, Lure } from '@/types/api';

import { useAccountSnapshot } from './useAccount';

export function useCatalog(): Catalog {
  return useAccountSnapshot((snapshot) => snapshot.catalog);
}

export function useLures(): Lure[] {
  return useCatalog().lures;
}

export function useLure(lureId: string | undefined): Lure | undefined {
  return useLures().find((lure) => lure.id === lureId);
}

/** A stored plan can name a lure that a newer catalog has dropped. */
export function useLureName(lureId: string): string {
  return useLure(lureId)?.name ?? 'Other lure';
}
