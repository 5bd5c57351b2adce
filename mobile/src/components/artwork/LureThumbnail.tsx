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
      className={`items-center justify-center rounded-control ${isDark ? 'bg-field-border' : lightClassName}`}
    >
      <LureArtwork
        lureId={lureId}
        color={color}
        width={Math.min(width, height * 2) - 2 * PADDING}
      />
    </View>
  );
}
