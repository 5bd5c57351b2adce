import type { Coordinates, LngLat } from './geo';

interface BaseShape {
  id: string;
  /** Shapes with a higher value are drawn later. */
  zIndex: number;
  color: string;
}

export interface PolygonShape extends BaseShape {
  kind: 'polygon';
  /** The exterior ring, then the holes. */
  rings: LngLat[][];
}

export interface LineShape extends BaseShape {
  kind: 'line';
  positions: LngLat[];
  width: number;
  cap: 'butt' | 'round';
}

export interface CircleShape extends BaseShape {
  kind: 'circle';
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
}

export type MapShape = PolygonShape | LineShape | CircleShape;
