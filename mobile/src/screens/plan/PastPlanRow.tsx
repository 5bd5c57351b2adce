import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { countDailyBass } from '@/database/catchCounts';
import { useLureName } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useUnits } from '@/hooks/usePreferences';
import type { Plan } from '@/types/api';
import { formatRelativeDate } from '@/utils/relativeTime';
import { getLocalDate } from '@/utils/time';
import { formatTemperature } from '@/utils/units';

import { usePlanLake } from './usePlanLake';

export function PastPlanRow({ plan, showsLake }: { plan: Plan; showsLake: boolean }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const lake = usePlanLake(plan);
  const today = getLocalDate(useCurrentTimeMs(), lake.timeZone);
  const { lureId = '', color } = plan.primary ?? {};
  const lureName = useLureName(lureId);
  const { data: bassCount = 0 } = useDatabaseQuery({
    queryKey: ['dailyBassCount', plan.lakeId, plan.date],
    tables: ['catches'],
    read: (reader) => countDailyBass(reader, plan.lakeId, plan.date),
  });
  const water = plan.conditions && `water ${formatTemperature(plan.conditions.waterTempC, units)}`;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens this plan"
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
      className="min-h-12 flex-row items-center gap-2.5 border-t border-border pt-3 active:opacity-70"
    >
      <LureThumbnail lureId={lureId} color={color} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold">{formatRelativeDate(plan.date, today)}</AppText>
          {bassCount > 0 && <Badge label={`${bassCount} bass`} />}
        </View>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {lureName} · {showsLake ? lake.name : water}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
