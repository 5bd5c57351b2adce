import { NO_UNSYNCED_ITEMS } from '@/database/unsyncedItems';

import { getSyncStatus } from './syncStatus';

function getStatus({ counts, conditions, ...overrides }) {
  return getSyncStatus({
    counts: { ...NO_UNSYNCED_ITEMS, ...counts },
    conditions: { token: 'token', isConnected: true, isCellular: false, ...conditions },
    hasFailedAttempt: false,
    lastSyncedAtMs: 1,
    ...overrides,
  });
}

test.each([
  ['synced', {}],
  ['syncing', { counts: { pendingRecordCount: 1 } }],
  ['syncing', { counts: { pendingVideoCount: 1 } }],
  ['syncing', { lastSyncedAtMs: undefined }],
  ['waitingForWifi', { counts: { pendingVideoCount: 1 }, conditions: { isCellular: true } }],
  ['awaitingPosition', { counts: { awaitingPositionCount: 1, pendingImageCount: 1 } }],
  ['retrying', { counts: { pendingRecordCount: 1 }, hasFailedAttempt: true }],
  ['offline', { conditions: { isConnected: false }, hasFailedAttempt: true }],
  ['failed', { counts: { failedCount: 1, pendingRecordCount: 1 } }],
  ['needsSignIn', { conditions: { token: undefined } }],
])('the phase is %s for %j', (expectedPhase, input) => {
  expect(getStatus(input).phase).toBe(expectedPhase);
});
