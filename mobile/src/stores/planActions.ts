import { removeMetadata } from '@/database/repositories/metadataRepository';
import { storePlans } from '@/database/repositories/planRepository';
import { ConnectionError } from '@/services/errors';
import { postPlanRequest } from '@/services/planApi';
import type { Plan, PlanRequest } from '@/types/api';
import { HOUR_MS } from '@/utils/time';

import type { Account } from './account';
import { refreshUser } from './userActions';

type PlanInput = Omit<PlanRequest, 'id'>;

interface PendingPlanRequest {
  id: string;
  inputJson: string;
  createdAtMs: number;
}

const PENDING_REQUEST_KEY = 'unansweredPlanRequest';
/** After this long, the same input asks for a plan with newer weather and is no longer a retry. */
const MAX_RETRY_AGE_MS = 6 * HOUR_MS;

/** A retry reuses its ID, so a plan whose response was lost costs no second credit. */
async function reservePlanId({ device, storage }: Account, input: PlanInput): Promise<string> {
  const inputJson = JSON.stringify(input);
  const nowMs = device.clock.getTimeMs();
  const storedJson = await storage.getItem(PENDING_REQUEST_KEY);
  const stored = storedJson === null ? undefined : (JSON.parse(storedJson) as PendingPlanRequest);
  if (stored?.inputJson === inputJson && nowMs - stored.createdAtMs < MAX_RETRY_AGE_MS) {
    return stored.id;
  }
  const request: PendingPlanRequest = { id: device.createUuid(), inputJson, createdAtMs: nowMs };
  await storage.setItem(PENDING_REQUEST_KEY, JSON.stringify(request));
  return request.id;
}

/** Pushes pending records, which the plan depends on, then returns a ready or failed plan. */
export async function generatePlan(account: Account, input: PlanInput): Promise<Plan> {
  const { api, database, sync } = account;
  if (!sync.conditions.getState().isConnected) {
    throw new ConnectionError('device is offline');
  }
  await sync.records.pushRegularChanges();
  const plan = await postPlanRequest(api, { ...input, id: await reservePlanId(account, input) });

  await database.runTransaction(async (transaction) => {
    await storePlans(transaction, plan.status === 'ready' ? [plan] : []);
    await removeMetadata(transaction, PENDING_REQUEST_KEY);
  });
  if (plan.status === 'ready') {
    // The plan is stored, so a failure here only leaves the credit count to the next pull.
    await refreshUser(account).catch(() => sync.requestSync());
  }
  return plan;
}
