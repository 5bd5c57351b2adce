import { expect, test } from './support/fixtures';
import {
  addLakesAndDowngrade,
  getActiveLakeCard,
  LAKE_ST_CLAIR,
  listServerLakes,
  saveLakeAtOwnPosition,
  saveRejectedLake,
} from './support/lakes';
import { dragPinPicker } from './support/map';
import { getButton, getField, openTab, signIn } from './support/navigation';

test('acceptance 1: lake limit for free users', async ({ page, account }) => {
  await signIn(page, account.email);
  await saveLakeAtOwnPosition(page, 'Lake Okeechobee');

  await getButton(page, 'Add lake').click();

  await expect(page.getByText('LAYDOWN PRO').first()).toBeVisible();
  await expect(getField(page, 'Lake name')).toBeHidden();
  await expect
    .poll(() => listServerLakes(account))
    .toMatchObject([
      { name: 'Lake Okeechobee', region: 'southeast', timeZone: 'America/New_York' },
    ]);
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('a dragged pin sets the region of a new lake', async ({ page, account }) => {
    const offsetToTexas = { x: 45, y: -65 };
    await signIn(page, account.email);

    await getField(page, 'Lake name').fill('Farm pond');
    await dragPinPicker(page, offsetToTexas);
    await getButton(page, 'Save lake').click();

    await expect.poll(() => listServerLakes(account)).toMatchObject([{ region: 'south_central' }]);
  });
});

test('one tap switches the active lake', async ({ page, account }) => {
  await account.grantPro();
  await account.addLake(LAKE_ST_CLAIR);
  await account.addLake();
  await signIn(page, account.email);

  await getButton(page, 'Switch to Lake St. Clair').click();

  await expect(getActiveLakeCard(page)).toContainText('Lake St. Clair');
  await expect(getActiveLakeCard(page)).toContainText(/\d+ mph/);
});

test('a Pro user’s named spot appears on the map', async ({ page, account }) => {
  await account.grantPro();
  await account.addLake();
  await signIn(page, account.email);

  await getButton(page, 'Edit Lake Okeechobee').click();
  await getButton(page, 'Add spot').click();
  await getField(page, 'Spot name').fill('Monkey Box');
  await dragPinPicker(page, { x: 80, y: 0 });
  await getButton(page, 'Save spot').click();
  await getButton(page, 'Save lake').click();
  await openTab(page, 'Map');

  await expect(getButton(page, 'Spot: Monkey Box')).toBeInViewport();
  await expect
    .poll(() => listServerLakes(account))
    .toMatchObject([{ customSpots: [{ name: 'Monkey Box', lng: expect.closeTo(-80.94, 1) }] }]);
});

test('switching lakes after a downgrade opens the Paywall', async ({ page, account }) => {
  await addLakesAndDowngrade(account, [LAKE_ST_CLAIR, {}]);
  await signIn(page, account.email);

  await getButton(page, 'Switch to Lake St. Clair').click();

  await expect(page.getByText('LAYDOWN PRO').first()).toBeVisible();
});

test('a second lake that the server refuses can be removed', async ({ page, account }) => {
  await signIn(page, account.email);
  await saveRejectedLake(page, account);

  await getButton(page, 'Remove').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Only on this phone')).toBeHidden();
  await expect(getActiveLakeCard(page)).toContainText('Lake St. Clair');
});

test('a second lake that the server refuses syncs after an upgrade', async ({ page, account }) => {
  await signIn(page, account.email);
  await saveRejectedLake(page, account);

  await account.grantPro();

  await expect.poll(() => listServerLakes(account)).toHaveLength(2);
});
