import { act, screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import type { RootScreenProps } from '@/navigation/routes';
import { saveCatch } from '@/stores/catchActions';
import type { Catch } from '@/types/api';

import { buildCatchInput, buildWeather } from '../../../test/builders';
import { listSavedCatches, queuePickedMedia } from '../../../test/catchLoggingFixtures';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderCatchLogging } from '../../../test/renderCatchLogging';
import { TEST_TIME } from '../../../test/standIns/createTestSystem';
import { openTestAccount, type TestAccount } from '../../../test/testAccount';
import { pickVideo } from '../../../test/testMedia';
import { CatchDetailScreen } from './CatchDetailScreen';

const CATCH = buildCatchInput();

function renderScreen(app: TestAccount) {
  const props = { route: { params: { catchId: CATCH.id } } } as RootScreenProps<'CatchDetail'>;
  return renderCatchLogging(app, <CatchDetailScreen {...props} />);
}

async function openSyncedCatch(overrides: Partial<Catch> = {}) {
  const app = await openTestAccount({ catches: [{ ...CATCH, ...overrides }] });
  await renderScreen(app);
  await screen.findByRole('heading', { name: 'Largemouth' });
  return app;
}

async function attachClip({ account, device }: TestAccount) {
  const clip = await pickVideo({ account, device });
  await act(async () => {
    await saveCatch(account, { catch: CATCH, addedMedia: [clip] });
    await account.sync.waitUntilIdle();
  });
}

test('shows a stored 4.99 lb as 5 lb', async () => {
  await openSyncedCatch({ weightLb: 4.99 });
  expect(screen.getByText('5 lb')).toBeOnTheScreen();
});

test('shows an unweighed fish without a weight', async () => {
  await openSyncedCatch();
  expect(screen.getByText('Not weighed')).toBeOnTheScreen();
});

test('shows the date and time in the catch’s own zone', async () => {
  await openSyncedCatch({ caughtAt: '2024-07-19T04:50:00Z', timeZone: 'America/Chicago' });
  expect(screen.getByText('Jul 18, 2024 · 11:50 PM')).toBeOnTheScreen();
});

test('links to the weather source', async () => {
  const attribution = { text: 'Weather data by Open-Meteo', url: 'https://example.com' };
  await openSyncedCatch({ weather: buildWeather({ attribution }) });
  expect(screen.getByRole('link', { name: attribution.text })).toBeOnTheScreen();
});

test('prefers the angler’s water temperature to the estimate', async () => {
  await openSyncedCatch({ weather: buildWeather(), waterTempC: 20 });
  expect(screen.getByText('Measured')).toBeOnTheScreen();
});

test('stores the confirmation of an old last known position', async () => {
  const { account } = await openSyncedCatch({ positionSource: 'stale_last_known' });
  await pressButton('It’s right');
  await waitFor(() => expect(screen.queryByText('It’s right')).not.toBeOnTheScreen());
  expect(await listSavedCatches(account)).toMatchObject([
    { lat: CATCH.lat, positionSource: 'manual' },
  ]);
});

test('asks for the pin of a catch that never got a position', async () => {
  const app = await openTestAccount();
  await saveCatch(app.account, {
    catch: { ...CATCH, lat: undefined, lng: undefined, positionRequestedAtMs: 0 },
  });
  await renderScreen(app);
  expect(await screen.findByText('Needs a pin')).toBeOnTheScreen();
});

test('shows no map for a catch imported with only a lake', async () => {
  await openSyncedCatch({ positionSource: 'lake_center' });
  expect(screen.queryByLabelText('Catch map')).not.toBeOnTheScreen();
});

test('adds a photo and changes no other field', async () => {
  const details = { weightLb: 4.987, season: 'fall', timeZone: 'America/Denver' } as const;
  const { account, device } = await openSyncedCatch(details);
  queuePickedMedia(device);
  await pressButton('Add photo');
  await pressButton('Take photo');
  await screen.findByText('Saved, will sync');
  expect(await listSavedCatches(account)).toMatchObject([
    { ...CATCH, ...details, media: [{ mediaType: 'photo' }] },
  ]);
});

test('names a refused clip with the reason', async () => {
  const app = await openSyncedCatch();
  app.server.setRoute('POST /media/uploads', () => createErrorResponse(402, 'pro_required'));
  await attachClip(app);
  expect(await screen.findByText('Clip 1 didn’t upload')).toBeOnTheScreen();
  expect(screen.getByText('Action-camera uploads need Pro.')).toBeOnTheScreen();
});

test('says that a clip waits for Wi-Fi on cellular', async () => {
  const app = await openSyncedCatch();
  await act(() => app.device.connectivity.setState({ isCellular: true }));
  await attachClip(app);
  expect(await screen.findByText(/^Waiting for Wi-Fi/)).toBeOnTheScreen();
});

test('streams another device’s clip, also for a free angler', async () => {
  const key = '7c0e7a52-0a55-4f0e-9d55-3f2a6c1b9e10.mp4';
  await openSyncedCatch({ mediaKeys: [key] });
  await pressButton('Play clip 1');
  await waitFor(() =>
    expect(useVideoPlayer).toHaveBeenCalledWith(
      expect.objectContaining({ uri: expect.stringContaining(`/media/${key}`) }),
    ),
  );
});

test('says so when the catch is deleted on another device', async () => {
  const { account, server } = await openSyncedCatch();
  server.queuedPages.push({ catches: [{ ...CATCH, updatedAt: TEST_TIME, deletedAt: TEST_TIME }] });
  await act(() => account.sync.syncNow());
  expect(await screen.findByText('This catch was deleted')).toBeOnTheScreen();
});
