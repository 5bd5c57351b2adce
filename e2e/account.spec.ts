import { addStoreSubscription } from './support/billing';
import { openLogCatch, PHOTO_PATH, pickFile, saveCatch } from './support/catches';
import { expect, test } from './support/fixtures';
import { listServerLakes, saveLakeAtOwnPosition } from './support/lakes';
import { getButton, getVisibleText, openTab, signIn, signInToMap } from './support/navigation';

const DELETION_NOTICE = 'Your account and its data were deleted.';

test.beforeEach(async ({ account }) => {
  await account.addLake();
});

test('acceptance 12: restore purchases', async ({ page, account }) => {
  await addStoreSubscription(page);
  await signIn(page, account.email);
  await getButton(page, 'Add lake').click();

  await getButton(page, 'Restore purchases').click();
  await getButton(page, 'Continue').click();

  expect((await account.getUser()).isPro).toBe(true);
  await saveLakeAtOwnPosition(page, 'Second Lake');
  await expect.poll(() => listServerLakes(account)).toHaveLength(2);
});

test.describe('Settings', () => {
  test.beforeEach(async ({ page, account }) => {
    await signIn(page, account.email);
    await getButton(page, 'Settings').click();
  });

  test('metric units apply to the weather', async ({ page }) => {
    await page.getByRole('radio', { name: 'Metric' }).click();
    await getButton(page, 'Back').click();

    await expect(getVisibleText(page, 'km/h')).toBeVisible();
  });

  test('sign-out states the unsynced count', async ({ page, context }) => {
    await getButton(page, 'Back').click();
    await openTab(page, 'Map');
    await context.setOffline(true);
    await openLogCatch(page);
    await saveCatch(page);
    await getButton(page, 'Settings').click();

    await getButton(page, 'Sign out').click();

    await expect(page.getByText('1 item hasn’t synced yet')).toBeVisible();
  });

  test('sign-out returns to Sign-in', async ({ page }) => {
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Yes, sign out').click();

    await expect(getButton(page, 'Send my code')).toBeVisible();
  });

  test('deleting the account erases it on the server', async ({ page, account }) => {
    await getButton(page, 'Delete account and all data').click();
    await getButton(page, 'Delete everything').click();

    await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
    expect(await account.getResponseStatus('/me')).toBe(401);
  });
});

test('deleting the account on another phone erases this one while it logs a catch', async ({
  browser,
  context,
  page,
  account,
}) => {
  const readStorage = async (): Promise<string> =>
    JSON.stringify(await context.storageState({ indexedDB: true }));
  const user = await account.getUser();
  await signInToMap(page, account);
  await openLogCatch(page);
  await pickFile(page, 'Pick photo', PHOTO_PATH);
  await expect.poll(readStorage).toContain(`media/${user.id}`);
  const otherContext = await browser.newContext();
  const otherPage = await otherContext.newPage();
  await signIn(otherPage, account.email);

  await getButton(otherPage, 'Settings').click();
  await getButton(otherPage, 'Delete account and all data').click();
  await getButton(otherPage, 'Delete everything').click();

  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
  await expect(getButton(page, 'Save catch')).toBeHidden();
  await expect.poll(readStorage).not.toContain(user.id);
  await otherContext.close();
});
