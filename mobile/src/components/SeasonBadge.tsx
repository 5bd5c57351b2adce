import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SEASON_LABELS } from '@/constants/labels';
import { SEASON_ICONS } from '@/constants/seasons';
import { useTheme } from '@/hooks/useTheme';
import type { Season } from '@/types/api';

import { AppText } from './AppText';

export function SeasonBadge({ season }: { season: Season }): ReactElement {
  const { text, fill } = useTheme().seasonBadges[season];
  return (
    <View
      style={{ backgroundColor: fill }}
      className="min-h-7 flex-row items-center gap-1 rounded-full px-2.5"
    >
      <Ionicons aria-hidden name={SEASON_ICONS[season]} size={14} color={text} />
      <AppText variant="caption" weight="semibold" style={{ color: text }}>
        {SEASON_LABELS[season]}
      </AppText>
    </View>
  );
}
