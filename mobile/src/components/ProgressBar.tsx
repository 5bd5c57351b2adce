import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  fillColor?: string;
}

/** A decorative proportion bar; the text beside it states the value. */
export function ProgressBar({ fraction, fillColor }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-inset">
      <View
        style={{ width: `${fraction * 100}%`, backgroundColor: fillColor ?? colors.action }}
        className="h-full rounded-full"
      />
    </View>
  );
}
