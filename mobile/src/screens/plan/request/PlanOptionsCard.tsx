import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SeasonDot } from '@/components/SeasonDot';
import { SelectField } from '@/components/SelectField';
import { ToggleRow } from '@/components/ToggleRow';
import { REGION_LABELS } from '@/constants/labels';
import { useCatalog } from '@/hooks/useCatalog';
import { useConfidenceBaits, useUnits } from '@/hooks/usePreferences';
import type { LakeRecord } from '@/types/records';
import { formatNameList } from '@/utils/counts';
import { getSeasonPeriod } from '@/utils/season';
import { formatLocalDate } from '@/utils/time';

import { formatSeasonPeriod, formatWaterConditions } from '../planLabels';
import type { PlanOptions } from './usePlanOptions';
import { WaterConditionsSheet } from './WaterConditionsSheet';

const MAX_NAMED_BAIT_COUNT = 3;

function describeConfidenceBaits(names: string[]): string {
  if (names.length === 0) {
    return 'Star a bait in the Lure Library first';
  }
  return formatNameList(names, MAX_NAMED_BAIT_COUNT);
}

interface PlanOptionsCardProps {
  lake: LakeRecord;
  date: string;
  options: PlanOptions;
  children: ReactNode;
}

export function PlanOptionsCard({
  lake,
  date,
  options,
  children,
}: PlanOptionsCardProps): ReactElement {
  const units = useUnits();
  const { lures, seasons } = useCatalog();
  const baits = useConfidenceBaits();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const period = getSeasonPeriod(seasons, lake.region, date);
  const baitNames = lures
    .filter((lure) => baits.some((bait) => bait.lureId === lure.id))
    .map((lure) => lure.name);
  return (
    <Card role="region" aria-label="Plan options" className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        <SeasonDot season={period.season} size={40} />
        <View className="flex-1">
          <AppText role="heading" variant="subheading">
            {formatSeasonPeriod(period)}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatLocalDate(date, 'ddd, MMM D')} · {REGION_LABELS[lake.region]}
          </AppText>
        </View>
      </View>
      <ToggleRow
        label="Use confidence baits"
        description={describeConfidenceBaits(baitNames)}
        value={options.useConfidence}
        isDisabled={baitNames.length === 0}
        onChange={options.setUseConfidence}
      />
      <SelectField
        label="Water temp and clarity"
        value={formatWaterConditions(options.waterConditions, units) || undefined}
        placeholder="Optional"
        onPress={() => setIsSheetVisible(true)}
      />
      {children}
      <WaterConditionsSheet
        key={`${date} ${units}`}
        isVisible={isSheetVisible}
        initialValue={options.waterConditions}
        onSubmit={(waterConditions) => {
          options.setWaterConditions(waterConditions);
          setIsSheetVisible(false);
        }}
      />
    </Card>
  );
}
