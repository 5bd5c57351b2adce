import type { PressureTrend, Season } from './api';
import type { SkyCondition, WindStrength } from './catchFilter';

export interface ValueCount<Value> {
  value: Value;
  count: number;
}

export interface PersonalBest {
  catchId: string;
  species: string;
  weightLb: number;
  localDate: string;
}

/** Counts are in descending order. A catch without weather is in none of the weather counts. */
export interface Insights {
  catchCount: number;
  tripCount: number;
  /** The sample of `meanWeightLb`: bass with a weight above zero. */
  weighedBassCount: number;
  meanWeightLb?: number;
  /** The heaviest bass of each species, heaviest first. */
  personalBests: PersonalBest[];
  byLure: ValueCount<string>[];
  byTechnique: ValueCount<string>[];
  bySeason: ValueCount<Season>[];
  byHour: ValueCount<number>[];
  bySky: ValueCount<SkyCondition>[];
  byWindStrength: ValueCount<WindStrength>[];
  byPressureTrend: ValueCount<PressureTrend>[];
  /** The lure with more catches than any other, and when they came. */
  topLure?: {
    lureId: string;
    catchCount: number;
    byHour: ValueCount<number>[];
    bySky: ValueCount<SkyCondition>[];
  };
}
