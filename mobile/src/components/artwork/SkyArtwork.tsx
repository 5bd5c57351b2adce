import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { SkyDetail } from '@/utils/weather';

import { Canvas } from './parts/Canvas';
import { Marking } from './parts/shapes';

const VIEW_BOX = { width: 48, height: 48 };
export const SUN_COLOR = '#F5A70B';
const COLORS = { sun: SUN_COLOR, moon: '#8B93E8', cloud: '#6E96C8', rain: '#2F8BFF' };

const CLOUD = (
  <Path
    d="M12 38a10 10 0 0 1-1.5-19.9a13.5 13.5 0 0 1 26 1.2A9.4 9.4 0 0 1 36.5 38Z"
    fill={COLORS.cloud}
  />
);
const SUN = (
  <>
    <Circle cx={24} cy={24} r={10} fill={COLORS.sun} />
    <Marking
      d="M24 4v4M24 40v4M4 24h4M40 24h4M10 10l3 3M35 35l3 3M10 38l3-3M35 13l3-3"
      color={COLORS.sun}
      width={3.6}
    />
  </>
);
const MOON = <Path d="M21 7a17 17 0 1 0 20 22A14.5 14.5 0 0 1 21 7Z" fill={COLORS.moon} />;

const MARKS_UNDER_CLOUD = {
  rain: <Marking d="M16 36l-3 7M25 36l-3 7M34 36l-3 7" color={COLORS.rain} width={3.2} />,
  snow: (
    <Marking
      d="M13 37h.1M24 37h.1M35 37h.1M18.5 44h.1M29.5 44h.1"
      color={COLORS.cloud}
      width={4.6}
    />
  ),
  fog: <Marking d="M7 36h28M14 43h27" color={COLORS.cloud} width={3.2} />,
  thunder: <Path d="M25 22L16 36h7l-2 11l12-16h-7l4-9Z" fill={COLORS.sun} />,
};

function drawSky(sky: SkyDetail, luminary: ReactElement): ReactElement {
  switch (sky) {
    case 'clear':
      return luminary;
    case 'overcast':
      return CLOUD;
    case 'mixed':
      return (
        <>
          <G transform="translate(14 0) scale(0.72)">{luminary}</G>
          <G transform="translate(0 11) scale(0.82)">{CLOUD}</G>
        </>
      );
    default:
      return (
        <>
          <G transform="translate(1.5 -5) scale(0.94)">{CLOUD}</G>
          {MARKS_UNDER_CLOUD[sky]}
        </>
      );
  }
}

interface SkyArtworkProps {
  sky: SkyDetail;
  isNight: boolean;
  size: number;
}

export function SkyArtwork({ sky, isNight, size }: SkyArtworkProps): ReactElement {
  return (
    <Canvas width={size} viewBox={VIEW_BOX}>
      {drawSky(sky, isNight ? MOON : SUN)}
    </Canvas>
  );
}
