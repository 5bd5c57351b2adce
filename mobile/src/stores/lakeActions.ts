import type { Transaction } from '@/database/database';
import {
  listLakeRecords,
  listStoredLakes,
  storeLakes,
} from '@/database/repositories/lakeRepository';
import { enqueueChanges, PUSH_PRIORITY } from '@/database/repositories/outboxRepository';
import { getPreferences, setPreference } from '@/database/repositories/preferenceRepository';
import { getNextUpdatedAt, toTombstone } from '@/database/versions';
import type { LakeInput } from '@/types/records';

import type { Account } from './account';
import { commitLocalChange } from './localChange';

/** Points `activeLakeId` at the lake that became active because the preference names none. */
async function repairActiveLakeId(transaction: Transaction, nowMs: number): Promise<void> {
  const lakes = await listLakeRecords(transaction);
  const activeLakeId = lakes.find((lake) => lake.isActive)?.id ?? '';
  const preferences = await getPreferences(transaction);
  if (preferences.activeLakeId !== activeLakeId) {
    await setPreference(transaction, 'activeLakeId', activeLakeId, nowMs);
  }
}

/** Creates or edits a lake. The first lake becomes active. */
export function saveLake(account: Account, input: LakeInput): Promise<void> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const [previous] = await listStoredLakes(transaction, [input.id]);
    const updatedAt = getNextUpdatedAt(previous, nowMs);
    const createdAt = previous?.createdAt ?? updatedAt;
    await storeLakes(transaction, [{ ...input, createdAt, updatedAt, deletedAt: undefined }]);
    await enqueueChanges(transaction, 'lake', [input.id], { priority: PUSH_PRIORITY.lake });
    await repairActiveLakeId(transaction, nowMs);
  });
}

/** Keeps the lake's catches. If it was active, the oldest remaining lake becomes active. */
export function deleteLake(account: Account, lakeId: string): Promise<void> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const [previous] = await listStoredLakes(transaction, [lakeId]);
    if (!previous || previous.deletedAt) {
      return;
    }
    await storeLakes(transaction, [toTombstone(previous, nowMs)]);
    await enqueueChanges(transaction, 'lake', [lakeId], { priority: PUSH_PRIORITY.lakeDeletion });
    await repairActiveLakeId(transaction, nowMs);
  });
}

export function setActiveLake(account: Account, lakeId: string): Promise<void> {
  return commitLocalChange(account, (transaction, nowMs) =>
    setPreference(transaction, 'activeLakeId', lakeId, nowMs),
  );
}
