import type { Locator } from '@playwright/test';

/** Clears the header, under which the lists of Plan and Logbook start. */
const TOP_MARGIN = 36;

/** Returns a step for captureScreen that scrolls `target` to the given edge of its list. */
export function createScrollStep(
  target: Locator,
  block: ScrollLogicalPosition = 'start',
): () => Promise<void> {
  return () =>
    target.evaluate(
      (element, options) => {
        element.style.scrollMargin = `${options.topMargin}px 0 16px`;
        element.scrollIntoView({ block: options.block });
      },
      { block, topMargin: TOP_MARGIN },
    );
}
