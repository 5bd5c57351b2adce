import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { Retrieve } from '@/types/api';

import { createTransform } from './parts/hardware';
import { Cover } from './retrieve/Cover';
import {
  createRetrievePath,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  SURFACE_Y,
} from './retrieve/retrievePath';

const LIGHT_SCENE = { water: '#DBEEFF', surface: '#7DBBF0', bed: '#DCCFA8' };
const DARK_SCENE = { water: '#16365E', surface: '#3F7FC4', bed: '#5A523C' };
const SURFACE_PATH = `M0 ${SURFACE_Y}q12.5-4 25 0${'t25 0'.repeat(11)}`;

/** A side view of the lure's path that fills its parent's width. Open circles mark pauses. */
export function RetrieveDiagram({ retrieve }: { retrieve: Retrieve }): ReactElement {
  const { colors, isDark } = useTheme();
  const scene = isDark ? DARK_SCENE : LIGHT_SCENE;
  const path = createRetrievePath(retrieve.diagram);
  return (
    <View
      accessible
      role="img"
      aria-label={`Path of the lure: ${retrieve.name}`}
      style={{ aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT }}
      className="w-full overflow-hidden rounded-control bg-tint"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={`${SURFACE_PATH}V${DIAGRAM_HEIGHT}H0Z`} fill={scene.water} />
          <Path d={SURFACE_PATH} stroke={scene.surface} strokeWidth={1.5} />
          <Cover cover={retrieve.diagram.cover} topY={path.coverTopY} />
          <Path d={`M0 94Q70 90 150 93T300 91V${DIAGRAM_HEIGHT}H0Z`} fill={scene.bed} />
          {path.castD !== undefined && (
            <Path d={path.castD} stroke={colors.accent} strokeWidth={2} strokeDasharray="0.1 5" />
          )}
          <Path d={path.d} stroke={scene.water} strokeWidth={5} />
          <Path d={path.d} stroke={colors.accent} strokeWidth={2.5} />
          {path.pauses.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={4}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={2.2}
            />
          ))}
          <Path transform={createTransform(path.arrow)} d="M-3-6L9 0L-3 6Z" fill={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}
