import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Skeleton } from '@/components/Skeleton';
import { formatCatchCount, formatInteger } from '@/utils/counts';

import { FishSchool } from './FishSchool';
import type { StepOf } from './importSteps';

export function ReadingStep(): ReactElement {
  return (
    <ScreenScrollView>
      <View className="flex-row gap-2">
        <Skeleton className="h-[69px] flex-1" />
        <Skeleton className="h-[69px] flex-1" />
        <Skeleton className="h-[69px] flex-1" />
      </View>
      <AppText aria-live="polite" variant="caption" color="muted" className="px-0.5">
        Checking every row…
      </AppText>
      <Skeleton className="h-80" />
    </ScreenScrollView>
  );
}

export function ImportingStep({ step }: { step: StepOf<'importing'> }): ReactElement {
  const { storedCount, totalCount } = step;
  return (
    <ScreenScrollView>
      <Card className="gap-4 p-4">
        <FishSchool />
        <View
          accessible
          role="progressbar"
          aria-label="Importing"
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={storedCount}
          className="gap-2"
        >
          <AppText variant="heading">Adding your catches…</AppText>
          <ProgressBar fraction={storedCount / totalCount} />
          <AppText color="muted">
            {`${formatInteger(storedCount)} of ${formatCatchCount(totalCount)}`}
          </AppText>
        </View>
      </Card>
    </ScreenScrollView>
  );
}
