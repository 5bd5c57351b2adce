import type { Coordinates } from '@/types/geo';

import { getScreenDistance } from './mercator';

/** Returns the nearest of the `pins` within `maxDistance` points of `position` at `zoom`. */
export function findNearestPin<Pin extends Coordinates>(
  pins: Pin[],
  position: Coordinates,
  { zoom, maxDistance }: { zoom: number; maxDistance: number },
): Pin | undefined {
  const getDistance = (pin: Pin): number => getScreenDistance(pin, position, zoom);
  return pins
    .filter((pin) => getDistance(pin) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
