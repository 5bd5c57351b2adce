import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { CATCH_RECORD_TABLES } from '@/database/catchRecords';
import { listUnsyncedItems } from '@/database/unsyncedItems';
import { getSyncStatus, type SyncStatus } from '@/sync/syncStatus';
import type { SyncState, UnsyncedItem } from '@/types/records';

import { useAccount, useAccountSnapshot } from './useAccount';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSyncStatus(): SyncStatus {
  const { sync } = useAccount();
  const counts = useAccountSnapshot((snapshot) => snapshot.unsyncedCounts);
  const lastSyncedAtMs = useAccountSnapshot((snapshot) => snapshot.lastSyncedAtMs);
  const conditions = useStore(sync.conditions);
  const hasFailedAttempt = useStore(sync.activity, ({ hasFailed }) =>
    Object.values(hasFailed).includes(true),
  );
  return getSyncStatus({ counts, conditions, hasFailedAttempt, lastSyncedAtMs });
}

export function useUnsyncedItems(): UseQueryResult<UnsyncedItem[]> {
  return useDatabaseQuery({
    queryKey: ['unsyncedItems'],
    tables: [...CATCH_RECORD_TABLES, 'lakes'],
    read: listUnsyncedItems,
  });
}

/** Returns the stored fraction, from 0 to 1, while the item is being uploaded. */
export function useUploadProgress(mediaId: string): number | undefined {
  return useStore(useAccount().sync.activity, (activity) => activity.uploadProgress[mediaId]);
}

/** Shows a `local` record as `syncing` while changes are being sent. */
export function useDisplayedSyncState(storedState: SyncState): SyncState {
  const { phase } = useSyncStatus();
  return storedState === 'local' && phase === 'syncing' ? 'syncing' : storedState;
}
