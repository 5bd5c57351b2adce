import type { Plan } from '@/types/api';
import { toTimeMs } from '@/utils/time';

import type { SqlReader, Transaction } from '../database';
import { upsertRows } from '../upsertRows';

/** An undefined field matches every plan. */
interface PlanFilter {
  lakeId?: string;
  date?: string;
}

interface PlanRow {
  plan_json: string;
}

function toPlan(row: PlanRow): Plan {
  return JSON.parse(row.plan_json) as Plan;
}

export async function getPlan(reader: SqlReader, id: string): Promise<Plan | undefined> {
  const row = await reader.getFirstRow<PlanRow>('SELECT plan_json FROM plans WHERE id = ?', [id]);
  return row && toPlan(row);
}

/** Returns the newest plans first. */
export async function listPlans(
  reader: SqlReader,
  { lakeId, date }: PlanFilter,
  limit: number,
): Promise<Plan[]> {
  const rows = await reader.getRows<PlanRow>(
    `SELECT plan_json FROM plans
     WHERE lake_id = coalesce(?, lake_id) AND date = coalesce(?, date)
     ORDER BY created_at_ms DESC LIMIT ?`,
    [lakeId ?? null, date ?? null, limit],
  );
  return rows.map(toPlan);
}

export function storePlans(transaction: Transaction, plans: Plan[]): Promise<void> {
  const rows = plans.map((plan) => ({
    id: plan.id,
    lake_id: plan.lakeId,
    date: plan.date,
    created_at_ms: toTimeMs(plan.createdAt),
    plan_json: JSON.stringify(plan),
  }));
  return upsertRows(transaction, 'plans', rows);
}
