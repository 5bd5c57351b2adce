import type { Plan, PlanRequest } from '@/types/api';

import type { ApiClient } from './apiClient';

/** The server may have to wait for its weather source. */
const PLAN_TIMEOUT_MS = 30_000;

export function postPlanRequest(api: ApiClient, body: PlanRequest): Promise<Plan> {
  return api.fetchData((client) => client.POST('/plans', { body }), { timeoutMs: PLAN_TIMEOUT_MS });
}
