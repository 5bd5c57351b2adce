import { View } from 'react-native';

import { MARKER_Z_INDEXES } from '@/constants/map';
import { SHADOWS } from '@/constants/theme';
import type { MapMarker } from '@/device/mapView';
import type { Coordinates } from '@/types/geo';
import { findNearestPin } from '@/utils/map/nearestPin';

const LABEL = 'Your position';
/** Within this many points of a pin's center, the dot would hide the pin's count or glyph. */
const DOT_OVERLAP_DISTANCE = 24;

/** Returns a dot above the pins, or a ring around the pin that the dot would hide. */
export function createOwnPositionMarker(
  position: Coordinates,
  pins: Coordinates[],
  zoom: number,
): MapMarker {
  const pin = findNearestPin(pins, position, { zoom, maxDistance: DOT_OVERLAP_DISTANCE });
  if (pin) {
    return {
      id: 'ownPositionRing',
      position: pin,
      label: LABEL,
      zIndex: MARKER_Z_INDEXES.ownPositionRing,
      content: (
        <View className="size-[58px] overflow-hidden rounded-full border-[3px] border-accent">
          <View className="flex-1 bg-action opacity-30" />
        </View>
      ),
    };
  }
  return {
    id: 'ownPositionDot',
    position,
    label: LABEL,
    zIndex: MARKER_Z_INDEXES.ownPositionDot,
    content: (
      <View className="size-8 items-center justify-center">
        <View
          style={SHADOWS.pin}
          className="size-[22px] rounded-full border-[3px] border-on-action bg-action"
        />
      </View>
    ),
  };
}
