import type { Account } from '@/stores/account';
import type { SessionStore } from '@/stores/sessionStore';
import type { Catalog, Catch, Lake, Plan, PullPage, User } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import type { CatchInput, LakeInput } from '@/types/records';
import { DAY_MS, toIsoString, toTimeMs } from '@/utils/time';

import { buildCatalog, buildUser } from './builders';
import type { TestServices } from './createHeadlessServices';
import { createTestServices } from './createTestServices';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createTestConnectivity, TEST_TIME } from './standIns/createTestSystem';
import { getSignedInAccount, launchApp, terminateApp } from './testSession';

export interface TestAccountOptions {
  device?: Partial<TestServices>;
  isPro?: boolean;
  user?: Partial<User>;
  catalog?: Catalog;
  /** Records arrive through the first pull, so they are synced. The first lake is active. */
  lakes?: (LakeInput & Partial<Lake>)[];
  catches?: (CatchInput & Coordinates & Partial<Catch>)[];
  plans?: Plan[];
  /** Takes effect after the first sync. */
  isOnline?: boolean;
}

export interface TestApp {
  device: TestServices;
  server: FakeServer;
  sessionStore: SessionStore;
}

export interface TestAccount extends TestApp {
  account: Account;
}

const PRO_FIELDS = { isPro: true, proExpiresAt: '2099-01-01T00:00:00.000Z' };

function buildFirstPage({
  lakes = [],
  catches = [],
  plans = [],
}: TestAccountOptions): Partial<PullPage> {
  const updatedAtMs = toTimeMs(TEST_TIME) - DAY_MS;
  const updatedAt = toIsoString(updatedAtMs);
  return {
    lakes: lakes.map((lake, index) => ({
      createdAt: toIsoString(updatedAtMs + index),
      updatedAt,
      ...lake,
    })),
    catches: catches.map((record) => ({ updatedAt, ...record })),
    preferences: lakes.slice(0, 1).map(({ id }) => ({ key: 'activeLakeId', value: id, updatedAt })),
    plans,
  };
}

/** Launches a signed-out app whose fake server holds the account described by `options`. */
export async function launchTestApp(options: TestAccountOptions = {}): Promise<TestApp> {
  const user = buildUser({ ...(options.isPro && PRO_FIELDS), ...options.user });
  const connectivity = options.device?.connectivity ?? createTestConnectivity();
  const server = createFakeServer(user, options.catalog ?? buildCatalog(), connectivity);
  server.queuedPages.push(buildFirstPage(options));
  const device = createTestServices({
    connectivity,
    transport: server.transport,
    ...options.device,
  });
  return { device, server, sessionStore: await launchApp(device) };
}

/** Signs in on real SQLite and waits for the first sync. */
export async function openTestAccount(options: TestAccountOptions = {}): Promise<TestAccount> {
  const app = await launchTestApp(options);
  await app.sessionStore.getState().verifyCode(app.server.user.email, '123456');
  const account = getSignedInAccount(app.sessionStore);
  await account.sync.waitUntilIdle();
  app.device.connectivity.setState({ isConnected: options.isOnline ?? true });
  return { ...app, account };
}

/** Ends the app's process and starts another on the same device. */
export async function restartApp(app: TestAccount): Promise<TestAccount> {
  await terminateApp(app.sessionStore);
  // A copy, because the position tracker of a device object would outlive the process.
  const device = { ...app.device };
  const sessionStore = await launchApp(device);
  return { ...app, device, sessionStore, account: getSignedInAccount(sessionStore) };
}
