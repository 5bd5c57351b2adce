import type { UseQueryResult } from '@tanstack/react-query';

import { getPlan, listPlans } from '@/database/planRepository';
import type { Plan } from '@/types/api';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the newest plans of one lake, or of all lakes without `lakeId`. */
export function usePlans(lakeId: string | undefined, limit = 30): UseQueryResult<Plan[]> {
  return useDatabaseQuery({
    queryKey: ['plans', lakeId, limit],
    tables: ['plans'],
    read: (reader) => listPlans(reader, { lakeId }, limit),
  });
}

export function usePlan(planId: string): UseQueryResult<Plan | null> {
  return useDatabaseQuery({
    queryKey: ['plan', planId],
    tables: ['plans'],
    read: (reader) => getPlan(reader, planId),
  });
}

/** Returns the lake's newest plan for a `YYYY-MM-DD` date, or null without a plan or a lake. */
export function usePlanForDate(
  lakeId: string | undefined,
  date: string,
): UseQueryResult<Plan | null> {
  return useDatabaseQuery({
    queryKey: ['planForDate', lakeId, date],
    tables: ['plans'],
    read: async (reader) => {
      const [plan] = lakeId ? await listPlans(reader, { lakeId, date }, 1) : [];
      return plan;
    },
  });
}
