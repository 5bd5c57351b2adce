import { captureScreen } from '../support/captureScreen';
import { waitForServerCatch } from '../support/catches';
import { expect } from '../support/fixtures';
import { getCatchPins } from '../support/map';
import { getVisibleText, openTab } from '../support/navigation';
import { openPlanTab } from '../support/plan';
import { TROPHY } from '../support/sampleCatches';
import { test } from '../support/screenshotFixtures';

test('metric units', async ({ page, account }) => {
  const { id: lakeId } = await account.addLake();
  await account.setPreference('units', 'metric');
  await account.addCatches([{ ...TROPHY, lakeId }]);
  await waitForServerCatch(account, { weather: expect.any(Object) });
  await openPlanTab(page, account);
  await captureScreen(page, 'plan-metric');
  await openTab(page, 'Map');
  await getCatchPins(page).click();
  await getVisibleText(page, 'Sample weather').waitFor();
  await captureScreen(page, 'catch-detail-metric');
});
