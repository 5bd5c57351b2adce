import type { UseQueryResult } from '@tanstack/react-query';

import { listPlans } from '@/database/repositories/planRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Plan } from '@/types/api';

/** Reads the lake's newest plan for each of `dates` that has one, so that switching days is instant. */
export function useWeekPlans(lakeId: string, dates: string[]): UseQueryResult<Plan[]> {
  return useDatabaseQuery({
    queryKey: ['weekPlans', lakeId, dates],
    tables: ['plans'],
    keepsPreviousData: true,
    read: async (reader) => {
      const planLists = await Promise.all(
        dates.map((date) => listPlans(reader, { lakeId, date }, 1)),
      );
      return planLists.flat();
    },
  });
}
