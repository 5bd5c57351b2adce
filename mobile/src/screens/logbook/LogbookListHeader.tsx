import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { HeaderExtension } from '@/components/HeaderExtension';
import { HorizontalRadioGroup } from '@/components/HorizontalRadioGroup';
import { SearchField } from '@/components/SearchField';
import { SEASON_LABELS } from '@/constants/labels';
import type { SeasonBestFive } from '@/database/logbook';
import { useUnits } from '@/hooks/usePreferences';
import { DAY_MS, formatLocalDate, toTimeMs } from '@/utils/time';

import { BestFiveCard } from './BestFiveCard';
import { listQuickFilters, type QuickFilter } from './quickFilters';

/** A season whose latest bass is older than this is named by its year. */
const MAX_CURRENT_SEASON_AGE_MS = 14 * DAY_MS;

interface LogbookListHeaderProps {
  bestFive: SeasonBestFive | undefined;
  nowMs: number;
  query: string;
  onQueryChange: (query: string) => void;
  quickFilter: QuickFilter;
  onQuickFilterChange: (quickFilter: QuickFilter) => void;
}

function formatBestFiveTitle({ season, localDate }: SeasonBestFive, nowMs: number): string {
  const seasonName = SEASON_LABELS[season].toLowerCase();
  return nowMs - toTimeMs(localDate) < MAX_CURRENT_SEASON_AGE_MS
    ? `Best five this ${seasonName}`
    : `Best five, ${seasonName} ${formatLocalDate(localDate, 'YYYY')}`;
}

export function LogbookListHeader({
  bestFive,
  nowMs,
  query,
  onQueryChange,
  quickFilter,
  onQuickFilterChange,
}: LogbookListHeaderProps): ReactElement {
  const units = useUnits();
  // Above the keyboard there is room for the card or for results, not both.
  const showsBestFive = bestFive !== undefined && query === '';
  return (
    <View>
      <HeaderExtension isOverlapped={showsBestFive}>
        <SearchField label="Search catches" value={query} onChangeText={onQueryChange} />
      </HeaderExtension>
      {showsBestFive && (
        <View className="px-4 pt-3">
          <BestFiveCard title={formatBestFiveTitle(bestFive, nowMs)} records={bestFive.records} />
        </View>
      )}
      <HorizontalRadioGroup label="Show" contentContainerClassName="gap-1.5 px-4 pt-3">
        {listQuickFilters(units).map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.label === quickFilter.label}
            onPress={() => onQuickFilterChange(option)}
          />
        ))}
      </HorizontalRadioGroup>
    </View>
  );
}
