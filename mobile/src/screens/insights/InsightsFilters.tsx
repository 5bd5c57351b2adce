import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CatchFilterChips } from '@/components/filters/CatchFilterChips';
import { OptionFilterChip } from '@/components/filters/OptionFilterChip';
import { ALL_WATERS_LABEL } from '@/constants/labels';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLakes } from '@/hooks/useLakes';
import { listLakeOptions } from '@/utils/options';

interface InsightsFiltersProps {
  lakeId: string | undefined;
  onLakeChange: (lakeId: string | undefined) => void;
}

/** Two rows of chips, or one scrolling row where they would wrap to three. */
export function InsightsFilters({ lakeId, onLakeChange }: InsightsFiltersProps): ReactElement {
  const lakes = useLakes();
  const isNarrow = useIsNarrow();
  return (
    <ScrollView
      horizontal
      scrollEnabled={isNarrow}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName={`gap-1.5 px-4 ${isNarrow ? '' : 'w-full flex-wrap'}`}
    >
      <View className={isNarrow ? 'max-w-64' : 'min-w-[55%] max-w-full grow'}>
        <OptionFilterChip
          name="Lake"
          anyLabel={ALL_WATERS_LABEL}
          icon={isNarrow ? undefined : 'water'}
          options={listLakeOptions(lakes)}
          value={lakeId}
          onChange={onLakeChange}
        />
      </View>
      <CatchFilterChips />
    </ScrollView>
  );
}
