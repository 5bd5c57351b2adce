import { View } from 'react-native';

import { CatchPin, type UnsyncedState } from '@/components/map/CatchPin';
import { createSpotMarkers } from '@/components/map/SpotPin';
import { SEASON_LABELS } from '@/constants/labels';
import { MARKER_Z_INDEXES } from '@/constants/map';
import { SEASONS } from '@/constants/seasons';
import { SHADOWS } from '@/constants/theme';
import type { MapMarker } from '@/device/mapView';
import type { CustomSpot, Season } from '@/types/api';
import type { Camera, Coordinates, Viewport } from '@/types/geo';
import { containsPosition } from '@/utils/map/bounds';
import { getViewportBounds, padViewport } from '@/utils/map/mercator';
import type { PinCluster, SeasonCounts } from '@/utils/map/pinClusters';
import { getSpeciesLabel } from '@/utils/species';

import { ClusterPin } from './ClusterPin';

const SYNC_DESCRIPTIONS = { local: 'on this phone', error: 'sync failed', synced: 'synced' };

/** Markers this many points off screen stay mounted, so that a short pan reveals them. */
const MARKER_MARGIN = 64;
/** Farther out, a lake's spot names, and then the spots themselves, would cover one another. */
const MIN_SPOT_NAME_ZOOM = 10.5;
const MIN_SPOT_ZOOM = 8.5;

export function listVisibleItems<Item extends Coordinates>(
  items: Item[],
  viewport: Viewport,
): Item[] {
  const visibleBounds = getViewportBounds(padViewport(viewport, MARKER_MARGIN));
  return items.filter((item) => containsPosition(visibleBounds, item));
}

/** A tap on a spot zooms in far enough to show its name. */
export function createVisibleSpotMarkers(
  spots: CustomSpot[],
  viewport: Viewport,
  moveCamera: (camera: Camera) => void,
): MapMarker[] {
  if (viewport.zoom < MIN_SPOT_ZOOM) {
    return [];
  }
  return createSpotMarkers(listVisibleItems(spots, viewport), {
    showsNames: viewport.zoom >= MIN_SPOT_NAME_ZOOM,
    onPress: ({ lat, lng }) =>
      moveCamera({ center: { lat, lng }, zoom: Math.max(viewport.zoom, MIN_SPOT_NAME_ZOOM + 1) }),
  });
}

function getMostFrequentSeason(counts: SeasonCounts): Season {
  return SEASONS.reduce((first, second) => (counts[second] > counts[first] ? second : first));
}

export function createClusterMarker(
  cluster: PinCluster,
  unsyncedState: UnsyncedState | undefined,
  onPress: () => void,
): MapMarker {
  const marker = {
    position: { lat: cluster.lat, lng: cluster.lng },
    zIndex: MARKER_Z_INDEXES.catch,
    onPress,
  };
  if (cluster.catchCount > 1) {
    return {
      ...marker,
      id: [cluster.catchId, ...SEASONS.map((season) => cluster[season])].join('/'),
      label: `Group of ${cluster.catchCount} catches`,
      content: <ClusterPin catchCount={cluster.catchCount} seasonCounts={cluster} />,
    };
  }
  const season = getMostFrequentSeason(cluster);
  const syncDescription = SYNC_DESCRIPTIONS[unsyncedState ?? 'synced'];
  return {
    ...marker,
    id: [cluster.catchId, season, unsyncedState].join('/'),
    label: `Catch pin: ${getSpeciesLabel(cluster.species)}, ${SEASON_LABELS[season]}, ${syncDescription}`,
    content: <CatchPin season={season} unsyncedState={unsyncedState} />,
  };
}

export function createOwnPositionMarker(position: Coordinates): MapMarker {
  return {
    id: 'ownPosition',
    position,
    label: 'Your position',
    zIndex: MARKER_Z_INDEXES.ownPosition,
    content: (
      <View className="size-9 items-center justify-center">
        <View
          style={SHADOWS.pin}
          className="size-[22px] rounded-full border-[3px] border-on-action bg-action"
        />
      </View>
    ),
  };
}
