import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CatchFilter } from '@/types/catchFilter';

/** The filters that the Map and Insights share. Each screen adds its own lake. */
export type SharedFilter = Pick<
  CatchFilter,
  'fromDate' | 'toDate' | 'season' | 'lureId' | 'technique'
>;

export interface FilterState {
  filter: SharedFilter;
  updateFilter: (changes: SharedFilter) => void;
  clearFilter: () => void;
}

export type FilterStore = StoreApi<FilterState>;

export function createFilterStore(): FilterStore {
  return createStore<FilterState>((setState) => ({
    filter: {},
    updateFilter: (changes) => setState(({ filter }) => ({ filter: { ...filter, ...changes } })),
    clearFilter: () => setState({ filter: {} }),
  }));
}
