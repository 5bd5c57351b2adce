import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { CatchFilterChips } from '@/components/filters/CatchFilterChips';
import { useCatchFilter } from '@/hooks/useCatchFilter';
import { formatInteger } from '@/utils/counts';

import type { MapScope } from './useMapScope';
import { usePinCount } from './usePinCount';

export function MapFilterRow({ scope }: { scope: MapScope }): ReactElement {
  const { data: pinCount } = usePinCount(scope.filter);
  const { hasFilter, clearFilter } = useCatchFilter();
  if (scope.highlight) {
    return (
      <View pointerEvents="box-none" className="flex-row py-2">
        <Chip
          label={scope.highlight.title}
          accessibilityLabel={`Clear ${scope.highlight.title}`}
          icon="close-circle"
          isSelected
          isFloating
          onPress={scope.clearHighlight}
          className="shrink"
        />
      </View>
    );
  }
  const countText = pinCount === undefined ? '' : formatInteger(pinCount);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-3 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-3 py-2"
    >
      {hasFilter ? (
        <Chip
          label={`${countText} shown`}
          accessibilityLabel={`${countText} shown. Clear filters`}
          icon="close-circle"
          isFloating
          onPress={clearFilter}
        />
      ) : (
        <Chip
          label={pinCount ? `All ${countText}` : 'All'}
          isSelected
          isFloating
          onPress={clearFilter}
        />
      )}
      <CatchFilterChips isFloating />
    </ScrollView>
  );
}
