import type { WeatherSnapshot } from '@/types/api';
import type { Coordinates } from '@/types/geo';
import type { StoredForecast } from '@/types/records';

import type { SqlReader, Transaction } from '../database';
import { upsertRows } from '../upsertRows';

function formatGridCell({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}

export async function getForecast(
  reader: SqlReader,
  gridCell: Coordinates,
): Promise<StoredForecast | undefined> {
  const row = await reader.getFirstRow<{ hours_json: string; fetched_at_ms: number }>(
    'SELECT hours_json, fetched_at_ms FROM forecasts WHERE grid_cell = ?',
    [formatGridCell(gridCell)],
  );
  if (!row) {
    return undefined;
  }
  return { hours: JSON.parse(row.hours_json) as WeatherSnapshot[], fetchedAtMs: row.fetched_at_ms };
}

export function storeForecast(
  transaction: Transaction,
  gridCell: Coordinates,
  forecast: StoredForecast,
): Promise<void> {
  return upsertRows(transaction, 'forecasts', [
    {
      grid_cell: formatGridCell(gridCell),
      fetched_at_ms: forecast.fetchedAtMs,
      hours_json: JSON.stringify(forecast.hours),
    },
  ]);
}
