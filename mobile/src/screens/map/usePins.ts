import { useIsFocused } from '@react-navigation/native';

import type { UnsyncedState } from '@/components/map/CatchPin';
import { getUnsyncedCatchStates } from '@/database/catchRecords';
import type { SqlReader } from '@/database/database';
import { listPinCells } from '@/database/mapPins';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { CatchFilter } from '@/types/catchFilter';
import type { Viewport } from '@/types/geo';
import { clusterCells, getPinGrid, type PinCluster } from '@/utils/map/pinClusters';

export interface Pin extends PinCluster {
  /** Defined only for a single catch that is not synced. */
  unsyncedState: UnsyncedState | undefined;
}

async function addUnsyncedStates(reader: SqlReader, clusters: PinCluster[]): Promise<Pin[]> {
  const catchIds = clusters
    .filter(({ catchCount }) => catchCount === 1)
    .map(({ catchId }) => catchId);
  const unsyncedStates = await getUnsyncedCatchStates(reader, catchIds);
  return clusters.map((cluster) => ({
    ...cluster,
    unsyncedState: unsyncedStates[cluster.catchId],
  }));
}

/** Returns the pins and clusters around `viewport`. The previous ones remain while a query runs. */
export function usePins(filter: CatchFilter, viewport: Viewport | undefined): Pin[] {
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
  const { data: pins = [] } = useDatabaseQuery({
    queryKey: ['pins', clusters],
    tables: ['outbox', 'media'],
    read: (reader) => addUnsyncedStates(reader, clusters),
    enabled: isFocused,
    keepsPreviousData: true,
  });
  return pins;
}
