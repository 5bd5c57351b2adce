import { renderHook, waitFor } from '@testing-library/react-native';

import { refreshForecast } from '@/stores/forecastActions';
import { getGridCell } from '@/utils/forecast';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { buildLakeInput, buildWeather } from '../../test/builders';
import { createAppWrapper } from '../../test/renderWithAccount';
import { openTestAccount } from '../../test/testAccount';
import { useCurrentWeather } from './useWeather';

const LAKE = buildLakeInput({ centerLat: 34.4231, centerLng: -86.2654 });
const HOURS = [buildWeather(), buildWeather({ time: '2026-04-10T15:00:00Z' })];

async function openForecastAccount() {
  const app = await openTestAccount();
  const sendForecast = jest.fn(() => Response.json({ hours: HOURS }));
  app.server.setRoute('GET /weather/forecast', sendForecast);
  return { ...app, sendForecast };
}

async function openOfflineAccount(forecastAgeMs) {
  const app = await openForecastAccount();
  await refreshForecast(app.account, getGridCell(LAKE));
  app.device.connectivity.setState({ isConnected: false });
  app.device.clock.advanceTimeMs(forecastAgeMs);
  return app;
}

async function loadWeather(app) {
  const { result } = await renderHook(() => useCurrentWeather(LAKE), {
    wrapper: createAppWrapper(app),
  });
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return result.current.weather;
}

test('requests the forecast with rounded coordinates', async () => {
  const app = await openForecastAccount();

  await loadWeather(app);

  expect(app.sendForecast.mock.calls[0][0].url).toMatch(/\?lat=34\.4&lng=-86\.3$/);
});

test('does not download a fresh forecast again', async () => {
  const app = await openForecastAccount();
  await refreshForecast(app.account, getGridCell(LAKE));

  await loadWeather(app);

  expect(app.sendForecast).toHaveBeenCalledTimes(1);
});

test("reads the stored forecast's current hour offline", async () => {
  expect(await loadWeather(await openOfflineAccount(HOUR_MS))).toEqual(HOURS[1]);
});

test('has no weather once the stored forecast has run out', async () => {
  expect(await loadWeather(await openOfflineAccount(DAY_MS))).toBeUndefined();
});

test('has no weather when the first download fails', async () => {
  expect(await loadWeather(await openTestAccount())).toBeUndefined();
});
