import { getSunTimes } from '@/utils/sunTimes';
import { formatInZone, getLocalDate } from '@/utils/time';

import { LAKE_CENTER, LAKE_TIME_ZONE } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getRegion, getVisibleText, openTab } from './support/navigation';
import {
  addPlanWithEvidence,
  generatePlan,
  generatePlanWithoutWeather,
  getGenerateButton,
  openPlanTab,
  spendPlanCredits,
} from './support/plan';

test('acceptance 3: lifetime plan credits', async ({ page, account }) => {
  await spendPlanCredits(account, await account.addLake(), 4);
  await openPlanTab(page, account);
  await expect(getGenerateButton(page)).toContainText('1 of 5 left');

  const plan = await generatePlan(page);
  expect(plan.status).toBe('ready');
  await expect(getGenerateButton(page)).toContainText('0 of 5 left');

  await getGenerateButton(page).click();
  await expect(getVisibleText(page, 'LAYDOWN PRO').first()).toBeVisible();
});

test('acceptance 4: failed generation is free', async ({ page, account }) => {
  await spendPlanCredits(account, await account.addLake(), 2);
  await openPlanTab(page, account);

  await generatePlanWithoutWeather(page);

  await expect(page.getByRole('alert')).toContainText('Couldn’t make your plan');
  await expect(getGenerateButton(page)).toContainText('3 of 5 left');
  expect((await account.getUser()).planCreditsUsed).toBe(2);
});

test('acceptance 6: confidence baits in plans', async ({ page, account }) => {
  await account.grantPro();
  await account.addLake();
  await openPlanTab(page, account);
  await getButton(page, 'Lure Library').click();
  await page.getByRole('checkbox', { name: 'Confidence bait: Football jig' }).click();
  await getButton(page, 'Back').click();

  await page.getByRole('switch', { name: 'Use confidence baits' }).click();
  await generatePlan(page);

  await expect(getRegion(page, 'Primary technique').getByRole('heading')).toHaveText(
    'Football jig',
  );
});

test('acceptance 7: day progression', async ({ page, account }) => {
  await account.grantPro();
  await account.addLake();
  await openPlanTab(page, account);

  await generatePlan(page);

  const { sunrise, sunset } = getSunTimes(
    LAKE_CENTER,
    getLocalDate(Date.now(), LAKE_TIME_ZONE),
    LAKE_TIME_ZONE,
  );
  const blocks = getRegion(page, 'Day progression').getByRole('listitem');
  await expect(blocks).toHaveText([/^Dawn/, /^Morning/, /^Midday/, /^Evening/]);
  await expect(blocks.first()).toContainText(`${formatInZone(sunrise, LAKE_TIME_ZONE, 'h:mm')}–`);
  await expect(blocks.last()).toContainText(`–${formatInZone(sunset, LAKE_TIME_ZONE, 'h:mm')}`);
});

test('acceptance 8: locked progression for free users', async ({ page, account }) => {
  await account.addLake();
  await openPlanTab(page, account);

  const plan = await generatePlan(page);

  const progression = getRegion(page, 'Day progression');
  await expect(getButton(progression, 'Unlock the whole day')).toBeVisible();
  await expect(progression.getByRole('listitem')).toHaveCount(0);
  await expect(getRegion(page, 'Primary technique')).toContainText(plan.primary!.technique);
  await expect(getRegion(page, 'Pivot technique')).toContainText(plan.pivot!.technique);
  await expect(getRegion(page, 'Targets')).toContainText(plan.targetDetails[0]!.title);
});

test('a new plan brings its primary card into view', async ({ page, account }) => {
  await spendPlanCredits(account, await account.addLake(), 1);
  await openPlanTab(page, account);

  await generatePlan(page);

  await expect(getRegion(page, 'Primary technique')).toBeInViewport();
});

test('"Conditions changed?" answers without a connection', async ({ page, context, account }) => {
  const lake = await account.addLake();
  const plan = await account.generatePlan({ lakeId: lake.id, useConfidence: false });
  const expected = plan.adjustments.find((adjustment) => adjustment.trigger === 'muddier')!;
  await openPlanTab(page, account);
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Plans need a connection')).toBeVisible();

  await getButton(page, 'Muddier').click();

  await expect(page.getByRole('dialog')).toContainText(expected.card.why);
  await expect(page.getByRole('dialog')).toContainText(expected.target.title);
});

test('the forecast of the last plannable day reads offline', async ({ page, context, account }) => {
  await account.addLake();
  await openPlanTab(page, account);
  await context.setOffline(true);

  await page.getByRole('radiogroup', { name: 'Day to plan' }).getByRole('radio').last().click();

  await expect(getRegion(page, 'Weather').getByRole('radio', { name: /^6 AM/ })).toBeChecked();
});

test('the evidence on a card opens its pins on the Map', async ({ page, account }) => {
  await addPlanWithEvidence(account, await account.addLake());
  await openPlanTab(page, account);

  await getButton(page, /6 of your 9/).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(getVisibleText(page, /^Bladed jig, /)).toBeVisible();
});

test('the next step on the Map opens the plan', async ({ page, account }) => {
  await addPlanWithEvidence(account, await account.addLake());
  await openPlanTab(page, account);
  await openTab(page, 'Map');

  await getButton(page, /Now: Bladed jig/).click();

  await expect(getRegion(page, 'Primary technique')).toBeVisible();
});
