import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorRole } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap | 'hook';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'icon' }: IconProps): ReactElement {
  const { colors } = useTheme();
  if (name !== 'hook') {
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
  }
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 512 512"
      fill="none"
      stroke={colors[color]}
      strokeWidth={40}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={344} cy={84} r={46} />
      <Path d="M344 132V350c0 152-220 152-220 0V250l62 66" />
    </Svg>
  );
}
