import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LureThumbnail } from '@/components/artwork/LureThumbnail';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OptionRow } from '@/components/OptionRow';
import { SearchField } from '@/components/SearchField';
import type { CatchPrefill } from '@/database/catchPrefill';
import { listRecentTackle } from '@/database/recentTackle';
import { useLures } from '@/hooks/useCatalog';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useConfidenceBaits } from '@/hooks/usePreferences';
import type { Lure, Plan } from '@/types/api';

import { listLurePickerRows, type LurePickerRow } from './lurePickerRows';

const NO_TACKLE: CatchPrefill = { lureId: '', color: '', technique: '' };

interface LurePickerSheetProps {
  isVisible: boolean;
  lureId: string;
  plan: Plan | undefined;
  onChange: (tackle: CatchPrefill) => void;
  onClose: () => void;
}

export function LurePickerSheet({
  isVisible,
  lureId,
  plan,
  onChange,
  onClose,
}: LurePickerSheetProps): ReactElement {
  const lures = useLures();
  const confidenceBaits = useConfidenceBaits();
  const [query, setQuery] = useState('');
  const { data } = useDatabaseQuery({
    queryKey: ['recentTackle'],
    tables: ['catches'],
    read: listRecentTackle,
  });
  const recentTackle = data ?? [];
  const adjustmentCards = plan?.adjustments.map(({ card }) => card) ?? [];
  const planCards = [plan?.primary, plan?.pivot, ...adjustmentCards].filter(
    (card) => card !== undefined,
  );
  const rows = listLurePickerRows(
    lures,
    query,
    recentTackle.map((tackle) => tackle.lureId),
    confidenceBaits.map((bait) => bait.lureId),
    planCards.map((card) => card.lureId),
  );

  /** A lure comes with the color and technique of its last catch, or else of the plan. */
  function getUsualTackle(lure: Lure): CatchPrefill {
    const recent = recentTackle.find((tackle) => tackle.lureId === lure.id);
    const confidenceBait = confidenceBaits.find((bait) => bait.lureId === lure.id);
    const card = planCards.find((planCard) => planCard.lureId === lure.id);
    const color = card?.color ?? confidenceBait?.color ?? '';
    return recent ?? { lureId: lure.id, color, technique: card?.technique ?? '' };
  }

  function selectTackle(tackle: CatchPrefill): void {
    onClose();
    onChange(tackle);
  }

  function renderRow(row: LurePickerRow): ReactElement {
    if (row.type === 'heading') {
      return (
        <AppText role="heading" variant="overline" color="muted" className="px-3 pb-1 pt-3">
          {row.title}
        </AppText>
      );
    }
    const tackle = getUsualTackle(row.lure);
    const isSelected = row.lure.id === lureId;
    return (
      <OptionRow
        label={row.lure.name}
        description={[tackle.color, tackle.technique].filter(Boolean).join(' · ') || undefined}
        leading={
          <LureThumbnail
            lureId={row.lure.id}
            color={tackle.color}
            width={80}
            isOnTint={isSelected}
          />
        }
        isSelected={isSelected}
        onPress={() => selectTackle(tackle)}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Lure"
      isFullHeight
      onClose={onClose}
      onHidden={() => setQuery('')}
    >
      <View className="px-4 pb-2">
        <SearchField label="Search lures" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={(row) => (row.type === 'heading' ? row.title : row.lure.id)}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 12 }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No lures match"
            hint="Try the lure’s type, like jig or crankbait."
            action={{ label: 'Show all lures', onPress: () => setQuery('') }}
          />
        }
        ListFooterComponent={
          lureId !== '' && query === '' ? (
            <Button label="No lure" variant="text" onPress={() => selectTackle(NO_TACKLE)} />
          ) : null
        }
      />
    </BottomSheet>
  );
}
