import { createContext, type ReactElement, type ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { MATERIALS } from './materials';

const ON_LIGHT = { outline: 'rgba(15, 23, 42, 0.38)', wire: MATERIALS.wire };
const ON_DARK = { outline: 'rgba(214, 228, 247, 0.5)', wire: '#B4C0D1' };

export const WireColorContext = createContext<string>(ON_LIGHT.wire);

interface CanvasProps {
  width: number;
  viewBox: { width: number; height: number };
  /** The background is light in the dark theme too. */
  isOnLightTile?: boolean;
  children: ReactNode;
}

/** A decorative drawing surface. Its `currentColor` is an outline color that suits the background. */
export function Canvas({
  width,
  viewBox,
  isOnLightTile = false,
  children,
}: CanvasProps): ReactElement {
  const { outline, wire } = useTheme().isDark && !isOnLightTile ? ON_DARK : ON_LIGHT;
  return (
    <WireColorContext value={wire}>
      <Svg
        aria-hidden
        width={width}
        height={(width * viewBox.height) / viewBox.width}
        viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
        color={outline}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </WireColorContext>
  );
}
