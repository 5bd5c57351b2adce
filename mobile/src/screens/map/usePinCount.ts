import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { countPins } from '@/database/mapPins';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CatchFilter } from '@/types/catchFilter';

export function usePinCount(filter: CatchFilter): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ['pinCount', filter],
    tables: ['catches'],
    read: (reader) => countPins(reader, filter),
    enabled: useIsFocused(),
    keepsPreviousData: true,
  });
}
