import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import type { MediaSource } from '@/device/network';

interface ClipPlayerProps {
  /** A local file, or a URL that the player streams with Range requests. */
  source: MediaSource;
  label: string;
  onError: () => void;
}

export function ClipPlayer({ source, label, onError }: ClipPlayerProps): ReactElement {
  const player = useVideoPlayer(source);
  const hasStartedRef = useRef(false);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
    // The player is ready again after each seek, which must not resume a paused clip.
    if (status === 'readyToPlay' && !hasStartedRef.current) {
      hasStartedRef.current = true;
      player.play();
    }
  });
  return (
    <View role="group" aria-label={label} className="flex-1">
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
