import { expect, test } from './support/fixtures';
import { LAKE_ST_CLAIR } from './support/lakes';
import { getCatchPins, getSyncPill } from './support/map';
import { getButton, signInToMap } from './support/navigation';

test('a pin opens its catch', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.addCatches([{ lakeId: lake.id, species: 'smallmouth' }]);
  await signInToMap(page, account);

  await getCatchPins(page).click();

  await expect(page.getByRole('heading', { name: 'Smallmouth' })).toBeVisible();
});

test('a cluster zooms in until its pins separate', async ({ page, account }) => {
  const { id: lakeId } = await account.addLake();
  await account.addCatches([
    { lakeId, lat: 26.95 },
    { lakeId, lat: 26.952 },
  ]);
  await signInToMap(page, account);

  await getButton(page, 'Group of 2 catches').click();

  await expect(getCatchPins(page)).toHaveCount(2);
});

test('a cluster that cannot split lists its catches', async ({ page, account }) => {
  const { id: lakeId } = await account.addLake();
  await account.addCatches([{ lakeId }, { lakeId, species: 'smallmouth' }]);
  await signInToMap(page, account);

  await getButton(page, 'Group of 2 catches').click();
  await getButton(page, /Smallmouth/).click();

  await expect(page.getByRole('heading', { name: 'Smallmouth' })).toBeVisible();
});

test('a catch logged far from the active lake comes into view', async ({ page, account }) => {
  await account.addLake(LAKE_ST_CLAIR);
  await signInToMap(page, account);

  await getButton(page, 'Quick log').click();

  await expect(getButton(page, 'Switch lake: All waters')).toBeVisible();
  await expect(getCatchPins(page)).toBeInViewport();
});

test('the sync pill lists an offline catch until it syncs', async ({ page, context, account }) => {
  await account.addLake();
  await signInToMap(page, account);
  await expect(getSyncPill(page)).toContainText('Synced');
  await context.setOffline(true);
  await getButton(page, 'Quick log').click();

  await getButton(page, 'Sync status: Offline, 1 to sync').click();
  await expect(getButton(page, 'Largemouth: Waiting to sync')).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByText('Everything on this phone is backed up.')).toBeVisible();
});
