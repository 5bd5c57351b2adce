import { test as baseTest, expect } from '@playwright/test';

import { ServerAccount } from './ServerAccount';

const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

export const test = baseTest.extend<{ account: ServerAccount }>({
  /** A new free account with no data. */
  account: async ({}, provide) => provide(await ServerAccount.signIn()),

  page: async ({ page }, provide) => {
    // Against a running Metro, a saved file would otherwise reload the page during a test.
    await page.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
