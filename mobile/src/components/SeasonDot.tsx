import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SEASON_ICONS } from '@/constants/seasons';
import { SEASON_COLORS } from '@/constants/theme';
import type { Season } from '@/types/api';

import { Icon } from './Icon';

export function SeasonDot({ season, size = 18 }: { season: Season; size?: number }): ReactElement {
  return (
    <View
      style={{ width: size, height: size, backgroundColor: SEASON_COLORS[season] }}
      className="items-center justify-center rounded-full"
    >
      <Icon name={SEASON_ICONS[season]} size={Math.round(size * 0.6)} color="on-action" />
    </View>
  );
}
