import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SUN_COLOR } from '@/components/artwork/SkyArtwork';
import type { ColorRole } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { SunTimes } from '@/types/api';
import { formatTime } from '@/utils/time';

const WIDTH = 320;
const HEIGHT = 104;
/** Leaves room for the sun's halo on every side. */
const MARGIN = 15;
const HORIZON_Y = HEIGHT - MARGIN;
const SEGMENT_COUNT = 32;

/** A span of the daylight, where 0 is sunrise and 1 is sunset. */
export interface DaylightBand {
  startFraction: number;
  endFraction: number;
  color: ColorRole;
}

function getArcPoint(fraction: number): { x: number; y: number } {
  return {
    x: MARGIN + fraction * (WIDTH - 2 * MARGIN),
    y: HORIZON_Y - Math.sin(fraction * Math.PI) * (HORIZON_Y - MARGIN),
  };
}

function createArcPath(startFraction: number, endFraction: number): string {
  const step = (endFraction - startFraction) / SEGMENT_COUNT;
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getArcPoint(startFraction + index * step),
  );
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

interface SunArcProps {
  daylight: SunTimes;
  timeZone: string;
  bands: DaylightBand[];
  /** The sun is drawn while this is between 0 and 1. */
  sunFraction?: number;
  /** Centered over the arc. */
  children?: ReactNode;
}

export function SunArc({
  daylight,
  timeZone,
  bands,
  sunFraction,
  children,
}: SunArcProps): ReactElement {
  const { colors } = useTheme();
  const isSunVisible = sunFraction !== undefined && sunFraction >= 0 && sunFraction <= 1;
  const limits = [
    { label: daylight.polarState ? 'From' : 'Sunrise', time: daylight.sunrise },
    { label: daylight.polarState ? 'To' : 'Sunset', time: daylight.sunset },
  ];
  return (
    <View>
      <View style={{ aspectRatio: WIDTH / HEIGHT }} className="w-full">
        <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {bands.map(({ startFraction, endFraction, color }) => (
            <Path
              key={startFraction}
              d={`${createArcPath(startFraction, endFraction)}V${HORIZON_Y}H${getArcPoint(startFraction).x}Z`}
              fill={colors[color]}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
          <Path
            d={createArcPath(0, 1)}
            fill="none"
            stroke={colors.icon}
            strokeWidth={1.6}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
          {isSunVisible && <Sun fraction={sunFraction} />}
        </Svg>
        <View className="absolute inset-0 items-center justify-center">{children}</View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {limits.map(({ label, time }) => (
          <AppText key={label} variant="caption" color="muted">
            {label}{' '}
            <AppText variant="caption" weight="semibold">
              {formatTime(time, timeZone)}
            </AppText>
          </AppText>
        ))}
      </View>
    </View>
  );
}

function Sun({ fraction }: { fraction: number }): ReactElement {
  const { x, y } = getArcPoint(fraction);
  return (
    <>
      <Path
        d={createArcPath(0, fraction)}
        fill="none"
        stroke={SUN_COLOR}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={MARGIN} fill={SUN_COLOR} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={9} fill={SUN_COLOR} />
    </>
  );
}
