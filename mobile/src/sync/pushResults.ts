import type { Transaction } from '@/database/database';
import { discardMediaOfCatches } from '@/database/repositories/mediaRepository';
import {
  getEntriesByRecordId,
  markEntryRejected,
  removeEntries,
} from '@/database/repositories/outboxRepository';
import {
  revertPreference,
  storeServerPreferences,
} from '@/database/repositories/preferenceRepository';
import { cancelPhotoReuploads } from '@/database/uploadQueue';
import type { ChangeResult } from '@/types/api';
import type { RecordType } from '@/types/records';
import { groupItems } from '@/utils/groups';
import { toTimeMs } from '@/utils/time';

import { mergeServerRecords } from './mergeServerRecords';
import type { OutgoingChange } from './pushBatch';

interface ChangeWithResult extends OutgoingChange {
  result: ChangeResult;
}

/** In a full resync, this phone's photo must not replace that of a later version of the catch. */
function hasNewerServerPhoto({ change, result }: ChangeWithResult): boolean {
  if (!change.catch || !result.catch?.photoKey) {
    return false;
  }
  return toTimeMs(result.catch.updatedAt) > toTimeMs(change.catch.updatedAt);
}

/** A record keeps its rejection for the angler to resolve. A preference is undone instead. */
async function applyRejection(
  transaction: Transaction,
  { entry, result }: ChangeWithResult,
): Promise<void> {
  if (entry.recordType === 'preference') {
    await revertPreference(transaction, entry.recordId);
    await removeEntries(transaction, 'preference', [entry.recordId]);
  } else {
    await markEntryRejected(transaction, entry, result.error?.code ?? 'invalid_request');
  }
}

/** Skips each record that was edited while its change was in flight, which stays pending. */
async function applyEntryResults(
  transaction: Transaction,
  recordType: RecordType,
  pushedChanges: ChangeWithResult[],
): Promise<void> {
  const getRecordId = ({ entry }: ChangeWithResult): string => entry.recordId;
  const latest = await getEntriesByRecordId(
    transaction,
    recordType,
    pushedChanges.map(getRecordId),
  );
  const current = pushedChanges.filter(
    ({ entry }) => latest.get(entry.recordId)?.mutationId === entry.mutationId,
  );

  const accepted = current.filter(({ result }) => result.status !== 'rejected');
  await removeEntries(transaction, recordType, accepted.map(getRecordId));

  const catchDeletions = current.filter(
    ({ change, result }) => result.status === 'applied' && change.catch?.deletedAt,
  );
  await discardMediaOfCatches(transaction, catchDeletions.map(getRecordId));
  await cancelPhotoReuploads(transaction, current.filter(hasNewerServerPhoto).map(getRecordId));

  for (const rejectedChange of current.filter(({ result }) => result.status === 'rejected')) {
    await applyRejection(transaction, rejectedChange);
  }
}

export async function applyPushResults(
  transaction: Transaction,
  pushedChanges: ChangeWithResult[],
): Promise<void> {
  for (const [recordType, group] of groupItems(pushedChanges, ({ entry }) => entry.recordType)) {
    await applyEntryResults(transaction, recordType, group);
  }
  const applied = pushedChanges.filter(({ result }) => result.status === 'applied');
  await storeServerPreferences(
    transaction,
    applied.flatMap(({ change }) => change.preference ?? []),
  );
  await mergeServerRecords(transaction, {
    catches: pushedChanges.flatMap(({ result }) => result.catch ?? []),
    lakes: pushedChanges.flatMap(({ result }) => result.lake ?? []),
    confidenceBaits: pushedChanges.flatMap(({ result }) => result.confidenceBait ?? []),
    preferences: pushedChanges.flatMap(({ result }) => result.preference ?? []),
  });
}
