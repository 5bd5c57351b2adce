import type { Page } from '@playwright/test';

import { convertWallTimeToMs, DAY_MS, getLocalDate, getWallTime } from '@/utils/time';

import { applyDefaultInsets } from './captureScreen';
import { preserveMediaQueryEvents } from './displaySettings';
import { LAKE_TIME_ZONE } from './environment';
import { test as baseTest } from './fixtures';

/**
 * The page's time at the start of each test: 10:06 AM tomorrow at the lake. An hour of today could
 * be in the past, for which the server has no forecast.
 */
export const CAPTURE_TIME_MS = convertWallTimeToMs(
  { ...getWallTime(Date.now() + DAY_MS, LAKE_TIME_ZONE), hour: 10, minute: 6, second: 0 },
  LAKE_TIME_ZONE,
);
export const CAPTURE_DATE = getLocalDate(CAPTURE_TIME_MS, LAKE_TIME_ZONE);

/** Covers the toast that confirms a save. */
const MAX_SHORT_TIMEOUT_MS = 4000;

/** Runs in the page. page.clock would also replace the animation frames that a capture waits on. */
function offsetClock(offsetMs: number): void {
  const getTimeMs = Date.now.bind(Date);
  Date.now = () => getTimeMs() + offsetMs;
}

/** Moves the page's clock forward, as if the app returned from `durationMs` in the background. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.evaluate(offsetClock, durationMs);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** From now on a long `setTimeout` never fires, so a long toast or a GPS wait outlasts a capture. */
export function suspendLongTimeouts(page: Page): Promise<void> {
  return page.evaluate((maxDelayMs) => {
    const startTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs > maxDelayMs ? 0 : startTimeout(handler, delayMs, ...args),
    });
  }, MAX_SHORT_TIMEOUT_MS);
}

export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    await applyDefaultInsets(page);
    await preserveMediaQueryEvents(page);
    await page.addInitScript(offsetClock, CAPTURE_TIME_MS - Date.now());
    await provide(page);
  },
});
