export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
/** Shows the contiguous United States on a phone. */
export const COUNTRY_ZOOM = 3.5;
/** Shows about 40 km across a phone. */
export const LAKE_ZOOM = 10;
/** Shows about 3 km across a phone. */
export const SPOT_ZOOM = 14;

/** Shapes load only when the camera stops, so this many points beyond each edge are drawn too. */
export const SHAPE_MARGIN = 200;

export const SHAPE_Z_INDEXES = {
  bank: 1,
  water: 2,
  shallows: 3,
  shoreline: 4,
  boundary: 5,
  accuracy: 6,
} as const;

export const MARKER_Z_INDEXES = {
  stateName: 1,
  ownPositionRing: 2,
  spot: 3,
  catch: 4,
  ownPositionDot: 5,
} as const;
