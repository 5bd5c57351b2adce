import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Database, openDatabase } from '@/database/database';
import { createMetadataStorage } from '@/database/repositories/metadataRepository';
import { getUser, storeUser } from '@/database/repositories/userRepository';
import type { DeviceServices } from '@/device/deviceServices';
import type { KeyValueStorage } from '@/device/storage';
import { ApiClient } from '@/services/apiClient';
import { prepareFullResync } from '@/sync/pull';
import type { SyncContext } from '@/sync/syncContext';
import { SyncEngine } from '@/sync/syncEngine';
import type { User } from '@/types/api';
import type { DeviceSettings } from '@/types/records';

import { type AccountSnapshot, createSnapshotStore } from './accountSnapshot';
import { readDeviceSettings } from './deviceSettings';

/** One user's open database, API client and sync engine. */
export interface Account extends SyncContext {
  /** Names the account's database file and media directory. */
  storageId: string;
  snapshot: StoreApi<AccountSnapshot>;
  settings: StoreApi<DeviceSettings>;
  /** Key-value storage inside the account's database. */
  storage: KeyValueStorage;
  sync: SyncEngine;
}

export interface AccountCredentials {
  storageId: string;
  /** The user at sign-in. The database holds later versions. */
  user: User;
  token?: string;
}

function getDatabaseFileName(storageId: string): string {
  return `account-${storageId}.db`;
}

export function getMediaDirectory(storageId: string): string {
  return `media/${storageId}`;
}

/** Makes `user` the owner of `database`. Records of a previous owner ID are pushed again. */
export async function assignDatabaseOwner(database: Database, user: User): Promise<void> {
  const owner = await getUser(database);
  if (owner?.id !== user.id) {
    await database.runTransaction(async (transaction) => {
      await storeUser(transaction, user);
      await prepareFullResync(transaction);
    });
  }
}

/** Opens the local data without the network. The caller starts `sync`. */
export async function openAccount(
  device: DeviceServices,
  { storageId, user, token }: AccountCredentials,
): Promise<Account> {
  const initialSettings = await readDeviceSettings(device.settingsStorage);
  const database = await openDatabase(device.databases, getDatabaseFileName(storageId));
  try {
    await assignDatabaseOwner(database, user);
    const snapshot = await createSnapshotStore(database, user);
    const context = { api: new ApiClient(device, token), database, device };
    const settings = createStore(() => initialSettings);
    const sync = new SyncEngine(context, settings);
    const storage = createMetadataStorage(database);
    return { ...context, storageId, snapshot, settings, storage, sync };
  } catch (error) {
    await database.close();
    throw error;
  }
}

export async function closeAccount(account: Account): Promise<void> {
  await account.sync.stop();
  await account.database.close();
}

/** Deletes the database, media and cached files of a closed account. It can be repeated. */
export async function eraseAccountFiles(device: DeviceServices, storageId: string): Promise<void> {
  await device.files.deleteDirectory(getMediaDirectory(storageId));
  await device.files.deleteCachedCopies();
  // expo-sqlite throws when asked to delete a missing database, and opening creates it.
  const fileName = getDatabaseFileName(storageId);
  const connection = await device.databases.openDatabase(fileName);
  await connection.close();
  await device.databases.deleteDatabase(fileName);
}
