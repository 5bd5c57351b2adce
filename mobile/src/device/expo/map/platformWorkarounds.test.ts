import { Platform } from 'react-native';

import { SHAPE_Z_INDEXES } from '@/constants/map';

import {
  convertCameraToRegion,
  convertRegionToCamera,
  groupShapeLayers,
} from './platformWorkarounds';

const SIZE = { width: 512, height: 844 };
const WATER = { id: 'lake', zIndex: SHAPE_Z_INDEXES.water };
const SHORELINE = { id: 'shore', zIndex: SHAPE_Z_INDEXES.shoreline };

function getLayerKey(shapes, shape) {
  return groupShapeLayers(shapes).find((layer) => layer.shapes.includes(shape)).key;
}

test.each([4, 17])('a camera survives conversion to a region at zoom %d', (zoom) => {
  const region = convertCameraToRegion({ center: { lat: 44.5, lng: -73.3 }, zoom }, SIZE);

  expect(convertRegionToCamera(region, SIZE)).toEqual({
    center: { lat: expect.closeTo(44.5, 7), lng: -73.3 },
    zoom: expect.closeTo(zoom, 5),
  });
});

test('only Android’s region latitude is corrected to the center of the view', () => {
  const region = { latitude: 40, longitude: -90, latitudeDelta: 40, longitudeDelta: 45 };
  const expectedLat = Platform.select({ android: 43.16, ios: 40 });

  expect(convertRegionToCamera(region, SIZE).center.lat).toBeCloseTo(expectedLat, 1);
});

test('a region across the antimeridian has a finite zoom', () => {
  const region = { latitude: 0, longitude: 179, latitudeDelta: 60, longitudeDelta: -315 };

  expect(convertRegionToCamera(region, SIZE).zoom).toBe(4);
});

test('new water remounts the shoreline above it only on iOS', () => {
  const pond = { id: 'pond', zIndex: SHAPE_Z_INDEXES.water };

  const isRemounted =
    getLayerKey([WATER, SHORELINE], SHORELINE) !== getLayerKey([WATER, pond, SHORELINE], SHORELINE);

  expect(isRemounted).toBe(Platform.OS === 'ios');
});

test('new strokes never remount the water', () => {
  const bank = { id: 'bank', zIndex: SHAPE_Z_INDEXES.bank };

  expect(getLayerKey([bank, WATER, SHORELINE], WATER)).toBe(getLayerKey([WATER], WATER));
});
