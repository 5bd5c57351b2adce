import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { WeightText } from '@/components/catches/WeightText';
import { Icon } from '@/components/Icon';
import { SeasonBadge } from '@/components/SeasonBadge';
import { SHADOWS } from '@/constants/theme';
import { getCatchDistinction } from '@/database/catchDistinction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useUnits } from '@/hooks/usePreferences';
import { useDisplayedSyncState } from '@/hooks/useSyncStatus';
import type { CatchRecord } from '@/types/records';
import { formatLength } from '@/utils/units';

import { SyncBadge } from './SyncBadge';

const DISTINCTION_LABELS = { personalBest: 'Personal best', seasonBest: 'Season best' };

export function SummaryCard({ record }: { record: CatchRecord }): ReactElement {
  const { weightLb, lengthIn } = record;
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const syncState = useDisplayedSyncState(record.syncState);
  const { data: distinction } = useDatabaseQuery({
    queryKey: ['catchDistinction', record.id, record.updatedAt],
    tables: ['catches'],
    read: (reader) => getCatchDistinction(reader, record),
  });
  const lengthText = lengthIn === undefined ? undefined : formatLength(lengthIn, units);
  return (
    <Card
      style={SHADOWS.floating}
      className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3"
    >
      {weightLb === undefined ? (
        <View>
          <AppText variant={lengthText ? 'display' : 'heading'}>
            {lengthText ?? 'Not weighed'}
          </AppText>
          <AppText color="muted">{lengthText ? 'Not weighed' : 'Add it with Edit'}</AppText>
        </View>
      ) : (
        <View className="max-w-full">
          <WeightText weightLb={weightLb} units={units} variant={isNarrow ? 'display' : 'hero'} />
          <View className="-mt-1.5 flex-row flex-wrap items-center gap-x-2.5">
            {lengthText && <AppText weight="semibold">{lengthText}</AppText>}
            {distinction && distinction !== 'none' && (
              <View className="flex-row items-center gap-1">
                <Icon name="trophy" size={15} color="highlight" />
                <AppText color="muted">{DISTINCTION_LABELS[distinction]}</AppText>
              </View>
            )}
          </View>
        </View>
      )}
      <View className={isNarrow ? 'w-full flex-row flex-wrap gap-1.5' : 'items-end gap-1.5'}>
        <SeasonBadge season={record.season} />
        <SyncBadge syncState={syncState} />
      </View>
    </Card>
  );
}
