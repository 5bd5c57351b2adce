import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SEASON_ICONS } from '@/constants/seasons';
import { SEASON_COLORS } from '@/constants/theme';
import type { Season } from '@/types/api';

import { RoundPin } from './RoundPin';

const SYNC_BADGES = {
  local: { icon: 'cloud-upload', color: 'warning', className: 'border-warning bg-warning-fill' },
  error: { icon: 'alert', color: 'error', className: 'border-error bg-error-fill' },
} as const;

export type UnsyncedState = keyof typeof SYNC_BADGES;

interface CatchPinProps {
  season: Season;
  unsyncedState?: UnsyncedState;
}

export function CatchPin({ season, unsyncedState }: CatchPinProps): ReactElement {
  const badge = unsyncedState && SYNC_BADGES[unsyncedState];
  return (
    <View>
      <RoundPin icon={SEASON_ICONS[season]} color={SEASON_COLORS[season]} />
      {badge && (
        <View
          className={`absolute right-0 top-0 size-5 items-center justify-center rounded-full border ${badge.className}`}
        >
          <Icon name={badge.icon} size={12} color={badge.color} />
        </View>
      )}
    </View>
  );
}
