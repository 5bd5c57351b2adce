import type { ProgressionBlock } from '@/types/api';

/** Four blocks from 6:20 AM to 7:00 PM in Chicago, on the date of `buildPlan`. */
export const PROGRESSION: ProgressionBlock[] = (
  [
    ['Dawn', '06:20', '08:30', 'primary'],
    ['Morning', '08:30', '11:45', 'primary'],
    ['Midday', '11:45', '16:00', 'pivot'],
    ['Evening', '16:00', '19:00', 'primary'],
  ] as const
).map(([phaseLabel, startTime, endTime, techniqueRef]) => ({
  phaseLabel,
  startTime: `2026-04-10T${startTime}:00-05:00`,
  endTime: `2026-04-10T${endTime}:00-05:00`,
  techniqueRef,
  target: 'Outside grass edges',
}));
