/** The differences between Apple Maps and Google Maps in react-native-maps 1.29. */
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import type { MapType, Region } from 'react-native-maps';

import { SHAPE_Z_INDEXES } from '@/constants/map';
import type { Camera, Size } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';
import {
  getViewportBounds,
  getWorldSize,
  projectPosition,
  unprojectPoint,
} from '@/utils/map/mercator';

/** Time for a marker's glyphs and SVG to be drawn before Android takes its final bitmap. */
export const MARKER_TRACKING_MS = 500;

/** Only Android has `none`. On iOS the land tile's `shouldReplaceMapContent` hides the base map. */
export function getMapType(isBaseMapHidden: boolean): MapType {
  return isBaseMapHidden && Platform.OS === 'android' ? 'none' : 'standard';
}

/**
 * Apple Maps ignores a camera's zoom, so both platforms are moved by region. A region's latitude is
 * the view's center on iOS, but the mean of its edges on Android; Mercator makes the two differ.
 */
export function convertCameraToRegion(camera: Camera, size: Size): Region {
  const { west, south, east, north } = getViewportBounds({ ...camera, size });
  return {
    latitude: Platform.OS === 'android' ? (north + south) / 2 : camera.center.lat,
    longitude: camera.center.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS !== 'android') {
    return latitude;
  }
  const top = projectPosition({ lat: latitude + latitudeDelta / 2, lng: 0 });
  const bottom = projectPosition({ lat: latitude - latitudeDelta / 2, lng: 0 });
  return unprojectPoint({ x: 0, y: (top.y + bottom.y) / 2 }).lat;
}

export function convertRegionToCamera(region: Region, size: Size): Camera {
  // Android reports a negative longitudeDelta across the antimeridian.
  const longitudeSpan = (region.longitudeDelta + 360) % 360;
  return {
    center: { lat: getCenterLatitude(region), lng: region.longitude },
    zoom: Math.log2((size.width * 360) / longitudeSpan / getWorldSize(0)),
  };
}

interface ShapeLayer {
  key: string;
  shapes: MapShape[];
}

/**
 * Apple Maps ignores `zIndex` and draws each new overlay on top. So on iOS a layer's React key
 * names every shape below it, which remounts the layer after them. Shapes under the water are
 * omitted there, since they would remount all of the water on each pan.
 */
export function groupShapeLayers(shapes: MapShape[]): ShapeLayer[] {
  if (Platform.OS === 'android') {
    return [{ key: 'all', shapes }];
  }
  const drawnShapes = shapes.filter((shape) => shape.zIndex >= SHAPE_Z_INDEXES.water);
  return Object.values(SHAPE_Z_INDEXES).map((zIndex) => {
    const lowerIds = drawnShapes.filter((shape) => shape.zIndex < zIndex).map((shape) => shape.id);
    return {
      key: `${zIndex}:${lowerIds.join()}`,
      shapes: drawnShapes.filter((shape) => shape.zIndex === zIndex),
    };
  });
}

/** Android redraws a marker's view into a bitmap for as long as `tracksViewChanges` is true. */
export function useTracksViewChanges(): boolean {
  const [isTracking, setIsTracking] = useState(Platform.OS === 'android');
  useEffect(() => {
    const timeout = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isTracking;
}
