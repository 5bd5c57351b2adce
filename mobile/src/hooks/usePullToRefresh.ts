import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAccount } from './useAccount';
import { FORECAST_DOWNLOAD_KEY } from './useWeather';

interface PullToRefresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Syncs and renews stale forecasts. The sync status, not this hook, reports a failure. */
export function usePullToRefresh(): PullToRefresh {
  const { sync } = useAccount();
  const queryClient = useQueryClient();
  const { isPending, mutate } = useMutation({
    mutationFn: () =>
      Promise.allSettled([
        sync.syncNow(),
        queryClient.invalidateQueries({ queryKey: [FORECAST_DOWNLOAD_KEY] }),
      ]),
  });
  return { isRefreshing: isPending, refresh: () => mutate() };
}
