import { getLatestPin, type LatestPin } from '@/database/mapPins';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Returns the pin of the most recent catch on any water. */
export function useLatestPin(): LatestPin | undefined {
  const { data } = useDatabaseQuery({
    queryKey: ['latestPin'],
    tables: ['catches'],
    read: getLatestPin,
  });
  return data ?? undefined;
}
