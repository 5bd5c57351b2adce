import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { WeightText } from '@/components/catches/WeightText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { useUnits } from '@/hooks/usePreferences';
import type { Insights } from '@/types/insights';
import { formatCount, formatInteger } from '@/utils/counts';
import { getSpeciesLabel } from '@/utils/species';

interface SummaryTileProps {
  icon: IconName;
  label: string;
  caption: string;
  children: ReactNode;
}

function SummaryTile({ icon, label, caption, children }: SummaryTileProps): ReactElement {
  return (
    <Card accessible className="grow p-2.5">
      <IconTile icon={icon} />
      <AppText variant="overline" color="muted" className="mt-2">
        {label}
      </AppText>
      {children}
      <AppText variant="caption" color="muted">
        {caption}
      </AppText>
    </Card>
  );
}

function OptionalWeight({ weightLb }: { weightLb?: number }): ReactElement {
  const units = useUnits();
  return weightLb === undefined ? (
    <AppText variant="heading">–</AppText>
  ) : (
    <WeightText weightLb={weightLb} units={units} variant="heading" />
  );
}

export function SummaryTiles({ insights }: { insights: Insights }): ReactElement {
  const [biggestBass] = insights.personalBests;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <SummaryTile icon="fish" label="Per trip" caption={formatCount(insights.tripCount, 'trip')}>
        <AppText variant="heading" weight="bold">
          {(insights.catchCount / insights.tripCount).toFixed(1)}
        </AppText>
      </SummaryTile>
      <SummaryTile
        icon="trophy"
        label="Biggest"
        caption={biggestBass ? getSpeciesLabel(biggestBass.species) : 'None yet'}
      >
        <OptionalWeight weightLb={biggestBass?.weightLb} />
      </SummaryTile>
      <SummaryTile
        icon="scale"
        label="Average"
        caption={`${formatInteger(insights.weighedBassCount)} weighed`}
      >
        <OptionalWeight weightLb={insights.meanWeightLb} />
      </SummaryTile>
    </View>
  );
}
