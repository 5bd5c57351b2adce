import { useIsFocused } from '@react-navigation/native';

import type { UnsyncedState } from '@/components/map/CatchPin';
import { CATCH_RECORD_TABLES, getUnsyncedCatchStates } from '@/database/catchRecords';
import type { SqlReader } from '@/database/database';
import { listPinCells } from '@/database/mapPins';
import type { MapMarker } from '@/device/mapView';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CatchFilter } from '@/types/catchFilter';
import type { Viewport } from '@/types/geo';
import { clusterCells, getPinGrid, type PinCluster, type PinGrid } from '@/utils/map/pinClusters';

import { createClusterMarker, listVisibleItems } from './dashboardMarkers';

interface Pins {
  clusters: PinCluster[];
  /** By catch ID, for the clusters of one catch. */
  unsyncedStates: Record<string, UnsyncedState>;
}

async function readPins(reader: SqlReader, filter: CatchFilter, grid: PinGrid): Promise<Pins> {
  const clusters = clusterCells(await listPinCells(reader, filter, grid), grid.zoom);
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
  const { data: pins } = useDatabaseQuery({
    queryKey: ['pins', filter, grid],
    tables: CATCH_RECORD_TABLES,
    read: async (reader) => grid && readPins(reader, filter, grid),
    enabled: useIsFocused(),
    keepsPreviousData: true,
  });
  if (!viewport || !pins) {
    return [];
  }
  return listVisibleItems(pins.clusters, viewport).map((cluster) =>
    createClusterMarker(cluster, pins.unsyncedStates[cluster.catchId], () => onPress(cluster)),
  );
}
