import type { Plan, Units } from '@/types/api';
import type { CatchRecord } from '@/types/records';
import { sumWeightLb } from '@/utils/bestFive';
import { formatInteger } from '@/utils/counts';
import { groupItems } from '@/utils/groups';
import { isBass } from '@/utils/species';
import { formatWeight } from '@/utils/units';

type PlanRole = 'primary' | 'pivot' | 'adjustment' | 'unplanned';

export interface LureResult {
  /** Empty for the catches without a lure. */
  lureId: string;
  /** Undefined when the day has no plan. */
  planRole?: PlanRole;
  color: string;
  catchCount: number;
  totalLb: number;
}

/** Examples: `3 bass · 11 lb 11 oz`, `2 fish`, and `40+ bass` while more remain to be read. */
export function describeTripCatches(
  records: CatchRecord[],
  units: Units,
  isComplete = true,
): string {
  const noun = records.every(({ species }) => isBass(species)) ? 'bass' : 'fish';
  if (!isComplete) {
    return `${formatInteger(records.length)}+ ${noun}`;
  }
  const count = `${formatInteger(records.length)} ${noun}`;
  const totalLb = sumWeightLb(records);
  return totalLb > 0 ? `${count} · ${formatWeight(totalLb, units)}` : count;
}

/** Totals the catches by lure: the plan's two lures, even with no fish, then the most productive. */
export function listLureResults(records: CatchRecord[], plan: Plan | undefined): LureResult[] {
  const recordsByLureId = groupItems(records, ({ lureId }) => lureId);

  function createResult(lureId: string, planRole?: PlanRole, plannedColor = ''): LureResult {
    const group = recordsByLureId.get(lureId) ?? [];
    const color = group[0]?.color ?? plannedColor;
    return { lureId, planRole, color, catchCount: group.length, totalLb: sumWeightLb(group) };
  }

  const planned = (['primary', 'pivot'] as const).flatMap((planRole) => {
    const card = plan?.[planRole];
    return card ? createResult(card.lureId, planRole, card.color) : [];
  });
  const getOtherRole = (lureId: string): PlanRole =>
    plan?.adjustments.some(({ card }) => card.lureId === lureId) ? 'adjustment' : 'unplanned';
  const others = [...recordsByLureId.keys()]
    .filter((lureId) => !planned.some((result) => result.lureId === lureId))
    .map((lureId) => createResult(lureId, plan && getOtherRole(lureId)))
    .sort((first, second) => second.catchCount - first.catchCount);
  return [...planned, ...others];
}

/** Examples: `58°` and `58–66°`. The unit that `formatValue` appends appears once. */
export function formatRange(values: number[], formatValue: (value: number) => string): string {
  const min = formatValue(values.reduce((first, second) => Math.min(first, second)));
  const max = formatValue(values.reduce((first, second) => Math.max(first, second)));
  if (min === max) {
    return max;
  }
  return `${parseFloat(min)}${min.startsWith('-') ? ' to ' : '–'}${max}`;
}
