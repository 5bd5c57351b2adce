import { captureScreen } from '../support/captureScreen';
import { failDatabase, stallDatabase } from '../support/databaseFaults';
import { getButton, openTab, signIn } from '../support/navigation';
import { test } from '../support/screenshotFixtures';
import { createScrollStep } from '../support/scrolling';

test('locked and empty insights', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights-locked');
  await account.grantPro();
  await page.getByRole('heading', { name: 'No catches yet' }).waitFor();
  await captureScreen(page, 'insights-empty');
  await getButton(page, /^Date filter/).click();
  await captureScreen(page, 'insights-date-filter');
  await page.getByRole('radio', { name: 'Last year' }).click();
  await captureScreen(page, 'insights-no-matches');
});

test('insights loading and failed', async ({ page, account }) => {
  await account.grantPro();
  await account.addLake();
  await signIn(page, account.email);
  await page.getByText(/Water about/).waitFor();
  await failDatabase(page);
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights-error');

  await stallDatabase(page);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'insights-loading');
});

test('full insights', async ({ page }) => {
  await signIn(page, 'pro@example.com');
  await openTab(page, 'Map');
  await getButton(page, 'Sync status: Synced').waitFor();
  await openTab(page, 'Insights');
  await page.getByRole('heading', { name: 'By lure' }).waitFor();
  await captureScreen(page, 'insights');
  const sections = { time: 'By time of day', weather: 'By weather', bests: 'Personal bests' };
  for (const [suffix, name] of Object.entries(sections)) {
    await captureScreen(
      page,
      `insights-${suffix}`,
      createScrollStep(page.getByRole('region', { name })),
    );
  }
  await getButton(page, /^Lure filter/).click();
  await captureScreen(page, 'insights-lure-filter');
});
