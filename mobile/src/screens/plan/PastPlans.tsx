import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SectionCard } from '@/components/SectionCard';
import { ALL_WATERS_LABEL } from '@/constants/labels';
import { listPlans } from '@/database/repositories/planRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLakes } from '@/hooks/useLakes';
import type { LakeRecord } from '@/types/records';

import { PastPlanRow } from './PastPlanRow';

const PAGE_SIZE = 5;
/** One for the excluded plan, and one to learn whether another page exists. */
const EXTRA_ROW_COUNT = 2;

interface PastPlansProps {
  lake: LakeRecord;
  /** The plan that the screen already shows. */
  excludedPlanId: string | undefined;
}

/** "All waters" reaches the plans of deleted lakes, and of lakes that a downgrade locked. */
export function PastPlans({ lake, excludedPlanId }: PastPlansProps): ReactElement | null {
  const lakeCount = useLakes().length;
  const [isAllLakes, setIsAllLakes] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const limit = visibleCount + EXTRA_ROW_COUNT;
  const { data } = useDatabaseQuery({
    queryKey: ['pastPlans', lake.id, limit],
    tables: ['plans'],
    keepsPreviousData: true,
    read: async (reader) => ({
      allPlans: await listPlans(reader, {}, limit),
      lakePlans: await listPlans(reader, { lakeId: lake.id }, limit),
    }),
  });
  const { allPlans = [], lakePlans = [] } = data ?? {};
  if (allPlans.every((plan) => plan.id === excludedPlanId)) {
    return null;
  }
  const plans = (isAllLakes ? allPlans : lakePlans).filter((plan) => plan.id !== excludedPlanId);
  const hasOtherLakes = lakeCount > 1 || allPlans.some((plan) => plan.lakeId !== lake.id);
  return (
    <SectionCard
      icon="time"
      title="Past plans"
      subtitle={isAllLakes ? 'Everywhere you fish' : lake.name}
      trailing={
        hasOtherLakes && (
          <Chip
            role="checkbox"
            label={ALL_WATERS_LABEL}
            isSelected={isAllLakes}
            onPress={() => setIsAllLakes(!isAllLakes)}
          />
        )
      }
    >
      {plans.length === 0 && (
        <View className="rounded-control bg-inset p-4">
          <AppText color="muted" className="text-center">
            None for this lake yet.
          </AppText>
        </View>
      )}
      {plans.slice(0, visibleCount).map((plan) => (
        <PastPlanRow key={plan.id} plan={plan} showsLake={isAllLakes} />
      ))}
      {plans.length > visibleCount && (
        <Button
          label="Show more plans"
          variant="text"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
}
