import { fireEvent, screen } from '@testing-library/react-native';

import type { Camera } from '@/types/geo';

const PHONE_LAYOUT = { x: 0, y: 0, width: 390, height: 760 };

/** Gives each visible map a size, without which it draws nothing. */
export async function layOutMaps(): Promise<void> {
  for (const mapArea of screen.getAllByTestId('map-area')) {
    await fireEvent(mapArea, 'layout', { nativeEvent: { layout: PHONE_LAYOUT } });
  }
}

export function moveTestCamera(camera: Camera, details = { isGesture: true }): Promise<void> {
  return fireEvent(screen.getByTestId('map-view'), 'cameraChange', camera, details);
}
