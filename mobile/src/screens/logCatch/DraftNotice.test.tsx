import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, toIsoString } from '@/utils/time';

import { BOAT_POSITION, buildFix, listSavedCatches } from '../../../test/catchLoggingFixtures';
import { pressButton } from '../../../test/interactions';
import { launchOnLake, saveOpenDraft } from '../../../test/renderCatchLogging';
import { TEST_TIME } from '../../../test/standIns/createTestSystem';

const NEXT_DAY_LAT = 34.5;

async function leaveDraftOpenOvernight() {
  const app = await launchOnLake();
  await pressButton('Log catch');
  await fireEvent.changeText(await screen.findByLabelText('Weight'), '3');
  app.device.clock.advanceTimeMs(DAY_MS);
  await act(() => app.device.lifecycle.setForeground(true));
  await act(() => app.device.location.emitFix(buildFix(DAY_MS, { lat: NEXT_DAY_LAT })));
  return app;
}

test('states the age of a stale draft', async () => {
  await leaveDraftOpenOvernight();
  expect(screen.getByText('Started 24 h ago')).toBeOnTheScreen();
});

test('saves a stale draft with its own time and position', async () => {
  const { account } = await leaveDraftOpenOvernight();
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([
    { ...BOAT_POSITION, caughtAt: TEST_TIME },
  ]);
});

test('moves a stale draft to the current time and position on request', async () => {
  const { account, device } = await leaveDraftOpenOvernight();
  await pressButton('Use now');
  await screen.findByText('GPS ±13 ft');
  await saveOpenDraft();
  expect(await listSavedCatches(account)).toMatchObject([
    { lat: NEXT_DAY_LAT, caughtAt: toIsoString(device.clock.getTimeMs()), weightLb: 3 },
  ]);
});

test('does not flag an earlier time that the angler chose', async () => {
  await launchOnLake();
  await pressButton('Log catch');
  await pressButton('More');
  await fireEvent.changeText(
    screen.getByLabelText('Time'),
    toIsoString(Date.parse(TEST_TIME) - DAY_MS),
  );
  expect(screen.queryByText('Use now')).not.toBeOnTheScreen();
});
