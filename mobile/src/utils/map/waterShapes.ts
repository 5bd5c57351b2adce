import { SHAPE_Z_INDEXES } from '@/constants/map';
import type { Theme } from '@/constants/theme';
import type { Bounds, LngLat, Viewport } from '@/types/geo';
import type { LineShape, MapShape, PolygonShape } from '@/types/mapShape';

import { getBoundsArea, intersectsBounds } from './bounds';
import { getViewportBounds } from './mercator';
import type { Shoreline, WaterPolygon } from './waterTile';

/** Each shape is a native view on a phone. */
export const MAX_WATER_SHAPE_COUNT = 150;
const MAX_OUTLINED_SHORELINE_COUNT = 24;
const MAX_BANDED_SHORELINE_COUNT = 10;

const OUTLINE = { role: 'shoreline', width: 1 } as const;
const BANDS = [
  { role: 'bank', width: 12 },
  { role: 'shallows', width: 26 },
  { role: 'shallows', width: 12 },
] as const;

/** Narrows the bands as the map zooms out, until shorelines would hide the lakes. */
function getBandScale(zoom: number): number {
  if (zoom >= 11) return 1;
  if (zoom >= 9) return 0.6;
  return zoom >= 8 ? 0.3 : 0;
}

/** Moves the items on screen to the front, and otherwise keeps their order. */
function prioritizeVisibleItems<Item extends { bounds: Bounds }>(
  items: Item[],
  screenBounds: Bounds,
): Item[] {
  const isVisible = (item: Item): boolean => intersectsBounds(item.bounds, screenBounds);
  return [...items.filter(isVisible), ...items.filter((item) => !isVisible(item))];
}

/** Returns the shorelines of `polygons`, largest first. */
function listShorelines(polygons: WaterPolygon[]): Shoreline[] {
  return polygons
    .flatMap((polygon) => polygon.getGeometry().shorelines)
    .sort((first, second) => getBoundsArea(second.bounds) - getBoundsArea(first.bounds));
}

/** A round cap closes the seam of a ring, but would overlap the next tile's band on an open line. */
function getCap(positions: LngLat[]): LineShape['cap'] {
  const [first, last] = [positions.at(0), positions.at(-1)];
  return first?.[0] === last?.[0] && first?.[1] === last?.[1] ? 'round' : 'butt';
}

function createStrokes(
  polygons: WaterPolygon[],
  viewport: Viewport,
  colors: Theme['map'],
): LineShape[] {
  const bandScale = getBandScale(viewport.zoom);
  if (bandScale === 0) {
    return [];
  }
  const bands = BANDS.map(({ role, width }) => ({ role, width: width * bandScale }));
  const shorelines = listShorelines(polygons.slice(0, MAX_OUTLINED_SHORELINE_COUNT));
  return prioritizeVisibleItems(shorelines, getViewportBounds(viewport))
    .slice(0, MAX_OUTLINED_SHORELINE_COUNT)
    .flatMap(({ id, positions }, index) =>
      (index < MAX_BANDED_SHORELINE_COUNT ? [...bands, OUTLINE] : [OUTLINE]).map(
        ({ role, width }): LineShape => ({
          kind: 'line',
          id: `${id}/${role}/${width}`,
          zIndex: SHAPE_Z_INDEXES[role],
          color: colors[role],
          positions,
          width,
          cap: getCap(positions),
        }),
      ),
    );
}

/** Returns shapes in draw order, within the shape budget. `polygons` must be largest first. */
export function createWaterShapes(
  polygons: WaterPolygon[],
  viewport: Viewport,
  colors: Theme['map'],
): MapShape[] {
  const prioritizedPolygons = prioritizeVisibleItems(polygons, getViewportBounds(viewport));
  const strokes = createStrokes(prioritizedPolygons, viewport, colors);
  const fills = prioritizedPolygons
    .slice(0, MAX_WATER_SHAPE_COUNT - strokes.length)
    .map((polygon): PolygonShape => ({
      kind: 'polygon',
      id: polygon.id,
      zIndex: SHAPE_Z_INDEXES.water,
      color: colors.water,
      rings: polygon.getGeometry().rings,
    }))
    .filter(({ rings }) => rings.length > 0);
  return [...fills, ...strokes].sort((first, second) => first.zIndex - second.zIndex);
}
