import type { SqlValue } from '@/device/database';
import type { PositionSource, Season, StructureTag, WeatherSnapshot } from '@/types/api';
import type { StoredCatch } from '@/types/records';
import { getLocalDate, getWallTime, toIsoString, toTimeMs } from '@/utils/time';
import { getSkyCondition, getWindStrength } from '@/utils/weather';

import { toVersion, toVersionColumns, type VersionColumns } from './versions';

/** The columns of `catches` that are not derived from others. */
export interface CatchRow extends VersionColumns {
  id: string;
  lake_id: string | null;
  lat: number | null;
  lng: number | null;
  position_source: PositionSource | null;
  position_accuracy_m: number | null;
  position_requested_at_ms: number | null;
  caught_at_ms: number;
  time_zone: string;
  species: string;
  weight_lb: number | null;
  length_in: number | null;
  lure_id: string;
  color: string;
  technique: string;
  season: Season;
  water_temp_c: number | null;
  depth_ft: number | null;
  structure_tag: StructureTag | null;
  notes: string | null;
  weather_json: string | null;
}

export function toStoredCatch(row: CatchRow): StoredCatch {
  return {
    id: row.id,
    lakeId: row.lake_id ?? undefined,
    lat: row.lat ?? undefined,
    lng: row.lng ?? undefined,
    positionSource: row.position_source ?? undefined,
    positionAccuracyM: row.position_accuracy_m ?? undefined,
    positionRequestedAtMs: row.position_requested_at_ms ?? undefined,
    caughtAt: toIsoString(row.caught_at_ms),
    timeZone: row.time_zone,
    species: row.species,
    weightLb: row.weight_lb ?? undefined,
    lengthIn: row.length_in ?? undefined,
    lureId: row.lure_id,
    color: row.color,
    technique: row.technique,
    season: row.season,
    waterTempC: row.water_temp_c ?? undefined,
    depthFt: row.depth_ft ?? undefined,
    structureTag: row.structure_tag ?? undefined,
    notes: row.notes ?? undefined,
    weather: row.weather_json ? (JSON.parse(row.weather_json) as WeatherSnapshot) : undefined,
    ...toVersion(row),
  };
}

/** Adds the derived columns that let filters and Insights run as plain SQL. */
export function toCatchColumns(record: StoredCatch): Record<string, SqlValue> {
  const { weather, timeZone } = record;
  const caughtAtMs = toTimeMs(record.caughtAt);
  return {
    id: record.id,
    lake_id: record.lakeId ?? null,
    lat: record.lat ?? null,
    lng: record.lng ?? null,
    position_source: record.positionSource ?? null,
    position_accuracy_m: record.positionAccuracyM ?? null,
    position_requested_at_ms: record.positionRequestedAtMs ?? null,
    caught_at_ms: caughtAtMs,
    time_zone: timeZone,
    local_date: getLocalDate(caughtAtMs, timeZone),
    local_hour: getWallTime(caughtAtMs, timeZone).hour,
    species: record.species,
    weight_lb: record.weightLb ?? null,
    length_in: record.lengthIn ?? null,
    lure_id: record.lureId,
    color: record.color,
    technique: record.technique,
    season: record.season,
    water_temp_c: record.waterTempC ?? null,
    depth_ft: record.depthFt ?? null,
    structure_tag: record.structureTag ?? null,
    notes: record.notes ?? null,
    weather_json: weather ? JSON.stringify(weather) : null,
    sky: weather ? getSkyCondition(weather) : null,
    wind_strength: weather ? getWindStrength(weather.windSpeedMs) : null,
    pressure_trend: weather?.pressureTrend ?? null,
    ...toVersionColumns(record),
  };
}
