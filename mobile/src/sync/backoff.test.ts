import { getRetryDelayMs } from './backoff';

test.each([
  [1, 1000],
  [2, 2000],
  [5, 16_000],
  [6, 30_000],
  [5000, 30_000],
])('failure %i waits up to %i ms', (failureCount, expectedMaximumMs) => {
  const delayMs = getRetryDelayMs(failureCount);

  expect(delayMs).toBeLessThanOrEqual(expectedMaximumMs);
  expect(delayMs).toBeGreaterThan(expectedMaximumMs / 2);
});
