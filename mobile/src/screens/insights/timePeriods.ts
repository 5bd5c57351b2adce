import type { ValueCount } from '@/types/insights';

interface TimePeriod {
  label: string;
  sublabel: string;
  /** Completes "Caught …". */
  phrase: string;
  localHours: number[];
}

const TIME_PERIODS: TimePeriod[] = [
  { label: '5–8', sublabel: 'AM', phrase: 'from 5 to 8 AM', localHours: [5, 6, 7] },
  { label: '8–11', sublabel: 'AM', phrase: 'from 8 to 11 AM', localHours: [8, 9, 10] },
  { label: '11–2', sublabel: 'Noon', phrase: 'from 11 AM to 2 PM', localHours: [11, 12, 13] },
  { label: '2–5', sublabel: 'PM', phrase: 'from 2 to 5 PM', localHours: [14, 15, 16] },
  { label: '5–8', sublabel: 'PM', phrase: 'from 5 to 8 PM', localHours: [17, 18, 19] },
  {
    label: '8–5',
    sublabel: 'Night',
    phrase: 'at night',
    localHours: [20, 21, 22, 23, 0, 1, 2, 3, 4],
  },
];

/** Returns every period in time order, empty ones included. */
export function countByTimePeriod(byHour: ValueCount<number>[]): ValueCount<TimePeriod>[] {
  return TIME_PERIODS.map((period) => ({
    value: period,
    count: byHour
      .filter(({ value }) => period.localHours.includes(value))
      .reduce((total, { count }) => total + count, 0),
  }));
}
