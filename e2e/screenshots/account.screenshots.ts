import { setStoreFault } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { getButton, requestSignInCode, signIn } from '../support/navigation';
import { openPlanTab } from '../support/plan';
import { test } from '../support/screenshotFixtures';
import { createEmail, getWrongSignInCode } from '../support/ServerAccount';

test('sign-in', async ({ page, context }) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Send my code').waitFor();
  await captureScreen(page, 'sign-in');
  await getButton(page, 'Send my code').click();
  await captureScreen(page, 'sign-in-invalid');
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send my code').click();
  await captureScreen(page, 'sign-in-offline');
  await context.setOffline(false);
  await requestSignInCode(page, email);
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('Six-digit code').fill(await getWrongSignInCode(email));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-wrong');
});

test('account deleted on another phone', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await account.deleteAccount();
  await page.getByText('Your account and its data were deleted.').waitFor();
  await captureScreen(page, 'sign-in-account-deleted');
});

test('paywall with store faults', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await getButton(page, 'Settings').click();
  await setStoreFault(page, 'offersFailed');
  await getButton(page, 'Get Pro or restore it').click();
  await captureScreen(page, 'paywall-prices-failed');
  await setStoreFault(page, 'noOffers');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'paywall-no-offers');

  await getButton(page, 'Close').click();
  await setStoreFault(page, 'purchaseCancelled');
  await getButton(page, 'Get Pro or restore it').click();
  await getButton(page, /^Subscribe/).click();
  await captureScreen(page, 'paywall-canceled');
});

test('paywall loading', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await setStoreFault(page, 'offersPending');
  await getButton(page, /^Add lake/).click();
  await captureScreen(page, 'paywall-loading');
});

test('settings and paywall', async ({ page, context, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-free');
  await getButton(page, 'Get Pro or restore it').click();
  await captureScreen(page, 'paywall');
  await getButton(page, 'Restore purchases').click();
  await captureScreen(page, 'paywall-nothing-to-restore');
  await context.setOffline(true);
  await getButton(page, /^Subscribe/).click();
  await captureScreen(page, 'paywall-failed');
  await context.setOffline(false);
  await getButton(page, /^Subscribe/).click();
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'paywall-success');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'settings-pro');
  await captureScreen(page, 'settings-credits', () =>
    page.getByText('Time zones').scrollIntoViewIfNeeded(),
  );
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Cancel').click();
  await context.setOffline(true);
  await getButton(page, 'Delete account and all data').click();
  await getButton(page, 'Delete everything').click();
  await captureScreen(page, 'settings-delete-offline');
});

test('lure gear in metric units', async ({ page, account }) => {
  await account.addLake();
  await account.setPreference('units', 'metric');
  await openPlanTab(page, account);
  await getButton(page, 'Lure Library').click();
  await getButton(page, 'Swim jig').click();
  await captureScreen(page, 'lure-gear-metric', () =>
    page.getByText('Line', { exact: true }).scrollIntoViewIfNeeded(),
  );
});
