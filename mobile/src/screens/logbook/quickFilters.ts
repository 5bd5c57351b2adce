import type { LogbookFilter } from '@/database/logbookFilterSql';
import type { Units } from '@/types/api';
import { listOptions } from '@/utils/options';
import { BASS_SPECIES_LABELS } from '@/utils/species';
import { KILOGRAMS_PER_POUND } from '@/utils/units';

export interface QuickFilter {
  label: string;
  filter: LogbookFilter;
}

export const NO_QUICK_FILTER: QuickFilter = { label: 'All', filter: {} };

const BIG_FISH_FILTERS: Record<Units, QuickFilter> = {
  imperial: { label: '4 lb+', filter: { minWeightLb: 4 } },
  // Includes every weight that is displayed as 2 kg.
  metric: { label: '2 kg+', filter: { minWeightLb: 1.995 / KILOGRAMS_PER_POUND } },
};

export function listQuickFilters(units: Units): QuickFilter[] {
  return [
    NO_QUICK_FILTER,
    BIG_FISH_FILTERS[units],
    { label: 'Photos', filter: { hasMedia: true } },
    ...listOptions(BASS_SPECIES_LABELS).map(({ value, label }) => ({
      label,
      filter: { species: value },
    })),
  ];
}
