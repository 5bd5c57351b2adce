import type { WeatherSnapshot } from '@/types/api';
import { getLocalDate, getWallTime, toTimeMs } from '@/utils/time';

const FIRST_FISHING_HOUR = 6;
const LISTED_HOUR_COUNT = 16;

/** Lists the hours of a fishing day, starting at `firstHour`. */
export function listHoursFrom(
  hours: WeatherSnapshot[],
  firstHour: WeatherSnapshot | undefined,
): WeatherSnapshot[] {
  if (!firstHour) {
    return [];
  }
  return hours
    .filter(({ time }) => toTimeMs(time) >= toTimeMs(firstHour.time))
    .slice(0, LISTED_HOUR_COUNT);
}

export function listFishingHours(
  hours: WeatherSnapshot[],
  localDate: string,
  timeZone: string,
): WeatherSnapshot[] {
  return hours
    .filter(
      ({ time }) =>
        getLocalDate(time, timeZone) === localDate &&
        getWallTime(time, timeZone).hour >= FIRST_FISHING_HOUR,
    )
    .slice(0, LISTED_HOUR_COUNT);
}
