import { captureScreen } from '../support/captureScreen';
import { openLogCatch, saveCatch } from '../support/catches';
import { getRegion, getToast, openTab, signInToMap } from '../support/navigation';
import { test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test('insights of one catch without a weight, a lure or weather', async ({
  page,
  context,
  account,
}) => {
  await account.grantPro();
  await account.addLake();
  await signInToMap(page, account);
  await context.setOffline(true);
  await openLogCatch(page);
  await saveCatch(page);
  await openTab(page, 'Insights');
  await getRegion(page, 'By lure').waitFor();
  await getToast(page).waitFor({ state: 'hidden' });
  await captureScreen(page, 'insights-one-catch');
  await captureScreen(page, 'insights-seasons', createScrollStep(getRegion(page, 'By season')));
  await captureScreen(page, 'insights-no-weather', createScrollStep(getRegion(page, 'By weather')));
});
