import { expect, type Locator, type Page } from '@playwright/test';

import { getSignInCode } from './ServerAccount';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches text on the focused screen only; screens under it stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function openTab(
  page: Page,
  name: 'Map' | 'Lakes' | 'Plan' | 'Insights',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send my code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

/** Ends on Lakes, or on Add Lake for an account without a lake. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(await getSignInCode(email));
  await page.getByRole('heading', { name: /^(Lakes|Add lake)$/i }).waitFor();
}
