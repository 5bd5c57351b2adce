import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Circle, type LatLng, Marker, Polygon, Polyline } from 'react-native-maps';

import type { LngLat } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';

import type { MapMarker } from '../../mapView';
import { useTracksViewChanges } from './platformWorkarounds';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertLine(positions: LngLat[]): LatLng[] {
  return positions.map(([longitude, latitude]) => ({ latitude, longitude }));
}

/** Memoized on the shape's fields, so that a pan does not send unchanged vertices again. */
export const NativeShape = memo(function NativeShape(shape: MapShape): ReactElement {
  switch (shape.kind) {
    case 'polygon': {
      const [exterior = [], ...holes] = shape.rings.map(convertLine);
      return (
        <Polygon
          coordinates={exterior}
          holes={holes}
          fillColor={shape.color}
          strokeColor="transparent"
          strokeWidth={0}
          zIndex={shape.zIndex}
        />
      );
    }
    case 'line':
      return (
        <Polyline
          coordinates={convertLine(shape.positions)}
          strokeColor={shape.color}
          strokeWidth={shape.width}
          lineCap={shape.cap}
          lineJoin="round"
          zIndex={shape.zIndex}
        />
      );
    case 'circle':
      return (
        <Circle
          center={{ latitude: shape.center.lat, longitude: shape.center.lng }}
          radius={shape.radiusM}
          fillColor={shape.color}
          strokeColor={shape.strokeColor}
          strokeWidth={1}
          zIndex={shape.zIndex}
        />
      );
  }
});

export function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const tracksViewChanges = useTracksViewChanges();
  const [initialContent] = useState(marker.content);
  return (
    <Marker
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View
        accessible
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.label}
        collapsable={false}
      >
        {initialContent}
      </View>
    </Marker>
  );
}
