import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { saveCatch } from '@/stores/catchActions';
import { setActiveLake } from '@/stores/lakeActions';

import { buildCatchInput, buildLakeInput } from '../../../test/builders';
import { createErrorResponse, hangRequest } from '../../../test/fakeServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { layOutMaps, moveTestCamera } from '../../../test/mapEvents';
import { renderWithAccount } from '../../../test/renderWithAccount';
import { createTestDatabases } from '../../../test/standIns/createTestDatabases';
import { pickVideo } from '../../../test/testMedia';
import { MapScreen } from './MapScreen';

const Tab = createBottomTabNavigator();

const homeLake = buildLakeInput();
const farmPond = buildLakeInput({ name: 'Farm pond' });
const CATCHES = [
  buildCatchInput({ lakeId: homeLake.id, season: 'spawn', lng: -86.26 }),
  buildCatchInput({ lakeId: homeLake.id, season: 'fall', lng: -86.16 }),
  buildCatchInput({ lakeId: farmPond.id, season: 'summer', lng: -86.36 }),
];

async function renderMap(options = {}, params = undefined) {
  const app = await renderWithAccount(
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} initialParams={params} />
      <Tab.Screen name="Insights">{() => <View />}</Tab.Screen>
    </Tab.Navigator>,
    { isPro: true, lakes: [homeLake, farmPond], catches: CATCHES, ...options },
  );
  await layOutMaps();
  return app;
}

function expectPinSeasons(expectedSeasons) {
  return waitFor(() => {
    const labels = screen
      .queryAllByLabelText(/^Catch pin/)
      .map((pin) => pin.props.accessibilityLabel);
    expect(labels.map((label) => label.split(', ')[1]).sort()).toEqual(expectedSeasons);
  });
}

function logCatch(account) {
  return act(() => saveCatch(account, { catch: buildCatchInput({ lakeId: homeLake.id }) }));
}

test('shows only the active lake’s pins', async () => {
  await renderMap();

  await expectPinSeasons(['Fall', 'Spawn']);
});

test('a lake without pins leads to the pins on other waters', async () => {
  await renderMap({ catches: [buildCatchInput({ lakeId: undefined, season: 'fall' })] });

  await pressButton(/^No pins on this lake/);

  await expectPinSeasons(['Fall']);
});

test.each([
  ['Farm pond', ['Summer']],
  ['All waters', ['Fall', 'Spawn', 'Summer']],
])('switches to %s', async (choice, expectedSeasons) => {
  await renderMap();

  await pressButton('Switch lake: Lake Guntersville');
  await pressControl('radio', choice);

  await expectPinSeasons(expectedSeasons);
});

