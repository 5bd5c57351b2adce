import { render, screen } from '@testing-library/react-native';

import { refreshForecast } from '@/stores/forecastActions';
import { getGridCell } from '@/utils/forecast';
import { HOUR_MS, toIsoString, toTimeMs } from '@/utils/time';

import { buildLakeRecord, buildWeather } from '../../../../test/builders';
import { pressControl } from '../../../../test/interactions';
import { createAppWrapper } from '../../../../test/renderWithAccount';
import { TEST_TIME } from '../../../../test/standIns/createTestSystem';
import { openTestAccount } from '../../../../test/testAccount';
import { WeatherCard } from './WeatherCard';

const lake = buildLakeRecord();
const hours = [0, 90, 180, 270].map((windDirDeg, index) =>
  buildWeather({ time: toIsoString(toTimeMs(TEST_TIME) + index * HOUR_MS), windDirDeg }),
);

/** Stores a forecast for 9 AM to noon, then renders it offline `ageHours` after 9 AM. */
async function renderStoredForecast(ageHours: number) {
  const app = await openTestAccount();
  app.server.setRoute('GET /weather/forecast', () => Response.json({ hours }));
  await refreshForecast(app.account, getGridCell(lake));
  app.device.connectivity.setState({ isConnected: false });
  app.device.clock.setTimeMs(toTimeMs(TEST_TIME) + ageHours * HOUR_MS);
  await render(<WeatherCard lake={lake} date="2026-04-10" isCollapsible={false} />, {
    wrapper: createAppWrapper(app),
  });
}

test('shows the current hour of a stored forecast, with its age', async () => {
  await renderStoredForecast(2);

  expect(await screen.findByText('From S')).toBeVisible();
  expect(screen.getByText('Updated 2 h ago')).toBeVisible();
});

test('a tap on an hour shows its readings', async () => {
  await renderStoredForecast(0);

  await pressControl('radio', /^12 PM/);

  expect(screen.getByText('From W')).toBeVisible();
});

test('shows no reading once the stored forecast has run out', async () => {
  await renderStoredForecast(8);

  expect(await screen.findByText('No forecast yet')).toBeVisible();
});
