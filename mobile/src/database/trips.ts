import type { Plan } from '@/types/api';
import type { CatchFilter } from '@/types/catchFilter';
import type { CatchRecord } from '@/types/records';
import { BEST_FIVE_COUNT, type Cull, findCull } from '@/utils/bestFive';
import { getLocalDate, toTimeMs } from '@/utils/time';
import { groupIntoTrips, TRIP_GAP_MS } from '@/utils/trips';

import { buildCatchFilterSql, WEIGHED_BASS_CONDITION } from './catchFilterSql';
import { listCatchRecords } from './catchRecords';
import type { SqlReader } from './database';
import { listPlans } from './repositories/planRepository';
import type { SqlCondition } from './sqlFragments';

const MAX_DAY_PLAN_COUNT = 50;

interface Trip {
  /** Oldest first. */
  records: [CatchRecord, ...CatchRecord[]];
  /** The plan for the lake on the day that the trip began. */
  plan?: Plan;
}

// Each bound walks the lake's index away from the catch until it reaches a gap.
const TRIP_BOUNDS_SQL = `
  SELECT
    origin.lake_id,
    (SELECT caught_at_ms FROM catches AS candidate
     WHERE deleted_at_ms IS NULL AND lake_id IS origin.lake_id
       AND caught_at_ms <= origin.caught_at_ms
       AND NOT EXISTS (
         SELECT 1 FROM catches WHERE deleted_at_ms IS NULL AND lake_id IS origin.lake_id
           AND caught_at_ms < candidate.caught_at_ms
           AND caught_at_ms > candidate.caught_at_ms - ${TRIP_GAP_MS})
     ORDER BY caught_at_ms DESC LIMIT 1) AS start_ms,
    (SELECT caught_at_ms FROM catches AS candidate
     WHERE deleted_at_ms IS NULL AND lake_id IS origin.lake_id
       AND caught_at_ms >= origin.caught_at_ms
       AND NOT EXISTS (
         SELECT 1 FROM catches WHERE deleted_at_ms IS NULL AND lake_id IS origin.lake_id
           AND caught_at_ms > candidate.caught_at_ms
           AND caught_at_ms < candidate.caught_at_ms + ${TRIP_GAP_MS})
     ORDER BY caught_at_ms LIMIT 1) AS end_ms
  FROM catches AS origin WHERE id = ? AND deleted_at_ms IS NULL`;

/** Returns the condition that selects the trip of `catchId`, or undefined for a deleted catch. */
async function findTripCondition(
  reader: SqlReader,
  catchId: string,
): Promise<SqlCondition | undefined> {
  const bounds = await reader.getFirstRow<{
    lake_id: string | null;
    start_ms: number;
    end_ms: number;
  }>(TRIP_BOUNDS_SQL, [catchId]);
  return (
    bounds && {
      sql: 'deleted_at_ms IS NULL AND lake_id IS ? AND caught_at_ms BETWEEN ? AND ?',
      parameters: [bounds.lake_id, bounds.start_ms, bounds.end_ms],
    }
  );
}

/** Returns `catchId`, or for a deleted catch the nearest one that remains of its trip. */
async function findTripMemberId(reader: SqlReader, catchId: string): Promise<string | undefined> {
  const member = await reader.getFirstRow<{ id: string }>(
    `SELECT member.id FROM catches AS origin JOIN catches AS member
       ON member.deleted_at_ms IS NULL AND member.lake_id IS origin.lake_id
       AND member.caught_at_ms > origin.caught_at_ms - ${TRIP_GAP_MS}
       AND member.caught_at_ms < origin.caught_at_ms + ${TRIP_GAP_MS}
     WHERE origin.id = ? ORDER BY abs(member.caught_at_ms - origin.caught_at_ms) LIMIT 1`,
    [catchId],
  );
  return member?.id;
}

/** Among several plans for the day, the angler fished the latest one made before the last catch. */
async function findTripPlan(
  reader: SqlReader,
  records: Trip['records'],
): Promise<Plan | undefined> {
  const [{ lakeId, caughtAt, timeZone }] = records;
  if (lakeId === undefined) {
    return undefined;
  }
  const endMs = toTimeMs(records.at(-1)?.caughtAt ?? caughtAt);
  const date = getLocalDate(caughtAt, timeZone);
  const plans = await listPlans(reader, { lakeId, date }, MAX_DAY_PLAN_COUNT);
  const readyPlans = plans.filter(({ status }) => status === 'ready');
  return readyPlans.find(({ createdAt }) => toTimeMs(createdAt) <= endMs) ?? readyPlans[0];
}

/** Returns the trip of `catchId`, or undefined when none of its catches remains. */
export async function getTrip(reader: SqlReader, catchId: string): Promise<Trip | undefined> {
  const memberId = await findTripMemberId(reader, catchId);
  const trip = memberId === undefined ? undefined : await findTripCondition(reader, memberId);
  const [first, ...others] = trip
    ? await listCatchRecords(reader, `WHERE ${trip.sql} ORDER BY caught_at_ms, id`, trip.parameters)
    : [];
  if (!first) {
    return undefined;
  }
  const records: Trip['records'] = [first, ...others];
  return { records, plan: await findTripPlan(reader, records) };
}

export async function findTripCull(reader: SqlReader, catchId: string): Promise<Cull | undefined> {
  const trip = await findTripCondition(reader, catchId);
  if (!trip) {
    return undefined;
  }
  const heaviestBass = await listCatchRecords(
    reader,
    `WHERE ${trip.sql} AND ${WEIGHED_BASS_CONDITION.sql} ORDER BY weight_lb DESC LIMIT ?`,
    [...trip.parameters, ...WEIGHED_BASS_CONDITION.parameters, BEST_FIVE_COUNT + 1],
  );
  return findCull(heaviestBass, catchId);
}

/** One row per lake: 10,000 separate rows, or a window function over them, take far longer. */
async function listCatchTimesByLake(
  reader: SqlReader,
  filter: CatchFilter,
): Promise<Map<string | null, number[]>> {
  const { sql, parameters } = buildCatchFilterSql(filter);
  const rows = await reader.getRows<{ lake_id: string | null; times_json: string }>(
    `SELECT lake_id, json_group_array(caught_at_ms) AS times_json FROM catches
     WHERE ${sql} GROUP BY lake_id`,
    parameters,
  );
  return new Map(rows.map((row) => [row.lake_id, JSON.parse(row.times_json) as number[]]));
}

/** Counts the trips with a catch that matches `filter`. Other catches still hold a trip together. */
export async function countTrips(reader: SqlReader, filter: CatchFilter): Promise<number> {
  const timesByLake = await listCatchTimesByLake(reader, { lakeId: filter.lakeId });
  const matchingTimesByLake = await listCatchTimesByLake(reader, filter);
  const matchingTrips = [...timesByLake].flatMap(([lakeId, timesMs]) => {
    const matchingTimesMs = new Set(matchingTimesByLake.get(lakeId));
    const members = timesMs
      .sort((first, second) => first - second)
      .map((caughtAtMs) => ({ lakeId, caughtAtMs }));
    return groupIntoTrips(members).filter((trip) =>
      trip.some(({ caughtAtMs }) => matchingTimesMs.has(caughtAtMs)),
    );
  });
  return matchingTrips.length;
}