test('unmounts the map behind another tab only on Android', async () => {
  await renderMap();

  await fireEvent.press(screen.getByText('Insights'));

  const maps = screen.queryAllByTestId('map-view', { includeHiddenElements: true });
  expect(maps).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

test('keeps the camera after a visit to another tab', async () => {
  const camera = { center: { lat: 34.5, lng: -86.2 }, zoom: 13 };
  await renderMap();
  await expectPinSeasons(['Fall', 'Spawn']);
  await moveTestCamera(camera);

  await fireEvent.press(screen.getByText('Insights'));
  await fireEvent.press(screen.getByText('Map'));

  expect(screen.getByTestId('map-view').props.initialCamera).toMatchObject(camera);
});

test('a filter without a match shows no pins and says so', async () => {
  await renderMap();

  await pressButton(/^Season(?! key)/);
  await pressControl('radio', 'Winter');

  expect(await screen.findByText('No catches match')).toBeOnTheScreen();
  await expectPinSeasons([]);
});

test('a highlight narrows a free user’s pins until it is cleared', async () => {
  const highlight = { title: 'Fall bass', filter: { lakeId: homeLake.id, season: 'fall' } };
  await renderMap({ isPro: false }, { highlight });
  await expectPinSeasons(['Fall']);

  await pressButton('Clear Fall bass');

  await expectPinSeasons(['Fall', 'Spawn']);
});

test('switching lakes on another tab clears a highlight', async () => {
  const highlight = { title: 'Fall bass', filter: { lakeId: homeLake.id, season: 'fall' } };
  const { account } = await renderMap({}, { highlight });

  await act(() => setActiveLake(account, farmPond.id));

  await expectPinSeasons(['Summer']);
});

test('a new catch clears a highlight that would hide its pin', async () => {
  const highlight = { title: 'Fall bass', filter: { lakeId: homeLake.id, season: 'fall' } };
  const { account } = await renderMap({ catches: [] }, { highlight });
  const input = buildCatchInput({
    lakeId: homeLake.id,
    season: 'spawn',
    caughtAt: '2026-04-10T14:01:00Z',
  });

  await act(() => saveCatch(account, { catch: input }));

  await expectPinSeasons(['Spawn']);
});

test('keeps its pins when the tileset cannot be opened', async () => {
  const openTileset = () => Promise.reject(new Error('disk is full'));
  await renderMap({ device: { databases: { ...createTestDatabases(), openTileset } } });

  expect(await screen.findByText('Shorelines didn’t load.')).toBeVisible();
  await expectPinSeasons(['Fall', 'Spawn']);
});

test('shows the angler’s position', async () => {
  const { device } = await renderMap();

  await act(() =>
    device.location.emitFix({ lat: 34.4, lng: -86.2, timestampMs: device.clock.getTimeMs() }),
  );

  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
});

test('says that an account without catches has no pins', async () => {
  await renderMap({ lakes: [], catches: [] });

  expect(await screen.findByText('No pins here yet')).toBeVisible();
});

test.each(['Add your lake', 'Log catch'])(
  'offers "%s" to an account without a lake',
  async (name) => {
    await renderMap({ lakes: [], catches: [] });

    expect(await screen.findByRole('button', { name })).toBeEnabled();
  },
);

test('falls back from the street map to the bundled map when the signal drops', async () => {
  const { device } = await renderMap();
  await pressButton('Map style');
  await pressControl('radio', 'Street map');
  expect(await screen.findByTestId('map-view')).not.toHaveProp('landColor', expect.any(String));

  await act(() => device.connectivity.setState({ isConnected: false }));

  expect(screen.getByTestId('map-view')).toHaveProp('landColor', expect.any(String));
});

describe('sync status', () => {
  test('marks an offline catch on its pin', async () => {
    const { account } = await renderMap({ catches: [], isOnline: false });

    await logCatch(account);

    expect(
      await screen.findByLabelText(/^Catch pin: Largemouth, Spawn, .*on this phone$/),
    ).toBeOnTheScreen();
  });

  test('counts an offline catch in the pill', async () => {
    const { account } = await renderMap({ catches: [], isOnline: false });

    await logCatch(account);

    expect(await screen.findByText('Offline, 1 to sync')).toBeVisible();
  });

  test('retries a rejected catch', async () => {
    const { account, server } = await renderMap({ catches: [] });
    server.setRoute('POST /sync', async (request) => {
      const { changes } = await request.json();
      const rejection = { status: 'rejected', error: { code: 'invalid_request', message: '' } };
      const results = changes.map((change) => ({
        mutationId: change.mutationId,
        ...(change.catch ? rejection : { status: 'applied' }),
      }));
      return Response.json({ results });
    });
    await logCatch(account);
    await pressButton('Sync status: 1 didn’t sync');
    server.setRoute('POST /sync');

    await pressButton('Retry');

    expect(await screen.findByText('Everything on this phone is backed up.')).toBeOnTheScreen();
  });

  test('shows the progress of an upload', async () => {
    const app = await renderMap({ catches: [] });
    const clip = await pickVideo(app, 2000);
    const halfSentUpload = { partCount: 2, partSizeBytes: 1000, receivedPartNumbers: [1] };
    app.server.setRoute('POST /media/uploads', () => Response.json(halfSentUpload));
    app.server.setRoute(`PUT /media/uploads/${clip.id}/parts/2`, hangRequest);
    await act(() => saveCatch(app.account, { catch: buildCatchInput(), addedMedia: [clip] }));

    await pressButton(/^Sync status/);

    expect(await screen.findByLabelText('Clip 1 of Largemouth: Uploading 50%')).toBeOnTheScreen();
  });

  test('offers sign-in when the token has expired', async () => {
    const { account, server } = await renderMap({ catches: [] });
    server.setRoute('POST /sync', () => createErrorResponse(401, 'unauthorized'));
    await logCatch(account);

    await pressButton('Sync status: Sign in again to sync');

    expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeEnabled();
  });
});
