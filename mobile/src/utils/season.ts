import type { Catalog, Region, SeasonPeriod } from '@/types/api';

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
