import type { SqlValue } from '@/device/database';
import type { CatchFilter } from '@/types/catchFilter';
import { BASS_SPECIES_LABELS } from '@/utils/species';

import { JSON_LIST } from './sqlFragments';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Returns the condition on `catches` that selects the undeleted catches matching `filter`. */
export function buildCatchFilterSql(filter: CatchFilter): SqlCondition {
  const comparisons: [string, SqlValue | undefined][] = [
    ['lake_id = ?', filter.lakeId],
    ['local_date >= ?', filter.fromDate],
    ['local_date <= ?', filter.toDate],
    ['season = ?', filter.season],
    [
      `species IN ${JSON_LIST}`,
      filter.isBassOnly && JSON.stringify(Object.keys(BASS_SPECIES_LABELS)),
    ],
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
