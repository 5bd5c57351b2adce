import type { SqlValue } from '@/device/database';
import type { CatchFilter } from '@/types/catchFilter';
import { BASS_SPECIES_LABELS } from '@/utils/species';

import { JSON_LIST, type SqlCondition } from './sqlFragments';

const IS_BASS = `species IN ${JSON_LIST}`;
const BASS_SPECIES_JSON = JSON.stringify(Object.keys(BASS_SPECIES_LABELS));

export const WEIGHED_BASS_CONDITION: SqlCondition = {
  sql: `weight_lb > 0 AND ${IS_BASS}`,
  parameters: [BASS_SPECIES_JSON],
};

/** Returns the condition on `catches` that selects the undeleted catches matching `filter`. */
export function buildCatchFilterSql(filter: CatchFilter): SqlCondition {
  const comparisons: [string, SqlValue | undefined][] = [
    ['lake_id = ?', filter.lakeId],
    ['local_date >= ?', filter.fromDate],
    ['local_date <= ?', filter.toDate],
    ['season = ?', filter.season],
    [IS_BASS, filter.isBassOnly && BASS_SPECIES_JSON],
    ['lure_id = ?', filter.lureId],
    ['technique = ?', filter.technique],
    [`local_hour IN ${JSON_LIST}`, filter.localHours && JSON.stringify(filter.localHours)],
    ['sky = ?', filter.sky],
    ['wind_strength = ?', filter.windStrength],
    ['pressure_trend = ?', filter.pressureTrend],
  ];
  const conditions = ['deleted_at_ms IS NULL'];
  const parameters: SqlValue[] = [];
  for (const [condition, value] of comparisons) {
    if (value !== undefined) {
      conditions.push(condition);
      parameters.push(value);
    }
  }
  return { sql: conditions.join(' AND '), parameters };
}
