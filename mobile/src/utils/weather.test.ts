import { describeSky, getCompassPoint, getSkyCondition, getWindStrength } from './weather';

describe.each([
  [3, 1, 'clear', 'Clear'],
  [4, 2, 'mixed', 'Partly cloudy'],
  [6, 3, 'overcast', 'Overcast'],
  [0, 45, 'overcast', 'Fog'],
  [4, 80, 'rain', 'Rain'],
  [8, 73, 'rain', 'Snow'],
  [8, 95, 'rain', 'Storms'],
])('%d oktas with WMO code %d', (cloudCode, weatherCode, expectedSky, expectedDescription) => {
  test(`counts as ${expectedSky}`, () => {
    expect(getSkyCondition({ cloudCode, weatherCode })).toBe(expectedSky);
  });

  test(`reads "${expectedDescription}"`, () => {
    expect(describeSky({ cloudCode, weatherCode })).toBe(expectedDescription);
  });
});

test.each([
  [1.9, 'calm'],
  [2, 'light'],
  [4, 'moderate'],
  [7, 'strong'],
])('%d m/s of wind is %s', (windSpeedMs, expectedStrength) => {
  expect(getWindStrength(windSpeedMs)).toBe(expectedStrength);
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [225, 'SW'],
  [350, 'N'],
])('a bearing of %d degrees is %s', (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
