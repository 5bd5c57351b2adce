import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MapSnippet } from '@/components/map/MapSnippet';
import { SEASON_LABELS } from '@/constants/labels';
import { useUnits } from '@/hooks/usePreferences';
import type { Plan, Units } from '@/types/api';
import type { CatchRecord } from '@/types/records';
import { BEST_FIVE_COUNT, sumWeightLb, type Weighed } from '@/utils/bestFive';
import { hasPin } from '@/utils/catchPin';
import { formatTime } from '@/utils/time';
import { formatDecimalWeight } from '@/utils/units';

import { BestFiveCard } from './BestFiveCard';
import { TripConditionsCard } from './TripConditionsCard';
import { TripLuresCard } from './TripLuresCard';
import { describeTripCatches } from './tripSummary';

const MAP_HEIGHT = 200;

interface TripOverviewProps {
  /** Oldest first. */
  records: [CatchRecord, ...CatchRecord[]];
  bestFive: Weighed<CatchRecord>[];
  plan: Plan | undefined;
  onOpenCatch: (catchId: string) => void;
}

function formatBestFiveFootnote(bestFive: Weighed<CatchRecord>[], units: Units): string {
  const total = `${formatDecimalWeight(sumWeightLb(bestFive), units)} on the scale`;
  const missingCount = BEST_FIVE_COUNT - bestFive.length;
  return missingCount > 0 ? `${total} · ${missingCount} short of a limit` : total;
}

export function TripOverview({
  records,
  bestFive,
  plan,
  onOpenCatch,
}: TripOverviewProps): ReactElement {
  const units = useUnits();
  const [first] = records;
  const last = records.at(-1) ?? first;
  const pins = records.filter(hasPin);
  const times = new Set(
    [first, last].map(({ caughtAt, timeZone }) => formatTime(caughtAt, timeZone)),
  );
  return (
    <View className="gap-3 px-4 py-3">
      <View className="px-0.5">
        <AppText variant="heading">{describeTripCatches(records, units)}</AppText>
        <AppText variant="caption" color="muted">
          {[...times].join(' to ')}
        </AppText>
      </View>
      {bestFive.length > 0 && (
        <BestFiveCard
          title="Best five this trip"
          records={bestFive}
          footnote={formatBestFiveFootnote(bestFive, units)}
        />
      )}
      {pins.length > 0 && <MapSnippet pins={pins} height={MAP_HEIGHT} onPinPress={onOpenCatch} />}
      <TripLuresCard records={records} plan={plan} />
      <TripConditionsCard records={records} subtitle={SEASON_LABELS[first.season]} />
      <AppText role="heading" variant="heading" className="px-0.5 pt-2">
        Timeline
      </AppText>
    </View>
  );
}
