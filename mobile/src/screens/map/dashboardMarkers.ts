import { createSpotMarkers } from '@/components/map/SpotPin';
import type { MapMarker } from '@/device/mapView';
import type { CustomSpot } from '@/types/api';
import type { Camera, Coordinates, Viewport } from '@/types/geo';
import { containsPosition } from '@/utils/map/bounds';
import { getViewportBounds, padViewport } from '@/utils/map/mercator';
import { findNearestPin } from '@/utils/map/nearestPin';

import { createCatchMarker } from './catchMarker';
import { createOwnPositionMarker } from './ownPositionMarker';
import type { Pin } from './usePins';

/** Markers this many points off screen stay mounted, so that a short pan reveals them. */
const MARKER_MARGIN = 64;
/** Farther out, a lake's spot names, and then the spots themselves, would cover one another. */
const MIN_SPOT_NAME_ZOOM = 10.5;
const MIN_SPOT_ZOOM = 8.5;
/** The radius of a cluster plus that of a spot's flag, in points. */
const SPOT_OVERLAP_DISTANCE = 34;

interface DashboardMarkerOptions {
  viewport: Viewport;
  pins: Pin[];
  spots: CustomSpot[];
  ownPosition: Coordinates | undefined;
  onPinPress: (pin: Pin) => void;
  moveCamera: (camera: Camera) => void;
}

function listVisibleItems<Item extends Coordinates>(items: Item[], viewport: Viewport): Item[] {
  const visibleBounds = getViewportBounds(padViewport(viewport, MARKER_MARGIN));
  return items.filter((item) => containsPosition(visibleBounds, item));
}

/** A spot that a pin would cover becomes a flag on that pin. */
export function createDashboardMarkers({
  viewport,
  pins,
  spots,
  ownPosition,
  onPinPress,
  moveCamera,
}: DashboardMarkerOptions): MapMarker[] {
  const { zoom } = viewport;
  const visiblePins = listVisibleItems(pins, viewport);
  const visibleSpots = zoom < MIN_SPOT_ZOOM ? [] : listVisibleItems(spots, viewport);
  const showsSpotNames = zoom >= MIN_SPOT_NAME_ZOOM;
  const pinsBySpot = new Map(
    visibleSpots.map((spot) => [
      spot,
      findNearestPin(visiblePins, spot, { zoom, maxDistance: SPOT_OVERLAP_DISTANCE }),
    ]),
  );

  const spotMarkers = createSpotMarkers(
    visibleSpots.filter((spot) => pinsBySpot.get(spot) === undefined),
    {
      showsNames: showsSpotNames,
      // A tap zooms in far enough to show the name.
      onPress: ({ lat, lng }) =>
        moveCamera({ center: { lat, lng }, zoom: Math.max(zoom, MIN_SPOT_NAME_ZOOM + 1) }),
    },
  );
  const ownPositionMarkers = ownPosition
    ? [createOwnPositionMarker(ownPosition, visiblePins, zoom)]
    : [];
  const catchMarkers = visiblePins.map((pin) => {
    const spotNames = visibleSpots
      .filter((spot) => pinsBySpot.get(spot) === pin)
      .map(({ name }) => name);
    return createCatchMarker({ pin, spotNames, showsSpotNames }, () => onPinPress(pin));
  });
  return [...spotMarkers, ...ownPositionMarkers, ...catchMarkers];
}
