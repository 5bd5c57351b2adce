import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { SHAPE_Z_INDEXES } from '@/constants/map';

import { MapView } from './MapView';
import { convertCameraToRegion, MARKER_TRACKING_MS } from './platformWorkarounds';

const mockAnimateToRegion = jest.fn();

jest.mock('./landTile', () => ({ getLandTileUri: () => 'file:///cache/land.png' }));
jest.mock('react-native-maps', () => {
  const React = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createStub = (testID) =>
    function NativeStub({ ref, ...props }) {
      React.useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createStub('map'),
    Circle: createStub('circle'),
    Marker: createStub('marker'),
    Polygon: createStub('polygon'),
    Polyline: createStub('polyline'),
    UrlTile: createStub('tile'),
  };
});

const SIZE = { width: 390, height: 844 };
const CAMERA = { center: { lat: 34.42, lng: -86.26 }, zoom: 12 };
const OTHER_CAMERA = { center: { lat: 42.45, lng: -82.7 }, zoom: 9 };
const POLYGON = {
  kind: 'polygon',
  id: 'lake',
  zIndex: SHAPE_Z_INDEXES.water,
  color: 'blue',
  rings: [[[-86, 34]], [[-85, 33]]],
};
const MARKER = {
  id: 'pin',
  position: CAMERA.center,
  label: 'Pin',
  zIndex: 1,
  content: <Text>1</Text>,
};

async function renderMap(props = {}) {
  const ref = createRef();
  const onCameraChange = jest.fn();
  await render(
    <MapView
      ref={ref}
      size={SIZE}
      initialCamera={CAMERA}
      landColor="#E6EDD9"
      shapes={[POLYGON]}
      markers={[]}
      onCameraChange={onCameraChange}
      {...props}
    />,
  );
  return { ref, onCameraChange };
}

async function renderReadyMap(props) {
  const result = await renderMap(props);
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  return result;
}

function stopCamera(camera) {
  return fireEvent(
    screen.getByTestId('map'),
    'regionChangeComplete',
    convertCameraToRegion(camera, SIZE),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('mounts no children before the map is ready', async () => {
  await renderMap();

  expect(screen.getByTestId('map')).toBeEmptyElement();
});

test('repeats a camera move that was requested before the map was ready', async () => {
  const { ref } = await renderMap();
  ref.current.moveCamera(OTHER_CAMERA, { isAnimated: true });

  await fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    convertCameraToRegion(OTHER_CAMERA, SIZE),
    0,
  );
});

test('keeps a panned camera when the ready event repeats', async () => {
  await renderReadyMap();
  await stopCamera(OTHER_CAMERA);

  await fireEvent(screen.getByTestId('map'), 'mapReady');

  const [region] = mockAnimateToRegion.mock.lastCall;
  expect(region.longitude).toBeCloseTo(OTHER_CAMERA.center.lng);
});

test('replaces the base map with the land tile', async () => {
  await renderReadyMap();

  expect(screen.getByTestId('tile').props).toMatchObject({
    urlTemplate: 'file:///cache/land.png',
    shouldReplaceMapContent: true,
    zIndex: -1,
  });
  expect(screen.getByTestId('map')).toHaveProp(
    'mapType',
    Platform.select({ android: 'none', ios: 'standard' }),
  );
});

test('shows the platform map without a land color', async () => {
  await renderReadyMap({ landColor: undefined });

  expect(screen.queryByTestId('tile')).toBeNull();
  expect(screen.getByTestId('map')).toHaveProp('mapType', 'standard');
});

test('passes islands as holes of a polygon without a stroke', async () => {
  await renderReadyMap();

  expect(screen.getByTestId('polygon').props).toMatchObject({
    coordinates: [{ latitude: 34, longitude: -86 }],
    holes: [[{ latitude: 33, longitude: -85 }]],
    strokeWidth: 0,
  });
});

test('stops redrawing a marker after it has been drawn', async () => {
  await renderReadyMap({ markers: [MARKER] });
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', Platform.OS === 'android');

  await act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

test('forwards a marker press', async () => {
  const onPress = jest.fn();
  await renderReadyMap({ markers: [{ ...MARKER, onPress }] });

  await fireEvent.press(screen.getByRole('button', { name: 'Pin' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('reports a camera change after a touch as a gesture', async () => {
  const { onCameraChange } = await renderReadyMap();

  await fireEvent(screen.getByTestId('map'), 'touchStart');
  await stopCamera(OTHER_CAMERA);

  expect(onCameraChange).toHaveBeenCalledWith(expect.anything(), { isGesture: true });
});

test('does not report its own camera move as a gesture', async () => {
  const { ref, onCameraChange } = await renderReadyMap();
  await fireEvent(screen.getByTestId('map'), 'touchStart');

  ref.current.moveCamera(OTHER_CAMERA, { isAnimated: false });
  await stopCamera(OTHER_CAMERA);

  expect(onCameraChange).toHaveBeenCalledWith(expect.anything(), { isGesture: false });
});
