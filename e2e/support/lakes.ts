import { expect, type Locator, type Page } from '@playwright/test';

import type { Lake, PullPage } from '@/types/api';

import { getButton, getField } from './navigation';
import { requestJson, type ServerAccount } from './ServerAccount';

export function getActiveLakeCard(page: Page): Locator {
  return page.getByRole('region', { name: 'Active lake' });
}

/** Saves the open Add Lake form with its pin at the browser's position. Ends on Lakes. */
export async function saveLakeAtOwnPosition(page: Page, name = 'Lake Okeechobee'): Promise<void> {
  await getField(page, 'Lake name').fill(name);
  await expect(page.getByText('From pin')).toBeVisible();
  await getButton(page, 'Save lake').click();
  await expect(page.getByRole('heading', { name: 'Lakes' })).toBeVisible();
}

export const LAKE_GUNTERSVILLE: Partial<Lake> = {
  name: 'Lake Guntersville',
  centerLat: 34.42,
  centerLng: -86.26,
  timeZone: 'America/Chicago',
};

export const LAKE_ST_CLAIR: Partial<Lake> = {
  name: 'Lake St. Clair',
  centerLat: 42.45,
  centerLng: -82.78,
  region: 'midwest',
  timeZone: 'America/Detroit',
};

/** Too small for the bundled tileset, which has no water near it. */
export const FARM_POND: Partial<Lake> = {
  name: 'Farm pond',
  centerLat: 38.35,
  centerLng: -101.3,
  region: 'midwest',
  timeZone: 'America/Chicago',
};

const SHORT_SUBSCRIPTION_MS = 5000;

/** Adds `lakes` as a Pro user and waits for the subscription to expire. The last one is active. */
export async function addLakesAndDowngrade(
  account: ServerAccount,
  lakes: Partial<Lake>[],
): Promise<void> {
  await account.grantPro(new Date(Date.now() + SHORT_SUBSCRIPTION_MS));
  for (const lake of lakes) {
    await account.addLake(lake);
  }
  await expect.poll(async () => (await account.getUser()).isPro).toBe(false);
}

/** Saves the open Add Lake form offline while another device takes the account's free lake. */
export async function saveRejectedLake(page: Page, account: ServerAccount): Promise<void> {
  await page.getByText('OpenStreetMap').last().waitFor();
  await page.context().setOffline(true);
  await saveLakeAtOwnPosition(page);
  await account.addLake(LAKE_ST_CLAIR);
  await page.context().setOffline(false);
  await expect(page.getByText('Only on this phone')).toBeVisible();
}

export async function listServerLakes(account: ServerAccount): Promise<Lake[]> {
  const { lakes } = await requestJson<PullPage>('GET', '/sync', undefined, account.token);
  return lakes.filter((lake) => lake.deletedAt === undefined);
}
