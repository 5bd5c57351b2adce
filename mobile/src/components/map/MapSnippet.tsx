import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { SEASON_LABELS } from '@/constants/labels';
import { LAKE_ZOOM, MARKER_Z_INDEXES, SPOT_ZOOM } from '@/constants/map';
import type { MapMarker } from '@/device/mapView';
import type { Season } from '@/types/api';
import type { Camera, Coordinates, Size, Viewport } from '@/types/geo';
import { getBounds } from '@/utils/map/bounds';
import { createScreenProjection, fitCamera } from '@/utils/map/mercator';

import { CatchPin } from './CatchPin';
import { ExpandedMapSheet } from './ExpandedMapSheet';
import { PIN_SIZE } from './RoundPin';
import { StaticMap } from './StaticMap';
import { useTileset } from './useTileset';

/** Keeps pins clear of the label and the expand button. */
const PADDING = { top: 52, bottom: 28, horizontal: 76 };
/** More pins than this only overlap in a snippet. */
const MAX_PIN_COUNT = 100;

interface SnippetPin extends Coordinates {
  id: string;
  season: Season;
}

interface MapSnippetProps {
  /** At least one pin. */
  pins: SnippetPin[];
  label?: string;
  height?: number;
  onPinPress?: (id: string) => void;
}

function renderMarkers(markers: MapMarker[], viewport: Viewport): ReactElement[] {
  const projectToScreen = createScreenProjection(viewport);
  return markers.map((marker) => (
    <Pressable
      key={marker.id}
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onPress={marker.onPress}
      style={{ ...projectToScreen(marker.position), margin: -PIN_SIZE / 2 }}
      className="absolute active:opacity-70"
    >
      {marker.content}
    </Pressable>
  ));
}

/** A still map of one or more catches that expands to an interactive one. */
export function MapSnippet({
  pins,
  label,
  height = 150,
  onPinPress,
}: MapSnippetProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: tileset } = useTileset();
  const markers = pins.slice(0, MAX_PIN_COUNT).map(({ id, lat, lng, season }): MapMarker => ({
    id: `${id}/${season}`,
    position: { lat, lng },
    label: `${SEASON_LABELS[season]} catch`,
    zIndex: MARKER_Z_INDEXES.catch,
    content: <CatchPin season={season} />,
    onPress:
      onPinPress &&
      (() => {
        setIsExpanded(false);
        onPinPress(id);
      }),
  }));

  function getCamera(size: Size): Camera {
    if (pins.length === 1) {
      // A lone pin needs a shoreline in view to mean anything.
      return fitCamera(getBounds(pins), size, {
        maxZoom: tileset ? tileset.detailZoom - 1.5 : LAKE_ZOOM,
      });
    }
    return fitCamera(getBounds(pins), size, { padding: PADDING, maxZoom: SPOT_ZOOM });
  }

  return (
    <View
      role="group"
      aria-label="Catch map"
      style={{ height }}
      className="overflow-hidden rounded-card border border-border"
    >
      <StaticMap
        getCamera={getCamera}
        renderOverlay={(viewport) => renderMarkers(markers, viewport)}
      />
      {label !== undefined && (
        <View pointerEvents="none" className="absolute inset-x-2 top-2 flex-row">
          <Badge label={label} icon="location" tone="surface" />
        </View>
      )}
      <View className="absolute bottom-2 right-2">
        <IconButton
          icon="expand"
          label="Expand map"
          variant="floating"
          onPress={() => setIsExpanded(true)}
        />
      </View>
      <ExpandedMapSheet
        isVisible={isExpanded}
        title={label ?? 'Map'}
        markers={markers}
        getCamera={getCamera}
        onClose={() => setIsExpanded(false)}
      />
    </View>
  );
}
