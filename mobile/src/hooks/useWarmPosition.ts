import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocationPermission } from '@/device/location';
import { getPositionTracker, type PositionState } from '@/stores/positionTracker';

import { useDevice } from './useDevice';

interface WarmPosition extends PositionState {
  requestPermission: () => Promise<LocationPermission>;
}

/** Keeps a GPS fix current while `isActive`, so that a catch gets its position at once. */
export function useWarmPosition(isActive: boolean): WarmPosition {
  const tracker = getPositionTracker(useDevice());
  const state = useStore(tracker.store);
  const requestPermission = useCallback(() => tracker.requestPermission(), [tracker]);
  useEffect(() => (isActive ? tracker.retainWatch() : undefined), [isActive, tracker]);
  return { ...state, requestPermission };
}
