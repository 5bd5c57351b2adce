import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { PaletteProps } from './dressings';
import { MATERIALS } from './materials';
import { Gloss, Marking } from './shapes';

interface WormProps extends PaletteProps {
  /** The center line. */
  d: string;
  width: number;
}

/** A ribbed, flaked length of soft plastic. Dash patterns draw the ribs and the flakes. */
export function Worm({ palette, d, width }: WormProps): ReactElement {
  return (
    <>
      <Marking d={d} color="currentColor" width={width + 1.8} />
      <Marking d={d} color={palette.secondary} width={width} />
      <G transform={`translate(0 ${-width * 0.1})`}>
        <Marking d={d} color={palette.primary} width={width * 0.8} />
      </G>
      <Path
        d={d}
        stroke={MATERIALS.shadow}
        strokeOpacity={0.22}
        strokeWidth={width}
        strokeDasharray="1 4.5"
        strokeLinecap="butt"
      />
      <Path d={d} stroke={palette.accent} strokeWidth={2.2} strokeDasharray="0.1 17 0.1 11" />
      <G transform={`translate(3 ${width * 0.2})`}>
        <Path d={d} stroke={palette.accent} strokeWidth={1.7} strokeDasharray="0.1 21" />
      </G>
      <G transform={`translate(0 ${-width * 0.27})`}>
        <Gloss d={d} width={1.8} opacity={0.32} />
      </G>
    </>
  );
}
