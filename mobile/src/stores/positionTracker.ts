import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '@/device/deviceServices';
import type { LocationPermission, PositionFix } from '@/device/location';
import type { Unsubscribe } from '@/device/system';
import type { MeasuredPosition } from '@/types/catchDraft';
import { memoizeByOwner } from '@/utils/memoize';
import { evaluateFix, getRemainingTimeoutMs } from '@/utils/positionFreshness';

export interface PositionState {
  permission: LocationPermission;
  fix: PositionFix | undefined;
}

type TrackerDevice = Pick<DeviceServices, 'clock' | 'lifecycle' | 'location'>;

/**
 * Shares one GPS watch between the map and every catch that awaits a position. A failure of the
 * location service is treated as no fix, so that it never blocks logging.
 */
export class PositionTracker {
  readonly store = createStore<PositionState>(() => ({
    permission: 'undetermined',
    fix: undefined,
  }));

  private retainCount = 0;
  private isForeground = true;
  private watch: Promise<Unsubscribe | undefined> | undefined;
  private removeForegroundListener: Unsubscribe | undefined;

  constructor(private readonly device: TrackerDevice) {}

  /** Keeps the GPS running while the app is in the foreground. It never prompts. */
  retainWatch(): Unsubscribe {
    this.retainCount += 1;
    if (this.retainCount === 1) {
      this.isForeground = true;
      this.removeForegroundListener = this.device.lifecycle.addForegroundListener(
        (isForeground) => {
          this.isForeground = isForeground;
          void this.refreshPermission();
        },
      );
      void this.refreshPermission();
    }
    return () => {
      this.retainCount -= 1;
      if (this.retainCount === 0) {
        this.removeForegroundListener?.();
        this.updateWatch();
      }
    };
  }

  refreshPermission(): Promise<LocationPermission> {
    return this.applyPermission(this.device.location.getPermission());
  }

  requestPermission(): Promise<LocationPermission> {
    return this.applyPermission(this.device.location.requestPermission());
  }

  /** Returns the warm fix if it is current and precise. */
  getCurrentPosition(nowMs: number): MeasuredPosition | undefined {
    const { fix } = this.store.getState();
    const position = fix && evaluateFix(fix, nowMs);
    return position?.positionSource === 'gps' ? position : undefined;
  }

  /**
   * Resolves with the first current fix. At the timeout it resolves with the last position known
   * by then, or with undefined if there is none.
   */
  async waitForPosition(requestedAtMs: number): Promise<MeasuredPosition | undefined> {
    // Read before the watch starts: a new fix would replace the last known one.
    const lastKnownFix = await this.device.location.getLastKnownFix().catch(() => undefined);
    const timeoutMs = getRemainingTimeoutMs(requestedAtMs, this.device.clock.getTimeMs());
    const initialFix = lastKnownFix ?? this.store.getState().fix;
    let position = initialFix && evaluateFix(initialFix, requestedAtMs);
    if (position?.positionSource === 'gps' || timeoutMs === 0) {
      return position;
    }
    return new Promise((resolve) => {
      const releaseWatch = this.retainWatch();
      const timeoutId = setTimeout(finishWait, timeoutMs);
      const unsubscribe = this.store.subscribe(({ fix }, previous) => {
        if (fix && fix !== previous.fix) {
          position = evaluateFix(fix, requestedAtMs) ?? position;
        }
        if (position?.positionSource === 'gps') {
          finishWait();
        }
      });

      function finishWait(): void {
        clearTimeout(timeoutId);
        unsubscribe();
        releaseWatch();
        resolve(position);
      }
    });
  }

  private async applyPermission(result: Promise<LocationPermission>): Promise<LocationPermission> {
    const permission = await result.catch((): LocationPermission => 'denied');
    this.store.setState(permission === 'granted' ? { permission } : { permission, fix: undefined });
    this.updateWatch();
    return permission;
  }

  private updateWatch(): void {
    const isGranted = this.store.getState().permission === 'granted';
    if (isGranted && this.isForeground && this.retainCount > 0) {
      this.watch ??= this.device.location
        .watchPosition((fix) => this.store.setState({ fix }))
        .catch(() => undefined);
    } else {
      void this.watch?.then((stopWatch) => stopWatch?.());
      this.watch = undefined;
    }
  }
}

export const getPositionTracker = memoizeByOwner(
  (device: TrackerDevice) => new PositionTracker(device),
);
