import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './navigation';

export function getActiveLakeCard(page: Page): Locator {
  return page.getByRole('region', { name: 'Active lake' });
}

/** Saves the open Add Lake form with its pin at the browser's position. Ends on Lakes. */
export async function saveLakeAtOwnPosition(page: Page, name = 'Lake Okeechobee'): Promise<void> {
  await page.getByRole('textbox', { name: 'Lake name' }).fill(name);
  await expect(page.getByText('From pin')).toBeVisible();
  await getButton(page, 'Save lake').click();
  await expect(page.getByRole('heading', { name: 'Lakes' })).toBeVisible();
}
