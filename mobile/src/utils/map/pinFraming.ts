import type { Bounds, Camera, Size } from '@/types/geo';

import { mergeBounds, padBounds } from './bounds';
import { fitCamera, type FitOptions, getWorldSize } from './mercator';

/** More than a cluster's radius in points, because the margin shrinks as the camera zooms out. */
const PIN_MARGIN = 30;

interface PinFitOptions extends FitOptions {
  waterBounds?: Bounds;
  pinMargin?: number;
}

/** Returns the closest camera that shows `waterBounds` and, uncropped, the pins in `pinBounds`. */
export function fitPinCamera(
  pinBounds: Bounds,
  size: Size,
  { waterBounds = pinBounds, pinMargin = PIN_MARGIN, ...options }: PinFitOptions,
): Camera {
  const { zoom } = fitCamera(mergeBounds(pinBounds, waterBounds), size, options);
  const marginDegrees = (pinMargin * 360) / getWorldSize(zoom);
  return fitCamera(mergeBounds(padBounds(pinBounds, marginDegrees), waterBounds), size, options);
}
