import { type RefCallback, useCallback, useMemo, useRef, useState } from 'react';

import type { MapViewHandle } from '@/device/mapView';
import type { Camera, Size, Viewport } from '@/types/geo';

export interface MapController {
  camera: Camera;
  /** Undefined until the map has been laid out. */
  viewport: Viewport | undefined;
  moveCamera: (camera: Camera, options?: { isAnimated: boolean }) => void;
  /** The remaining members connect MapCanvas to this controller. */
  attachView: RefCallback<MapViewHandle>;
  reportCamera: (camera: Camera) => void;
  reportSize: (size: Size) => void;
}

/** Holds the camera of one MapCanvas, so that its parent can read and move it. */
export function useMapController(initialCamera: Camera): MapController {
  const viewRef = useRef<MapViewHandle>(null);
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState<Size>();
  const viewport = useMemo(() => size && { ...camera, size }, [camera, size]);
  const attachView = useCallback((view: MapViewHandle | null) => {
    viewRef.current = view;
  }, []);
  const moveCamera = useCallback((target: Camera, options = { isAnimated: true }) => {
    // The destination's tiles and pins load during the animation.
    setCamera(target);
    viewRef.current?.moveCamera(target, options);
  }, []);
  return { camera, viewport, moveCamera, attachView, reportCamera: setCamera, reportSize: setSize };
}
