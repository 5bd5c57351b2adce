import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENT_LOCATIONS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Fills its parent: horizontal on headers, diagonal on banners. */
export function BrandGradient({ isDiagonal = false }: { isDiagonal?: boolean }): ReactElement {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={gradient}
      locations={GRADIENT_LOCATIONS}
      start={{ x: 0, y: isDiagonal ? 1 : 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
