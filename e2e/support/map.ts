import type { Locator, Page } from '@playwright/test';

/** Longer than the interval over which Leaflet measures a drag's speed for inertia. */
export const DRAG_SETTLE_MS = 120;

/** A pin's label is, for example, "Catch pin: Largemouth, Spawn, on this phone". */
export function getCatchPins(
  page: Page,
  syncState: 'on this phone' | 'synced' | 'sync failed' | '' = '',
): Locator {
  return page.getByRole('button', { name: new RegExp(`^Catch pin: .*${syncState}$`) });
}

/** Its text is, for example, "Synced" or "Offline, 2 to sync". */
export function getSyncPill(page: Page): Locator {
  return page.getByRole('button', { name: /^Sync status: / });
}

/** Drags the map under a pin picker's pin; the pin moves the opposite way on the ground. */
export async function dragPinPicker(page: Page, offset: { x: number; y: number }): Promise<void> {
  const picker = page.getByRole('group', { name: 'Pin picker' }).last();
  await picker.hover();
  const box = await picker.boundingBox();
  if (!box) {
    throw new Error('the pin picker has no bounding box');
  }
  const endX = box.x + box.width / 2 + offset.x;
  const endY = box.y + box.height / 2 + offset.y;
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 5 });
  await page.waitForTimeout(DRAG_SETTLE_MS);
  await page.mouse.up();
}
