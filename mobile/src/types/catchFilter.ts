import type { PressureTrend, Season } from './api';

export type SkyCondition = 'clear' | 'mixed' | 'overcast' | 'rain';
export type WindStrength = 'calm' | 'light' | 'moderate' | 'strong';

/** Conditions that a catch must all meet. An undefined field matches every catch. */
export interface CatchFilter {
  lakeId?: string;
  /** Inclusive `YYYY-MM-DD` bounds on the date in the catch's own time zone. */
  fromDate?: string;
  toDate?: string;
  season?: Season;
  isBassOnly?: true;
  /** An empty string matches catches without a lure or without a technique. */
  lureId?: string;
  technique?: string;
  /** Hours of the day (0 to 23) in the catch's own time zone. */
  localHours?: number[];
  sky?: SkyCondition;
  windStrength?: WindStrength;
  pressureTrend?: PressureTrend;
}
