import { memo, type ReactElement } from 'react';

import { LureArtwork } from '@/components/artwork/LureArtwork';
import { NO_LURE_LABEL } from '@/constants/labels';
import { useLures } from '@/hooks/useCatalog';
import { formatInteger } from '@/utils/counts';

import { DeferredBreakdown } from './DeferredBreakdown';
import { findPattern } from './findPattern';
import { PatternCard } from './PatternCard';
import { RankingSection } from './RankingSection';
import type { SectionProps } from './sectionProps';
import { SummaryTiles } from './SummaryTiles';

/** Memoized, because the dashboard also renders on a focus change and while a new filter loads. */
export const InsightsReport = memo(function InsightsReport({
  insights,
  filter,
}: SectionProps): ReactElement {
  const lures = useLures();
  // Under a lure filter, that lure is trivially the top bait.
  const pattern = filter.lureId === undefined ? findPattern(insights) : undefined;
  const lureBars = insights.byLure.map(({ value: lureId, count }) => ({
    label: lures.find(({ id }) => id === lureId)?.name ?? NO_LURE_LABEL,
    count,
    filter: { ...filter, lureId },
    leading: <LureArtwork lureId={lureId} width={68} />,
  }));

  return (
    <>
      <SummaryTiles insights={insights} />
      {pattern && <PatternCard pattern={pattern} />}
      <RankingSection
        icon="hook"
        title="By lure"
        subtitle={`${formatInteger(insights.catchCount)} fish. Tap a bar to see them.`}
        bars={lureBars}
      />
      <DeferredBreakdown insights={insights} filter={filter} />
    </>
  );
});
