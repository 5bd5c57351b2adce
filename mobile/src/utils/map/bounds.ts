import type { Bounds, Coordinates, LngLat } from '@/types/geo';

export function getLineBounds(positions: readonly LngLat[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getBounds(positions: readonly Coordinates[]): Bounds {
  return getLineBounds(positions.map(({ lng, lat }) => [lng, lat]));
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  };
}

export function padBounds({ west, south, east, north }: Bounds, degrees: number): Bounds {
  return {
    west: west - degrees,
    south: south - degrees,
    east: east + degrees,
    north: north + degrees,
  };
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

export function containsPosition(bounds: Bounds, { lat, lng }: Coordinates): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

/** Returns square degrees, which compare only bounds at similar latitudes. */
export function getBoundsArea({ west, south, east, north }: Bounds): number {
  return (east - west) * (north - south);
}
