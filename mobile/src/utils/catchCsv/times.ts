import {
  convertWallTimeToMs,
  DAY_MS,
  getWallTime,
  HOUR_MS,
  isValidTimeZone,
  MINUTE_MS,
  SECOND_MS,
  type WallTime,
} from '../time';
import { foldCell } from './cells';

type TimeOfDay = Pick<WallTime, 'hour' | 'minute' | 'second'>;

/** A named zone, or UTC with a fixed offset. */
export interface FileZone {
  timeZone: string;
  offsetMs: number;
}

/** The hour given to a row that has only a part of the day, or no time at all. */
const APPROXIMATE_HOURS = new Map([
  ['', 12],
  ['dawn', 6],
  ['am', 9],
  ['morning', 9],
  ['noon', 12],
  ['midday', 12],
  ['pm', 15],
  ['afternoon', 15],
  ['evening', 18],
  ['dusk', 19],
  ['night', 22],
]);

// People write CST all year, so an abbreviation names a zone and not an offset. MST is literal
// because Arizona keeps it in summer.
const ZONE_ABBREVIATIONS: [RegExp, string][] = [
  [/^(?:z|utc|gmt)$/, 'UTC'],
  [/^(?:e[sd]?t|eastern)$/, 'America/New_York'],
  [/^(?:c[sd]?t|central)$/, 'America/Chicago'],
  [/^(?:md?t|mountain)$/, 'America/Denver'],
  [/^mst$/, 'America/Phoenix'],
  [/^(?:p[sd]?t|pacific)$/, 'America/Los_Angeles'],
];

const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
const CLOCK_PATTERN =
  /^(\d{1,2})(?:[:.h]?(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)?(?!\d) ?(?:([ap])(?:\.?m\b\.?|$))? ?(.*)$/;
const TIME_RANGE_PATTERN = /^\d+(?:[:.]\d+)? ?(?:[ap]\.?m\.?)? ?-[^-]*$/;
const OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/;

/** Without seconds or a date, `06:00-09:00` is a span and not a time with a UTC offset. */
export function isTimeRange(cell: string): boolean {
  return TIME_RANGE_PATTERN.test(foldCell(cell));
}

export function parseApproximateTime(timeText: string): TimeOfDay | undefined {
  const hour = APPROXIMATE_HOURS.get(timeText);
  return hour === undefined ? undefined : { hour, minute: 0, second: 0 };
}

/** Reads lowercase `06:42`, `6:42:10 am`, `0642`, `6pm`, `06:42:00-05:00` or a fraction of a day. */
export function parseClockTime(timeText: string): (TimeOfDay & { zoneText: string }) | undefined {
  if (DAY_FRACTION_PATTERN.test(timeText)) {
    // A spreadsheet prints too few digits to fix the second.
    const minuteCount = Math.round((Number(timeText.replace(',', '.')) * DAY_MS) / MINUTE_MS);
    const timeMs = Math.min(minuteCount * MINUTE_MS, DAY_MS - SECOND_MS);
    const { hour, minute } = getWallTime(timeMs, 'UTC');
    return { hour, minute, second: 0, zoneText: '' };
  }
  const [, hourText, minuteText, secondText = '0', meridiem, zoneText = ''] =
    CLOCK_PATTERN.exec(timeText) ?? [];
  if (minuteText === undefined && meridiem === undefined) {
    return undefined;
  }
  const clockHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText);
  if (clockHour > (meridiem ? 12 : 23) || minute > 59 || second > 59) {
    return undefined;
  }
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  return { hour, minute, second, zoneText };
}

/** Reads `America/New York`, `CDT`, `UTC` or `-05:00`. */
export function parseZone(cell: string): FileZone | undefined {
  const text = foldCell(cell);
  if (text.includes('/')) {
    const timeZone = cell.replaceAll(' ', '_');
    return isValidTimeZone(timeZone) ? { timeZone, offsetMs: 0 } : undefined;
  }
  const offset = OFFSET_PATTERN.exec(text);
  if (offset) {
    const [, sign, hours, minutes = '0'] = offset;
    const magnitudeMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
    return { timeZone: 'UTC', offsetMs: sign === '-' ? -magnitudeMs : magnitudeMs };
  }
  const timeZone = ZONE_ABBREVIATIONS.find(([pattern]) => pattern.test(text))?.[1];
  return timeZone === undefined ? undefined : { timeZone, offsetMs: 0 };
}

export function convertFileTimeToMs(wallTime: WallTime, { timeZone, offsetMs }: FileZone): number {
  return convertWallTimeToMs(wallTime, timeZone) - offsetMs;
}
