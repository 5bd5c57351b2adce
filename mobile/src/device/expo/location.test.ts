import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeLocation = Location as unknown as Record<keyof typeof Location, jest.Mock>;
const subscription = { remove: jest.fn() };

function buildPosition(accuracy: number | null) {
  return { coords: { latitude: 34.42, longitude: -86.2, accuracy }, timestamp: 1000.4 };
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.watchPositionAsync.mockResolvedValue(subscription);
});

test.each(['granted', 'denied'])('reports a prompt that ends as %s', async (status) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ canAskAgain: true });
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue({ status });
  expect(await location.requestPermission()).toBe(status);
});

test('makes no request once permission is granted', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  });
  expect(await location.requestPermission()).toBe('granted');
  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports denied while location services are off', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await location.getPermission()).toBe('denied');
});

test('has no last known fix on a phone that never had one', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  expect(await location.getLastKnownFix()).toBeUndefined();
});

test.each([null, -1, 0])('treats an accuracy of %s as unknown', async (accuracy) => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(buildPosition(accuracy));
  expect(await location.getLastKnownFix()).toMatchObject({ accuracyM: undefined });
});

test('converts each watched position to a fix', async () => {
  const onFix = jest.fn();
  await location.watchPosition(onFix);
  nativeLocation.watchPositionAsync.mock.lastCall[1](buildPosition(4));
  expect(onFix).toHaveBeenCalledWith({ lat: 34.42, lng: -86.2, accuracyM: 4, timestampMs: 1000 });
});

test('asks for updates even when the boat is not moving', async () => {
  await location.watchPosition(jest.fn());
  expect(nativeLocation.watchPositionAsync.mock.lastCall[0]).toMatchObject({ distanceInterval: 0 });
});

test('stops the native watch on unsubscribe', async () => {
  const unsubscribe = await location.watchPosition(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
