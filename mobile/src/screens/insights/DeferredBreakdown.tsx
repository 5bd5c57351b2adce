import { memo, type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { SeasonDot } from '@/components/SeasonDot';
import { SectionCard } from '@/components/SectionCard';
import { SEASON_LABELS } from '@/constants/labels';
import { SEASON_COLORS } from '@/constants/theme';
import { formatInteger } from '@/utils/counts';

import { BarList } from './BarList';
import { listLabeledCounts } from './listLabeledCounts';
import { PersonalBestsSection } from './PersonalBestsSection';
import { RankingSection } from './RankingSection';
import type { SectionProps } from './sectionProps';
import { TimeOfDaySection } from './TimeOfDaySection';
import { WeatherSection } from './WeatherSection';

const Breakdown = memo(function Breakdown({ insights, filter }: SectionProps): ReactElement {
  const sampleSize = `${formatInteger(insights.catchCount)} fish`;
  const seasonBars = listLabeledCounts(SEASON_LABELS, insights.bySeason).map(
    ({ value: season, label, count }) => ({
      label,
      count,
      filter: { ...filter, season },
      leading: <SeasonDot season={season} size={28} />,
      fillColor: SEASON_COLORS[season],
    }),
  );
  const techniqueBars = insights.byTechnique.map(({ value: technique, count }) => ({
    label: technique || 'No technique logged',
    count,
    filter: { ...filter, technique },
  }));

  return (
    <>
      <TimeOfDaySection insights={insights} filter={filter} />
      <SectionCard icon="leaf" title="By season" subtitle={sampleSize}>
        <BarList bars={seasonBars} />
      </SectionCard>
      <WeatherSection insights={insights} filter={filter} />
      <RankingSection
        icon="pulse"
        title="By technique"
        subtitle={sampleSize}
        bars={techniqueBars}
      />
      {insights.personalBests.length > 0 && (
        <PersonalBestsSection personalBests={insights.personalBests} />
      )}
    </>
  );
});

/** These sections start off screen, so they render after the top of the report is drawn. */
export function DeferredBreakdown(props: SectionProps): ReactNode {
  const deferredProps = useDeferredValue<SectionProps | null>(props, null);
  return deferredProps && <Breakdown {...deferredProps} />;
}
