import type { Season } from '@/types/api';
import type { CatchRecord } from '@/types/records';
import { BEST_FIVE_COUNT, selectBestFive, type Weighed } from '@/utils/bestFive';
import { MAX_SEASON_SPAN_MS } from '@/utils/season';
import { toTimeMs } from '@/utils/time';
import { groupIntoTrips, TRIP_GAP_MS, type TripMember } from '@/utils/trips';

import { hasCatches } from './catchCounts';
import { buildCatchFilterSql, WEIGHED_BASS_CONDITION } from './catchFilterSql';
import { listCatchRecords } from './catchRecords';
import type { SqlReader } from './database';
import { buildLogbookFilterSql, type LogbookFilter } from './logbookFilterSql';
import { joinConditions } from './sqlFragments';

const NEWEST_FIRST = 'ORDER BY caught_at_ms DESC, id DESC';
const ORDER_CLAUSES = {
  newest: NEWEST_FIRST,
  heaviest: 'ORDER BY weight_lb DESC NULLS LAST, caught_at_ms DESC, id',
};

export type CatchOrder = keyof typeof ORDER_CLAUSES;

interface CatchPage {
  records: CatchRecord[];
  hasMore: boolean;
}

export interface LogbookTrip {
  /** The trip's catches that match the filter, newest first. */
  records: [CatchRecord, ...CatchRecord[]];
  /** False when more of the trip may lie beyond the page. */
  isComplete: boolean;
}

export interface SeasonBestFive {
  season: Season;
  /** The date of the season's latest weighed bass. */
  localDate: string;
  records: Weighed<CatchRecord>[];
}

export interface Logbook {
  trips: LogbookTrip[];
  hasMore: boolean;
  bestFive?: SeasonBestFive;
  /** Whether the account has any catch, whatever the filter. */
  hasCatches: boolean;
}

export async function getCatchPage(
  reader: SqlReader,
  filter: LogbookFilter,
  order: CatchOrder,
  limit: number,
): Promise<CatchPage> {
  const { sql, parameters } = buildLogbookFilterSql(filter);
  const records = await listCatchRecords(reader, `WHERE ${sql} ${ORDER_CLAUSES[order]} LIMIT ?`, [
    ...parameters,
    limit + 1,
  ]);
  return { records: records.slice(0, limit), hasMore: records.length > limit };
}

/** Groups the newest `limit` matching catches by trip. */
async function getTripPage(
  reader: SqlReader,
  filter: LogbookFilter,
  limit: number,
): Promise<Pick<Logbook, 'trips' | 'hasMore'>> {
  const { records, hasMore } = await getCatchPage(reader, filter, 'newest', limit);
  const newestMs = toTimeMs(records[0]?.caughtAt ?? 0);
  const oldestMs = toTimeMs(records.at(-1)?.caughtAt ?? 0);
  // The catches between two matches decide whether those two are of one trip.
  const scope = buildCatchFilterSql({ lakeId: filter.lakeId });
  const members = await reader.getRows<TripMember & { id: string }>(
    `SELECT id, lake_id AS lakeId, caught_at_ms AS caughtAtMs FROM catches
     WHERE ${scope.sql} AND caught_at_ms BETWEEN ? AND ? ${NEWEST_FIRST}`,
    [...scope.parameters, oldestMs, newestMs],
  );
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const trips = groupIntoTrips(members).flatMap((trip): LogbookTrip[] => {
    const [newest, ...others] = trip.flatMap(({ id }) => recordsById.get(id) ?? []);
    const isComplete = !hasMore || trip.every((item) => item.caughtAtMs - oldestMs >= TRIP_GAP_MS);
    return newest ? [{ records: [newest, ...others], isComplete }] : [];
  });
  return { trips, hasMore };
}

/** Returns the best five of the latest season with a weighed bass, on one lake or on all. */
async function getSeasonBestFive(
  reader: SqlReader,
  lakeId: string | undefined,
): Promise<SeasonBestFive | undefined> {
  const bass = joinConditions([buildCatchFilterSql({ lakeId }), WEIGHED_BASS_CONDITION], 'AND');
  const latest = await reader.getFirstRow<{ season: Season; localDate: string; timeMs: number }>(
    `SELECT season, local_date AS localDate, caught_at_ms AS timeMs FROM catches
     WHERE ${bass.sql} ${NEWEST_FIRST} LIMIT 1`,
    bass.parameters,
  );
  if (!latest) {
    return undefined;
  }
  // The planner would otherwise choose the time index and sort the whole season.
  const records = await listCatchRecords(
    reader,
    `INDEXED BY catches_by_season_weight
     WHERE ${bass.sql} AND season = ? AND caught_at_ms > ? ORDER BY weight_lb DESC LIMIT ?`,
    [...bass.parameters, latest.season, latest.timeMs - MAX_SEASON_SPAN_MS, BEST_FIVE_COUNT],
  );
  return { season: latest.season, localDate: latest.localDate, records: selectBestFive(records) };
}

/** Without a search or a chip, the work depends on `limit` and not on the size of the history. */
export async function getLogbook(
  reader: SqlReader,
  filter: LogbookFilter,
  limit: number,
): Promise<Logbook> {
  return {
    ...(await getTripPage(reader, filter, limit)),
    bestFive: await getSeasonBestFive(reader, filter.lakeId),
    hasCatches: await hasCatches(reader, {}),
  };
}
