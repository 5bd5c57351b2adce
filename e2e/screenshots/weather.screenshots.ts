import { HOUR_MS } from '@/utils/time';

import { captureScreen } from '../support/captureScreen';
import { waitForServerCatch } from '../support/catches';
import { expect } from '../support/fixtures';
import { LAKE_GUNTERSVILLE } from '../support/lakes';
import { getCatchPins } from '../support/map';
import {
  getButton,
  getRegion,
  getVisibleText,
  openTab,
  signIn,
  signInToMap,
} from '../support/navigation';
import { PRODUCTION_ATTRIBUTION, serveProductionAttribution } from '../support/network';
import { TROPHY } from '../support/sampleCatches';
import { advanceClock, CAPTURE_DATE, test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test('weather with a linked attribution', async ({ page, account }) => {
  const { id: lakeId } = await account.addLake();
  await account.addCatches([{ ...TROPHY, lakeId }]);
  await waitForServerCatch(account, { weather: expect.any(Object) });
  await account.generatePlan({ lakeId, useConfidence: false });
  await account.generatePlan({ lakeId, date: CAPTURE_DATE, useConfidence: false });
  await serveProductionAttribution(page);
  const link = page.getByRole('link', { name: PRODUCTION_ATTRIBUTION.text });
  const scrollToLink = createScrollStep(link, 'end');
  await signIn(page, account.email);
  await captureScreen(page, 'lakes-attribution', scrollToLink);

  await openTab(page, 'Plan');
  await getButton(page, 'Show forecast').waitFor();
  await captureScreen(page, 'plan-attribution');
  await getButton(page, 'Show forecast').click();
  await captureScreen(page, 'plan-forecast-expanded');
  await page.getByRole('radiogroup', { name: 'Day to plan' }).getByRole('radio').nth(1).click();
  await captureScreen(page, 'plan-later-day');
  await getRegion(page, 'Past plans').getByRole('button').last().click();
  await captureScreen(
    page,
    'plan-detail-weather',
    createScrollStep(getRegion(page, 'Weather for this plan')),
  );

  await getButton(page, 'Back').click();
  await openTab(page, 'Map');
  await getCatchPins(page).click();
  await captureScreen(page, 'catch-detail-attribution', scrollToLink);
});

test('a stale forecast', async ({ page, context, account }) => {
  await account.grantPro();
  await account.addLake(LAKE_GUNTERSVILLE);
  const { id: lakeId } = await account.addLake();
  await account.generatePlan({ lakeId, date: CAPTURE_DATE, useConfidence: false });
  await signInToMap(page, account);
  await getButton(page, 'Sync status: Synced').waitFor();
  await openTab(page, 'Lakes');
  await expect(getVisibleText(page, /^\d+°/)).toHaveCount(2);
  await context.setOffline(true);
  await advanceClock(page, 5 * HOUR_MS);
  await expect(getVisibleText(page, / ago$/)).toHaveCount(2);
  await captureScreen(page, 'lakes-weather-stale');
  await openTab(page, 'Plan');
  await getButton(page, 'Show forecast').waitFor();
  await page.getByText('Updated 5 h ago').waitFor();
  await captureScreen(page, 'plan-weather-stale');
});

test('lakes while the forecast loads', async ({ page, account }) => {
  await account.addLake();
  await page.route('**/weather/forecast?*', () => undefined);
  await signIn(page, account.email);
  await captureScreen(page, 'lakes-weather-loading');
});
