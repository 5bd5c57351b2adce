import { addDays, DAY_MS } from '@/utils/time';

import { captureScreen } from '../support/captureScreen';
import { failDatabase, stallDatabase } from '../support/databaseFaults';
import { LAKE_GUNTERSVILLE } from '../support/lakes';
import { getButton, getRegion, getVisibleText, openTab, signIn } from '../support/navigation';
import { removeCatalogLure } from '../support/network';
import { openPlanTab } from '../support/plan';
import { advanceClock, CAPTURE_DATE, test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test('saved plans loading and failed', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await page.getByText(/Water about/).waitFor();
  await failDatabase(page);
  await openTab(page, 'Plan');
  await page.getByText('Couldn’t open your saved plans.').waitFor();
  await captureScreen(page, 'plan-saved-error');

  await stallDatabase(page);
  await getButton(page.getByRole('alert'), 'Retry').click();
  await captureScreen(page, 'plan-saved-loading');
});

test('past plan loading and failed', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.generatePlan({ lakeId: lake.id, useConfidence: false });
  await openPlanTab(page, account);
  const pastPlan = getRegion(page, 'Past plans').getByRole('button');
  await pastPlan.waitFor();
  await failDatabase(page);
  await pastPlan.click();
  await page.getByText('Couldn’t open this plan').waitFor();
  await captureScreen(page, 'plan-detail-error');

  await stallDatabase(page);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'plan-detail-loading');
});

test('past plans of another lake', async ({ page, account }) => {
  await account.grantPro();
  const { id: lakeId } = await account.addLake(LAKE_GUNTERSVILLE);
  for (const dayOffset of [0, 1, 2, 3, 4, 5]) {
    await account.generatePlan({
      lakeId,
      date: addDays(CAPTURE_DATE, dayOffset),
      useConfidence: false,
    });
  }
  await account.addLake();
  await openPlanTab(page, account);
  const scrollToPastPlans = createScrollStep(getRegion(page, 'Past plans'));
  await captureScreen(page, 'plan-past-none', scrollToPastPlans);
  await page.getByRole('checkbox', { name: 'All waters' }).click();
  await captureScreen(page, 'plan-past-all-waters', scrollToPastPlans);
});

test('a plan made before Pro', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.generatePlan({ lakeId: lake.id, date: CAPTURE_DATE, useConfidence: false });
  await account.grantPro();
  await openPlanTab(page, account);
  await captureScreen(
    page,
    'plan-before-pro',
    createScrollStep(getRegion(page, 'Day progression')),
  );
});

test('a plan whose lure left the catalog', async ({ page, account }) => {
  const lake = await account.addLake();
  const { primary } = await account.generatePlan({ lakeId: lake.id, useConfidence: false });
  await openPlanTab(page, account);
  await getRegion(page, 'Past plans').getByRole('button').click();
  await getButton(page, 'More about this lure').click();
  await removeCatalogLure(page, primary!.lureId);
  await advanceClock(page, DAY_MS);
  await page.getByText('Lure not found').waitFor();
  await captureScreen(page, 'lures-not-found');
  await getButton(page, 'Back').click();
  await getVisibleText(page, 'Other lure').waitFor();
  await captureScreen(page, 'plan-detail-unknown-lure');
});
