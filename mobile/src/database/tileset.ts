import QuickLRU from 'quick-lru';

import type { SqlConnection } from '@/device/database';
import type { Bounds } from '@/types/geo';
import { intersectsBounds } from '@/utils/map/bounds';
import { listTileAddresses, type TileAddress } from '@/utils/map/mercator';
import { decodeWaterTile, getTileKey, type WaterPolygon } from '@/utils/map/waterTile';

const CACHED_TILE_COUNT = 48;
/** A tile with 4096 units per side has one unit per point at this many zooms above its level. */
const MAX_SHARP_OVERZOOM = 4;

export interface Tileset {
  attribution: string;
  bounds: Bounds;
  /** The highest zoom at which shorelines look right. */
  detailZoom: number;
  /** Returns the polygons that intersect `bounds`, largest first. */
  listWaterPolygons: (bounds: Bounds, zoom: number) => Promise<WaterPolygon[]>;
}

async function readMetadata(connection: SqlConnection): Promise<Map<string, string>> {
  const rows = await connection.getRows<{ name: string; value: string }>(
    'SELECT name, value FROM metadata',
  );
  return new Map(rows.map(({ name, value }) => [name, value]));
}

function parseBounds(text: string | undefined): Bounds {
  const [west = -180, south = -90, east = 180, north = 90] = text?.split(',').map(Number) ?? [];
  return { west, south, east, north };
}

/** Reads a vector MBTiles file with a `water` layer. The file may omit zoom levels. */
export async function readTileset(connection: SqlConnection): Promise<Tileset> {
  const metadata = await readMetadata(connection);
  const levelRows = await connection.getRows<{ level: number }>(
    'SELECT DISTINCT zoom_level AS level FROM tiles ORDER BY zoom_level DESC',
  );
  const levels = levelRows.map(({ level }) => level);
  const maxLevel = levels[0] ?? 0;
  const minLevel = Math.min(maxLevel, ...levels);
  const tileCache = new QuickLRU<string, Promise<WaterPolygon[]>>({ maxSize: CACHED_TILE_COUNT });

  async function readTile(address: TileAddress): Promise<WaterPolygon[]> {
    // MBTiles numbers rows from south to north.
    const tmsRow = 2 ** address.level - 1 - address.row;
    const [tile] = await connection.getRows<{ data: Uint8Array }>(
      'SELECT tile_data AS data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      [address.level, address.column, tmsRow],
    );
    // Only the last level is magnified enough for its corners to show.
    return tile
      ? decodeWaterTile(tile.data, address, { isSmoothed: address.level === maxLevel })
      : [];
  }

  /** Caches the promise, so that concurrent callers decode a tile once. A failure is evicted. */
  function getTile(address: TileAddress): Promise<WaterPolygon[]> {
    const tileKey = getTileKey(address);
    const polygons = tileCache.get(tileKey) ?? readTile(address);
    tileCache.set(tileKey, polygons);
    polygons.catch(() => tileCache.delete(tileKey));
    return polygons;
  }

  return {
    attribution: metadata.get('attribution') ?? '',
    bounds: parseBounds(metadata.get('bounds')),
    detailZoom: maxLevel + MAX_SHARP_OVERZOOM,
    listWaterPolygons: async (bounds, zoom) => {
      const level = levels.find((candidate) => candidate + 1 <= zoom) ?? minLevel;
      const tiles = await Promise.all(listTileAddresses(bounds, level).map(getTile));
      return tiles
        .flatMap((polygons) =>
          polygons.filter((polygon) => intersectsBounds(polygon.bounds, bounds)),
        )
        .sort((first, second) => second.boundsArea - first.boundsArea);
    },
  };
}
