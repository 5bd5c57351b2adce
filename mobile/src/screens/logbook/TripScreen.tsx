import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CatchReadError } from '@/components/catches/CatchReadError';
import { EmptyState } from '@/components/EmptyState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { CATCH_RECORD_TABLES } from '@/database/catchRecords';
import { getTrip } from '@/database/trips';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLake } from '@/hooks/useLakes';
import type { RootScreenProps } from '@/navigation/routes';
import { selectBestFive } from '@/utils/bestFive';
import { formatDay } from '@/utils/relativeTime';

import { TimelineRow } from './TimelineRow';
import { TripOverview } from './TripOverview';

function TripSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-4 py-3">
      <Skeleton className="h-11 w-48" />
      <Skeleton className="h-48" />
      <Skeleton className="h-[200px]" />
    </View>
  );
}

export function TripScreen({ navigation, route }: RootScreenProps<'Trip'>): ReactElement {
  const insets = useSafeAreaInsets();
  const nowMs = useCurrentTimeMs();
  const trip = useDatabaseQuery({
    queryKey: ['trip', route.params.catchId],
    tables: [...CATCH_RECORD_TABLES, 'plans'],
    read: (reader) => getTrip(reader, route.params.catchId),
  });
  const firstCatch = trip.data?.records[0];
  const lake = useLake(firstCatch?.lakeId);

  function openCatch(catchId: string): void {
    navigation.navigate('CatchDetail', { catchId });
  }

  function renderBody(): ReactElement {
    if (trip.isError) {
      return <CatchReadError onRetry={trip.refetch} />;
    }
    if (trip.isPending) {
      return <TripSkeleton />;
    }
    if (!trip.data) {
      return (
        <EmptyState
          icon="boat-outline"
          title="This trip is gone"
          hint="All of its catches were deleted."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      );
    }
    const { records, plan } = trip.data;
    const bestFive = selectBestFive(records);
    return (
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <TimelineRow
            record={item}
            previous={records[index - 1]}
            isLast={index === records.length - 1}
            isInBestFive={bestFive.some(({ id }) => id === item.id)}
            onPress={() => openCatch(item.id)}
          />
        )}
        ListHeaderComponent={
          <TripOverview records={records} bestFive={bestFive} plan={plan} onOpenCatch={openCatch} />
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + 4 }}
      />
    );
  }

  return (
    <View className="flex-1 bg-background">
      <ScreenHeader
        title={firstCatch ? formatDay(firstCatch.caughtAt, firstCatch.timeZone, nowMs) : 'Trip'}
        subtitle={lake?.name}
        hasBackButton
      />
      {renderBody()}
    </View>
  );
}
