import { MINUTE_MS, toIsoString } from '@/utils/time';

import { openLogCatch, saveCatch } from './support/catches';
import { expect, test } from './support/fixtures';
import { getTripHeadings, signInToLogbook } from './support/logbook';
import { getButton, getField, getVisibleText, signInToMap } from './support/navigation';

test('a sixth bass culls the lightest of the best five', async ({ page, account }) => {
  const lake = await account.addLake();
  const caughtAt = toIsoString(Date.now() - 30 * MINUTE_MS);
  await account.addCatches(
    [2.1, 2.45, 3, 3.2, 4.05].map((weightLb) => ({ lakeId: lake.id, weightLb, caughtAt })),
  );
  await signInToMap(page, account);

  await openLogCatch(page);
  await getField(page, 'Weight').fill('2.6');
  await saveCatch(page);

  await expect(page.getByRole('status')).toContainText(
    'Replaces your 2.10 lb. Best five up 0.50 lb to 15.30 lb.',
  );
  await getButton(page, 'Logbook').click();
  await getTripHeadings(page).click();
  await expect(getVisibleText(page, '15.30 lb on the scale')).toBeVisible();
});

test('search finds a catch by its lure’s nickname, offline', async ({ page, context, account }) => {
  const lake = await account.addLake();
  await account.addCatches([
    { lakeId: lake.id, lureId: 'stick_worm', caughtAt: '2024-05-01T12:00:00Z' },
    { lakeId: lake.id, lureId: 'buzzbait', caughtAt: '2024-06-01T12:00:00Z' },
  ]);
  await signInToLogbook(page, account);
  await expect(getTripHeadings(page)).toHaveCount(2);
  await context.setOffline(true);

  await getField(page, 'Search catches').pressSequentially('senko');

  await expect(getTripHeadings(page)).toHaveText([/^May 1, 2024/]);
});

test('scrolling reaches catches beyond the first page', async ({ page, account }) => {
  const lake = await account.addLake();
  await account.addCatches(
    Array.from({ length: 90 }, (_, index) => ({
      lakeId: lake.id,
      caughtAt: toIsoString(Date.UTC(2024, 0, 1 + index, 17)),
    })),
  );
  await signInToLogbook(page, account);
  await getTripHeadings(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, /^Trip: Jan 1, 2024/)).toBeVisible({ timeout: 500 });
  }).toPass();
});
