import { GPS_TIMEOUT_MS } from '@/constants/limits';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { buildFix } from '../../test/catchLoggingFixtures';
import { createTestLocation } from '../../test/standIns/createTestLocation';
import {
  createTestClock,
  createTestLifecycle,
  TEST_TIME,
} from '../../test/standIns/createTestSystem';
import { PositionTracker } from './positionTracker';

const REQUESTED_AT_MS = Date.parse(TEST_TIME);

function createTracker() {
  const device = {
    clock: createTestClock(),
    lifecycle: createTestLifecycle(),
    location: createTestLocation(),
  };
  return { ...device, tracker: new PositionTracker(device) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('waitForPosition', () => {
  test('takes the first precise fix and skips a coarse one before it', async () => {
    const { tracker, location } = createTracker();
    const position = tracker.waitForPosition(REQUESTED_AT_MS);
    await jest.advanceTimersByTimeAsync(3000);
    location.emitFix(buildFix(2000, { accuracyM: 1400 }));
    location.emitFix(buildFix(3000));
    expect(await position).toMatchObject({ positionSource: 'gps', positionAccuracyM: 4 });
  });

  test.each([
    ['a minute old', buildFix(-MINUTE_MS), 'last_known'],
    ['an hour old', buildFix(-HOUR_MS), 'stale_last_known'],
    ['coarse', buildFix(0, { accuracyM: 1400 }), 'stale_last_known'],
  ])('rates a last known fix that is %s', async (_name, fix, expectedSource) => {
    const { tracker, location } = createTracker();
    location.lastKnownFix = fix;
    const position = tracker.waitForPosition(REQUESTED_AT_MS);
    await jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS);
    expect(await position).toMatchObject({ positionSource: expectedSource });
  });

  test('does not fall back before the timeout', async () => {
    const { tracker, location } = createTracker();
    const onPosition = jest.fn();
    location.lastKnownFix = buildFix(-MINUTE_MS);
    void tracker.waitForPosition(REQUESTED_AT_MS).then(onPosition);
    await jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS - 1);
    expect(onPosition).not.toHaveBeenCalled();
  });

  test('ends without a position when the location service fails', async () => {
    const { tracker, location } = createTracker();
    jest.spyOn(location, 'getLastKnownFix').mockRejectedValue(new Error('provider disabled'));
    jest.spyOn(location, 'watchPosition').mockRejectedValue(new Error('provider disabled'));
    const position = tracker.waitForPosition(REQUESTED_AT_MS);
    await jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS);
    expect(await position).toBeUndefined();
  });

  test('ignores a late fix that arrives before a suspended timer fires', async () => {
    const { tracker, location } = createTracker();
    const position = tracker.waitForPosition(REQUESTED_AT_MS);
    await jest.advanceTimersByTimeAsync(1000);
    location.emitFix(buildFix(10 * MINUTE_MS));
    await jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS);
    expect(await position).toBeUndefined();
  });

  test('waits only for the rest of a timeout that began before a restart', async () => {
    const { tracker, clock } = createTracker();
    const onPosition = jest.fn();
    clock.advanceTimeMs(10_000);
    void tracker.waitForPosition(REQUESTED_AT_MS).then(onPosition);
    await jest.advanceTimersByTimeAsync(5000);
    expect(onPosition).toHaveBeenCalledWith(undefined);
  });
});

describe('the warm fix', () => {
  test('expires when updates stop', async () => {
    const { tracker, location } = createTracker();
    tracker.retainWatch();
    await jest.advanceTimersByTimeAsync(0);
    location.emitFix(buildFix());
    expect(tracker.getCurrentPosition(REQUESTED_AT_MS)).toBeDefined();
    expect(tracker.getCurrentPosition(REQUESTED_AT_MS + MINUTE_MS)).toBeUndefined();
  });

  test('uses one watch, which stops with its last user', async () => {
    const { tracker, location } = createTracker();
    const watcherCounts = [];
    for (const releaseWatch of [tracker.retainWatch(), tracker.retainWatch()]) {
      releaseWatch();
      await jest.advanceTimersByTimeAsync(0);
      watcherCounts.push(location.watchers.size);
    }
    expect(watcherCounts).toEqual([1, 0]);
  });

  test('stops the GPS in the background', async () => {
    const { tracker, location, lifecycle } = createTracker();
    tracker.retainWatch();
    await jest.advanceTimersByTimeAsync(0);
    lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(location.watchers.size).toBe(0);
  });

  test('starts when the angler returns from granting permission in Settings', async () => {
    const { tracker, location, lifecycle } = createTracker();
    location.permission = 'denied';
    tracker.retainWatch();
    lifecycle.setForeground(false);
    location.permission = 'granted';
    lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(location.watchers.size).toBe(1);
  });
});
