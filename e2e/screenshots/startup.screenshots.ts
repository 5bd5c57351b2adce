import { captureScreen } from '../support/captureScreen';
import { getButton, openTab, signIn } from '../support/navigation';
import { test } from '../support/screenshotFixtures';

test('storage error', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('storage is unavailable');
    };
  });
  await page.goto('/');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'startup-storage-error');
});

test('render error', async ({ page, account }) => {
  await account.addLake();
  await signIn(page, account.email);
  await page.getByText(/Water about/).waitFor();
  await page.evaluate(() => {
    // Injected earlier, the fault could reach a background render and remove the tab bar.
    document.addEventListener('pointerup', () => {
      // eslint-disable-next-line no-extend-native -- The Plan tab calls this method while it renders.
      Date.prototype.toISOString = () => {
        throw new RangeError('Invalid time value');
      };
    });
  });
  await openTab(page, 'Plan');
  await getButton(page, 'Reload Laydown').waitFor();
  await captureScreen(page, 'startup-render-error');
});
