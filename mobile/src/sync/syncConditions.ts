import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkState } from '@/device/network';
import type { Unsubscribe } from '@/device/system';
import type { DeviceSettings } from '@/types/records';

import type { SyncContext } from './syncContext';

/** Everything outside the database that decides which requests may run. */
export interface SyncConditions extends NetworkState, DeviceSettings {
  isForeground: boolean;
  /** Undefined after a 401, until the angler signs in again. */
  token?: string;
}

export interface ConditionWatcher {
  store: StoreApi<SyncConditions>;
  /** Reads the network state, whose change events a suspended app misses. */
  refreshNetworkState: () => Promise<void>;
  stopWatching: Unsubscribe;
}

export function watchSyncConditions(
  { api, device }: SyncContext,
  settings: StoreApi<DeviceSettings>,
): ConditionWatcher {
  // Until the network state is known, requests may run but videos may not.
  const store = createStore<SyncConditions>(() => ({
    isConnected: true,
    isCellular: true,
    isForeground: true,
    ...settings.getState(),
    ...api.credentials.getState(),
  }));
  const updateConditions = (changes: Partial<SyncConditions>): void => store.setState(changes);

  async function refreshNetworkState(): Promise<void> {
    // On failure the previous state stays, and each request's own timeout decides.
    updateConditions(await device.connectivity.getState().catch(() => ({})));
  }

  const subscriptions = [
    device.connectivity.addListener(updateConditions),
    device.lifecycle.addForegroundListener((isForeground) => {
      updateConditions({ isForeground });
      void refreshNetworkState();
    }),
    settings.subscribe(updateConditions),
    api.credentials.subscribe(updateConditions),
  ];
  void refreshNetworkState();
  return {
    store,
    refreshNetworkState,
    stopWatching: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

export function isVideoUploadAllowed(conditions: SyncConditions): boolean {
  return !conditions.isCellular || conditions.isVideoOnCellularEnabled;
}
