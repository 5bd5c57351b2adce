import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SEASONS } from '@/constants/seasons';
import { LIGHT_THEME, SEASON_COLORS, SHADOWS } from '@/constants/theme';
import type { SeasonCounts } from '@/utils/map/pinClusters';

const DIAMETER = 44;
const CENTER = DIAMETER / 2;
const RING_RADIUS = 17;
const RING_WIDTH = 5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ARC_GAP = 1.5;

interface ClusterPinProps {
  catchCount: number;
  seasonCounts: SeasonCounts;
}

function formatClusterCount(count: number): string {
  return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

function renderArcs({ catchCount, seasonCounts }: ClusterPinProps): ReactElement[] {
  const seasons = SEASONS.filter((season) => seasonCounts[season] > 0);
  const gap = seasons.length > 1 ? ARC_GAP : 0;
  let precedingCount = 0;
  return seasons.map((season) => {
    const startDegrees = (precedingCount / catchCount) * 360 - 90;
    const arcLength = (seasonCounts[season] / catchCount) * RING_LENGTH;
    precedingCount += seasonCounts[season];
    return (
      <Circle
        key={season}
        cx={CENTER}
        cy={CENTER}
        r={RING_RADIUS}
        fill="none"
        stroke={SEASON_COLORS[season]}
        strokeWidth={RING_WIDTH}
        strokeDasharray={[Math.max(arcLength - gap, arcLength / 2), RING_LENGTH]}
        transform={`rotate(${startDegrees} ${CENTER} ${CENTER})`}
      />
    );
  });
}

/** A count inside a ring that shows each season's share. It is white in both themes. */
export function ClusterPin(props: ClusterPinProps): ReactElement {
  return (
    <View className="size-14 items-center justify-center">
      <View
        style={[SHADOWS.pin, { width: DIAMETER, height: DIAMETER }]}
        className="items-center justify-center rounded-full bg-on-action"
      >
        <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
          {renderArcs(props)}
        </Svg>
        <AppText
          variant={props.catchCount < 100 ? 'body' : 'caption'}
          weight="bold"
          allowFontScaling={false}
          style={{ color: LIGHT_THEME.colors.foreground }}
        >
          {formatClusterCount(props.catchCount)}
        </AppText>
      </View>
    </View>
  );
}
