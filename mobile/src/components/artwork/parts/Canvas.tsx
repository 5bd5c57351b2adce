import type { ReactElement, ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const LIGHT_OUTLINE = 'rgba(15, 23, 42, 0.38)';
/** Light enough to separate a black lure from a dark surface. */
const DARK_OUTLINE = 'rgba(214, 228, 247, 0.5)';

interface CanvasProps {
  width: number;
  viewBox: { width: number; height: number };
  children: ReactNode;
}

/** A decorative drawing surface. Its `currentColor` is the theme's outline color. */
export function Canvas({ width, viewBox, children }: CanvasProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewBox.height) / viewBox.width}
      viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
      color={isDark ? DARK_OUTLINE : LIGHT_OUTLINE}
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}
