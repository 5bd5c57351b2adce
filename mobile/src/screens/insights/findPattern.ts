import type { SkyCondition } from '@/types/catchFilter';
import type { Insights, ValueCount } from '@/types/insights';
import { formatInteger } from '@/utils/counts';

import { countByTimePeriod } from './timePeriods';

const MIN_TOTAL_CATCH_COUNT = 10;
/** The fewest fish behind any one statement. */
const MIN_SUPPORTING_CATCH_COUNT = 5;

/** On fewer trips, the time and sky only describe the days that were fished. */
const MIN_CONDITION_TRIP_COUNT = 3;

const SKY_PHRASES: Record<SkyCondition, string> = {
  clear: 'under clear skies',
  mixed: 'under partly cloudy skies',
  overcast: 'under overcast skies',
  rain: 'in the rain',
};

export interface Pattern {
  lureId: string;
  findings: string[];
}

function findMajority<Value>(
  counts: ValueCount<Value>[],
  totalCount: number,
): ValueCount<Value> | undefined {
  return counts.find(({ count }) => count >= MIN_SUPPORTING_CATCH_COUNT && count > totalCount / 2);
}

export function findPattern({
  catchCount,
  tripCount,
  topLure,
}: Pick<Insights, 'catchCount' | 'tripCount' | 'topLure'>): Pattern | undefined {
  if (
    catchCount < MIN_TOTAL_CATCH_COUNT ||
    !topLure ||
    topLure.catchCount < MIN_SUPPORTING_CATCH_COUNT
  ) {
    return undefined;
  }
  const findings = [
    `It caught ${formatInteger(topLure.catchCount)} of these ${formatInteger(catchCount)} fish.`,
  ];
  if (tripCount < MIN_CONDITION_TRIP_COUNT) {
    return { lureId: topLure.lureId, findings };
  }
  const period = findMajority(countByTimePeriod(topLure.byHour), topLure.catchCount);
  if (period) {
    findings.push(`${formatInteger(period.count)} of them came ${period.value.phrase}.`);
  }
  const sky = findMajority(topLure.bySky, topLure.catchCount);
  if (sky) {
    findings.push(`${formatInteger(sky.count)} of them came ${SKY_PHRASES[sky.value]}.`);
  }
  return { lureId: topLure.lureId, findings };
}
