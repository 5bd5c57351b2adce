import type { DeviceServices } from '@/device/deviceServices';

import { eraseAccountFiles, type AccountCredentials } from './account';

const TOKEN_KEY = 'laydown.token';
const ACCOUNT_KEY = 'laydown.account';
const PENDING_ERASURE_KEY = 'laydown.pendingErasure';

function getStorageIdKey(userId: string): string {
  return `laydown.storageId.${userId}`;
}

/** Returns the user's ID, unless the user has taken over the files of a previous ID. */
export async function getStorageId(device: DeviceServices, userId: string): Promise<string> {
  return (await device.settingsStorage.getItem(getStorageIdKey(userId))) ?? userId;
}

/**
 * The account entry decides who is signed in, because the iOS keychain keeps the token through a
 * reinstall. An account without a readable token still opens, and only sync waits for a sign-in.
 */
export async function readCredentials(
  device: DeviceServices,
): Promise<AccountCredentials | undefined> {
  const accountJson = await device.settingsStorage.getItem(ACCOUNT_KEY);
  if (accountJson === null) {
    await clearCredentials(device);
    return undefined;
  }
  const token = await device.secureStorage.getItem(TOKEN_KEY).catch(() => null);
  return { ...(JSON.parse(accountJson) as AccountCredentials), token: token ?? undefined };
}

export async function writeCredentials(
  { secureStorage, settingsStorage }: DeviceServices,
  { storageId, user, token }: Required<AccountCredentials>,
): Promise<void> {
  if (storageId !== user.id) {
    await settingsStorage.setItem(getStorageIdKey(user.id), storageId);
  }
  await secureStorage.setItem(TOKEN_KEY, token);
  await settingsStorage.setItem(ACCOUNT_KEY, JSON.stringify({ storageId, user }));
}

export async function clearCredentials(device: DeviceServices): Promise<void> {
  await device.settingsStorage.removeItem(ACCOUNT_KEY);
  // A token without an account entry is never used, and the next launch tries again.
  await device.secureStorage.removeItem(TOKEN_KEY).catch(() => undefined);
}

/** Records that the server has deleted the account, so that its files go even after a crash. */
export function markErasurePending(device: DeviceServices, storageId: string): Promise<void> {
  return device.settingsStorage.setItem(PENDING_ERASURE_KEY, storageId);
}

/** Returns whether an erasure was pending. Another account's credentials stay. */
export async function finishPendingErasure(device: DeviceServices): Promise<boolean> {
  const storageId = await device.settingsStorage.getItem(PENDING_ERASURE_KEY);
  if (storageId === null) {
    return false;
  }
  const credentials = await readCredentials(device);
  if (credentials?.storageId === storageId) {
    await device.settingsStorage.removeItem(getStorageIdKey(credentials.user.id));
    await clearCredentials(device);
  }
  await eraseAccountFiles(device, storageId);
  await device.settingsStorage.removeItem(PENDING_ERASURE_KEY);
  return true;
}
