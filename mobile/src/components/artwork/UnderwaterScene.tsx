import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const LIGHT_PALETTE = { top: '#D9EFFF', bottom: '#86BFF5', cover: '#5C9CDC', rayOpacity: 0.22 };
const DARK_PALETTE = { top: '#1C4C82', bottom: '#0C2647', cover: '#051529', rayOpacity: 0.05 };
const HIGHLIGHT = '#FFFFFF';

/** Fills its parent with sunlit water, grass and a sunken tree. */
export function UnderwaterScene(): ReactElement {
  const gradientId = useId();
  const { top, bottom, cover, rayOpacity } = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 244"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={top} />
          <Stop offset={1} stopColor={bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={244} fill={`url(#${gradientId})`} />
      <Path
        d="M122 0h46L84 244H14ZM208 0h36l-52 244h-68ZM314 0h42l12 244h-66Z"
        fill={HIGHLIGHT}
        opacity={rayOpacity}
      />
      <G fill="none" stroke={cover} strokeLinecap="round" opacity={0.55}>
        <Path d="M400 154 196 232" strokeWidth={20} />
        <Path d="M366 170l-16 48M282 198l-46-12M346 172l-24-40" strokeWidth={7} />
        <Path
          d="M20 250q-14-64 4-112M42 250q10-50-6-86M56 250q-8-42 12-66M6 250q12-40-4-64"
          strokeWidth={5}
        />
      </G>
      <G fill="none" stroke={HIGHLIGHT} strokeWidth={1.4} opacity={0.8}>
        <Circle cx={24} cy={92} r={5} />
        <Circle cx={36} cy={72} r={3} />
        <Circle cx={28} cy={54} r={2} />
      </G>
    </Svg>
  );
}
