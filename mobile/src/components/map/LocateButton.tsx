import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { showToast, type ToastContent } from '@/components/ToastHost';
import { useWarmPosition } from '@/hooks/useWarmPosition';
import type { Coordinates } from '@/types/geo';

interface LocateButtonProps {
  onLocate: (position: Coordinates) => void;
  /** Replaces the toast inside a sheet, which would cover it. */
  onNotice?: (notice: ToastContent) => void;
}

/** Asks for location permission if necessary. Its screen must keep the position warm. */
export function LocateButton({ onLocate, onNotice = showToast }: LocateButtonProps): ReactElement {
  const { fix, requestPermission } = useWarmPosition(false);
  const isAwaitingFixRef = useRef(false);

  const handleFix = useEffectEvent(({ lat, lng }: Coordinates) => {
    if (isAwaitingFixRef.current) {
      isAwaitingFixRef.current = false;
      onLocate({ lat, lng });
    }
  });
  useEffect(() => {
    if (fix) {
      handleFix(fix);
    }
  }, [fix]);

  async function handlePress(): Promise<void> {
    if (fix) {
      onLocate({ lat: fix.lat, lng: fix.lng });
      return;
    }
    isAwaitingFixRef.current = true;
    if ((await requestPermission()) !== 'granted') {
      onNotice({
        tone: 'error',
        title: 'Location is off',
        message: 'Allow location to see yourself on the map.',
        actions: [{ label: 'Open Settings', onPress: () => void Linking.openSettings() }],
      });
    } else if (isAwaitingFixRef.current) {
      onNotice({ title: 'Finding you…', message: 'The map moves when GPS locks on.' });
    }
  }

  return (
    <IconButton
      icon="locate"
      label="Go to my location"
      variant="floating"
      color="accent"
      onPress={() => void handlePress()}
    />
  );
}
