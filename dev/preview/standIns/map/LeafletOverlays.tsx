import * as Leaflet from 'leaflet';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '@/device/mapView';
import type { LngLat } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';

const OVERLAY_PANE_Z_INDEX = 400;
/** Exceeds the offset that Leaflet derives from a marker's vertical position. */
const MARKER_Z_INDEX_STEP = 10_000;

function convertLine(positions: LngLat[]): Leaflet.LatLngTuple[] {
  return positions.map(([lng, lat]) => [lat, lng]);
}

function getPaneName(map: Leaflet.Map, zIndex: number): string {
  const name = `shapes-${zIndex}`;
  if (!map.getPane(name)) {
    map.createPane(name).style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
  }
  return name;
}

function createLayer(shape: MapShape, pane: string): Leaflet.Layer {
  const options = {
    pane,
    interactive: false,
    fillColor: shape.color,
    fillOpacity: 1,
    smoothFactor: 0.2,
  };
  switch (shape.kind) {
    case 'polygon':
      return Leaflet.polygon(shape.rings.map(convertLine), { ...options, stroke: false });
    case 'line':
      return Leaflet.polyline(convertLine(shape.positions), {
        ...options,
        color: shape.color,
        weight: shape.width,
        lineCap: shape.cap,
      });
    case 'circle':
      return Leaflet.circle(shape.center, {
        ...options,
        radius: shape.radiusM,
        color: shape.strokeColor,
        weight: 1,
      });
  }
}

export const LeafletShape = memo(function LeafletShape(
  props: MapShape & { map: Leaflet.Map },
): null {
  useEffect(() => {
    const layer = createLayer(props, getPaneName(props.map, props.zIndex)).addTo(props.map);
    return () => {
      layer.remove();
    };
  }, [props]);
  return null;
});

/** Renders the marker's React Native content into a Leaflet marker through a portal. */
export function LeafletMarker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const [initialContent] = useState(marker.content);
  const { lat, lng } = marker.position;

  useEffect(() => {
    const layer = Leaflet.marker([lat, lng], {
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: marker.zIndex * MARKER_Z_INDEX_STEP,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, element, lat, lng, marker.zIndex]);

  return createPortal(
    <div
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.label}
      onClick={marker.onPress}
      style={{
        position: 'absolute',
        width: 'max-content',
        transform: 'translate(-50%, -50%)',
        pointerEvents: marker.onPress ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      {initialContent}
    </div>,
    element,
  );
}
