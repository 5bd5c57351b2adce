import { useEffect, useEffectEvent, useRef } from 'react';

import { getLatestPin, type LatestPin } from '@/database/mapPins';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDevice } from '@/hooks/useDevice';
import { HOUR_MS } from '@/utils/time';

/** Calls `onNewPin` for a catch that was just logged, and not for imported or downloaded history. */
export function useNewPinListener(onNewPin: (pin: LatestPin) => void): void {
  const { clock } = useDevice();
  const latestTimeMsRef = useRef(clock.getTimeMs());
  const { data: latestPin } = useDatabaseQuery({
    queryKey: ['latestPin'],
    tables: ['catches'],
    read: getLatestPin,
  });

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
