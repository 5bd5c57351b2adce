import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/CardSegment';
import { CatchReadError } from '@/components/catches/CatchReadError';
import { CatchRow } from '@/components/catches/CatchRow';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { countCatches } from '@/database/catchCounts';
import { CATCH_RECORD_TABLES } from '@/database/catchRecords';
import { type CatchOrder, getCatchPage } from '@/database/logbook';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RootScreenProps } from '@/navigation/routes';
import { formatCatchCount } from '@/utils/counts';
import { listOptions } from '@/utils/options';

import { CatchListSkeleton } from './CatchListSkeleton';
import { useRowLimit } from './useRowLimit';

const ORDER_OPTIONS = listOptions<CatchOrder>({ newest: 'Newest', heaviest: 'Heaviest' });

export function CatchListScreen({ navigation, route }: RootScreenProps<'CatchList'>): ReactElement {
  const { title, filter } = route.params;
  const insets = useSafeAreaInsets();
  const [order, setOrder] = useState<CatchOrder>('newest');
  const { limit, extendLimit } = useRowLimit(order);
  const page = useDatabaseQuery({
    queryKey: ['catchList', filter, order, limit],
    tables: CATCH_RECORD_TABLES,
    keepsPreviousData: true,
    read: async (reader) => ({
      ...(await getCatchPage(reader, filter, order, limit)),
      totalCount: await countCatches(reader, filter),
    }),
  });

  function renderBody(): ReactElement {
    if (page.isError) {
      return <CatchReadError onRetry={page.refetch} />;
    }
    if (!page.data) {
      return <CatchListSkeleton />;
    }
    const { records, hasMore } = page.data;
    if (records.length === 0) {
      return (
        <EmptyState
          icon="search"
          title="No matches"
          hint="No catch fits this list anymore."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
            <CatchRow
              record={item}
              showsDate
              onPress={() => navigation.navigate('CatchDetail', { catchId: item.id })}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="px-4 py-3">
            <ChipGroup label="Order" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
          </View>
        }
        onEndReached={hasMore && !page.isPlaceholderData ? extendLimit : undefined}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
      />
    );
  }

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title={title}
        subtitle={page.data ? formatCatchCount(page.data.totalCount) : ' '}
        hasBackButton
      />
      {renderBody()}
    </View>
  );
}
