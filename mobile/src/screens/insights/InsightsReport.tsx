import { memo, type ReactElement } from 'react';

import { LureArtwork } from '@/components/artwork/LureArtwork';
import { SeasonDot } from '@/components/SeasonDot';
import { SectionCard } from '@/components/SectionCard';
import { NO_LURE_LABEL, SEASON_LABELS } from '@/constants/labels';
import { SEASON_COLORS } from '@/constants/theme';
import { useLures } from '@/hooks/useCatalog';
import { formatInteger } from '@/utils/counts';

import { BarList } from './BarList';
import { findPattern } from './findPattern';
import { listLabeledCounts } from './listLabeledCounts';
import { PatternCard } from './PatternCard';
import { PersonalBestsSection } from './PersonalBestsSection';
import { RankingSection } from './RankingSection';
import type { SectionProps } from './sectionProps';
import { SummaryTiles } from './SummaryTiles';
import { TimeOfDaySection } from './TimeOfDaySection';
import { WeatherSection } from './WeatherSection';

/** Memoized, because the dashboard also renders on a focus change and while a new filter loads. */
export const InsightsReport = memo(function InsightsReport({
  insights,
  filter,
}: SectionProps): ReactElement {
  const lures = useLures();
  const sampleSize = `${formatInteger(insights.catchCount)} fish`;
  // Under a lure filter, that lure is trivially the top bait.
  const pattern = filter.lureId === undefined ? findPattern(insights) : undefined;
  const lureBars = insights.byLure.map(({ value: lureId, count }) => ({
    label: lures.find(({ id }) => id === lureId)?.name ?? NO_LURE_LABEL,
    count,
    filter: { ...filter, lureId },
    leading: <LureArtwork lureId={lureId} width={68} />,
  }));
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
      <SummaryTiles insights={insights} />
      {pattern && <PatternCard pattern={pattern} />}
      <RankingSection
        icon="hook"
        title="By lure"
        subtitle={`${sampleSize}. Tap a bar to see them.`}
        bars={lureBars}
      />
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
