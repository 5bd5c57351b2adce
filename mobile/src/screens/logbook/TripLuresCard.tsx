import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionCard } from '@/components/SectionCard';
import { NO_LURE_LABEL } from '@/constants/labels';
import { useLure } from '@/hooks/useCatalog';
import { useUnits } from '@/hooks/usePreferences';
import { useTheme } from '@/hooks/useTheme';
import type { Plan } from '@/types/api';
import type { CatchRecord } from '@/types/records';
import { formatWeight } from '@/utils/units';

import { listLureResults, type LureResult } from './tripSummary';

const PLAN_ROLE_LABELS = {
  primary: 'Primary',
  pivot: 'Pivot',
  adjustment: 'Backup',
  unplanned: 'Your call',
};

function LureResultRow({
  result,
  totalCount,
}: {
  result: LureResult;
  totalCount: number;
}): ReactElement {
  const { lureId, color, catchCount, totalLb, planRole } = result;
  const lure = useLure(lureId);
  const units = useUnits();
  const { colors } = useTheme();
  const isUnplanned = planRole === 'unplanned';
  const fishCount = catchCount === 0 ? 'No fish' : `${catchCount} fish`;
  return (
    <View accessible className="flex-row items-center gap-3">
      <LureThumbnail lureId={lureId} color={color} width={72} height={52} />
      <View className="flex-1 gap-0.5">
        <AppText weight="semibold" numberOfLines={1}>
          {lure?.name ?? NO_LURE_LABEL}
        </AppText>
        <ProgressBar
          fraction={catchCount / totalCount}
          fillColor={isUnplanned ? colors.icon : undefined}
        />
        <View className="flex-row flex-wrap justify-between gap-x-2 pt-0.5">
          {planRole && (
            <AppText variant="caption" weight="semibold" color={isUnplanned ? 'muted' : 'accent'}>
              {PLAN_ROLE_LABELS[planRole]}
            </AppText>
          )}
          <AppText variant="caption" color="muted">
            {totalLb > 0 ? `${fishCount} · ${formatWeight(totalLb, units)}` : fishCount}
          </AppText>
        </View>
      </View>
    </View>
  );
}

interface TripLuresCardProps {
  records: CatchRecord[];
  plan: Plan | undefined;
}

/** What each lure caught, led by the lures that the day's plan called for. */
export function TripLuresCard({ records, plan }: TripLuresCardProps): ReactElement {
  const navigation = useNavigation();
  const results = listLureResults(records, plan);
  const plannedCount = results
    .filter(({ planRole }) => planRole !== 'unplanned')
    .reduce((sum, { catchCount }) => sum + catchCount, 0);
  return (
    <SectionCard
      icon={plan ? 'compass-outline' : 'hook'}
      title={plan ? 'Plan and results' : 'What caught fish'}
      subtitle={
        plan
          ? `${plannedCount} of ${records.length} fish on plan lures`
          : 'You had no plan for this day'
      }
    >
      {results.map((result) => (
        <LureResultRow key={result.lureId} result={result} totalCount={records.length} />
      ))}
      {plan && (
        <Button
          label="Open that day’s plan"
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
      )}
    </SectionCard>
  );
}
