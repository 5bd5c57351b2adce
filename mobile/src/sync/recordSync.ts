import { Mutex } from 'async-mutex';

import { getCatalogEtag, storeCatalog } from '@/database/repositories/catalogRepository';
import { listEntries } from '@/database/repositories/outboxRepository';
import { storeUser } from '@/database/repositories/userRepository';
import { fetchChangedCatalog } from '@/services/syncApi';
import type { PullPage, User } from '@/types/api';
import { DAY_MS } from '@/utils/time';

import { deleteDiscardedFiles, pushMediaRemovals } from './mediaRemoval';
import { pullNextPage } from './pull';
import { pushNextBatch } from './push';
import type { SyncContext } from './syncContext';

/** The server sends all preferences and lakes before the first plan or catch. */
function hasReceivedAllLakes(page: PullPage): boolean {
  return !page.hasMore || page.plans.length > 0 || page.catches.length > 0;
}

/** Exchanges everything but media files with the server. */
export class RecordSync {
  /** Held from a request until its result is stored, so no result overwrites a newer one. */
  private readonly exchangeMutex = new Mutex();
  private catalogCheckedAtMs = -Infinity;

  constructor(private readonly context: SyncContext) {}

  /** Stores what the first screen needs: the lakes, the preferences and the catalog. */
  async downloadStartupData(): Promise<void> {
    let page: PullPage | undefined;
    while (!page || !hasReceivedAllLakes(page)) {
      page = await this.pullPage();
    }
    await this.refreshCatalog();
    await this.context.database.flushNotifications();
  }

  /**
   * Pushes before every page, so that a long pull delays no new catch. Calls `onPushed` whenever
   * media uploads may have been unblocked.
   */
  async syncAll(signal: AbortSignal, onPushed: () => void): Promise<void> {
    const { context } = this;
    try {
      let hasMore = true;
      while (hasMore || (await this.hasPendingChanges())) {
        while (await this.pushBatch(true, signal)) {
          onPushed();
        }
        await pushMediaRemovals(context, signal);
        const page = await this.pullPage(signal);
        hasMore = page?.hasMore ?? true;
      }
      await this.refreshCatalog(signal);
      await deleteDiscardedFiles(context);
    } finally {
      await context.database.flushNotifications();
      onPushed();
    }
  }

  /** Pushes every pending change except those of an import or a full resync. */
  async pushRegularChanges(): Promise<void> {
    let mayHaveMoreChanges = await this.hasPendingChanges();
    while (mayHaveMoreChanges) {
      mayHaveMoreChanges = await this.pushBatch(false);
    }
  }

  /** Stores the user that `fetchUser` returns, ordered against pulls, which also carry the user. */
  updateUser(fetchUser: () => Promise<User>): Promise<User> {
    return this.exchangeMutex.runExclusive(async () => {
      const user = await fetchUser();
      await this.context.database.runTransaction((transaction) => storeUser(transaction, user));
      // A pull may have stored the same user without having reported it yet.
      await this.context.database.flushNotifications();
      return user;
    });
  }

  private pushBatch(includesBulkChanges: boolean, signal?: AbortSignal): Promise<boolean> {
    return this.exchangeMutex.runExclusive(() =>
      pushNextBatch(this.context, { includesBulkChanges, signal }),
    );
  }

  private pullPage(signal?: AbortSignal): Promise<PullPage | undefined> {
    return this.exchangeMutex.runExclusive(() => pullNextPage(this.context, signal));
  }

  private async hasPendingChanges(): Promise<boolean> {
    const entries = await listEntries(this.context.database, 'pending', 1);
    return entries.length > 0;
  }

  /** Revalidates the catalog once per launch and then daily. */
  private async refreshCatalog(signal?: AbortSignal): Promise<void> {
    const { api, database, device } = this.context;
    if (device.clock.getTimeMs() - this.catalogCheckedAtMs < DAY_MS) {
      return;
    }
    const update = await fetchChangedCatalog(api, await getCatalogEtag(database), signal);
    if (update) {
      await database.runTransaction((transaction) =>
        storeCatalog(transaction, update.catalog, update.etag),
      );
    }
    this.catalogCheckedAtMs = device.clock.getTimeMs();
  }
}
