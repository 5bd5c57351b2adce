import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Badge } from '@/components/Badge';
import { SectionCard } from '@/components/SectionCard';
import { useLureName } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import type { Plan, ProgressionBlock, SunTimes } from '@/types/api';
import { getBlockStatus } from '@/utils/nextStep';
import { formatInZone, type Instant, toTimeMs } from '@/utils/time';

import { usePlanLake } from '../usePlanLake';
import { type DaylightBand, SunArc } from './SunArc';

export const PROGRESSION_HEADING = {
  icon: 'sunny',
  title: 'Day progression',
  subtitle: 'What to throw, sunrise to sunset',
} as const;

interface BlockRowProps {
  plan: Plan;
  block: ProgressionBlock;
  timeZone: string;
  isCurrent: boolean;
}

function BlockRow({ plan, block, timeZone, isCurrent }: BlockRowProps): ReactElement {
  const { lureId = '', color } = plan[block.techniqueRef] ?? {};
  const lureName = useLureName(lureId);
  const timeRange = [block.startTime, block.endTime]
    .map((time) => formatInZone(time, timeZone, 'h:mm'))
    .join('–');
  return (
    <View
      accessible
      role="listitem"
      className={`flex-row items-center gap-2.5 rounded-card border p-2 ${isCurrent ? 'border-action bg-tint' : 'border-surface bg-surface'}`}
    >
      <LureThumbnail lureId={lureId} color={color} isOnTint={isCurrent} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText weight="semibold">{block.phaseLabel}</AppText>
          <AppText variant="caption" color="muted">
            {timeRange}
          </AppText>
        </View>
        <AppText variant="label" weight="medium">
          {lureName}
        </AppText>
        <AppText variant="caption" color="muted">
          {block.target}
        </AppText>
      </View>
      {isCurrent && <Badge label="Now" tone="action" />}
    </View>
  );
}

function getDaylightFraction({ sunrise, sunset }: SunTimes, instant: Instant): number {
  return (toTimeMs(instant) - toTimeMs(sunrise)) / (toTimeMs(sunset) - toTimeMs(sunrise));
}

/** `daylight` spans the plan's blocks. */
export function ProgressionCard({
  plan,
  daylight,
}: {
  plan: Plan;
  daylight: SunTimes;
}): ReactElement {
  const nowMs = useCurrentTimeMs();
  const { timeZone, sunTimes } = usePlanLake(plan);
  const currentBlock = plan.progression.find((block) => getBlockStatus(block, nowMs) === 'current');
  const bands = plan.progression.map((block, index): DaylightBand => {
    const isLowLight = index === 0 || index === plan.progression.length - 1;
    const inactiveColor = isLowLight ? 'warning-fill' : 'tint';
    return {
      startFraction: getDaylightFraction(daylight, block.startTime),
      endFraction: getDaylightFraction(daylight, block.endTime),
      color: block === currentBlock ? 'tint-border' : inactiveColor,
    };
  });
  return (
    <SectionCard {...PROGRESSION_HEADING}>
      <SunArc
        daylight={{ ...daylight, polarState: sunTimes?.polarState }}
        timeZone={timeZone}
        bands={bands}
        sunFraction={getDaylightFraction(daylight, nowMs)}
      />
      <View role="list" className="-mx-2 -mb-2">
        {plan.progression.map((block) => (
          <BlockRow
            key={block.startTime}
            plan={plan}
            block={block}
            timeZone={timeZone}
            isCurrent={block === currentBlock}
          />
        ))}
      </View>
    </SectionCard>
  );
}
