import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SeasonDot } from '@/components/SeasonDot';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useUnits } from '@/hooks/usePreferences';
import type { Plan } from '@/types/api';
import { formatInZone, formatLocalDate, formatTime, getLocalDate } from '@/utils/time';

import { formatSeasonPeriod, formatWaterConditions } from '../planLabels';
import { usePlanLake } from '../usePlanLake';

export function PlanHeading({ plan }: { plan: Plan }): ReactElement {
  const units = useUnits();
  const { timeZone } = usePlanLake(plan);
  const today = getLocalDate(useCurrentTimeMs(), timeZone);
  const { conditions, createdAt } = plan;
  const dayName = plan.date === today ? 'Today' : formatLocalDate(plan.date, 'dddd');
  const creationTime =
    getLocalDate(createdAt, timeZone) === today
      ? formatTime(createdAt, timeZone)
      : formatInZone(createdAt, timeZone, 'MMM D');
  return (
    <View className="gap-0.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="heading">
          {dayName}’s plan
        </AppText>
        <AppText variant="caption" color="muted">
          Made {creationTime}
        </AppText>
      </View>
      <View className="flex-row items-center gap-1.5">
        <SeasonDot season={plan.season} />
        <AppText variant="caption" color="muted" className="flex-1">
          {formatSeasonPeriod(plan)}
          {conditions && ` · ${formatWaterConditions(conditions, units)}`}
          {conditions?.isWaterTempEstimated && '\u00A0est.'}
        </AppText>
      </View>
    </View>
  );
}
