export interface Coordinates {
  lat: number;
  lng: number;
}

/** A rectangle in degrees that does not cross the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Coordinates;
  /** Web Mercator zoom: the world is 256 * 2^zoom points wide. */
  zoom: number;
}

export interface Viewport extends Camera {
  size: Size;
}

/** A GeoJSON position. */
export type LngLat = [lng: number, lat: number];
