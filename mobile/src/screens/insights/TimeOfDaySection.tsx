import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionCard } from '@/components/SectionCard';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatInteger } from '@/utils/counts';

import { BarButton } from './BarList';
import type { SectionProps } from './sectionProps';
import { countByTimePeriod } from './timePeriods';

const MAX_COLUMN_HEIGHT = 88;

export function TimeOfDaySection({ insights, filter }: SectionProps): ReactElement {
  const periods = countByTimePeriod(insights.byHour);
  const maxCount = Math.max(...periods.map(({ count }) => count));
  // On a small phone, six 48 pt targets need the card's padding too.
  const marginClassName = useIsNarrow() ? '-mx-4' : '-mx-2';
  return (
    <SectionCard
      icon="time"
      title="By time of day"
      subtitle={`${formatInteger(insights.catchCount)} fish, in lake time`}
    >
      <View className={`flex-row ${marginClassName}`}>
        {periods.map(({ value: period, count }) => (
          <BarButton
            key={period.phrase}
            bar={{
              label: `Caught ${period.phrase}`,
              count,
              filter: { ...filter, localHours: period.localHours },
            }}
            className="flex-1 items-center justify-end"
          >
            <AppText variant="label" color={count === maxCount ? 'accent' : 'foreground'}>
              {formatInteger(count)}
            </AppText>
            <View
              style={{ height: (count / maxCount) * MAX_COLUMN_HEIGHT }}
              className={`mb-1.5 mt-1 min-h-0.5 w-8 rounded-t-lg ${count === maxCount ? 'bg-accent' : 'bg-wave'}`}
            />
            <AppText variant="caption" weight="semibold">
              {period.label}
            </AppText>
            <AppText variant="caption" color="muted">
              {period.sublabel}
            </AppText>
          </BarButton>
        ))}
      </View>
    </SectionCard>
  );
}
