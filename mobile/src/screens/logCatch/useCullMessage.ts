import { findTripCull } from '@/database/trips';
import { useAccount } from '@/hooks/useAccount';
import { useUnits } from '@/hooks/usePreferences';
import type { CatchInput } from '@/types/records';
import { formatCull, selectBestFive } from '@/utils/bestFive';

/** Returns a function that words how a saved catch changed its trip's best five, if it did. */
export function useCullMessage(): (
  catchId: string,
  original?: CatchInput,
) => Promise<string | undefined> {
  const { database } = useAccount();
  const units = useUnits();
  return async (catchId, original) => {
    // The catch is already stored, so a failed read must not surface as a failed save.
    const cull = await findTripCull(database, catchId).catch(() => undefined);
    // A fish that was in the best five before its edit replaces no other.
    const originalWeightLb = (original && selectBestFive([original])[0]?.weightLb) ?? 0;
    return cull && originalWeightLb <= cull.replacedWeightLb ? formatCull(cull, units) : undefined;
  };
}
