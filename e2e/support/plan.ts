import type { Locator, Page } from '@playwright/test';

import type { Lake, Plan } from '@/types/api';

import { getButton, getRegion, openTab, signIn } from './navigation';
import { requestJson, type ServerAccount } from './ServerAccount';

export function getGenerateButton(page: Page): Locator {
  return getButton(page, /^Generate plan/);
}

export async function openPlanTab(page: Page, account: ServerAccount): Promise<void> {
  await signIn(page, account.email);
  await openTab(page, 'Plan');
  await getRegion(page, 'Weather').waitFor();
}

/** Taps "Generate plan" and returns the server's response. */
export async function generatePlan(page: Page): Promise<Plan> {
  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) => candidate.request().method() === 'POST' && candidate.url().endsWith('/plans'),
    ),
    getGenerateButton(page).click(),
  ]);
  return (await response.json()) as Plan;
}

/** The fault applies to every account on the server, so it lasts for this one request. */
export async function generatePlanWithoutWeather(page: Page): Promise<void> {
  await requestJson('PUT', '/dev/faults', { weatherUnavailable: true });
  try {
    await generatePlan(page);
  } finally {
    await requestJson('PUT', '/dev/faults', { weatherUnavailable: false });
  }
}

export async function spendPlanCredits(
  account: ServerAccount,
  lake: Lake,
  count: number,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    await account.generatePlan({ lakeId: lake.id, useConfidence: false });
  }
}

/**
 * Stores a plan for `date` (by default today) whose primary card is a bladed jig, the lure of 6 of
 * the 9 bass that the account has caught on `lake` in that season.
 */
export async function addPlanWithEvidence(
  account: ServerAccount,
  lake: Lake,
  date?: string,
): Promise<void> {
  const { season } = await account.generatePlan({ lakeId: lake.id, date, useConfidence: false });
  await account.addCatches(
    Array.from({ length: 9 }, (_, index) => ({
      lakeId: lake.id,
      lat: lake.centerLat + (index - 4) * 0.03,
      season,
      lureId: index < 6 ? 'bladed_jig' : 'texas_rig',
    })),
  );
  await account.pushChanges([
    {
      confidenceBait: {
        lureId: 'bladed_jig',
        color: 'Fire craw',
        updatedAt: new Date().toISOString(),
      },
    },
  ]);
  await account.generatePlan({ lakeId: lake.id, date, useConfidence: true });
}
