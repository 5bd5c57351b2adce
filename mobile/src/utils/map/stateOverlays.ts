import { centerOfMass } from '@turf/center-of-mass';

import { SHAPE_Z_INDEXES } from '@/constants/map';
import type { Bounds, Coordinates, LngLat } from '@/types/geo';
import type { LineShape } from '@/types/mapShape';

import { containsPosition, getLineBounds, intersectsBounds } from './bounds';
import { getWorldSize } from './mercator';
import { listStateBorders, listStatePolygons, listUsStates } from './usStates';

interface StateName {
  name: string;
  position: Coordinates;
  widthDegrees: number;
}

/** The outlines are accurate to about 2 km, which is visibly wrong when closer than this. */
const MAX_STATE_OVERLAY_ZOOM = 9;
/** The approximate width of one character of a label, in points. */
const CHARACTER_WIDTH = 9;

let cachedBorders: { positions: LngLat[]; bounds: Bounds }[] | undefined;
let cachedNames: StateName[] | undefined;

export function createBorderShapes(
  visibleBounds: Bounds,
  zoom: number,
  color: string,
): LineShape[] {
  if (zoom > MAX_STATE_OVERLAY_ZOOM) {
    return [];
  }
  cachedBorders ??= listStateBorders().map((positions) => ({
    positions,
    bounds: getLineBounds(positions),
  }));
  return cachedBorders.flatMap(({ positions, bounds }, index): LineShape[] =>
    intersectsBounds(bounds, visibleBounds)
      ? [
          {
            kind: 'line',
            id: `border/${index}`,
            zIndex: SHAPE_Z_INDEXES.boundary,
            color,
            positions,
            width: 1,
            cap: 'butt',
          },
        ]
      : [],
  );
}

function createStateNames(): StateName[] {
  return listUsStates().map((state) => {
    const mainland = listStatePolygons(state).reduce((largest, rings) =>
      rings.flat().length > largest.flat().length ? rings : largest,
    );
    const { west, east } = getLineBounds(mainland.flat());
    const center = centerOfMass({ type: 'Polygon', coordinates: mainland });
    const [lng, lat] = center.geometry.coordinates as LngLat;
    return { name: state.properties.name, position: { lat, lng }, widthDegrees: east - west };
  });
}

/** Returns the visible states that are wide enough at `zoom` to hold their name. */
export function listStateNames(visibleBounds: Bounds, zoom: number): StateName[] {
  if (zoom > MAX_STATE_OVERLAY_ZOOM) {
    return [];
  }
  cachedNames ??= createStateNames();
  const pointsPerDegree = getWorldSize(zoom) / 360;
  return cachedNames.filter(
    ({ name, position, widthDegrees }) =>
      containsPosition(visibleBounds, position) &&
      widthDegrees * pointsPerDegree >= name.length * CHARACTER_WIDTH,
  );
}
