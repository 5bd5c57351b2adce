import type { Page } from '@playwright/test';

/**
 * Chromium drops a MediaQueryList's change event if `matches` is read between the change and the
 * next frame, which leaves `useColorScheme` stale. Reading from a new list preserves the event.
 */
export async function preserveMediaQueryEvents(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const descriptor = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches');
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get(this: MediaQueryList): unknown {
        return descriptor?.get?.call(matchMedia(this.media));
      },
    });
  });
}

/**
 * Emulates the system's text size by scaling font sizes and line heights. Icons, which have inline
 * sizes and their own font, keep their size as on a phone.
 */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(async (scale) => {
    document.documentElement.style.setProperty('--font-scale', String(scale));
    // The preview reads --font-scale into `Dimensions` on each resize.
    visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);

    const styleRules = [...document.styleSheets]
      .flatMap((styleSheet) => [...styleSheet.cssRules])
      .filter((rule) => rule instanceof CSSStyleRule);
    const textElements = document.querySelectorAll<HTMLElement>('[style*="Poppins"]');
    for (const { style } of [...styleRules, ...textElements]) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property);
        if (/^[\d.]+(px|rem)$/.test(value)) {
          style.setProperty(property, `calc(${value} * var(--font-scale))`);
        }
      }
    }
  }, fontScale);
}
