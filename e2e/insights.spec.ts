import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, openTab, signIn } from './support/navigation';

test.describe('Pro', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.grantPro();
    const { id: lakeId } = await account.addLake();
    await account.addCatches([
      {
        lakeId,
        season: 'spawn',
        caughtAt: '2024-04-02T11:00:00Z',
        lureId: 'stick_worm',
        weightLb: 3,
      },
      {
        lakeId,
        season: 'spawn',
        caughtAt: '2024-04-02T12:00:00Z',
        lureId: 'stick_worm',
        weightLb: 4,
      },
      {
        lakeId,
        season: 'summer',
        caughtAt: '2024-07-10T11:00:00Z',
        lureId: 'buzzbait',
        weightLb: 6.5,
      },
    ]);
    await signIn(page, account.email);
    await openTab(page, 'Insights');
  });

  test('acceptance 9: insights filter', async ({ page }) => {
    await expect(getVisibleText(page, '3 fish, 2 trips')).toBeVisible();

    await getButton(page, /^Season filter/).click();
    await page.getByRole('radio', { name: 'Spawn', exact: true }).click();

    await expect(getVisibleText(page, '2 fish, 1 trip')).toBeVisible();
    await expect(getButton(page, 'Spawn: 2 fish')).toBeVisible();
    await expect(getButton(page, 'Summer: 0 fish')).toBeVisible();
    await expect(getButton(page, /^Buzzbait/)).toHaveCount(0);
  });

  test('a bar opens its catches', async ({ page }) => {
    await getButton(page, 'Buzzbait: 1 fish').click();

    await expect(page.getByRole('heading', { name: 'Buzzbait' })).toBeVisible();
    await expect(getButton(page, / lb/)).toHaveCount(1);
  });

  test('the Map shares the filter', async ({ page }) => {
    await getButton(page, /^Lure filter/).click();
    await page.getByRole('radio', { name: 'Buzzbait' }).click();

    await openTab(page, 'Map');

    await expect(getButton(page, 'Lure filter: Buzzbait')).toBeVisible();
  });
});

test('subscribing from the teaser returns to unlocked Insights', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await openTab(page, 'Insights');

  await getButton(page, 'Unlock insights').click();
  await getButton(page, /^Subscribe yearly/).click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'No catches yet' })).toBeVisible();
  expect((await account.getUser()).isPro).toBe(true);
});
