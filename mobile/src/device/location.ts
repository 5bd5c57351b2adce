import type { Coordinates } from '@/types/geo';

import type { Unsubscribe } from './system';

export interface PositionFix extends Coordinates {
  accuracyM?: number;
  timestampMs: number;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  getLastKnownFix: () => Promise<PositionFix | undefined>;
  watchPosition: (onFix: (fix: PositionFix) => void) => Promise<Unsubscribe>;
}
