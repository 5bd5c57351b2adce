import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { FilterState, FilterStore, SharedFilter } from '@/stores/filterStore';

import { useIsPro } from './useUser';

const EMPTY_FILTER: SharedFilter = {};

export const FilterContext = createContext<FilterStore | undefined>(undefined);

/** Filters are a Pro feature, so `filter` is empty for a free or downgraded user. */
export function useCatchFilter(): FilterState & { hasFilter: boolean } {
  const store = use(FilterContext);
  if (!store) {
    throw new Error('useCatchFilter requires a FilterContext provider');
  }
  const state = useStore(store);
  const filter = useIsPro() ? state.filter : EMPTY_FILTER;
  return {
    ...state,
    filter,
    hasFilter: Object.values(filter).some((value) => value !== undefined),
  };
}
