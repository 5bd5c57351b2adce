import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { SectionCard } from '@/components/SectionCard';
import { useIsPro } from '@/hooks/useUser';
import type { Plan } from '@/types/api';

import { usePlanLake } from '../usePlanLake';
import { PROGRESSION_HEADING } from './ProgressionCard';
import { type DaylightBand, SunArc } from './SunArc';

const LOCKED_BLOCKS: (DaylightBand & { label: string })[] = [
  { label: 'Dawn', startFraction: 0, endFraction: 0.17, color: 'inset' },
  { label: 'Morning', startFraction: 0.17, endFraction: 0.42, color: 'inset' },
  { label: 'Midday', startFraction: 0.42, endFraction: 0.75, color: 'inset' },
  { label: 'Evening', startFraction: 0.75, endFraction: 1, color: 'inset' },
];

/** Stands in for the progression of a plan that was made on the free tier. */
export function LockedProgressionCard({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { timeZone, sunTimes } = usePlanLake(plan);
  if (isPro) {
    return (
      <SectionCard {...PROGRESSION_HEADING}>
        <InlineMessage
          tone="info"
          message="You made this plan before Pro. Generate a new one to get the whole day."
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard {...PROGRESSION_HEADING} trailing={<Badge label="Pro" tone="navy" />}>
      {sunTimes && (
        <SunArc daylight={sunTimes} timeZone={timeZone} bands={LOCKED_BLOCKS}>
          <View className="size-11 items-center justify-center rounded-full bg-navy">
            <Icon name="lock-closed" color="on-action" />
          </View>
        </SunArc>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {LOCKED_BLOCKS.map(({ label }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, locked`}
            className="min-w-[22%] grow items-center gap-0.5 rounded-control bg-inset px-0.5 py-2"
          >
            <Icon name="lock-closed" size={14} />
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        label="Unlock the whole day"
        variant="outline"
        size="medium"
        onPress={() => navigation.navigate('Paywall', { benefit: 'progression' })}
      />
    </SectionCard>
  );
}
