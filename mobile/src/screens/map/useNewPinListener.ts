import { useEffect, useEffectEvent, useRef } from 'react';

import type { LatestPin } from '@/database/mapPins';
import { useDevice } from '@/hooks/useDevice';
import { HOUR_MS } from '@/utils/time';

import { useLatestPin } from './useLatestPin';

/** Calls `onNewPin` for a catch that was just logged, and not for imported or downloaded history. */
export function useNewPinListener(onNewPin: (pin: LatestPin) => void): void {
  const { clock } = useDevice();
  const latestTimeMsRef = useRef(clock.getTimeMs());
  const latestPin = useLatestPin();

  const handleLatestPin = useEffectEvent((pin: LatestPin) => {
    const isRecent = Math.abs(clock.getTimeMs() - pin.caughtAtMs) < HOUR_MS;
    if (isRecent && pin.caughtAtMs > latestTimeMsRef.current) {
      latestTimeMsRef.current = pin.caughtAtMs;
      onNewPin(pin);
    }
  });

  useEffect(() => {
    if (latestPin) {
      handleLatestPin(latestPin);
    }
  }, [latestPin]);
}
