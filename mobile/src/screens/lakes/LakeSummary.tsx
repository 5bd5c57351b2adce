import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SeasonDot } from '@/components/SeasonDot';
import { REGION_LABELS, SEASON_LABELS } from '@/constants/labels';
import { useCatalog } from '@/hooks/useCatalog';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import type { LakeRecord } from '@/types/records';
import { formatCatchCount } from '@/utils/counts';
import { getSeasonPeriod } from '@/utils/season';
import { getLocalDate } from '@/utils/time';

interface LakeSummaryProps {
  lake: LakeRecord;
  catchCount: number | undefined;
}

/** The lake's region, catch count and current season. */
export function LakeSummary({ lake, catchCount }: LakeSummaryProps): ReactElement {
  const today = getLocalDate(useCurrentTimeMs(), lake.timeZone);
  const { season } = getSeasonPeriod(useCatalog().seasons, lake.region, today);
  return (
    <View className={lake.isActive ? 'flex-row flex-wrap items-center gap-x-2.5 gap-y-1' : 'gap-1'}>
      <AppText variant="caption" weight="regular" color="muted">
        {REGION_LABELS[lake.region]}
        {catchCount !== undefined && ` · ${formatCatchCount(catchCount)}`}
      </AppText>
      <View className="flex-row items-center gap-1.5">
        <SeasonDot season={season} />
        <AppText variant="caption" color="muted">
          {SEASON_LABELS[season]}
        </AppText>
      </View>
    </View>
  );
}
