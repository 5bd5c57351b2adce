import { expect, type Locator, type Page } from '@playwright/test';

import { getSignInCode, type ServerAccount } from './ServerAccount';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRegion(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

/** Matches text on the focused screen only; screens under it stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getToast(page: Page): Locator {
  return page.getByRole('status');
}

export async function openTab(
  page: Page,
  name: 'Map' | 'Lakes' | 'Plan' | 'Insights',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send my code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

/** Ends on Lakes, or on Add Lake for an account without a lake. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await requestSignInCode(page, email);
  await getField(page, 'Six-digit code').fill(await getSignInCode(email));
  await page.getByRole('heading', { name: /^(Lakes|Add lake)$/i }).waitFor();
}

export async function signInToMap(page: Page, account: ServerAccount): Promise<void> {
  await signIn(page, account.email);
  await openTab(page, 'Map');
}
