import { type CDPSession, expect, type Page } from '@playwright/test';

import { auditScreen } from './auditScreen';
import { setFontScale } from './displaySettings';

const OUTPUT_DIRECTORY = 'screenshots';
/** Covers a sheet's animation and the local read that follows a tap. */
const TRANSITION_DELAY_MS = 400;
/** The timeout ends the wait on a screen that animates forever, such as a skeleton. */
const RENDER_WAIT = { idleMs: 100, timeoutMs: 600 };

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

interface Variant {
  name: string;
  phone: typeof LARGE_PHONE;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const DEFAULT_VARIANT: Variant = {
  name: '390x844-light',
  phone: LARGE_PHONE,
  colorScheme: 'light',
  fontScale: 1,
};
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { name: '390x844-large-text', phone: LARGE_PHONE, colorScheme: 'light', fontScale: 1.5 },
  { name: '320x568-light', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '320x568-dark', phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '390x844-dark', phone: LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
];

/** Resolves once the document has stopped changing and scrolling. */
function waitForRender(page: Page): Promise<void> {
  return page.evaluate(async ({ idleMs, timeoutMs }) => {
    const startTimeMs = performance.now();
    let changeTimeMs = startTimeMs;
    function recordChange(): void {
      changeTimeMs = performance.now();
    }
    document.addEventListener('scroll', recordChange, { capture: true });
    const observer = new MutationObserver(recordChange);
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    do {
      // A resize or a media query change is reported in one frame and rendered by the next.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    } while (performance.now() < Math.min(changeTimeMs + idleMs, startTimeMs + timeoutMs));
    observer.disconnect();
    document.removeEventListener('scroll', recordChange, { capture: true });
  }, RENDER_WAIT);
}

async function applyVariant(page: Page, devTools: CDPSession, variant: Variant): Promise<void> {
  // The viewport comes first, because the safe area's frame is measured when its insets change.
  await page.setViewportSize(variant.phone.viewport);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.phone.insets });
  await setFontScale(page, variant.fontScale);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await waitForRender(page);
}

/** Gives a new page its safe area, so that the map is framed as in the first picture. */
export async function applyDefaultInsets(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: DEFAULT_VARIANT.phone.insets,
  });
}

/**
 * Audits the current screen and writes its picture, once for each variant. `prepare` runs before
 * each picture, for example to scroll a section into view.
 */
export async function captureScreen(
  page: Page,
  name: string,
  prepare?: () => Promise<unknown>,
): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const violations: string[] = [];
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  for (const variant of VARIANTS) {
    await applyVariant(page, devTools, variant);
    if (prepare) {
      await prepare();
      await waitForRender(page);
    }
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png` });
    violations.push(...(await auditScreen(page)));
  }
  await applyVariant(page, devTools, DEFAULT_VARIANT);
  expect.soft([...new Set(violations)], `audit of ${name}`).toEqual([]);
}
