import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas } from './parts/Canvas';
import { useLurePalette } from './useLurePalette';

const VIEW_BOX = { width: 20, height: 20 };

interface ColorSwatchProps {
  lureId: string;
  color: string;
  size?: number;
}

/** Renders nothing for a color that the catalog lacks. */
export function ColorSwatch({ lureId, color, size = 16 }: ColorSwatchProps): ReactElement | null {
  const palette = useLurePalette(lureId, color);
  if (!palette) {
    return null;
  }
  return (
    <Canvas width={size} viewBox={VIEW_BOX}>
      <Circle cx={10} cy={10} r={9.5} fill={palette.primary} />
      <Path d="M16.7 3.3A9.48 9.48 0 0 1 3.3 16.7Z" fill={palette.secondary} />
      <Path d="M19.47 9.2A9.5 9.5 0 0 1 9.2 19.47Z" fill={palette.accent} />
      <Circle cx={10} cy={10} r={9.5} stroke="currentColor" strokeWidth={0.8} />
    </Canvas>
  );
}
