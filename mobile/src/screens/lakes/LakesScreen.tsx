import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TabHeaderActions } from '@/components/TabHeaderActions';
import { WeatherAttribution } from '@/components/weather/WeatherAttribution';
import { countCatchesByLake } from '@/database/catchCounts';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLakeActions } from '@/hooks/useLakeActions';
import { useActiveLake, useLakes } from '@/hooks/useLakes';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsPro } from '@/hooks/useUser';
import { useCurrentWeather } from '@/hooks/useWeather';
import type { LakeRecord } from '@/types/records';
import { canAddLake, isLakeOverLimit } from '@/utils/lakeAccess';

import { ActiveLakeCard } from './ActiveLakeCard';
import { LakeLimitNotice } from './LakeLimitNotice';
import { LakeRow } from './LakeRow';

function LakeList({ lakes }: { lakes: LakeRecord[] }): ReactElement {
  const navigation = useNavigation();
  const activeLake = useActiveLake();
  const { weather } = useCurrentWeather(activeLake);
  const isPro = useIsPro();
  const { addLake, switchLake, isLocked, openPaywall } = useLakeActions();
  const { isRefreshing, refresh } = usePullToRefresh();
  const listRef = useRef<FlashListRef<LakeRecord>>(null);
  const { data: catchCounts } = useDatabaseQuery({
    queryKey: ['catchCountsByLake'],
    tables: ['catches'],
    read: countCatchesByLake,
    enabled: useIsFocused(),
  });
  const isDowngraded = lakes.some((lake) => isLocked(lake) && !isLakeOverLimit(lake));

  // The active lake moves to the top, where the angler must see the switch.
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [activeLake?.id]);

  function renderLake(lake: LakeRecord): ReactElement {
    const cardProps = {
      lake,
      catchCount: catchCounts?.[lake.id],
      onEdit: () => navigation.navigate('LakeForm', { lakeId: lake.id }),
    };
    return lake.isActive ? (
      <ActiveLakeCard
        key={lake.id}
        {...cardProps}
        onOpenMap={() => navigation.navigate('Tabs', { screen: 'Map' })}
      />
    ) : (
      <LakeRow {...cardProps} isLocked={isLocked(lake)} onSwitch={() => switchLake(lake)} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={lakes.filter((lake) => !lake.isActive)}
      keyExtractor={(lake) => lake.id}
      renderItem={({ item }) => <View className="pt-3">{renderLake(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
      ListHeaderComponent={
        <View className="gap-3">
          {lakes.filter(isLakeOverLimit).map((lake) => (
            <LakeLimitNotice key={lake.id} lake={lake} />
          ))}
          {activeLake && renderLake(activeLake)}
          {isDowngraded && (
            <InlineMessage
              tone="info"
              icon="lock-closed"
              message="Your other lakes are read-only. Their catches are safe."
              action={{ label: 'Get Pro', onPress: openPaywall }}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <View className="py-3">
          <Button
            label="Add lake"
            icon="add-circle"
            trailing={
              !canAddLake(lakes, isPro) && <Badge label="Pro" icon="lock-closed" tone="navy" />
            }
            onPress={addLake}
          />
          <View className="min-h-12 flex-row justify-center py-4">
            {weather && <WeatherAttribution attribution={weather.attribution} />}
          </View>
        </View>
      }
    />
  );
}

export function LakesScreen(): ReactElement {
  const lakes = useLakes();
  const { addLake } = useLakeActions();
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title="Lakes"
        subtitle={lakes.length > 1 ? 'Tap a lake to switch' : 'Your home water'}
        actions={<TabHeaderActions />}
      />
      {lakes.length === 0 ? (
        <EmptyState
          icon="water"
          title="Where do you fish?"
          hint="Add your lake to get its weather, its season and a plan for the day."
          action={{ label: 'Add lake', onPress: addLake }}
        />
      ) : (
        <LakeList lakes={lakes} />
      )}
    </View>
  );
}
