import { closeAccount, type Account } from '@/stores/account';
import { createSessionStore, selectAccount, type SessionStore } from '@/stores/sessionStore';

import type { TestServices } from './createHeadlessServices';

const runningStores = new Set<SessionStore>();
const usedDevices = new Set<TestServices>();

/** Ends an app process: its sync stops and its database closes, while its files stay. */
export async function terminateApp(store: SessionStore): Promise<void> {
  const account = selectAccount(store.getState());
  if (runningStores.delete(store) && account) {
    await closeAccount(account);
  }
  store.queryClient.clear();
}

/** Starts an app process on `device`. It is terminated after the test. */
export async function launchApp(device: TestServices): Promise<SessionStore> {
  const store = createSessionStore(device);
  runningStores.add(store);
  usedDevices.add(device);
  // Garbage collection timers would keep jest from exiting.
  const defaults = store.queryClient.getDefaultOptions();
  store.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  await store.getState().restoreSession();
  return store;
}

export function getSignedInAccount(store: SessionStore): Account {
  const { session } = store.getState();
  if (session.status !== 'signedIn') {
    throw new Error(`session status must be signedIn, got ${session.status}`, { cause: session });
  }
  return session.account;
}

/** Names every database, media file, credential and setting on the device. */
export function listStoredNames(device: TestServices): string[] {
  const stores = [
    device.databases.databaseFiles,
    device.files.storedFiles,
    device.secureStorage.items,
    device.settingsStorage.items,
  ];
  return stores.flatMap((store) => [...store.keys()]);
}

afterEach(async () => {
  await Promise.all([...runningStores].map(terminateApp));
  // WebAssembly memory is not garbage collected.
  for (const { databases } of usedDevices) {
    await Promise.all([...databases.databaseFiles.keys()].map(databases.deleteDatabase));
  }
  usedDevices.clear();
});
