import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SHADOWS } from '@/constants/theme';
import { clampZoom } from '@/utils/map/mercator';

import type { MapController } from './useMapController';

/** Zooms with one thumb, where a pinch needs two hands. */
export function ZoomButtons({ controller }: { controller: MapController }): ReactElement {
  const { camera, moveCamera } = controller;

  function changeZoom(step: number): void {
    // An animation would report intermediate cameras between quick taps.
    moveCamera(
      { center: camera.center, zoom: clampZoom(camera.zoom + step) },
      { isAnimated: false },
    );
  }

  return (
    <View
      style={SHADOWS.floating}
      className="items-center rounded-full border border-border bg-surface"
    >
      <IconButton icon="add" label="Zoom in" variant="plain" onPress={() => changeZoom(1)} />
      <View className="h-px w-6 bg-border" />
      <IconButton icon="remove" label="Zoom out" variant="plain" onPress={() => changeZoom(-1)} />
    </View>
  );
}
