import { getForecast, storeForecast } from '@/database/repositories/forecastRepository';
import { fetchForecastHours } from '@/services/weatherApi';
import type { Coordinates } from '@/types/geo';
import type { StoredForecast } from '@/types/records';
import { MINUTE_MS } from '@/utils/time';

import type { Account } from './account';

const MAX_FORECAST_AGE_MS = 30 * MINUTE_MS;

/** Returns the forecast of `gridCell`, downloading and storing it unless the stored one is fresh. */
export async function refreshForecast(
  { api, database, device }: Account,
  gridCell: Coordinates,
): Promise<StoredForecast> {
  const stored = await getForecast(database, gridCell);
  if (stored && Math.abs(device.clock.getTimeMs() - stored.fetchedAtMs) < MAX_FORECAST_AGE_MS) {
    return stored;
  }
  const hours = await fetchForecastHours(api, gridCell);
  const forecast = { hours, fetchedAtMs: device.clock.getTimeMs() };
  await database.runTransaction((transaction) => storeForecast(transaction, gridCell, forecast));
  return forecast;
}
