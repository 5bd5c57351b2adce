import type { Page } from '@playwright/test';

import type { Attribution, Catalog, Change } from '@/types/api';

import { API_URL } from './environment';

const SAMPLE_ATTRIBUTION: Attribution = { text: 'Sample weather' };
export const PRODUCTION_ATTRIBUTION: Attribution = {
  text: 'Weather data by Open-Meteo.com',
  url: 'https://open-meteo.com/',
};

/** Sets `navigator.connection.type`, which Chromium has on a phone but not on a desktop. */
export function switchToCellular(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { connection } = navigator as Navigator & { connection: EventTarget };
    Object.defineProperty(connection, 'type', { value: 'cellular' });
    connection.dispatchEvent(new Event('typechange'));
  });
}

/** Rejects every change of the next POST /sync, which never reaches the server. */
export async function rejectNextPush(page: Page): Promise<void> {
  await page.route(
    `${API_URL}/sync`,
    (route) => {
      const { changes } = route.request().postDataJSON() as { changes: Change[] };
      const error = { code: 'invalid_request', message: 'rejected by the test' };
      const results = changes.map(({ mutationId }) => ({ mutationId, status: 'rejected', error }));
      return route.fulfill({ json: { results } });
    },
    { times: 1 },
  );
}

/** Serves the catalog of a server version that no longer has `lureId`. */
export async function removeCatalogLure(page: Page, lureId: string): Promise<void> {
  await page.route(`${API_URL}/catalog`, async (route) => {
    const response = await route.fetch({
      headers: { ...route.request().headers(), 'if-none-match': '' },
    });
    const catalog = (await response.json()) as Catalog;
    const lures = catalog.lures.filter(({ id }) => id !== lureId);
    await route.fulfill({ json: { ...catalog, lures } });
  });
}

/** Gives forecasts and pulled records the linked credit that a production server sends. */
export async function serveProductionAttribution(page: Page): Promise<void> {
  await page.route(`${API_URL}/{sync,weather/forecast}*`, async (route) => {
    const text = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'application/json',
      body: text.replaceAll(
        JSON.stringify(SAMPLE_ATTRIBUTION),
        JSON.stringify(PRODUCTION_ATTRIBUTION),
      ),
    });
  });
}
