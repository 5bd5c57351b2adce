import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/** Repeats `assertion` until it passes, and throws its last error after the timeout. */
export async function waitUntil(assertion: () => void | Promise<void>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
