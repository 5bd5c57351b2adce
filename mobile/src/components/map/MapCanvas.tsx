import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { MARKER_Z_INDEXES, SHAPE_MARGIN, SHAPE_Z_INDEXES } from '@/constants/map';
import type { MapMarker, MapViewProps } from '@/device/mapView';
import { useDevice } from '@/hooks/useDevice';
import { useTheme } from '@/hooks/useTheme';
import type { Camera, Coordinates, Viewport } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';
import { getViewportBounds, padViewport } from '@/utils/map/mercator';
import { createBorderShapes, listStateNames } from '@/utils/map/stateOverlays';

import { LandView } from './LandView';
import { useBaseMap } from './useBaseMap';
import type { MapController } from './useMapController';
import { useWaterShapes } from './useWaterShapes';

interface MapCanvasProps {
  controller: MapController;
  markers?: MapMarker[];
  accuracyCircle?: { center: Coordinates; radiusM: number };
  /** Runs when the camera stops after a drag or a pinch. */
  onGestureEnd?: (camera: Camera) => void;
  onPress?: MapViewProps['onPress'];
}

function createStateNameMarkers(viewport: Viewport): MapMarker[] {
  return listStateNames(getViewportBounds(viewport), viewport.zoom).map(({ name, position }) => ({
    id: `state/${name}`,
    position,
    label: name,
    zIndex: MARKER_Z_INDEXES.stateName,
    content: (
      <AppText variant="caption" color="muted" numberOfLines={1} allowFontScaling={false}>
        {name}
      </AppText>
    ),
  }));
}

/** Returns the water, state borders and state names that make up the bundled base map. */
function useBundledLayer(viewport: Viewport | undefined): {
  shapes: MapShape[];
  markers: MapMarker[];
} {
  const borderColor = useTheme().map.boundary;
  const waterShapes = useWaterShapes(viewport, SHAPE_MARGIN);
  if (!viewport) {
    return { shapes: [], markers: [] };
  }
  const paddedViewport = padViewport(viewport, SHAPE_MARGIN);
  const borderShapes = createBorderShapes(
    getViewportBounds(paddedViewport),
    viewport.zoom,
    borderColor,
  );
  return {
    shapes: [...waterShapes, ...borderShapes],
    markers: createStateNameMarkers(paddedViewport),
  };
}

/** An interactive map that fills its parent. */
export function MapCanvas({
  controller,
  markers = [],
  accuracyCircle,
  onGestureEnd,
  onPress,
}: MapCanvasProps): ReactElement {
  const { MapView } = useDevice();
  const { map: colors } = useTheme();
  const { viewport, attachView, reportCamera, reportSize } = controller;
  const isBundled = useBaseMap() === 'bundled';
  const bundledLayer = useBundledLayer(isBundled ? viewport : undefined);
  const shapes = [...bundledLayer.shapes];
  if (accuracyCircle) {
    shapes.push({
      kind: 'circle',
      id: 'accuracy',
      zIndex: SHAPE_Z_INDEXES.accuracy,
      color: colors.accuracyFill,
      strokeColor: colors.accuracyStroke,
      ...accuracyCircle,
    });
  }
  return (
    <LandView onResize={reportSize}>
      {viewport && (
        <MapView
          ref={attachView}
          size={viewport.size}
          initialCamera={viewport}
          landColor={isBundled ? colors.land : undefined}
          shapes={shapes}
          markers={[...bundledLayer.markers, ...markers]}
          onCameraChange={(camera, { isGesture }) => {
            reportCamera(camera);
            if (isGesture) {
              onGestureEnd?.(camera);
            }
          }}
          onPress={onPress}
        />
      )}
    </LandView>
  );
}
