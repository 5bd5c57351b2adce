import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { CatchRow } from '@/components/catches/CatchRow';
import { RetryMessage } from '@/components/RetryMessage';
import { Skeleton } from '@/components/Skeleton';
import { CATCH_RECORD_TABLES } from '@/database/catchRecords';
import { listPinnedCatches } from '@/database/mapPins';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CatchFilter } from '@/types/catchFilter';
import { formatCatchCount } from '@/utils/counts';
import type { PinCluster } from '@/utils/map/pinClusters';

const PAGE_SIZE = 50;

interface ClusterSheetProps {
  cluster: PinCluster;
  filter: CatchFilter;
  onHidden: () => void;
}

/** Lists the catches of a cluster that zooming cannot split. It opens when it is mounted. */
export function ClusterSheet({ cluster, filter, onHidden }: ClusterSheetProps): ReactElement {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(true);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {
    data: records,
    isError,
    refetch,
  } = useDatabaseQuery({
    queryKey: ['clusterCatches', filter, cluster, limit],
    tables: CATCH_RECORD_TABLES,
    read: (reader) => listPinnedCatches(reader, filter, cluster, limit),
    keepsPreviousData: true,
  });

  function openCatch(catchId: string): void {
    setIsVisible(false);
    navigation.navigate('CatchDetail', { catchId });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={`${formatCatchCount(cluster.catchCount)} here`}
      subtitle="Newest first"
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    >
      {/* Unlike FlashList, FlatList lets the sheet shrink to a short list. */}
      <FlatList
        data={records}
        renderItem={({ item }) => (
          <CatchRow record={item} showsDate onPress={() => openCatch(item.id)} />
        )}
        onEndReached={() => setLimit((records?.length ?? 0) + PAGE_SIZE)}
        contentContainerClassName="px-4 pb-3"
        ListEmptyComponent={
          isError ? (
            <RetryMessage message="Couldn’t open these catches." onRetry={refetch} />
          ) : (
            <Skeleton className="h-32" />
          )
        }
      />
    </BottomSheet>
  );
}
