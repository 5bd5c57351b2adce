import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getForecast } from '@/database/repositories/forecastRepository';
import { refreshForecast } from '@/stores/forecastActions';
import type { WeatherSnapshot } from '@/types/api';
import type { StoredForecast } from '@/types/records';
import { findNearestHour, getGridCell } from '@/utils/forecast';
import type { LakeCenter } from '@/utils/geo';
import { MINUTE_MS } from '@/utils/time';

import { useAccount } from './useAccount';
import { useCurrentTimeMs } from './useCurrentTime';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOnline } from './useIsOnline';

interface ForecastResult {
  forecast?: StoredForecast;
  /** True while there is nothing to show yet. Without it, a missing value is unavailable. */
  isLoading: boolean;
  refresh: () => void;
}

interface CurrentWeatherResult extends Omit<ForecastResult, 'forecast'> {
  weather?: WeatherSnapshot;
  fetchedAtMs?: number;
}

export const FORECAST_DOWNLOAD_KEY = 'forecastDownload';

/** Each check downloads only a forecast that is missing or stale, so it also retries a failure. */
const CHECK_INTERVAL_MS = MINUTE_MS;

/** Returns the stored forecast at once, and keeps it fresh while there is a connection. */
export function useForecast(lake: LakeCenter | undefined): ForecastResult {
  const account = useAccount();
  const isOnline = useIsOnline();
  const gridCell = lake && getGridCell(lake);

  const stored = useDatabaseQuery({
    queryKey: ['forecast', gridCell],
    tables: ['forecasts'],
    read: async (reader) => gridCell && getForecast(reader, gridCell),
  });
  const download = useQuery({
    queryKey: [FORECAST_DOWNLOAD_KEY, account.storageId, gridCell],
    queryFn: async () => (gridCell ? refreshForecast(account, gridCell) : null),
    enabled: isOnline && gridCell !== undefined,
    staleTime: CHECK_INTERVAL_MS,
    refetchInterval: CHECK_INTERVAL_MS,
  });

  const forecast = stored.data ?? download.data ?? undefined;
  return {
    forecast,
    isLoading: !forecast && (stored.isPending || download.isFetching),
    refresh: () => void download.refetch(),
  };
}

/** Returns the stored forecast's current hour, which is undefined once the forecast has run out. */
export function useCurrentWeather(lake: LakeCenter | undefined): CurrentWeatherResult {
  const { forecast, ...state } = useForecast(lake);
  const nowMs = useCurrentTimeMs();
  const weather = useMemo(
    () => forecast && findNearestHour(forecast.hours, nowMs),
    [forecast, nowMs],
  );
  return { ...state, weather, fetchedAtMs: forecast?.fetchedAtMs };
}
