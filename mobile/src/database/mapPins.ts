import { SEASONS } from '@/constants/seasons';
import type { CatchFilter } from '@/types/catchFilter';
import type { Bounds, Coordinates } from '@/types/geo';
import type { CatchRecord } from '@/types/records';
import type { PinCell, PinGrid } from '@/utils/map/pinClusters';

import { countCatchesWhere } from './catchCounts';
import { buildCatchFilterSql } from './catchFilterSql';
import { listCatchRecords } from './catchRecords';
import type { SqlReader } from './database';
import type { SqlCondition } from './sqlFragments';

export interface LatestPin extends Coordinates {
  id: string;
  lakeId: string | null;
  caughtAtMs: number;
}

const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };
const BOUNDS_COLUMNS = 'min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north';

/** Selects catches with a real position; an import without one stores its lake's center. */
function buildPinSql(filter: CatchFilter, bounds = WORLD_BOUNDS): SqlCondition {
  const { sql, parameters } = buildCatchFilterSql(filter);
  return {
    sql: `${sql} AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?
      AND position_source IS NOT 'lake_center'`,
    parameters: [...parameters, bounds.south, bounds.north, bounds.west, bounds.east],
  };
}

/**
 * Returns one row per occupied cell of `grid`. SQLite aggregates on its own thread, so the
 * JavaScript work depends on the size of the screen and not on the number of catches.
 */
export function listPinCells(
  reader: SqlReader,
  filter: CatchFilter,
  grid: PinGrid,
): Promise<PinCell[]> {
  const { sql, parameters } = buildPinSql(filter, grid.bounds);
  const seasonColumns = SEASONS.map((season) => `sum(season = '${season}') AS ${season}`).join(
    ', ',
  );
  return reader.getRows<PinCell>(
    `SELECT cells.*, catches.id AS catchId, catches.species
     FROM (
       SELECT min(rowid) AS firstRowId, count(*) AS catchCount, avg(lat) AS lat, avg(lng) AS lng,
         ${BOUNDS_COLUMNS}, ${seasonColumns}
       FROM catches WHERE ${sql}
       GROUP BY CAST((lat + 90) / ? AS INTEGER), CAST((lng + 180) / ? AS INTEGER)
     ) AS cells
     JOIN catches ON catches.rowid = cells.firstRowId
     ORDER BY cells.firstRowId`,
    [...parameters, grid.cellDegrees, grid.cellDegrees],
  );
}

export function countPins(reader: SqlReader, filter: CatchFilter): Promise<number> {
  return countCatchesWhere(reader, buildPinSql(filter));
}

/** Returns the extent of the pins within `searchBounds`, or undefined if there are none. */
export function getPinBounds(
  reader: SqlReader,
  filter: CatchFilter,
  searchBounds?: Bounds,
): Promise<Bounds | undefined> {
  const { sql, parameters } = buildPinSql(filter, searchBounds);
  return reader.getFirstRow<Bounds>(
    `SELECT ${BOUNDS_COLUMNS} FROM catches WHERE ${sql} HAVING count(*) > 0`,
    parameters,
  );
}

export function getLatestPin(reader: SqlReader): Promise<LatestPin | undefined> {
  const { sql, parameters } = buildPinSql({});
  return reader.getFirstRow<LatestPin>(
    `SELECT id, lake_id AS lakeId, lat, lng, caught_at_ms AS caughtAtMs
     FROM catches INDEXED BY catches_by_time WHERE ${sql} ORDER BY caught_at_ms DESC LIMIT 1`,
    parameters,
  );
}

/** Returns the newest `limit` catches that are pinned within `bounds`. */
export function listPinnedCatches(
  reader: SqlReader,
  filter: CatchFilter,
  bounds: Bounds,
  limit: number,
): Promise<CatchRecord[]> {
  const { sql, parameters } = buildPinSql(filter, bounds);
  return listCatchRecords(reader, `WHERE ${sql} ORDER BY caught_at_ms DESC LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}
