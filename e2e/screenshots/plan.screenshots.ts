import type { Page, Route } from '@playwright/test';

import { FREE_PLAN_COUNT } from '@/constants/limits';
import { HOUR_MS } from '@/utils/time';

import { captureScreen } from '../support/captureScreen';
import { getButton, getRegion, getVisibleText, openTab, signIn } from '../support/navigation';
import {
  addPlanWithEvidence,
  generatePlan,
  generatePlanWithoutWeather,
  getGenerateButton,
  openPlanTab,
  spendPlanCredits,
} from '../support/plan';
import { advanceClock, CAPTURE_DATE, test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

const FORECAST_URL = '**/weather/forecast?*';

function captureRegion(page: Page, name: string, regionName: string): Promise<void> {
  return captureScreen(page, name, createScrollStep(getRegion(page, regionName)));
}

test('plan for a Pro angler', async ({ page, account }) => {
  await account.grantPro();
  await addPlanWithEvidence(account, await account.addLake(), CAPTURE_DATE);
  await openPlanTab(page, account);
  await generatePlan(page);
  await getRegion(page, 'Day progression').getByRole('list').waitFor();
  await captureScreen(page, 'plan-ready');
  await captureRegion(page, 'plan-primary', 'Primary technique');
  await captureRegion(page, 'plan-pivot', 'Pivot technique');
  await captureRegion(page, 'plan-targets', 'Targets');
  await captureRegion(page, 'plan-progression', 'Day progression');
  await captureRegion(page, 'plan-past', 'Plan options');

  await getButton(page, 'No bites').click();
  await captureScreen(page, 'plan-adjustment');
  await getButton(page, 'Close').click();
  await getButton(page, /^Pivot/).click();
  await captureRegion(page, 'plan-pivot-expanded', 'Pivot technique');
  await getRegion(page, 'Past plans').getByRole('button').first().click();
  await captureScreen(page, 'plan-detail');
  await getButton(page, 'Back').click();
  await getButton(getRegion(page, 'Primary technique'), /^6 of your 9/).click();
  await getButton(page, /^Clear Bladed jig/).waitFor();
  await captureScreen(page, 'map-highlight');
});

test('plan for a free angler', async ({ page, context, account }) => {
  await account.addLake();
  await openPlanTab(page, account);
  await captureScreen(page, 'plan-first-use');
  await context.setOffline(true);
  await captureScreen(page, 'plan-offline');
  await context.setOffline(false);

  await getButton(page, /^Water temp/).click();
  await page.getByRole('textbox', { name: 'Water temperature' }).fill('330');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'plan-water-error');
  await page.getByRole('textbox', { name: 'Water temperature' }).fill('33');
  await getButton(page, 'Done').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await generatePlanWithoutWeather(page);
  await captureScreen(
    page,
    'plan-failed',
    createScrollStep(page.getByRole('radiogroup', { name: 'Day to plan' })),
  );
  await generatePlan(page);
  await captureScreen(page, 'plan-notice');
  await captureRegion(page, 'plan-locked', 'Day progression');
});

test('plan around a confidence bait that fits poorly', async ({ page, account }) => {
  const { id: lakeId } = await account.addLake();
  const updatedAt = new Date().toISOString();
  await account.pushChanges([{ confidenceBait: { lureId: 'hollow_frog', updatedAt } }]);
  await account.generatePlan({
    lakeId,
    date: CAPTURE_DATE,
    useConfidence: true,
    waterConditions: { waterTempC: 6 },
  });
  await openPlanTab(page, account);
  await captureScreen(page, 'plan-advice', createScrollStep(getButton(page, /^Pivot/), 'end'));
});

test('plan after sunset, with no credits left', async ({ page, account }) => {
  await spendPlanCredits(account, await account.addLake(), FREE_PLAN_COUNT);
  await openPlanTab(page, account);
  await advanceClock(page, 11 * HOUR_MS);
  await getButton(page, 'Plan tomorrow').waitFor();
  await captureScreen(page, 'plan-after-sunset');
});

test('plan without a forecast or a lake', async ({ page, account }) => {
  const lake = await account.addLake({
    name: 'Lake Chargoggagoggmanchauggagoggchaubunagungamaugg North Arm',
  });
  const heldRoutes: Route[] = [];
  await page.route(FORECAST_URL, (route) => void heldRoutes.push(route));
  await page.route('**/plans', () => undefined);
  await signIn(page, account.email);
  await openTab(page, 'Plan');
  await getGenerateButton(page).waitFor();
  await captureScreen(page, 'plan-loading');

  await page.route(FORECAST_URL, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await getVisibleText(page, 'No forecast yet').waitFor();
  await getGenerateButton(page).click();
  await captureScreen(page, 'plan-generating');

  const deletedAt = new Date().toISOString();
  await account.pushChanges([{ lake: { ...lake, updatedAt: deletedAt, deletedAt } }]);
  await getVisibleText(page, 'Where are you fishing?').waitFor();
  await captureScreen(page, 'plan-no-lake');
});

test('lure library', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await getButton(page, 'Lure Library').click();
  await page.getByRole('radio', { name: 'Confidence' }).click();
  await captureScreen(page, 'lures-no-confidence');
  await getButton(page, 'Show all lures').click();
  await page.getByRole('checkbox', { name: 'Confidence bait: Flipping jig' }).click();
  await page.getByRole('checkbox', { name: 'Confidence bait: Bladed jig' }).click();
  await captureScreen(page, 'lures-library');

  const searchField = page.getByRole('textbox', { name: 'Search lures or retrieves' });
  await searchField.fill('dynamite');
  await captureScreen(page, 'lures-no-matches');
  await searchField.fill('rip');
  await captureScreen(page, 'lures-search');

  await searchField.fill('square');
  await getButton(page, 'Squarebill crankbait').click();
  await page.getByRole('switch', { name: 'Confidence bait' }).click();
  await captureScreen(page, 'lures-detail');
  await captureRegion(page, 'lures-gear', 'Gear');
  await getButton(page, /^Go-to color/).click();
  await captureScreen(page, 'lures-color');
});
