import type { CatchFilter } from '@/types/catchFilter';

import type { Option } from './options';
import { addDays, formatLocalDate } from './time';

export type DateRange = Pick<CatchFilter, 'fromDate' | 'toDate'>;

export function listDateRangePresets(today: string): Option<DateRange>[] {
  const year = Number(formatLocalDate(today, 'YYYY'));
  return [
    { label: 'All time', value: { fromDate: undefined, toDate: undefined } },
    { label: 'Last 30 days', value: { fromDate: addDays(today, -29), toDate: undefined } },
    { label: 'This year', value: { fromDate: `${year}-01-01`, toDate: `${year}-12-31` } },
    { label: 'Last year', value: { fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` } },
  ];
}

export function describeDateRange({ fromDate, toDate }: DateRange, today: string): string {
  const preset = listDateRangePresets(today).find(
    ({ value }) => value.fromDate === fromDate && value.toDate === toDate,
  );
  return (
    preset?.label ?? `${formatLocalDate(fromDate ?? today)} – ${formatLocalDate(toDate ?? today)}`
  );
}

/** Accepts the two dates in either order. */
export function createDateRange(firstDate: string, secondDate: string): DateRange {
  const [fromDate, toDate] = [firstDate, secondDate].sort();
  return { fromDate, toDate };
}
