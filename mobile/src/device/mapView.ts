import type { ReactElement, Ref } from 'react';

import type { Camera, Coordinates, Size } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';

/** A view centered on a position. `content` is rendered once, so a new look needs a new `id`. */
export interface MapMarker {
  id: string;
  position: Coordinates;
  label: string;
  content: ReactElement;
  zIndex: number;
  onPress?: () => void;
}

export interface MapViewHandle {
  moveCamera: (camera: Camera, options: { isAnimated: boolean }) => void;
}

/** A north-up map that draws what it is given and computes no geometry. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  size: Size;
  initialCamera: Camera;
  /** Replaces the platform's base map with this color. Undefined shows the base map. */
  landColor: string | undefined;
  shapes: MapShape[];
  markers: MapMarker[];
  /** Runs when the camera stops. `isGesture` is false after `moveCamera`. */
  onCameraChange: (camera: Camera, details: { isGesture: boolean }) => void;
  onPress?: (position: Coordinates) => void;
}
