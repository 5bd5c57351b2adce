import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DELAY_MS = 400;

// The default phone and the light theme come last, so that the page ends in its initial state.
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/**
 * Writes the current screen for each phone and color scheme. `prepare` runs after each resize, for
 * example to scroll a section into view.
 */
export async function captureScreen(
  page: Page,
  name: string,
  prepare?: () => Promise<unknown>,
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await prepare?.();
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${viewport.width}x${viewport.height}-${colorScheme}/${name}.png`,
      });
    }
  }
}
