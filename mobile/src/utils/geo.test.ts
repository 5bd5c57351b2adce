import { findCatchLake, getDistanceM, getTimeZone } from './geo';

const POSITION = { lat: 34, lng: -86 };
const LAKE_AT_11_KM = { id: 'near', centerLat: 34.1, centerLng: -86 };
const LAKE_AT_56_KM = { id: 'middle', centerLat: 34.5, centerLng: -86 };
const LAKE_AT_67_KM = { id: 'far', centerLat: 34.6, centerLng: -86 };
const LAKES = [LAKE_AT_67_KM, LAKE_AT_56_KM, LAKE_AT_11_KM];

test('getDistanceM measures one degree of latitude', () => {
  expect(getDistanceM(POSITION, { lat: 35, lng: -86 })).toBeCloseTo(111_195, -1);
});

test('getTimeZone returns the zone at the position', () => {
  expect(getTimeZone({ lat: 34.42, lng: -86.26 })).toBe('America/Chicago');
});

describe('findCatchLake', () => {
  test('prefers the active lake within 60 km to a nearer one', () => {
    expect(findCatchLake(POSITION, LAKES, 'middle')).toBe(LAKE_AT_56_KM);
  });

  test('takes the nearest lake when the active one is over 60 km away', () => {
    expect(findCatchLake(POSITION, LAKES, 'far')).toBe(LAKE_AT_11_KM);
  });

  test('returns undefined when no lake is within 60 km', () => {
    expect(findCatchLake(POSITION, [LAKE_AT_67_KM], 'far')).toBeUndefined();
  });
});
