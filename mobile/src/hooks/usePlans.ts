import type { UseQueryResult } from '@tanstack/react-query';

import { getPlan, listPlans } from '@/database/repositories/planRepository';
import type { Plan } from '@/types/api';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the newest plan of any lake. */
export function useLatestPlan(): UseQueryResult<Plan | null> {
  return useDatabaseQuery({
    queryKey: ['latestPlan'],
    tables: ['plans'],
    read: async (reader) => (await listPlans(reader, {}, 1))[0],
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
