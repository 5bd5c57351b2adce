import type { Locator, Page } from '@playwright/test';

import { openLogCatch, saveCatch } from './support/catches';
import { expect, test } from './support/fixtures';
import { getButton, signInToMap } from './support/navigation';

/** How long a toast without a message or an action shows. */
const VISIBILITY_MS = 3500;

function getToast(page: Page, title: string): Locator {
  return page.getByRole('status').filter({ hasText: title });
}

function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title });
}

async function openMapStyleSheet(page: Page): Promise<void> {
  await getButton(page, 'Map style').click();
  await expect(getSheet(page, 'Map style')).toBeVisible();
}

/** A trial click fails when another element covers its target. */
async function expectUncovered(locator: Locator): Promise<void> {
  await locator.click({ trial: true });
}

test.beforeEach(async ({ account }) => {
  await account.addLake();
});

test.describe('with a GPS fix', () => {
  test.beforeEach(({ page, account }) => signInToMap(page, account));

  test('a toast shown as a sheet closes lasts its whole time', async ({ page }) => {
    const toast = getToast(page, 'Saved, will sync');
    await openLogCatch(page);
    await expectUncovered(getButton(page, 'Save catch'));
    const startTimeMs = performance.now();

    await saveCatch(page);

    await expectUncovered(toast);
    await expect(toast).toBeHidden();
    expect(performance.now() - startTimeMs).toBeGreaterThanOrEqual(VISIBILITY_MS);
  });
});

test.describe('after Quick log without a GPS fix', () => {
  test.beforeEach(async ({ page, context, account }) => {
    await context.setGeolocation(null);
    await signInToMap(page, account);
    await getButton(page, 'Quick log').click();
  });

  test('the pin prompt shows above an open sheet', async ({ page }) => {
    await openMapStyleSheet(page);

    await expectUncovered(getToast(page, 'Your catch needs a pin'));
  });

  test('the pin prompt outlasts the sheet that it appeared on', async ({ page }) => {
    await openMapStyleSheet(page);
    await getToast(page, 'Your catch needs a pin').waitFor();

    await getButton(page, 'Close').click();

    await expect(getSheet(page, 'Map style')).toBeHidden();
    await expectUncovered(getButton(getToast(page, 'Your catch needs a pin'), 'Drop pin'));
  });

  test('Drop pin replaces an open sheet with the catch', async ({ page }) => {
    await openMapStyleSheet(page);

    await getButton(getToast(page, 'Your catch needs a pin'), 'Drop pin').click();

    await expect(getSheet(page, 'Edit catch')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Map style' })).toBeHidden();
  });

  test('Drop pin opens the catch once the next catch is saved', async ({ page }) => {
    await openLogCatch(page);

    await getButton(getToast(page, 'Your catch needs a pin'), 'Drop pin').click();
    await getToast(page, 'That catch opens after this one').waitFor();
    await getButton(page, 'Save catch').click();

    await expect(getSheet(page, 'Edit catch')).toBeVisible();
  });
});
