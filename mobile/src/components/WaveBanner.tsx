import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { BrandGradient } from './BrandGradient';
import { FocusedStatusBar } from './FocusedStatusBar';

const BUBBLE_CLASS_NAMES = [
  'right-[22%] top-[26%] size-5',
  'right-[18%] top-[20%] size-3',
  'right-[23%] top-[15%] size-2',
  'right-[9%] top-[58%] size-4',
];

/** The gradient top of a full-page screen, ending in a wave of the `surface` color. */
export function WaveBanner({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top + 8 }}>
      <BrandGradient isDiagonal />
      <FocusedStatusBar style="light" />
      {BUBBLE_CLASS_NAMES.map((className) => (
        <View
          key={className}
          className={`absolute rounded-full bg-on-action opacity-20 ${className}`}
        />
      ))}
      {children}
      <View className="-mb-px">
        <Svg aria-hidden width="100%" height={68} viewBox="0 0 390 68" preserveAspectRatio="none">
          <Path d="M150 42C220 16 300 -22 390 20V68H150Z" fill={colors.wave} />
          <Path d="M0 34C60 10 120 22 180 42S320 80 390 44V68H0Z" fill={colors.surface} />
        </Svg>
      </View>
    </View>
  );
}
