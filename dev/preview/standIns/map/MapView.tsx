import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/map';
import type { MapViewProps } from '@/device/mapView';
import type { Coordinates } from '@/types/geo';

import { LeafletMarker, LeafletShape } from './LeafletOverlays';

/** A browser has no Apple or Google map, so a grid marks where it would be. */
const PLATFORM_MAP_BACKGROUND =
  'repeating-conic-gradient(#d9dee5 0 25%, #e8ebef 0 50%) 0 0 / 48px 48px';

function convertPosition(position: Leaflet.LatLng): Coordinates {
  const { lat, lng } = position.wrap();
  return { lat, lng };
}

/** Draws the app's shapes and markers with Leaflet, in place of react-native-maps. */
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
  const containerRef = useRef<HTMLDivElement>(null);
  const cameraRef = useRef(initialCamera);
  const hasTouchRef = useRef(false);
  const [map, setMap] = useState<Leaflet.Map>();

  const handleMoveEnd = useEffectEvent((movedMap: Leaflet.Map) => {
    if (hasTouchRef.current) {
      cameraRef.current = {
        center: convertPosition(movedMap.getCenter()),
        zoom: movedMap.getZoom(),
      };
      onCameraChange(cameraRef.current, { isGesture: true });
    }
  });
  const handleClick = useEffectEvent((event: Leaflet.LeafletMouseEvent) =>
    onPress?.(convertPosition(event.latlng)),
  );

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const createdMap = Leaflet.map(container, {
      ...cameraRef.current,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      zoomAnimation: false,
      trackResize: false,
      keyboard: false,
      zoomControl: false,
      attributionControl: false,
    });
    createdMap.on('moveend', () => handleMoveEnd(createdMap));
    createdMap.on('click', (event) => handleClick(event));
    // Leaflet loses its center while a hidden screen gives the container no size.
    const resizeObserver = new ResizeObserver(() => {
      hasTouchRef.current = false;
      createdMap.invalidateSize({ pan: false });
      createdMap.setView(cameraRef.current.center, cameraRef.current.zoom, { animate: false });
    });
    resizeObserver.observe(container);
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => {
      hasTouchRef.current = false;
      cameraRef.current = camera;
      map?.setView(camera.center, camera.zoom, { animate: false });
    },
  }));

  function handleTouch(): void {
    hasTouchRef.current = true;
  }

  return (
    <>
      <div
        ref={containerRef}
        onPointerDownCapture={handleTouch}
        onWheelCapture={handleTouch}
        style={{ ...size, zIndex: 0, background: landColor ?? PLATFORM_MAP_BACKGROUND }}
      />
      {map && shapes.map((shape) => <LeafletShape key={shape.id} map={map} {...shape} />)}
      {map && markers.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </>
  );
}
