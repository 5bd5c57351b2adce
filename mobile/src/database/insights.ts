import type { CatchFilter } from '@/types/catchFilter';
import type { Insights, PersonalBest, ValueCount } from '@/types/insights';
import { BASS_SPECIES_LABELS } from '@/utils/species';

import { buildCatchFilterSql, type SqlCondition } from './catchFilterSql';
import type { SqlReader } from './database';
import { JSON_LIST } from './sqlFragments';
import { countTrips } from './trips';

type GroupColumn =
  'lure_id' | 'technique' | 'season' | 'local_hour' | 'sky' | 'wind_strength' | 'pressure_trend';

/** A covering index: without it, SQLite picks a narrower one and then reads every wide row. */
const CATCHES = 'catches INDEXED BY catches_for_insights';

function countByColumn<Value>(
  reader: SqlReader,
  column: GroupColumn,
  filter: CatchFilter,
): Promise<ValueCount<Value>[]> {
  const { sql, parameters } = buildCatchFilterSql(filter);
  return reader.getRows(
    `SELECT ${column} AS value, count(*) AS count FROM ${CATCHES}
     WHERE ${sql} AND ${column} IS NOT NULL GROUP BY ${column} ORDER BY count DESC, ${column}`,
    parameters,
  );
}

function buildWeighedBassSql(filter: CatchFilter): SqlCondition {
  const { sql, parameters } = buildCatchFilterSql(filter);
  return {
    sql: `${sql} AND weight_lb > 0 AND species IN ${JSON_LIST}`,
    parameters: [...parameters, JSON.stringify(Object.keys(BASS_SPECIES_LABELS))],
  };
}

async function getWeightTotals(
  reader: SqlReader,
  filter: CatchFilter,
): Promise<Pick<Insights, 'weighedBassCount' | 'meanWeightLb'>> {
  const { sql, parameters } = buildWeighedBassSql(filter);
  const row = await reader.getFirstRow<{ count: number; mean: number | null }>(
    `SELECT count(*) AS count, avg(weight_lb) AS mean FROM ${CATCHES} WHERE ${sql}`,
    parameters,
  );
  return { weighedBassCount: row?.count ?? 0, meanWeightLb: row?.mean ?? undefined };
}

function listPersonalBests(reader: SqlReader, filter: CatchFilter): Promise<PersonalBest[]> {
  const { sql, parameters } = buildWeighedBassSql(filter);
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  return reader.getRows(
    `SELECT id AS catchId, species, weight_lb AS weightLb, local_date AS localDate
     FROM (SELECT rowid AS best_rowid, max(weight_lb) FROM ${CATCHES} WHERE ${sql} GROUP BY species)
     JOIN catches ON catches.rowid = best_rowid ORDER BY weight_lb DESC`,
    parameters,
  );
}

async function getTopLure(
  reader: SqlReader,
  filter: CatchFilter,
  byLure: ValueCount<string>[],
): Promise<Insights['topLure']> {
  const [first, second] = byLure.filter(({ value }) => value !== '');
  if (!first || first.count === second?.count) {
    return undefined;
  }
  const lureFilter = { ...filter, lureId: first.value };
  return {
    lureId: first.value,
    catchCount: first.count,
    byHour: await countByColumn(reader, 'local_hour', lureFilter),
    bySky: await countByColumn(reader, 'sky', lureFilter),
  };
}

export async function getInsights(reader: SqlReader, filter: CatchFilter): Promise<Insights> {
  const byLure = await countByColumn<string>(reader, 'lure_id', filter);
  return {
    catchCount: byLure.reduce((total, { count }) => total + count, 0),
    tripCount: await countTrips(reader, filter),
    ...(await getWeightTotals(reader, filter)),
    personalBests: await listPersonalBests(reader, filter),
    byLure,
    byTechnique: await countByColumn(reader, 'technique', filter),
    bySeason: await countByColumn(reader, 'season', filter),
    byHour: await countByColumn(reader, 'local_hour', filter),
    bySky: await countByColumn(reader, 'sky', filter),
    byWindStrength: await countByColumn(reader, 'wind_strength', filter),
    byPressureTrend: await countByColumn(reader, 'pressure_trend', filter),
    topLure: await getTopLure(reader, filter, byLure),
  };
}
