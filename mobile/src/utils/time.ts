import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { memoize } from './memoize';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An RFC 3339 string, or milliseconds since the Unix epoch. */
export type Instant = string | number;

/** A wall-clock reading without a time zone. `month` is 1 to 12. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

interface ZoneCache {
  isKnown: boolean;
  formatter: Intl.DateTimeFormat;
  /** UTC offset at the start of each UTC day, keyed by days since the epoch. */
  offsetMsByDay: Map<number, number>;
}

function createFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
  });
}

/** An old phone lacks newer zones, such as America/Ciudad_Juarez. It uses its own zone for them. */
function createZoneCache(timeZone: string): ZoneCache {
  const offsetMsByDay = new Map<number, number>();
  try {
    return { isKnown: true, formatter: createFormatter(timeZone), offsetMsByDay };
  } catch {
    return { isKnown: false, formatter: createFormatter(undefined), offsetMsByDay };
  }
}

const getZoneCache = memoize(createZoneCache);

// The timezone plugin of dayjs passes toLocaleString's output to the Date constructor, which Hermes
// cannot parse. This reads the digits of Intl.DateTimeFormat.format instead.
function computeOffsetMs({ formatter }: ZoneCache, timeMs: number): number {
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = formatter
    .format(timeMs)
    .split(/\D+/)
    .map(Number);
  // Some engines format midnight as hour 24.
  const wallTimeMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallTimeMs - Math.floor(timeMs / SECOND_MS) * SECOND_MS;
}

function getDayStartOffsetMs(cache: ZoneCache, dayIndex: number): number {
  let offsetMs = cache.offsetMsByDay.get(dayIndex);
  if (offsetMs === undefined) {
    offsetMs = computeOffsetMs(cache, dayIndex * DAY_MS);
    cache.offsetMsByDay.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

/** Intl is slow on Hermes, so only a day with an offset transition bypasses the cache. */
function getOffsetMs(timeMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const dayIndex = Math.floor(timeMs / DAY_MS);
  const offsetMs = getDayStartOffsetMs(cache, dayIndex);
  const hasTransition = offsetMs !== getDayStartOffsetMs(cache, dayIndex + 1);
  return hasTransition ? computeOffsetMs(cache, timeMs) : offsetMs;
}

/** Returns a Date whose UTC fields are the wall time of `instant` in `timeZone`. */
function shiftToZone(instant: Instant, timeZone: string): Date {
  const timeMs = toTimeMs(instant);
  return new Date(timeMs + getOffsetMs(timeMs, timeZone));
}

export function toTimeMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function isValidTimeZone(timeZone: string): boolean {
  return getZoneCache(timeZone).isKnown;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getWallTime(instant: Instant, timeZone: string): WallTime {
  const date = shiftToZone(instant, timeZone);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

/**
 * Returns the instant at which clocks in `timeZone` read `wallTime`. A repeated time resolves to
 * its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function convertWallTimeToMs(wallTime: WallTime, timeZone: string): number {
  const { year, month, day, hour, minute, second } = wallTime;
  const wallTimeMs = Date.UTC(year, month - 1, day, hour, minute, second);
  const offsetBeforeMs = getOffsetMs(wallTimeMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallTimeMs + DAY_MS, timeZone);
  const matchingOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallTimeMs - offsetMs, timeZone) === offsetMs,
  );
  return wallTimeMs - (matchingOffsetMs ?? offsetBeforeMs);
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return shiftToZone(instant, timeZone).toISOString().slice(0, 10);
}

export function addDays(localDate: string, dayCount: number): string {
  return dayjs.utc(localDate).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Formats `instant` in `timeZone` with a dayjs template. */
export function formatInZone(instant: Instant, timeZone: string, template: string): string {
  return dayjs.utc(shiftToZone(instant, timeZone)).format(template);
}

/** Formats a `YYYY-MM-DD` date with a dayjs template. */
export function formatLocalDate(localDate: string, template = 'MMM D, YYYY'): string {
  return dayjs.utc(localDate).format(template);
}

/** Example: `9:32 AM`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInZone(instant, timeZone, 'h:mm A');
}
