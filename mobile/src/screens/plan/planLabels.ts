import { CLARITY_LABELS, SEASON_LABELS } from '@/constants/labels';
import type { SeasonPeriod, SeasonPhase, Units, WaterConditions } from '@/types/api';
import { formatTemperature } from '@/utils/units';

const PHASE_LABELS: Record<SeasonPhase, string> = { early: 'early', mid: 'middle', late: 'late' };

/** Example: `Pre-spawn, late phase`. */
export function formatSeasonPeriod({ season, phase }: SeasonPeriod): string {
  return `${SEASON_LABELS[season]}, ${PHASE_LABELS[phase]} phase`;
}

/** Examples: `Stained, 55°`, `55°`, and an empty string without a reading. */
export function formatWaterConditions(
  { waterTempC, clarity }: WaterConditions,
  units: Units,
): string {
  const temperature = waterTempC === undefined ? undefined : formatTemperature(waterTempC, units);
  return [clarity && CLARITY_LABELS[clarity], temperature].filter(Boolean).join(', ');
}
