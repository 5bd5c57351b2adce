import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import {
  DAY_MS,
  formatLocalDate,
  formatTime,
  getLocalDate,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toTimeMs,
} from './time';

dayjs.extend(utc);

/** Examples: `Today`, `Yesterday`, `Tomorrow`, `Sat, Mar 13`, and `Mar 13, 2024` in another year. */
export function formatRelativeDate(localDate: string, today: string): string {
  switch (dayjs.utc(localDate).diff(dayjs.utc(today), 'day')) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
  }
  const isCurrentYear = dayjs.utc(localDate).isSame(dayjs.utc(today), 'year');
  return formatLocalDate(localDate, isCurrentYear ? 'ddd, MMM D' : 'MMM D, YYYY');
}

/** Applies formatRelativeDate to the date of `instant` in `timeZone`. */
export function formatDay(instant: Instant, timeZone: string, nowMs: number): string {
  return formatRelativeDate(getLocalDate(instant, timeZone), getLocalDate(nowMs, timeZone));
}

/** Example: `Today, 9:32 AM`. */
export function formatDayAndTime(instant: Instant, timeZone: string, nowMs: number): string {
  return `${formatDay(instant, timeZone, nowMs)}, ${formatTime(instant, timeZone)}`;
}

/** Examples: `45 min`, `3 h`, `3 h 20 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Examples: `just now`, `5 min ago`, `3 h ago`, `2 days ago`. */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = nowMs - toTimeMs(instant);
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < 2 * DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
