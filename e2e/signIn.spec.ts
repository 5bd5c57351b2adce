import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getVisibleText,
  requestSignInCode,
  signIn,
} from './support/navigation';
import { createEmail, getSignInCode, getWrongSignInCode } from './support/ServerAccount';

test('a new account opens on Add Lake', async ({ page }) => {
  await signIn(page, createEmail());

  await expect(page.getByRole('heading', { name: 'Add lake' })).toBeVisible();
});

test('an account with a lake opens on Lakes', async ({ page, account }) => {
  await account.addLake();

  await signIn(page, account.email);

  await expect(page.getByRole('tab', { name: 'Lakes', selected: true })).toBeVisible();
});

test('a wrong code shows the remaining attempts', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await requestSignInCode(page, email);

  await page.getByLabel('Six-digit code').fill(await getWrongSignInCode(email));

  await expect(page.getByRole('alert')).toContainText('That code isn’t right. 4 tries left.');
});

test('a resent code signs in', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await requestSignInCode(page, email);

  await getButton(page, 'Send a new code').click();
  await page.getByText('New code sent').waitFor();
  await page.getByLabel('Six-digit code').fill(await getSignInCode(email));

  await expect(page.getByRole('heading', { name: 'Add lake' })).toBeVisible();
});

test('sign-in without a connection can be retried', async ({ page, context }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(createEmail());
  await context.setOffline(true);
  await getButton(page, 'Send my code').click();
  await expect(page.getByRole('alert')).toContainText('Needs a connection');

  await context.setOffline(false);
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('a signed-in launch opens the stored data while every request hangs', async ({
  page,
  account,
}) => {
  await account.addLake({ name: 'Stored Lake' });
  await signIn(page, account.email);
  await page.route(`${API_URL}/**`, () => undefined);

  await page.reload();

  await expect(getButton(page, 'Log catch')).toBeVisible();
  await expect(getVisibleText(page, 'Stored Lake')).toBeVisible();
});
