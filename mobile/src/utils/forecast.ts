import type { WeatherSnapshot } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import type { LakeCenter } from './geo';
import { HOUR_MS, toTimeMs } from './time';

/** Rounds to 0.1 degree, so that no exact position appears in a request's URL. */
export function getGridCell({ centerLat, centerLng }: LakeCenter): Coordinates {
  return { lat: Math.round(centerLat * 10) / 10, lng: Math.round(centerLng * 10) / 10 };
}

/** Returns undefined when no snapshot is within an hour of `timeMs`. */
export function findNearestHour(
  hours: WeatherSnapshot[],
  timeMs: number,
): WeatherSnapshot | undefined {
  const getDistanceMs = (hour: WeatherSnapshot): number => Math.abs(toTimeMs(hour.time) - timeMs);
  return hours
    .filter((hour) => getDistanceMs(hour) <= HOUR_MS)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}
