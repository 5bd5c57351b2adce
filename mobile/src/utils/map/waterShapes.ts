import { SHAPE_Z_INDEXES } from '@/constants/map';
import type { Theme } from '@/constants/theme';
import type { Bounds, LngLat } from '@/types/geo';
import type { LineShape, MapShape, PolygonShape } from '@/types/mapShape';

import { getBoundsArea, getLineBounds, intersectsBounds } from './bounds';
import type { WaterPolygon } from './waterTile';

/** Each shape is a native view on a phone. */
export const MAX_WATER_SHAPE_COUNT = 150;
const MAX_DECORATED_SHORELINE_COUNT = 12;

export interface WaterStyle {
  colors: Theme['map'];
  /** Scales the widths of the shoreline bands; 0 omits the shorelines. */
  bandScale: number;
}

interface Shoreline {
  id: string;
  positions: LngLat[];
}

function listLargestShorelines(polygons: WaterPolygon[], visibleBounds: Bounds): Shoreline[] {
  return polygons
    .slice(0, MAX_DECORATED_SHORELINE_COUNT)
    .flatMap((polygon) =>
      polygon.getGeometry().shorelines.map((positions, index) => ({
        id: `${polygon.id}/${index}`,
        positions,
        bounds: getLineBounds(positions),
      })),
    )
    .filter(({ bounds }) => intersectsBounds(bounds, visibleBounds))
    .sort((first, second) => getBoundsArea(second.bounds) - getBoundsArea(first.bounds))
    .slice(0, MAX_DECORATED_SHORELINE_COUNT);
}

function createStrokes(
  { id, positions }: Shoreline,
  { colors, bandScale }: WaterStyle,
): LineShape[] {
  const strokes = [
    { role: 'bank', width: 12 * bandScale },
    { role: 'shallows', width: 26 * bandScale },
    { role: 'shallows', width: 12 * bandScale },
    { role: 'shoreline', width: 1 },
  ] as const;
  return strokes.map(({ role, width }) => ({
    kind: 'line',
    id: `${id}/${role}/${width}`,
    zIndex: SHAPE_Z_INDEXES[role],
    color: colors[role],
    positions,
    width,
  }));
}

/** Narrows the shoreline bands as the map zooms out, until they would hide the lakes. */
export function getBandScale(zoom: number): number {
  if (zoom >= 11) return 1;
  if (zoom >= 9) return 0.6;
  return zoom >= 8 ? 0.3 : 0;
}

/** Returns shapes in draw order for the first of `polygons`, which are sorted largest first. */
export function createWaterShapes(
  polygons: WaterPolygon[],
  visibleBounds: Bounds,
  style: WaterStyle,
): MapShape[] {
  const shorelines = style.bandScale > 0 ? listLargestShorelines(polygons, visibleBounds) : [];
  const strokes = shorelines.flatMap((shoreline) => createStrokes(shoreline, style));
  const fills = polygons
    .slice(0, MAX_WATER_SHAPE_COUNT - strokes.length)
    .map((polygon): PolygonShape => ({
      kind: 'polygon',
      id: polygon.id,
      zIndex: SHAPE_Z_INDEXES.water,
      color: style.colors.water,
      rings: polygon.getGeometry().rings,
    }))
    .filter(({ rings }) => rings.length > 0);
  return [...fills, ...strokes].sort((first, second) => first.zIndex - second.zIndex);
}
