import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { HeaderExtension } from '@/components/HeaderExtension';
import { HorizontalRadioGroup } from '@/components/HorizontalRadioGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { useLures } from '@/hooks/useCatalog';
import { useConfidenceBaits } from '@/hooks/usePreferences';
import type { Lure } from '@/types/api';
import { searchLures } from '@/utils/lureSearch';
import { listOptions } from '@/utils/options';

import { CATEGORY_LABELS } from './lureLabels';
import { LureRow } from './LureRow';

const FILTER_OPTIONS = listOptions({ all: 'All', confidence: 'Confidence', ...CATEGORY_LABELS });

type LureFilter = (typeof FILTER_OPTIONS)[number]['value'];

function filterLures(lures: Lure[], filter: LureFilter, confidenceLureIds: string[]): Lure[] {
  const sortedLures = Object.keys(CATEGORY_LABELS).flatMap((category) =>
    lures.filter((lure) => lure.category === category),
  );
  switch (filter) {
    case 'all':
      return sortedLures;
    case 'confidence':
      return sortedLures.filter((lure) => confidenceLureIds.includes(lure.id));
    default:
      return sortedLures.filter((lure) => lure.category === filter);
  }
}

export function LureLibraryScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const lures = useLures();
  const confidenceLureIds = useConfidenceBaits().map((bait) => bait.lureId);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LureFilter>('all');
  const showAllAction = {
    label: 'Show all lures',
    onPress: () => {
      setQuery('');
      setFilter('all');
    },
  };
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader hasBackButton title="Lure Library" subtitle="Star your go-to baits" />
      <HeaderExtension>
        <SearchField label="Search lures or retrieves" value={query} onChangeText={setQuery} />
      </HeaderExtension>
      <HorizontalRadioGroup
        label="Lure category"
        className="shrink-0 grow-0"
        contentContainerClassName="gap-1.5 px-4 pb-2 pt-3"
      >
        {FILTER_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            icon={value === 'confidence' ? 'star' : undefined}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </HorizontalRadioGroup>
      <FlashList
        key={filter}
        data={searchLures(filterLures(lures, filter, confidenceLureIds), query)}
        keyExtractor={(lure) => lure.id}
        renderItem={({ item }) => <LureRow lure={item} query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: 4, paddingBottom: insets.bottom + 8 }}
        ListEmptyComponent={
          filter === 'confidence' && confidenceLureIds.length === 0 ? (
            <EmptyState
              icon="star"
              title="No confidence baits yet"
              hint="Star the lures you trust, and plans can be built around them."
              action={showAllAction}
            />
          ) : (
            <EmptyState
              icon="search"
              title="No lures match"
              hint="Try a lure, a nickname or a retrieve, like “senko” or “slow roll”."
              action={showAllAction}
            />
          )
        }
      />
    </View>
  );
}
