import { findTripCull } from '@/database/trips';
import { formatCull } from '@/utils/bestFive';

import { useAccount } from './useAccount';
import { useUnits } from './usePreferences';

/** Returns a function that words how a saved catch changed its trip's best five, if it did. */
export function useCullMessage(): (catchId: string) => Promise<string | undefined> {
  const { database } = useAccount();
  const units = useUnits();
  return async (catchId) => {
    // The catch is already stored, so a failed read must not surface as a failed save.
    const cull = await findTripCull(database, catchId).catch(() => undefined);
    return cull && formatCull(cull, units);
  };
}
