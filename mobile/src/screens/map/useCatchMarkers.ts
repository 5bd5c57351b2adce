import { useIsFocused } from '@react-navigation/native';

import { getUnsyncedCatchStates } from '@/database/catchRecords';
import { listPinCells } from '@/database/mapPins';
import type { MapMarker } from '@/device/mapView';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CatchFilter } from '@/types/catchFilter';
import type { Viewport } from '@/types/geo';
import { clusterCells, getPinGrid, type PinCluster } from '@/utils/map/pinClusters';

import { createClusterMarker, listVisibleItems } from './dashboardMarkers';

/** Returns the pins and clusters in `viewport`. The previous ones remain while a query runs. */
export function useCatchMarkers(
  filter: CatchFilter,
  viewport: Viewport | undefined,
  onPress: (cluster: PinCluster) => void,
): MapMarker[] {
  const isFocused = useIsFocused();
  const grid = viewport && getPinGrid(viewport);
  const { data: clusters } = useDatabaseQuery({
    queryKey: ['pinClusters', filter, grid],
    tables: ['catches'],
    read: async (reader) =>
      grid ? clusterCells(await listPinCells(reader, filter, grid), grid.zoom) : [],
    enabled: isFocused,
    keepsPreviousData: true,
  });
  const { data: unsyncedStates } = useDatabaseQuery({
    queryKey: ['unsyncedCatchStates'],
    tables: ['outbox', 'media'],
    read: getUnsyncedCatchStates,
    enabled: isFocused,
  });
  if (!viewport || !clusters) {
    return [];
  }
  return listVisibleItems(clusters, viewport).map((cluster) =>
    createClusterMarker(cluster, unsyncedStates?.[cluster.catchId], () => onPress(cluster)),
  );
}
