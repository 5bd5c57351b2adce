import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { SHADOWS } from '@/constants/theme';
import { useLureName } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { usePlanForDate } from '@/hooks/usePlans';
import type { LakeRecord } from '@/types/records';
import { getNextStep, type NextStep } from '@/utils/nextStep';
import { formatTime, getLocalDate } from '@/utils/time';

interface NextStepCardProps {
  lake: LakeRecord;
  /** Drops the third line, for small screens. */
  isCompact?: boolean;
}

/** What today's plan says to do now. Opens the Plan tab. */
export function NextStepCard({ lake, isCompact = false }: NextStepCardProps): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTimeMs();
  const today = getLocalDate(nowMs, lake.timeZone);
  const { data: plan, isPending } = usePlanForDate(lake.id, today);
  const step = plan ? getNextStep(plan, nowMs) : undefined;
  const content = step ? (
    <StepSummary step={step} lake={lake} isCompact={isCompact} />
  ) : (
    <PlanPrompt />
  );
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the plan"
      onPress={() => navigation.navigate('Tabs', { screen: 'Plan', params: { date: today } })}
      style={SHADOWS.floating}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-surface p-2 active:opacity-70"
    >
      {isPending ? <Skeleton className="h-10 flex-1" /> : content}
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

function PlanPrompt(): ReactElement {
  return (
    <>
      <IconTile icon="compass" />
      <View className="flex-1">
        <AppText weight="semibold">Plan today</AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          What to throw and where
        </AppText>
      </View>
    </>
  );
}

function StepSummary({
  step,
  lake,
  isCompact,
}: NextStepCardProps & { step: NextStep }): ReactElement {
  const { card, target, startTime, change } = step;
  const lureName = useLureName(card.lureId);
  const nextLureName = useLureName(change?.card.lureId ?? '');
  const titleVariant = isCompact ? 'body' : 'subheading';
  return (
    <>
      <LureThumbnail
        lureId={card.lureId}
        color={card.color}
        width={isCompact ? 56 : 76}
        height={isCompact ? 40 : 56}
      />
      <View className="flex-1">
        <AppText variant={titleVariant} weight="semibold" numberOfLines={1}>
          <AppText variant={titleVariant} weight="semibold" color="accent">
            {startTime ? formatTime(startTime, lake.timeZone) : 'Now'}:
          </AppText>{' '}
          {lureName}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {target}
        </AppText>
        {change && !isCompact && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            Next: {nextLureName} at {formatTime(change.startTime, lake.timeZone)}
          </AppText>
        )}
      </View>
    </>
  );
}
