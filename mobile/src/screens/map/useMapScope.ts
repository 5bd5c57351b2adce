import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useCatchFilter } from '@/hooks/useCatchFilter';
import { useActiveLake, useLake } from '@/hooks/useLakes';
import type { TabParamList } from '@/navigation/routes';
import type { CatchFilter } from '@/types/catchFilter';
import type { LakeRecord } from '@/types/records';

export type MapHighlight = NonNullable<NonNullable<TabParamList['Map']>['highlight']>;

/** The catches that the dashboard shows. */
export interface MapScope {
  /** Undefined in the "All waters" view. */
  lake: LakeRecord | undefined;
  highlight: MapHighlight | undefined;
  filter: CatchFilter;
  selectAllWaters: (isAllWaters: boolean) => void;
  clearHighlight: () => void;
}

export function useMapScope(): MapScope {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Map'>>();
  const highlight = useRoute<RouteProp<TabParamList, 'Map'>>().params?.highlight;
  const highlightLake = useLake(highlight?.filter.lakeId);
  const { snapshot } = useAccount();
  const activeLake = useActiveLake();
  const { filter: sharedFilter } = useCatchFilter();
  const [isAllWaters, setIsAllWaters] = useState(false);

  function clearHighlight(): void {
    // setParams renders every navigator again, even without a change.
    if (highlight) {
      navigation.setParams({ highlight: undefined });
    }
  }

  function selectAllWaters(isSelected: boolean): void {
    clearHighlight();
    setIsAllWaters(isSelected);
  }

  // A lake that is chosen on another tab replaces "All waters" and any highlight.
  const showActiveLake = useEffectEvent(() => selectAllWaters(false));
  useEffect(
    () =>
      snapshot.subscribe((state, previousState) => {
        if (state.preferences.activeLakeId !== previousState.preferences.activeLakeId) {
          showActiveLake();
        }
      }),
    [snapshot],
  );

  const selectedLake = isAllWaters ? undefined : activeLake;
  return {
    lake: highlight ? highlightLake : selectedLake,
    highlight,
    filter: highlight?.filter ?? { ...sharedFilter, lakeId: selectedLake?.id },
    selectAllWaters,
    clearHighlight,
  };
}
