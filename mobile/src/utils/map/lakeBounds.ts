import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Bounds, Coordinates } from '@/types/geo';

import { containsPosition, getBounds, intersectsBounds, mergeBounds, padBounds } from './bounds';
import type { WaterPolygon } from './waterTile';

/** A larger water body, such as a Great Lake, is shown only this far from the lake's pin. */
const MAX_RADIUS_DEGREES = 0.32;
const MIN_RADIUS_DEGREES = 0.05;
/** A pin this close to a water body, such as on a boat ramp, belongs to it. */
const SHORE_TOLERANCE_DEGREES = 0.025;

export function getLakeSearchBounds(center: Coordinates): Bounds {
  return padBounds(getBounds([center]), MAX_RADIUS_DEGREES);
}

export function getShoreBounds(center: Coordinates): Bounds {
  return padBounds(getBounds([center]), SHORE_TOLERANCE_DEGREES);
}

export function findCenterPolygon(
  center: Coordinates,
  polygons: WaterPolygon[],
): WaterPolygon | undefined {
  const shoreBounds = getShoreBounds(center);
  return polygons
    .filter(({ bounds }) => intersectsBounds(bounds, shoreBounds))
    .find((polygon) => {
      const { rings } = polygon.getGeometry();
      return (
        rings.flat().some(([lng, lat]) => containsPosition(shoreBounds, { lat, lng })) ||
        booleanPointInPolygon([center.lng, center.lat], { type: 'Polygon', coordinates: rings })
      );
    });
}

/** Estimates the extent of the water around `center` from polygons sorted largest first. */
export function estimateLakeBounds(center: Coordinates, polygons: WaterPolygon[]): Bounds {
  const centerPolygon = findCenterPolygon(center, polygons);
  // A lake that crosses a tile edge continues as an overlapping polygon of the adjacent tile.
  const lakePolygons = polygons.filter(
    (polygon) =>
      centerPolygon !== undefined &&
      (polygon === centerPolygon || polygon.tileKey !== centerPolygon.tileKey) &&
      intersectsBounds(polygon.bounds, centerPolygon.bounds),
  );
  const waterBounds = lakePolygons
    .map(({ bounds }) => bounds)
    .reduce(mergeBounds, padBounds(getBounds([center]), MIN_RADIUS_DEGREES));
  const limits = getLakeSearchBounds(center);
  return {
    west: Math.max(waterBounds.west, limits.west),
    south: Math.max(waterBounds.south, limits.south),
    east: Math.min(waterBounds.east, limits.east),
    north: Math.min(waterBounds.north, limits.north),
  };
}
