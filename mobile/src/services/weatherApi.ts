import type { WeatherSnapshot } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import type { ApiClient } from './apiClient';

export async function fetchForecastHours(
  api: ApiClient,
  { lat, lng }: Coordinates,
): Promise<WeatherSnapshot[]> {
  const { hours } = await api.fetchData((client) =>
    client.GET('/weather/forecast', { params: { query: { lat, lng } } }),
  );
  return hours;
}
