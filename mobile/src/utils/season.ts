import type { Catalog, Region, SeasonPeriod } from '@/types/api';

import { DAY_MS } from './time';

/** Longer than any season, and too short to reach the same season of another year. */
export const MAX_SEASON_SPAN_MS = 182 * DAY_MS;

const LAST_DAY_OF_FIRST_HALF = 15;

/** Looks up `localDate` (`YYYY-MM-DD`) in the region's table of 24 half-months. */
export function getSeasonPeriod(
  seasons: Catalog['seasons'],
  region: Region,
  localDate: string,
): SeasonPeriod {
  const monthIndex = Number(localDate.slice(5, 7)) - 1;
  const halfIndex = Number(localDate.slice(8, 10)) > LAST_DAY_OF_FIRST_HALF ? 1 : 0;
  const period = seasons[region]?.[monthIndex * 2 + halfIndex];
  if (!period) {
    throw new Error(`seasons has no entry for region ${region} on ${localDate}`);
  }
  return period;
}
