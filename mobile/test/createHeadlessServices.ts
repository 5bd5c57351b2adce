import { randomUUID } from 'node:crypto';

import type { Billing } from '@/device/billing';
import type { DeviceServices } from '@/device/deviceServices';
import type { Transport } from '@/device/network';

import { createTestDatabases, type TestDatabases } from './standIns/createTestDatabases';
import { createTestDocuments, type TestDocuments } from './standIns/createTestDocuments';
import { createTestFiles, type TestFiles } from './standIns/createTestFiles';
import { createTestLocation, type TestLocation } from './standIns/createTestLocation';
import { createTestMediaPicker, type TestMediaPicker } from './standIns/createTestMediaPicker';
import {
  createTestClock,
  createTestConnectivity,
  createTestLifecycle,
  createTestStorage,
  type TestClock,
  type TestConnectivity,
  type TestLifecycle,
  type TestStorage,
} from './standIns/createTestSystem';

export interface TestServices extends DeviceServices {
  clock: TestClock;
  connectivity: TestConnectivity;
  databases: TestDatabases;
  documents: TestDocuments;
  files: TestFiles;
  lifecycle: TestLifecycle;
  location: TestLocation;
  mediaPicker: TestMediaPicker;
  secureStorage: TestStorage;
  settingsStorage: TestStorage;
}

export const UNREACHABLE_TRANSPORT: Transport = {
  fetch: () => Promise.reject(new TypeError('fetch failed')),
  openSocket: () => () => undefined,
  createMediaSource: (uri, token) => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
};

const EMPTY_STORE_BILLING: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'cancelled' }),
  restore: async () => undefined,
  isPro: async () => false,
};

/** Returns in-memory services that load under plain Node. Their components render nothing. */
export function createHeadlessServices(overrides: Partial<TestServices> = {}): TestServices {
  return {
    apiUrl: 'http://laydown.test',
    MapView: () => null,
    DatePicker: () => null,
    billing: EMPTY_STORE_BILLING,
    clock: createTestClock(),
    connectivity: createTestConnectivity(),
    createUuid: () => randomUUID(),
    databases: createTestDatabases(),
    documents: createTestDocuments(),
    files: createTestFiles(),
    lifecycle: createTestLifecycle(),
    location: createTestLocation(),
    mediaPicker: createTestMediaPicker(),
    secureStorage: createTestStorage(),
    settingsStorage: createTestStorage(),
    transport: UNREACHABLE_TRANSPORT,
    ...overrides,
  };
}
