import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { setLastSyncedAtMs } from '@/database/repositories/metadataRepository';
import type { Unsubscribe } from '@/device/system';
import { ApiError } from '@/services/errors';
import type { DeviceSettings, MediaRecord } from '@/types/records';

import { subscribeToLiveUpdates } from './liveUpdates';
import { uploadQueuedMedia } from './mediaUpload';
import { RecordSync } from './recordSync';
import { RetryingTask } from './retryingTask';
import {
  type ConditionWatcher,
  isVideoUploadAllowed,
  type SyncConditions,
  watchSyncConditions,
} from './syncConditions';
import type { SyncContext } from './syncContext';

const TASK_NAMES = ['records', 'image', 'video'] as const;

type TaskName = (typeof TASK_NAMES)[number];

interface SyncActivity {
  /** Whether the latest attempt of each task failed. */
  hasFailed: Partial<Record<TaskName, boolean>>;
  /** The stored fraction of each running upload, by media ID. */
  uploadProgress: Record<string, number | undefined>;
}

/**
 * Decides when to sync. Records, images and videos are separate tasks with their own backoff, so a
 * slow or failing upload delays nothing more urgent.
 */
export class SyncEngine {
  readonly activity = createStore<SyncActivity>(() => ({ hasFailed: {}, uploadProgress: {} }));
  readonly conditions: StoreApi<SyncConditions>;
  readonly records: RecordSync;

  private readonly watcher: ConditionWatcher;
  private readonly tasks: Record<TaskName, RetryingTask>;
  private stopLiveUpdates?: Unsubscribe;
  private isStarted = false;

  constructor(
    private readonly context: SyncContext,
    settings: StoreApi<DeviceSettings>,
  ) {
    this.records = new RecordSync(context);
    this.tasks = {
      records: this.createTask('records', (signal) => this.syncRecords(signal)),
      image: this.createTask('image', (signal) => this.uploadMedia('image', signal)),
      video: this.createTask('video', (signal) => this.uploadMedia('video', signal)),
    };
    this.watcher = watchSyncConditions(context, settings);
    this.conditions = this.watcher.store;
    this.conditions.subscribe((current, previous) => {
      if (!shallow(current, previous)) {
        this.applyConditions();
      }
    });
  }

  start(): void {
    this.isStarted = true;
    this.applyConditions();
  }

  /** Resolves once no task uses the database or the files. */
  async stop(): Promise<void> {
    this.isStarted = false;
    this.watcher.stopWatching();
    this.applyConditions();
    await this.waitUntilIdle();
  }

  /** Syncs in the background without waiting for a retry delay. */
  requestSync(): void {
    this.tasks.records.resetBackoff();
    this.tasks.records.requestRun();
  }

  /** Resolves once records are pushed and pulled. Uploads continue in the background. */
  async syncNow(): Promise<void> {
    await this.watcher.refreshNetworkState();
    if (!this.conditions.getState().token) {
      throw new ApiError(401, 'unauthorized', 'token is missing or was refused');
    }
    Object.values(this.tasks).forEach((task) => task.resetBackoff());
    await this.tasks.records.runNow();
  }

  /** A task that waits for a retry counts as idle. */
  async waitUntilIdle(): Promise<void> {
    for (const task of Object.values(this.tasks)) {
      await task.waitUntilIdle();
    }
  }

  private createTask(name: TaskName, work: (signal: AbortSignal) => Promise<void>): RetryingTask {
    const setFailed = (isFailed: boolean): void =>
      this.activity.setState(({ hasFailed }) => ({
        hasFailed: { ...hasFailed, [name]: isFailed },
      }));

    return new RetryingTask(
      async (signal) => {
        try {
          await work(signal);
          setFailed(false);
        } catch (error) {
          setFailed(!signal.aborted);
          throw error;
        }
      },
      () => this.canRun(name),
    );
  }

  private canRun(name: TaskName): boolean {
    const conditions = this.conditions.getState();
    const canSend = this.isStarted && conditions.isConnected && conditions.token !== undefined;
    return canSend && (name !== 'video' || isVideoUploadAllowed(conditions));
  }

  private async syncRecords(signal: AbortSignal): Promise<void> {
    const { database, device } = this.context;
    await this.records.syncAll(signal, () => {
      this.tasks.image.requestRun();
      this.tasks.video.requestRun();
    });
    await database.runTransaction((transaction) =>
      setLastSyncedAtMs(transaction, device.clock.getTimeMs()),
    );
  }

  private uploadMedia(kind: MediaRecord['kind'], signal: AbortSignal): Promise<void> {
    const urgentTasks = kind === 'video' ? [this.tasks.records, this.tasks.image] : [];
    return uploadQueuedMedia(this.context, kind, {
      signal,
      onProgress: (mediaId, fraction) =>
        this.activity.setState(({ uploadProgress }) => ({
          uploadProgress: { ...uploadProgress, [mediaId]: fraction },
        })),
      async waitForBandwidth() {
        for (const task of urgentTasks) {
          await task.waitUntilIdle();
        }
      },
    });
  }

  /** Runs on a reconnection, a return to the foreground, a new token and their opposites. */
  private applyConditions(): void {
    for (const name of TASK_NAMES) {
      this.tasks[name].resetBackoff();
      if (!this.canRun(name)) {
        this.tasks[name].cancelRun();
      }
    }
    this.activity.setState({ hasFailed: {} });
    this.restartLiveUpdates();
    this.requestSync();
  }

  private restartLiveUpdates(): void {
    const { isForeground, token } = this.conditions.getState();
    this.stopLiveUpdates?.();
    this.stopLiveUpdates =
      token && isForeground && this.canRun('records')
        ? subscribeToLiveUpdates(this.context.device, token, () => this.requestSync())
        : undefined;
  }
}
