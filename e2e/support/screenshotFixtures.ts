import { convertWallTimeToMs, DAY_MS, getLocalDate, getWallTime } from '@/utils/time';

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

export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    await preserveMediaQueryEvents(page);
    // page.clock would also replace the timers and animation frames that a capture waits on.
    await page.addInitScript((offsetMs) => {
      const getSystemTimeMs = Date.now.bind(Date);
      Date.now = () => getSystemTimeMs() + offsetMs;
    }, CAPTURE_TIME_MS - Date.now());
    await provide(page);
  },
});
