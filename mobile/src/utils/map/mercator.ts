import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { Bounds, Camera, Coordinates, Size, Viewport } from '@/types/geo';

/** Web Mercator coordinates, from 0 at the northwest corner of the world to 1 at the southeast. */
interface WorldPoint {
  x: number;
  y: number;
}

export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

export interface FitOptions {
  padding?: Padding;
  maxZoom?: number;
}

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;
const NO_PADDING: Padding = { top: 0, bottom: 0, horizontal: 0 };

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampZoom(zoom: number, maxZoom = MAX_ZOOM): number {
  return clampNumber(zoom, MIN_ZOOM, maxZoom);
}

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectPosition({ lat, lng }: Coordinates): WorldPoint {
  const latRadians = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the distance in points between two positions on a map at `zoom`. */
export function getScreenDistance(from: Coordinates, to: Coordinates, zoom: number): number {
  const start = projectPosition(from);
  const end = projectPosition(to);
  return Math.hypot(end.x - start.x, end.y - start.y) * getWorldSize(zoom);
}

export function getViewportBounds({ center, zoom, size }: Viewport): Bounds {
  const { x, y } = projectPosition(center);
  const halfWidth = size.width / 2 / getWorldSize(zoom);
  const halfHeight = size.height / 2 / getWorldSize(zoom);
  const northwest = unprojectPoint({ x: x - halfWidth, y: y - halfHeight });
  const southeast = unprojectPoint({ x: x + halfWidth, y: y + halfHeight });
  return { west: northwest.lng, south: southeast.lat, east: southeast.lng, north: northwest.lat };
}

/** Extends `viewport` by `margin` points on each side. */
export function padViewport(viewport: Viewport, margin: number): Viewport {
  const { width, height } = viewport.size;
  return { ...viewport, size: { width: width + 2 * margin, height: height + 2 * margin } };
}

/** Returns a function from a position to its offset in points from the viewport's top left. */
export function createScreenProjection({
  center,
  zoom,
  size,
}: Viewport): (position: Coordinates) => { left: number; top: number } {
  const origin = projectPosition(center);
  const worldSize = getWorldSize(zoom);
  return (position) => {
    const { x, y } = projectPosition(position);
    return {
      left: (x - origin.x) * worldSize + size.width / 2,
      top: (y - origin.y) * worldSize + size.height / 2,
    };
  };
}

export function isInPaddedView(
  position: Coordinates,
  viewport: Viewport,
  padding: Padding,
): boolean {
  const { left, top } = createScreenProjection(viewport)(position);
  const { width, height } = viewport.size;
  return (
    left >= padding.horizontal &&
    left <= width - padding.horizontal &&
    top >= padding.top &&
    top <= height - padding.bottom
  );
}

/** Returns the closest camera that shows `bounds` inside the padded area of a view. */
export function fitCamera(
  bounds: Bounds,
  size: Size,
  { padding = NO_PADDING, maxZoom = MAX_ZOOM }: FitOptions = {},
): Camera {
  const northwest = projectPosition({ lat: bounds.north, lng: bounds.west });
  const southeast = projectPosition({ lat: bounds.south, lng: bounds.east });
  const availableWidth = Math.max(size.width - 2 * padding.horizontal, 1);
  const availableHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const fittedWorldSize = Math.min(
    availableWidth / (southeast.x - northwest.x),
    availableHeight / (southeast.y - northwest.y),
  );
  const zoom = clampZoom(Math.log2(fittedWorldSize / WORLD_SIZE_AT_ZOOM_0), maxZoom);
  const verticalOffset = (padding.bottom - padding.top) / 2 / getWorldSize(zoom);
  const center = unprojectPoint({
    x: (northwest.x + southeast.x) / 2,
    y: (northwest.y + southeast.y) / 2 + verticalOffset,
  });
  return { center, zoom };
}

/** The address of a tile in the XYZ scheme, whose rows run from north to south. */
export interface TileAddress {
  level: number;
  column: number;
  row: number;
}

export function listTileAddresses(bounds: Bounds, level: number): TileAddress[] {
  const tileCount = 2 ** level;
  const getTileIndex = (fraction: number): number =>
    clampNumber(Math.floor(fraction * tileCount), 0, tileCount - 1);
  const northwest = projectPosition({ lat: bounds.north, lng: bounds.west });
  const southeast = projectPosition({ lat: bounds.south, lng: bounds.east });
  const addresses: TileAddress[] = [];
  for (let column = getTileIndex(northwest.x); column <= getTileIndex(southeast.x); column++) {
    for (let row = getTileIndex(northwest.y); row <= getTileIndex(southeast.y); row++) {
      addresses.push({ level, column, row });
    }
  }
  return addresses;
}
