import { act, fireEvent, screen } from '@testing-library/react-native';

import { GPS_TIMEOUT_MS } from '@/constants/limits';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { BOAT_POSITION, buildFix, listSavedCatches } from '../../../test/catchLoggingFixtures';
import { pressButton } from '../../../test/interactions';
import {
  launchOnLake,
  renderCatchLogging,
  saveOpenDraft,
  TEST_LAKE,
} from '../../../test/renderCatchLogging';
import { restartApp, type TestAccount } from '../../../test/testAccount';

const PIN = { lat: 34.41, lng: -86.25 };

async function advanceTime({ device }: TestAccount, durationMs: number) {
  device.clock.advanceTimeMs(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function dropPin() {
  await fireEvent(await screen.findByLabelText('Pin picker'), 'change', PIN);
}

async function expectSavedCatch({ account }: TestAccount, expected: object) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(await listSavedCatches(account)).toMatchObject([expected]);
}

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

describe('a catch saved before its fix', () => {
  async function saveWithoutFix(lastKnownFix?: ReturnType<typeof buildFix>) {
    const app = await launchOnLake({ hasFix: false });
    app.device.location.lastKnownFix = lastKnownFix;
    await pressButton('Log catch');
    await saveOpenDraft();
    return app;
  }

  test('is stored at once', async () => {
    await expectSavedCatch(await saveWithoutFix(), { lat: undefined, lakeId: TEST_LAKE.id });
  });

  test('takes the fix when it arrives', async () => {
    const app = await saveWithoutFix();
    await advanceTime(app, 5000);
    await act(() => app.device.location.emitFix(buildFix(5000)));
    await expectSavedCatch(app, { ...BOAT_POSITION, positionSource: 'gps' });
  });

  test('leaves the active lake when the fix is far from it', async () => {
    const app = await saveWithoutFix();
    await act(() => app.device.location.emitFix(buildFix(0, { lat: 26.95, lng: -80.83 })));
    await expectSavedCatch(app, { lakeId: undefined, timeZone: 'America/New_York' });
  });

  test('asks for a pin when no position is known after 15 s', async () => {
    await advanceTime(await saveWithoutFix(), GPS_TIMEOUT_MS);
    expect(await screen.findByText('Your catch needs a pin')).toBeOnTheScreen();
  });

  test('shows no pin toast over its own open sheet', async () => {
    const app = await launchOnLake({ hasFix: false });
    await pressButton('Quick log');
    await pressButton('Add details');
    await advanceTime(app, GPS_TIMEOUT_MS);
    expect(screen.getByRole('heading', { name: 'Edit catch' })).toBeOnTheScreen();
    expect(screen.queryByText('Your catch needs a pin')).not.toBeOnTheScreen();
  });

  test('opens from Drop pin once the sheet of the next catch closes', async () => {
    const app = await saveWithoutFix();
    await pressButton('Log catch');
    await advanceTime(app, GPS_TIMEOUT_MS);
    await pressButton('Drop pin');
    await pressButton('Close');
    expect(await screen.findByRole('heading', { name: 'Edit catch' })).toBeOnTheScreen();
  });

  test('takes an old last known position after 15 s and asks to check it', async () => {
    const app = await saveWithoutFix(buildFix(-HOUR_MS));
    await advanceTime(app, GPS_TIMEOUT_MS);
    await screen.findByText('Check your catch’s pin');
    await expectSavedCatch(app, { ...BOAT_POSITION, positionSource: 'stale_last_known' });
  });

  test('takes the last known position after a restart', async () => {
    const app = await saveWithoutFix(buildFix(-MINUTE_MS));
    await screen.unmount();
    app.device.clock.advanceTimeMs(HOUR_MS);
    const restartedApp = await restartApp(app);
    await renderCatchLogging(restartedApp);
    await expectSavedCatch(restartedApp, { ...BOAT_POSITION, positionSource: 'last_known' });
  });

  test('takes no fix from a restart an hour later', async () => {
    const app = await saveWithoutFix();
    await screen.unmount();
    app.device.clock.advanceTimeMs(HOUR_MS);
    app.device.location.lastKnownFix = buildFix(HOUR_MS);
    const restartedApp = await restartApp(app);
    await renderCatchLogging(restartedApp);
    await screen.findByText('Your catch needs a pin');
    await expectSavedCatch(restartedApp, { lat: undefined });
  });
});

test('keeps a dropped pin when a fix arrives after it', async () => {
  const app = await launchOnLake({ hasFix: false });
  await pressButton('Log catch');
  await dropPin();
  await act(() => app.device.location.emitFix(buildFix()));
  await saveOpenDraft();
  await expectSavedCatch(app, { ...PIN, positionSource: 'manual' });
});

test('drops the GPS accuracy of a nudged pin', async () => {
  const app = await launchOnLake();
  await pressButton('Log catch');
  await dropPin();
  await saveOpenDraft();
  await expectSavedCatch(app, { ...PIN, positionAccuracyM: undefined });
});

test('restores the GPS position after a stray tap on the map', async () => {
  const app = await launchOnLake();
  await pressButton('Log catch');
  await dropPin();
  await pressButton('Put the pin back');
  await saveOpenDraft();
  await expectSavedCatch(app, { ...BOAT_POSITION, positionSource: 'gps' });
});

test('lets the angler confirm an old last known position in the sheet', async () => {
  const app = await launchOnLake({ hasFix: false });
  app.device.location.lastKnownFix = buildFix(-HOUR_MS);
  await pressButton('Log catch');
  await screen.findByText('Finding GPS…');
  await advanceTime(app, GPS_TIMEOUT_MS);
  await pressButton('Confirm');
  await saveOpenDraft();
  await expectSavedCatch(app, { ...BOAT_POSITION, positionSource: 'manual' });
});

test.each(['Log catch', 'Quick log'])(
  '%s shows the pin picker and saves its pin when location is denied',
  async (buttonName) => {
    const app = await launchOnLake({ hasFix: false });
    app.device.location.permission = 'denied';
    await pressButton(buttonName);
    await screen.findByText('Drop the pin where you caught it.');
    await saveOpenDraft();
    await expectSavedCatch(app, { lat: TEST_LAKE.centerLat, positionSource: 'manual' });
  },
);

test('Quick log saves before the first permission prompt is answered', async () => {
  const app = await launchOnLake({ hasFix: false });
  app.device.location.permission = 'undetermined';
  const permissionSpy = jest
    .spyOn(app.device.location, 'requestPermission')
    .mockReturnValue(new Promise(() => undefined));
  await pressButton('Quick log');
  await screen.findByText('Saved, will sync');
  expect(permissionSpy).toHaveBeenCalled();
});
