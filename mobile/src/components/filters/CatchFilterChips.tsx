import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SEASON_LABELS } from '@/constants/labels';
import { listUsedValues } from '@/database/filterOptions';
import { useLures } from '@/hooks/useCatalog';
import { useCatchFilter } from '@/hooks/useCatchFilter';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsPro } from '@/hooks/useUser';
import { listOptions } from '@/utils/options';

import { LureThumbnail } from '../artwork/LureThumbnail';
import { Chip } from '../Chip';
import { SeasonDot } from '../SeasonDot';
import { DateFilterChip } from './DateFilterChip';
import { OptionFilterChip } from './OptionFilterChip';

const SEASON_OPTIONS = listOptions(SEASON_LABELS).map((option) => ({
  ...option,
  leading: <SeasonDot season={option.value} size={28} />,
}));

/** Reads a column's values only when its sheet opens, so that saving a catch scans nothing. */
function useUsedValues(column: 'lure_id' | 'technique'): {
  values: string[];
  loadValues: () => void;
} {
  const { data, refetch } = useDatabaseQuery({
    queryKey: ['usedValues', column],
    tables: [],
    read: (reader) => listUsedValues(reader, column),
    enabled: false,
  });
  return { values: data ?? [], loadValues: () => void refetch() };
}

/** The shared filter chips, for a parent that lays them out in a row. */
export function CatchFilterChips({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { filter, updateFilter } = useCatchFilter();
  const lures = useLures();
  const usedLureIds = useUsedValues('lure_id');
  const usedTechniques = useUsedValues('technique');

  if (!isPro) {
    return (
      <Chip
        label="Filters"
        accessibilityLabel="Filters, a Pro feature"
        icon="lock-closed"
        isFloating={isFloating}
        onPress={() => navigation.navigate('Paywall', { benefit: 'insights' })}
      />
    );
  }

  const lureOptions = lures
    .filter((lure) => lure.id === filter.lureId || usedLureIds.values.includes(lure.id))
    .map((lure) => ({
      value: lure.id,
      label: lure.name,
      leading: <LureThumbnail lureId={lure.id} />,
    }));
  return (
    <>
      <DateFilterChip range={filter} isFloating={isFloating} onChange={updateFilter} />
      <OptionFilterChip
        name="Season"
        anyLabel="All seasons"
        options={SEASON_OPTIONS}
        value={filter.season}
        isFloating={isFloating}
        onChange={(season) => updateFilter({ season })}
      />
      <OptionFilterChip
        name="Lure"
        anyLabel="All lures"
        options={lureOptions}
        value={filter.lureId}
        isFloating={isFloating}
        onOpen={usedLureIds.loadValues}
        onChange={(lureId) => updateFilter({ lureId })}
      />
      <OptionFilterChip
        name="Technique"
        anyLabel="All techniques"
        options={usedTechniques.values.map((value) => ({ value, label: value }))}
        value={filter.technique}
        isFloating={isFloating}
        onOpen={usedTechniques.loadValues}
        onChange={(technique) => updateFilter({ technique })}
      />
    </>
  );
}
