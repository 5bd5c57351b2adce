import { classifyRings, VectorTile } from '@mapbox/vector-tile';
import { bboxClip } from '@turf/bbox-clip';
import { gunzipSync } from 'fflate';
import type { BBox } from 'geojson';
import { PbfReader } from 'pbf';

import type { Bounds, LngLat } from '@/types/geo';

import { getBoundsArea, getLineBounds } from './bounds';
import { type TileAddress, unprojectPoint } from './mercator';

/** Coordinates within a tile, from 0 to 1. The tile's buffer lies outside that range. */
type TilePoint = [x: number, y: number];

export interface Shoreline {
  id: string;
  positions: LngLat[];
  bounds: Bounds;
}

interface WaterGeometry {
  /** The exterior ring, then the islands. */
  rings: LngLat[][];
  /** The rings without the segments that tile clipping added. */
  shorelines: Shoreline[];
}

/** The part of a water body that lies in one tile. */
export interface WaterPolygon {
  id: string;
  tileKey: string;
  bounds: Bounds;
  boundsArea: number;
  /** Computed on the first call, because most polygons of a tile are culled. */
  getGeometry: () => WaterGeometry;
}

/** Less than a tile buffer of 16/4096, so that rounding a clipped corner cannot open a gap. */
const MAX_CORNER_CUT = 12 / 4096;
/** Fills of adjacent tiles overlap by this much, which hides the antialiased seam. */
const FILL_OVERLAP = 5 / 4096;
/** Slightly less, because Google Maps requires a hole to lie inside its polygon's outline. */
const HOLE_OVERLAP = 4.995 / 4096;

export function getTileKey({ level, column, row }: TileAddress): string {
  return `${level}/${column}/${row}`;
}

/** Applies one pass of Chaikin's corner cutting to a closed ring. */
function cutCorners(ring: TilePoint[]): TilePoint[] {
  const points: TilePoint[] = [];
  for (let index = 1; index < ring.length; index++) {
    const [startX, startY] = ring[index - 1] as TilePoint;
    const [endX, endY] = ring[index] as TilePoint;
    const fraction = Math.min(0.25, MAX_CORNER_CUT / Math.hypot(endX - startX, endY - startY));
    const cutX = (endX - startX) * fraction;
    const cutY = (endY - startY) * fraction;
    points.push([startX + cutX, startY + cutY], [endX - cutX, endY - cutY]);
  }
  return points.concat(points.slice(0, 1));
}

function clipRings(rings: TilePoint[][], overlap: number): TilePoint[][] {
  const box: BBox = [-overlap, -overlap, 1 + overlap, 1 + overlap];
  const { geometry } = bboxClip({ type: 'Polygon', coordinates: rings }, box);
  return geometry.coordinates as TilePoint[][];
}

function clipFill(rings: TilePoint[][]): TilePoint[][] {
  return [
    ...clipRings(rings.slice(0, 1), FILL_OVERLAP),
    ...clipRings(rings.slice(1), HOLE_OVERLAP),
  ];
}

function clipShorelines(rings: TilePoint[][]): TilePoint[][] {
  const { geometry } = bboxClip({ type: 'MultiLineString', coordinates: rings }, [0, 0, 1, 1]);
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines as TilePoint[][];
}

function unprojectLine(points: TilePoint[], { level, column, row }: TileAddress): LngLat[] {
  const tileCount = 2 ** level;
  return points.map(([x, y]) => {
    const { lat, lng } = unprojectPoint({ x: (column + x) / tileCount, y: (row + y) / tileCount });
    return [lng, lat];
  });
}

function createGeometry(
  polygonId: string,
  rings: TilePoint[][],
  address: TileAddress,
): WaterGeometry {
  return {
    rings: clipFill(rings).map((ring) => unprojectLine(ring, address)),
    shorelines: clipShorelines(rings).map((line, index) => {
      const positions = unprojectLine(line, address);
      return { id: `${polygonId}/${index}`, positions, bounds: getLineBounds(positions) };
    }),
  };
}

function getRingBounds(ring: TilePoint[], address: TileAddress): Bounds {
  const { west: minX, south: minY, east: maxX, north: maxY } = getLineBounds(ring);
  const corners: TilePoint[] = [
    [minX, minY],
    [maxX, maxY],
  ];
  return getLineBounds(unprojectLine(corners, address));
}

function decodePolygons(tileData: Uint8Array): TilePoint[][][] {
  const layer = new VectorTile(new PbfReader(gunzipSync(tileData))).layers.water;
  if (!layer) {
    return [];
  }
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index))
    .flatMap((feature) => classifyRings(feature.loadGeometry()))
    .map((rings) =>
      rings.map((ring) => ring.map(({ x, y }): TilePoint => [x / layer.extent, y / layer.extent])),
    );
}

/** Decodes the `water` layer of a gzipped vector tile. */
export function decodeWaterTile(
  tileData: Uint8Array,
  address: TileAddress,
  { isSmoothed }: { isSmoothed: boolean },
): WaterPolygon[] {
  const tileKey = getTileKey(address);
  return decodePolygons(tileData).map((rings, index) => {
    const id = `${tileKey}/${index}`;
    const bounds = getRingBounds(rings[0] ?? [], address);
    let geometry: WaterGeometry | undefined;
    return {
      id,
      tileKey,
      bounds,
      boundsArea: getBoundsArea(bounds),
      getGeometry: () => {
        geometry ??= createGeometry(
          id,
          isSmoothed ? rings.map(cutCorners).map(cutCorners) : rings,
          address,
        );
        return geometry;
      },
    };
  });
}
