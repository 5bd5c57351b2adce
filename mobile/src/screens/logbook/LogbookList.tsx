import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/CardSegment';
import { CatchRow } from '@/components/catches/CatchRow';
import { getHeaderRefreshProps, HEADER_OVERLAP } from '@/components/HeaderExtension';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import type { LogbookTrip } from '@/database/logbook';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/hooks/useTheme';
import type { CatchRecord } from '@/types/records';

import { TripHeading } from './TripHeading';

type LogbookItem =
  | { type: 'trip'; key: string; trip: LogbookTrip }
  | { type: 'catch'; key: string; record: CatchRecord; isFirst: boolean; isLast: boolean };

interface LogbookListProps {
  trips: LogbookTrip[];
  nowMs: number;
  showsLakes: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
}

function flattenTrips(trips: LogbookTrip[]): LogbookItem[] {
  return trips.flatMap((trip): LogbookItem[] => [
    { type: 'trip', key: `trip-${trip.records[0].id}`, trip },
    ...trip.records.map((record, index): LogbookItem => ({
      type: 'catch',
      key: record.id,
      record,
      isFirst: index === 0,
      isLast: index === trip.records.length - 1,
    })),
  ]);
}

export function LogbookList({
  trips,
  nowMs,
  showsLakes,
  header,
  emptyState,
  onEndReached,
}: LogbookListProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { isRefreshing, refresh } = usePullToRefresh();
  const items = useMemo(() => flattenTrips(trips), [trips]);
  const weather = trips.find(({ records }) => records[0].weather)?.records[0].weather;

  // A stable function keeps FlashList from rendering every row on each keystroke of a search.
  const renderItem = useCallback(
    ({ item }: { item: LogbookItem }): ReactElement => {
      if (item.type === 'trip') {
        return <TripHeading trip={item.trip} nowMs={nowMs} showsLake={showsLakes} />;
      }
      const { record, isFirst, isLast } = item;
      return (
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <CatchRow
            record={record}
            onPress={() => navigation.navigate('CatchDetail', { catchId: record.id })}
          />
        </CardSegment>
      );
    },
    [navigation, nowMs, showsLakes],
  );

  return (
    <View style={{ marginTop: -HEADER_OVERLAP }} className="flex-1">
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <View className="p-4">
            {weather && <WeatherAttribution attribution={weather.attribution} />}
          </View>
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        // Following a row through a change of filter would scroll the search field away.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingTop: HEADER_OVERLAP, paddingBottom: insets.bottom }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refresh()}
            colors={[colors.action]}
            {...getHeaderRefreshProps(colors)}
          />
        }
      />
    </View>
  );
}
