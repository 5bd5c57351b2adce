import {
  listStoredConfidenceBaits,
  storeConfidenceBaits,
} from '@/database/repositories/confidenceBaitRepository';
import { enqueueChanges } from '@/database/repositories/outboxRepository';
import { setPreference } from '@/database/repositories/preferenceRepository';
import { getNextUpdatedAt, toTombstone } from '@/database/versions';
import type { ConfidenceBait, Units } from '@/types/api';
import type { DeviceSettings } from '@/types/records';

import type { Account } from './account';
import { writeDeviceSettings } from './deviceSettings';
import { commitLocalChange } from './localChange';

export function setUnits(account: Account, units: Units): Promise<void> {
  return commitLocalChange(account, (transaction, nowMs) =>
    setPreference(transaction, 'units', units, nowMs),
  );
}

export function saveConfidenceBait(
  account: Account,
  { lureId, color }: Pick<ConfidenceBait, 'lureId' | 'color'>,
): Promise<void> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const [previous] = await listStoredConfidenceBaits(transaction, [lureId]);
    const updatedAt = getNextUpdatedAt(previous, nowMs);
    await storeConfidenceBaits(transaction, [{ lureId, color, updatedAt }]);
    await enqueueChanges(transaction, 'confidenceBait', [lureId]);
  });
}

export function removeConfidenceBait(account: Account, lureId: string): Promise<void> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const [previous] = await listStoredConfidenceBaits(transaction, [lureId]);
    if (previous) {
      await storeConfidenceBaits(transaction, [toTombstone(previous, nowMs)]);
      await enqueueChanges(transaction, 'confidenceBait', [lureId]);
    }
  });
}

export async function updateDeviceSettings(
  { device, settings }: Account,
  changes: Partial<DeviceSettings>,
): Promise<void> {
  await writeDeviceSettings(device.settingsStorage, { ...settings.getState(), ...changes });
  settings.setState(changes);
}
