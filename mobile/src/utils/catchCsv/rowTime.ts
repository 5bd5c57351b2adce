import { memoize } from '../memoize';
import { convertWallTimeToMs, DAY_MS, getWallTime, MINUTE_MS, type WallTime } from '../time';
import { quoteCell, RowError } from './cells';
import type { Columns } from './columns';
import { type DateOrder, parseDate, splitDateTime } from './dates';
import { getCell, type TableRow } from './table';
import {
  convertFileTimeToMs,
  type FileZone,
  isTimeRange,
  parseApproximateTime,
  parseClockTime,
  parseZone,
} from './times';

export interface RowTime {
  wallTime: WallTime;
  /** Set when the file gives a zone. Otherwise `wallTime` is local to the catch's position. */
  caughtAtMs?: number;
  isApproximate: boolean;
}

export function getCaughtAtMs(time: RowTime, positionTimeZone: string): number {
  return time.caughtAtMs ?? convertWallTimeToMs(time.wallTime, positionTimeZone);
}

/**
 * An export's UTC time restores the milliseconds and the hour that repeats when clocks go back.
 * It is ignored once the row's date or time has been edited.
 */
function resolveInstant(wallTime: WallTime, zone: FileZone, utcTimeCell: string): number {
  const timeMs = convertFileTimeToMs(wallTime, zone);
  const exportedMs = Date.parse(utcTimeCell);
  if (Number.isNaN(exportedMs)) {
    return timeMs;
  }
  const uneditedMs = convertFileTimeToMs(getWallTime(exportedMs, zone.timeZone), zone);
  return Math.floor(uneditedMs / MINUTE_MS) === Math.floor(timeMs / MINUTE_MS)
    ? exportedMs
    : timeMs;
}

/** Creates a reader of each row's date, time and zone, which throws RowError. */
export function createTimeReader(
  columns: Columns,
  dateOrder: DateOrder,
  nowMs: number,
): (row: TableRow) => RowTime {
  const readDate = memoize((dateText: string) => parseDate(dateText, dateOrder));
  const readZone = memoize(parseZone);
  const headerZone = parseZone(columns.time?.qualifier ?? columns.date?.qualifier ?? '');
  const utcTimeColumn = columns.exportedId && columns.utcTime;

  return (row) => {
    const dateCell = getCell(row, columns.date);
    if (dateCell === '') {
      throw new RowError('The date is missing.');
    }
    const dateParts = splitDateTime(dateCell);
    const date = readDate(dateParts.dateText);
    if (!date) {
      throw new RowError(`Date ${quoteCell(dateCell)}: Enter a date like 2024-04-13.`);
    }
    if (Date.UTC(date.year, date.month - 1, date.day) > nowMs + DAY_MS) {
      throw new RowError(`Date ${quoteCell(dateCell)} is in the future.`);
    }

    const timeCell = getCell(row, columns.time);
    const timeParts = splitDateTime(timeCell);
    const timeText =
      timeCell === '' ? dateParts.timeText : timeParts.timeText || timeParts.dateText;
    const clockTime = isTimeRange(timeCell) ? undefined : parseClockTime(timeText);
    const timeOfDay = clockTime ?? parseApproximateTime(timeText);
    const inlineZoneText = clockTime?.zoneText ?? '';
    if (!timeOfDay || (inlineZoneText !== '' && !readZone(inlineZoneText))) {
      throw new RowError(`Time ${quoteCell(timeCell || dateCell)}: Enter a time like 6:42 AM.`);
    }

    const zoneText = inlineZoneText || getCell(row, columns.timeZone);
    const zone = zoneText === '' ? headerZone : readZone(zoneText);
    if (zoneText !== '' && !zone) {
      throw new RowError(`Time zone ${quoteCell(zoneText)}: Enter a zone like America/Chicago.`);
    }

    const { hour, minute, second } = timeOfDay;
    const wallTime = { ...date, hour, minute, second };
    return {
      wallTime,
      caughtAtMs: zone && resolveInstant(wallTime, zone, getCell(row, utcTimeColumn)),
      isApproximate: !clockTime,
    };
  };
}
