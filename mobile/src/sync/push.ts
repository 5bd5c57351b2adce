import { PUSH_PRIORITY } from '@/database/repositories/outboxRepository';
import type { ApiClient } from '@/services/apiClient';
import { ApiError, hasErrorCode } from '@/services/errors';
import { postChanges } from '@/services/syncApi';
import type { Change, ChangeResult } from '@/types/api';

import { MAX_PUSH_CHANGE_COUNT, readPushBatch } from './pushBatch';
import { applyPushResults } from './pushResults';
import type { SyncContext } from './syncContext';

interface PushOptions {
  includesBulkChanges: boolean;
  signal?: AbortSignal;
}

/** Bisects a request that the server refuses as a whole, so that one change blocks no other. */
async function sendChanges(
  api: ApiClient,
  changes: Change[],
  signal?: AbortSignal,
): Promise<ChangeResult[]> {
  try {
    return await postChanges(api, changes, signal);
  } catch (error) {
    const isRefused =
      error instanceof ApiError && (error.status === 413 || hasErrorCode(error, 'invalid_request'));
    if (!isRefused) {
      throw error;
    }
    if (changes.length === 1) {
      return changes.map(({ mutationId }) => ({ mutationId, status: 'rejected', error }));
    }
    const middleIndex = Math.ceil(changes.length / 2);
    return [
      ...(await sendChanges(api, changes.slice(0, middleIndex), signal)),
      ...(await sendChanges(api, changes.slice(middleIndex), signal)),
    ];
  }
}

/**
 * Pushes one batch and reports whether there was one. Bulk changes never share a request with
 * others, so a new catch gets through a connection that is too slow for 500 imported ones.
 */
export async function pushNextBatch(
  { api, database }: SyncContext,
  { includesBulkChanges, signal }: PushOptions,
): Promise<boolean> {
  const batch = await database.runTransaction(async (transaction) => {
    const regularBatch = await readPushBatch(transaction, PUSH_PRIORITY.normal);
    return regularBatch.length === 0 && includesBulkChanges
      ? readPushBatch(transaction, PUSH_PRIORITY.bulk)
      : regularBatch;
  });
  if (batch.length === 0) {
    return false;
  }

  const changes = batch.map(({ change }) => change);
  const results = await sendChanges(api, changes, signal);
  const pushedChanges = batch.map((outgoing, index) => {
    const result = results[index];
    if (result?.mutationId !== outgoing.entry.mutationId) {
      throw new Error(`results[${index}] must have mutationId ${outgoing.entry.mutationId}`);
    }
    return { ...outgoing, result };
  });
  await database.runTransaction((transaction) => applyPushResults(transaction, pushedChanges), {
    isNotificationDeferred: batch.length === MAX_PUSH_CHANGE_COUNT,
  });
  return true;
}
