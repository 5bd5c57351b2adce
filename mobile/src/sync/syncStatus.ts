import type { UnsyncedCounts } from '@/database/unsyncedItems';

import { isVideoUploadAllowed, type SyncConditions } from './syncConditions';

export type SyncPhase =
  | 'needsSignIn'
  | 'failed'
  | 'offline'
  | 'retrying'
  | 'syncing'
  | 'waitingForWifi'
  | 'awaitingPosition'
  | 'synced';

export interface SyncStatus {
  phase: SyncPhase;
  pendingCount: number;
  failedCount: number;
  /** Pending and failed catches, lakes and media items. */
  unsyncedCount: number;
  /** Undefined until the first pull has finished. */
  lastSyncedAtMs?: number;
}

interface SyncStatusInput {
  counts: UnsyncedCounts;
  conditions: SyncConditions;
  hasFailedAttempt: boolean;
  lastSyncedAtMs?: number;
}

function getSyncPhase(input: SyncStatusInput): SyncPhase {
  const { counts, conditions } = input;
  const uploadableVideoCount = isVideoUploadAllowed(conditions) ? counts.pendingVideoCount : 0;
  const sendableCount = counts.pendingRecordCount + counts.pendingImageCount + uploadableVideoCount;
  const phasesByPrecedence: [SyncPhase, boolean][] = [
    ['needsSignIn', conditions.token === undefined],
    ['failed', counts.failedCount > 0],
    ['offline', !conditions.isConnected],
    ['retrying', input.hasFailedAttempt],
    ['awaitingPosition', counts.awaitingPositionCount > 0],
    ['syncing', sendableCount > 0 || input.lastSyncedAtMs === undefined],
    ['waitingForWifi', counts.pendingVideoCount > 0],
  ];
  return phasesByPrecedence.find(([, isCurrent]) => isCurrent)?.[0] ?? 'synced';
}

export function getSyncStatus(input: SyncStatusInput): SyncStatus {
  const { failedCount, ...pendingCounts } = input.counts;
  const pendingCount = Object.values(pendingCounts).reduce((sum, count) => sum + count, 0);
  return {
    phase: getSyncPhase(input),
    pendingCount,
    failedCount,
    unsyncedCount: pendingCount + failedCount,
    lastSyncedAtMs: input.lastSyncedAtMs,
  };
}
