import type { PressureTrend, Season } from '@/types/api';
import type { CatchFilter, SkyCondition, WindStrength } from '@/types/catchFilter';
import type { Insights, PersonalBest, ValueCount } from '@/types/insights';

import { buildCatchFilterSql, WEIGHED_BASS_CONDITION } from './catchFilterSql';
import type { SqlReader } from './database';
import { joinConditions } from './sqlFragments';
import { countTrips } from './trips';

/** Parallel arrays, with one element for each matching catch. */
interface CatchColumns {
  lureIds: string[];
  techniques: string[];
  seasons: Season[];
  hours: number[];
  skies: (SkyCondition | null)[];
  windStrengths: (WindStrength | null)[];
  pressureTrends: (PressureTrend | null)[];
}

interface SpeciesWeights extends PersonalBest {
  weighedCount: number;
  totalWeightLb: number;
}

/** A covering index: without it, SQLite picks a narrower one and then reads every wide row. */
const CATCHES = 'catches INDEXED BY catches_for_insights';

/** Scans once. A GROUP BY for each column would scan and sort the catches each time. */
async function readCatchColumns(reader: SqlReader, filter: CatchFilter): Promise<CatchColumns> {
  const { sql, parameters } = buildCatchFilterSql(filter);
  const row = await reader.getFirstRow<{ columns_json: string }>(
    `SELECT json_object(
       'lureIds', json_group_array(lure_id),
       'techniques', json_group_array(technique),
       'seasons', json_group_array(season),
       'hours', json_group_array(local_hour),
       'skies', json_group_array(sky),
       'windStrengths', json_group_array(wind_strength),
       'pressureTrends', json_group_array(pressure_trend)
     ) AS columns_json FROM ${CATCHES} WHERE ${sql}`,
    parameters,
  );
  // An aggregate without GROUP BY always returns a row.
  return JSON.parse(row!.columns_json) as CatchColumns;
}

/** Counts each value but null, most frequent first and then in ascending order of value. */
function countValues<Value extends string | number>(values: (Value | null)[]): ValueCount<Value>[] {
  const countsByValue = new Map<Value, number>();
  for (const value of values) {
    if (value !== null) {
      countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
    }
  }
  return [...countsByValue]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count || (first.value < second.value ? -1 : 1));
}

async function getWeightSummary(
  reader: SqlReader,
  filter: CatchFilter,
): Promise<Pick<Insights, 'weighedBassCount' | 'meanWeightLb' | 'personalBests'>> {
  const bass = joinConditions([buildCatchFilterSql(filter), WEIGHED_BASS_CONDITION], 'AND');
  // Beside a single max(), SQLite takes `rowid` from the row that holds the maximum.
  const rows = await reader.getRows<SpeciesWeights>(
    `SELECT id AS catchId, species, weightLb, local_date AS localDate, weighedCount, totalWeightLb
     FROM (
       SELECT rowid AS bestRowId, max(weight_lb) AS weightLb, count(*) AS weighedCount,
         sum(weight_lb) AS totalWeightLb
       FROM ${CATCHES} WHERE ${bass.sql} GROUP BY species
     )
     JOIN catches ON catches.rowid = bestRowId ORDER BY weightLb DESC`,
    bass.parameters,
  );
  const weighedBassCount = rows.reduce((total, row) => total + row.weighedCount, 0);
  const totalWeightLb = rows.reduce((total, row) => total + row.totalWeightLb, 0);
  return {
    weighedBassCount,
    meanWeightLb: weighedBassCount > 0 ? totalWeightLb / weighedBassCount : undefined,
    personalBests: rows,
  };
}

function findTopLure(columns: CatchColumns, byLure: ValueCount<string>[]): Insights['topLure'] {
  const [first, second] = byLure.filter(({ value }) => value !== '');
  if (!first || first.count === second?.count) {
    return undefined;
  }
  const isTopLure = (_: unknown, index: number): boolean => columns.lureIds[index] === first.value;
  return {
    lureId: first.value,
    catchCount: first.count,
    byHour: countValues(columns.hours.filter(isTopLure)),
    bySky: countValues(columns.skies.filter(isTopLure)),
  };
}

export async function getInsights(reader: SqlReader, filter: CatchFilter): Promise<Insights> {
  const columns = await readCatchColumns(reader, filter);
  const byLure = countValues(columns.lureIds);
  return {
    catchCount: columns.lureIds.length,
    tripCount: await countTrips(reader, filter),
    ...(await getWeightSummary(reader, filter)),
    byLure,
    byTechnique: countValues(columns.techniques),
    bySeason: countValues(columns.seasons),
    byHour: countValues(columns.hours),
    bySky: countValues(columns.skies),
    byWindStrength: countValues(columns.windStrengths),
    byPressureTrend: countValues(columns.pressureTrends),
    topLure: findTopLure(columns, byLure),
  };
}
