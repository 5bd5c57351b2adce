import { getPosition, getTimes } from 'suncalc';

import type { SunTimes } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import {
  convertWallTimeToMs,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toIsoString,
  toTimeMs,
} from './time';

/** Hours on each side of solar noon that replace a missing sunrise or sunset. */
const FALLBACK_HOURS = { polar_day: 8, polar_night: 3 } as const;

function formatToMinute(timeMs: number): string {
  return toIsoString(Math.round(timeMs / MINUTE_MS) * MINUTE_MS);
}

/** Computes sunrise and sunset on `localDate` (`YYYY-MM-DD` in `timeZone`), to the minute. */
export function getSunTimes(position: Coordinates, localDate: string, timeZone: string): SunTimes {
  const [year = NaN, month = NaN, day = NaN] = localDate.split('-').map(Number);
  const noonMs = convertWallTimeToMs(
    { year, month, day, hour: 12, minute: 0, second: 0 },
    timeZone,
  );
  const { sunrise, sunset, solarNoon, alwaysDown } = getTimes(
    new Date(noonMs),
    position.lat,
    position.lng,
  );
  if (sunrise && sunset) {
    return { sunrise: formatToMinute(sunrise.getTime()), sunset: formatToMinute(sunset.getTime()) };
  }
  const polarState = alwaysDown ? 'polar_night' : 'polar_day';
  const halfWindowMs = FALLBACK_HOURS[polarState] * HOUR_MS;
  return {
    sunrise: formatToMinute(solarNoon.getTime() - halfWindowMs),
    sunset: formatToMinute(solarNoon.getTime() + halfWindowMs),
    polarState,
  };
}

export function isSunUp(position: Coordinates, instant: Instant): boolean {
  return getPosition(new Date(toTimeMs(instant)), position.lat, position.lng).altitude > 0;
}
