import { Fragment, type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import NativeMapView, { UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapViewProps } from '../../mapView';
import { getLandTileUri } from './landTile';
import { NativeMarker, NativeShape } from './NativeOverlays';
import {
  convertCameraToRegion,
  convertRegionToCamera,
  getMapType,
  groupShapeLayers,
} from './platformWorkarounds';

const ANIMATION_MS = 300;

export function MapView({
  ref,
  size,
  initialCamera,
  landColor,
  shapes,
  markers,
  onCameraChange,
  onPress,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const latestCameraRef = useRef(initialCamera);
  // Apple Maps never sets `isGesture`, so a touch since the last moveCamera stands for it.
  const hasTouchRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertCameraToRegion(initialCamera, size));
  const landTileUri = useMemo(
    () => (landColor === undefined ? undefined : getLandTileUri(landColor)),
    [landColor],
  );
  const colorScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, { isAnimated }) => {
      hasTouchRef.current = false;
      latestCameraRef.current = camera;
      const durationMs = isAnimated && !isMotionReduced ? ANIMATION_MS : 0;
      mapRef.current?.animateToRegion(convertCameraToRegion(camera, size), durationMs);
    },
  }));

  function handleMapReady(): void {
    // Android drops the camera moves and children that arrive before this event, and repeats the
    // event each time the map's screen is shown again.
    mapRef.current?.animateToRegion(convertCameraToRegion(latestCameraRef.current, size), 0);
    setIsReady(true);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={() => {
        hasTouchRef.current = true;
      }}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapType={getMapType(landColor !== undefined)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(region) => {
          if (isReady) {
            latestCameraRef.current = convertRegionToCamera(region, size);
            onCameraChange(latestCameraRef.current, { isGesture: hasTouchRef.current });
          }
        }}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {isReady && (
          // The key mounts a new land tile before the shapes, and renews Android's marker bitmaps.
          <Fragment key={`${colorScheme}/${landTileUri}`}>
            {landTileUri !== undefined && (
              <UrlTile urlTemplate={landTileUri} shouldReplaceMapContent zIndex={-1} />
            )}
            {groupShapeLayers(shapes).map((layer) => (
              <Fragment key={layer.key}>
                {layer.shapes.map((shape) => (
                  <NativeShape key={shape.id} {...shape} />
                ))}
              </Fragment>
            ))}
            {markers.map((marker) => (
              <NativeMarker key={marker.id} marker={marker} />
            ))}
          </Fragment>
        )}
      </NativeMapView>
    </View>
  );
}
