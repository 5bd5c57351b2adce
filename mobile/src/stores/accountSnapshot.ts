import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, SqlReader, TableName } from '@/database/database';
import { getCatalog } from '@/database/repositories/catalogRepository';
import { listConfidenceBaits } from '@/database/repositories/confidenceBaitRepository';
import { listLakeRecords } from '@/database/repositories/lakeRepository';
import { getLastSyncedAtMs } from '@/database/repositories/metadataRepository';
import { getPreferences } from '@/database/repositories/preferenceRepository';
import { getUser } from '@/database/repositories/userRepository';
import { countUnsyncedItems, type UnsyncedCounts } from '@/database/unsyncedItems';
import type { Catalog, ConfidenceBait, User } from '@/types/api';
import type { LakeRecord, Preferences } from '@/types/records';

/** The small data that most screens need. It stays in memory, so it has no loading state. */
export interface AccountSnapshot {
  user: User;
  preferences: Preferences;
  lakes: LakeRecord[];
  catalog: Catalog;
  confidenceBaits: ConfidenceBait[];
  unsyncedCounts: UnsyncedCounts;
  lastSyncedAtMs: number | undefined;
}

interface SnapshotUpdate {
  previous: AccountSnapshot;
  changedTables: ReadonlySet<TableName>;
}

/** Stands in during the first download, before any screen is shown. */
const EMPTY_CATALOG: Catalog = { lures: [], seasons: {} };

/** With `update`, reads only the fields whose tables changed and keeps equal values identical. */
async function readSnapshot(
  reader: SqlReader,
  initialUser: User,
  update?: SnapshotUpdate,
): Promise<AccountSnapshot> {
  async function readField<Key extends keyof AccountSnapshot>(
    key: Key,
    tables: TableName[],
    readValue: (reader: SqlReader) => Promise<AccountSnapshot[Key]>,
  ): Promise<AccountSnapshot[Key]> {
    if (update && !tables.some((table) => update.changedTables.has(table))) {
      return update.previous[key];
    }
    return replaceEqualDeep(update?.previous[key], await readValue(reader));
  }

  const readUser = async (): Promise<User> => (await getUser(reader)) ?? initialUser;
  const readCatalog = async (): Promise<Catalog> => (await getCatalog(reader)) ?? EMPTY_CATALOG;
  return {
    user: await readField('user', ['user'], readUser),
    preferences: await readField('preferences', ['preferences'], getPreferences),
    lakes: await readField('lakes', ['lakes', 'preferences', 'outbox'], listLakeRecords),
    catalog: await readField('catalog', ['catalog'], readCatalog),
    confidenceBaits: await readField('confidenceBaits', ['confidence_baits'], listConfidenceBaits),
    unsyncedCounts: await readField('unsyncedCounts', ['outbox', 'media'], countUnsyncedItems),
    lastSyncedAtMs: await readField('lastSyncedAtMs', ['metadata'], getLastSyncedAtMs),
  };
}

/** Returns a store that is current by the time a transaction on `database` resolves. */
export async function createSnapshotStore(
  database: Database,
  user: User,
): Promise<StoreApi<AccountSnapshot>> {
  const initialSnapshot = await readSnapshot(database, user);
  const store = createStore(() => initialSnapshot);
  const mutex = new Mutex();
  database.addChangeListener((changedTables) =>
    mutex.runExclusive(async () => {
      const update = { previous: store.getState(), changedTables };
      store.setState(await readSnapshot(database, user, update));
    }),
  );
  return store;
}
