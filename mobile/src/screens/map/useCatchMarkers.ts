import { useIsFocused } from '@react-navigation/native';

import type { UnsyncedState } from '@/components/map/CatchPin';
import { getUnsyncedCatchStates } from '@/database/catchRecords';
import type { SqlReader } from '@/database/database';
import { listPinCells } from '@/database/mapPins';
import type { MapMarker } from '@/device/mapView';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CatchFilter } from '@/types/catchFilter';
import type { Viewport } from '@/types/geo';
import { clusterCells, getPinGrid, type PinCluster } from '@/utils/map/pinClusters';

import { createClusterMarker, listVisibleItems } from './dashboardMarkers';

interface Pins {
  clusters: PinCluster[];
  /** By catch ID, for the clusters of one catch. */
  unsyncedStates: Record<string, UnsyncedState>;
}

async function addUnsyncedStates(reader: SqlReader, clusters: PinCluster[]): Promise<Pins> {
  const catchIds = clusters
    .filter(({ catchCount }) => catchCount === 1)
    .map(({ catchId }) => catchId);
  return { clusters, unsyncedStates: await getUnsyncedCatchStates(reader, catchIds) };
}

/** Returns the pins and clusters in `viewport`. The previous ones remain while a query runs. */
export function useCatchMarkers(
  filter: CatchFilter,
  viewport: Viewport | undefined,
  onPress: (cluster: PinCluster) => void,
): MapMarker[] {
  const grid = viewport && getPinGrid(viewport);
  const isFocused = useIsFocused();
  const { data: clusters = [] } = useDatabaseQuery({
    queryKey: ['pinClusters', filter, grid],
    tables: ['catches'],
    read: async (reader) =>
      grid ? clusterCells(await listPinCells(reader, filter, grid), grid.zoom) : [],
    enabled: isFocused,
    keepsPreviousData: true,
  });
  // A separate query, so that a change to the outbox does not group the catches again.
  const { data: pins } = useDatabaseQuery({
    queryKey: ['pins', clusters],
    tables: ['outbox', 'media'],
    read: (reader) => addUnsyncedStates(reader, clusters),
    enabled: isFocused,
    keepsPreviousData: true,
  });
  if (!viewport || !pins) {
    return [];
  }
  return listVisibleItems(pins.clusters, viewport).map((cluster) =>
    createClusterMarker(cluster, pins.unsyncedStates[cluster.catchId], () => onPress(cluster)),
  );
}
