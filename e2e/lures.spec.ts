import { expect, test } from './support/fixtures';
import { getButton, getField, getRegion } from './support/navigation';
import { generatePlan, openPlanTab } from './support/plan';

test.beforeEach(async ({ page, account }) => {
  await account.addLake();
  await openPlanTab(page, account);
  await getButton(page, 'Lure Library').click();
});

test('a nickname finds a lure and its retrieves without a connection', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await getField(page, 'Search lures or retrieves').fill('Chatter bait');
  await getButton(page, 'Bladed jig').click();

  await expect(page.getByRole('img', { name: 'Path of the lure: Rip and fall' })).toBeVisible();
});

test('a go-to color chosen offline reaches the next plan', async ({ page, context }) => {
  await context.setOffline(true);
  await getButton(page, 'Swim jig').click();
  await page.getByRole('switch', { name: 'Confidence bait' }).click();
  await getButton(page, /^Go-to color/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Bluegill' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await context.setOffline(false);
  await expect(page.getByText('Plans need a connection')).toBeHidden();

  await page.getByRole('switch', { name: 'Use confidence baits' }).click();
  await generatePlan(page);

  await expect(getRegion(page, 'Primary technique')).toContainText('Bluegill');
});

test('gear follows a switch to metric made without a connection', async ({ page, context }) => {
  await context.setOffline(true);
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Lure Library').click();
  await getField(page, 'Search lures or retrieves').fill('Spinnerbait');
  await getButton(page, 'Spinnerbait').click();

  await expect(page.getByText('2.13 m, medium-heavy')).toBeVisible();
});
