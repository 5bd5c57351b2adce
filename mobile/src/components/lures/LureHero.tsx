import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LureArtwork } from '@/components/artwork/LureArtwork';
import { useTheme } from '@/hooks/useTheme';

const MAX_ARTWORK_WIDTH = 290;
const SIDE_MARGINS = 72;

interface LureHeroProps {
  lureId: string;
  color?: string;
  /** Badges, shown in a row above the lure. */
  children?: ReactNode;
}

/** A large lure illustration for the top of a card that clips its corners. */
export function LureHero({ lureId, color, children }: LureHeroProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View className="items-center p-3">
      <LinearGradient
        colors={
          isDark ? [colors['field-border'], colors.border] : [colors['tint-border'], colors.tint]
        }
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row flex-wrap justify-between gap-2 self-stretch">{children}</View>
      <View>
        <LureArtwork
          lureId={lureId}
          color={color}
          width={Math.min(width - SIDE_MARGINS, MAX_ARTWORK_WIDTH)}
        />
      </View>
    </View>
  );
}
