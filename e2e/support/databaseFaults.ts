import type { Page } from '@playwright/test';

// The preview's SQLite runs in a worker, so its messages are where a read can stall or fail.

export function stallDatabase(page: Page): Promise<void> {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

export function failDatabase(page: Page): Promise<void> {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('disk I/O error');
    };
  });
}
