import { createStore } from 'zustand/vanilla';

import type { Connectivity, NetworkState } from '@/device/network';
import type { KeyValueStorage } from '@/device/storage';
import type { AppLifecycle, Clock } from '@/device/system';

/** 9:00 on an April morning in America/Chicago. */
export const TEST_TIME = '2026-04-10T14:00:00.000Z';

export interface TestClock extends Clock {
  setTimeMs: (timeMs: number) => void;
  advanceTimeMs: (durationMs: number) => void;
}

export interface TestConnectivity extends Connectivity {
  setState: (changes: Partial<NetworkState>) => void;
}

export interface TestLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export interface TestStorage extends KeyValueStorage {
  items: Map<string, string>;
}

/** Stands still unless a test moves it. */
export function createTestClock(): TestClock {
  let currentTimeMs = Date.parse(TEST_TIME);
  return {
    getTimeMs: () => currentTimeMs,
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
    },
    advanceTimeMs(durationMs) {
      currentTimeMs += durationMs;
    },
  };
}

export function createTestConnectivity(): TestConnectivity {
  const store = createStore<NetworkState>(() => ({ isConnected: true, isCellular: false }));
  return {
    getState: async () => store.getState(),
    addListener: (onChange) => store.subscribe((state) => onChange(state)),
    setState: (changes) => store.setState(changes),
  };
}

export function createTestLifecycle(): TestLifecycle {
  const store = createStore(() => ({ isForeground: true }));
  return {
    addForegroundListener: (onChange) => store.subscribe((state) => onChange(state.isForeground)),
    setForeground: (isForeground) => store.setState({ isForeground }),
  };
}

export function createTestStorage(): TestStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
