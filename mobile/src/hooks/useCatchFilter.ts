import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';

import type { FilterState, FilterStore, SharedFilter } from '@/stores/filterStore';

import { useIsPro } from './useUser';

const EMPTY_FILTER: SharedFilter = {};

export const FilterContext = createContext<FilterStore | undefined>(undefined);

function skipSubscription(): () => void {
  return () => undefined;
}

/** Filters are a Pro feature, so `filter` is empty for a free or downgraded user. */
export function useCatchFilter(): FilterState & { hasFilter: boolean } {
  const store = use(FilterContext);
  if (!store) {
    throw new Error('useCatchFilter requires a FilterContext provider');
  }
  // A hidden tab stays mounted, and reads the filter again when it regains focus.
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  const state = useSyncExternalStore(subscribe, store.getState);
  const filter = useIsPro() ? state.filter : EMPTY_FILTER;
  return {
    ...state,
    filter,
    hasFilter: Object.values(filter).some((value) => value !== undefined),
  };
}
