import { DAY_MS, type WallTime } from '../time';
import { foldCell } from './cells';

export type DateOrder = 'month_first' | 'day_first';
export type CalendarDate = Pick<WallTime, 'year' | 'month' | 'day'>;

/** A date text under each order. A reading is undefined where it names no real day. */
type DateReadings = Record<DateOrder, CalendarDate | undefined>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MIN_YEAR = 1900;
/** Two-digit years from this value up are in the 1900s. */
const CENTURY_PIVOT = 50;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_DATE_TIME_LENGTH = 80;

const SERIAL_PATTERN = /^(\d{5})([.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const TIME_SUFFIX_PATTERN = /(?:^|t|,? (?:at )?)(\d{1,2}(?::\d{2}| ?[ap]\.?m\b).*)$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

/** Splits a cell that may hold a date, a time or both. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const text = foldCell(cell.slice(0, MAX_DATE_TIME_LENGTH));
  const serial = SERIAL_PATTERN.exec(text);
  if (serial) {
    const [, dayCount = '', dayFraction] = serial;
    return { dateText: dayCount, timeText: dayFraction ? `0${dayFraction}` : '' };
  }
  const time = TIME_SUFFIX_PATTERN.exec(text);
  return { dateText: text.slice(0, time?.index), timeText: time?.[1] ?? '' };
}

/** Returns 1 to 12 for a lowercase English month name or its first three letters or more. */
export function parseMonthName(word: string): number | undefined {
  const index = word.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(word));
  return index === -1 ? undefined : index + 1;
}

function createDate(yearText: string, month: number, day: number): CalendarDate | undefined {
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += year < CENTURY_PIVOT ? 2000 : 1900;
  }
  const date = new Date(Date.UTC(year, month - 1, day));
  const isRealDay = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return year >= MIN_YEAR && yearText.length <= 4 && isRealDay ? { year, month, day } : undefined;
}

function parseSerialDate(dayCount: number): CalendarDate {
  const date = new Date(SERIAL_EPOCH_MS + dayCount * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

function createSingleReading(date: CalendarDate | undefined): DateReadings {
  return { month_first: date, day_first: date };
}

/** Reads the `dateText` of splitDateTime: `2024-04-13`, `4/13/24`, `13 apr 2024` or `45395`. */
export function parseDateReadings(dateText: string): DateReadings {
  if (/^\d{5}$/.test(dateText)) {
    return createSingleReading(parseSerialDate(Number(dateText)));
  }
  const tokens = dateText
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
    .match(/\d+|[a-z]+/g);
  if (tokens?.length !== 3) {
    return createSingleReading(undefined);
  }
  const [first, second = '', third = ''] = tokens;
  const firstMonth = parseMonthName(first);
  const secondMonth = parseMonthName(second);
  if (firstMonth) {
    return createSingleReading(createDate(third, firstMonth, Number(second)));
  }
  if (first.length === 4) {
    return createSingleReading(createDate(first, secondMonth ?? Number(second), Number(third)));
  }
  if (secondMonth) {
    return createSingleReading(createDate(third, secondMonth, Number(first)));
  }
  return {
    month_first: createDate(third, Number(first), Number(second)),
    day_first: createDate(third, Number(second), Number(first)),
  };
}

/** Prefers `order`, which matters only when both readings are real days. */
export function parseDate(dateText: string, order: DateOrder): CalendarDate | undefined {
  const readings = parseDateReadings(dateText);
  return readings[order] ?? readings.month_first ?? readings.day_first;
}
