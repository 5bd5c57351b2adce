import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { LureArtwork } from './LureArtwork';

const PADDING = 2;

interface LureThumbnailProps {
  lureId: string;
  color?: string;
  width?: number;
  height?: number;
  /** Keeps the tile distinct from a tinted parent. */
  isOnTint?: boolean;
}

/** The tile stays light in the dark theme: at this size an outline cannot keep a black lure visible. */
export function LureThumbnail({
  lureId,
  color,
  width = 64,
  height = 48,
  isOnTint = false,
}: LureThumbnailProps): ReactElement {
  const { isDark } = useTheme();
  const lightClassName = isOnTint ? 'bg-surface' : 'bg-tint';
  return (
    <View
      style={{ width, height }}
      className={`items-center justify-center rounded-control ${isDark ? 'bg-muted' : lightClassName}`}
    >
      <LureArtwork
        lureId={lureId}
        color={color}
        isOnLightTile
        width={Math.min(width, height * 2) - 2 * PADDING}
      />
    </View>
  );
}
