import { getSunTimes, isSunUp } from './sunTimes';
import { getLocalDate, HOUR_MS, MINUTE_MS, toTimeMs } from './time';

const FLORIDA = { lat: 29, lng: -81, timeZone: 'America/New_York' };
const AUCKLAND = { lat: -36.833333, lng: 174.8, timeZone: 'Pacific/Auckland' };
const ANCHORAGE = { lat: 61.216667, lng: -149.866667, timeZone: 'America/Anchorage' };
const SVALBARD = { lat: 78.216667, lng: 15.633333, timeZone: 'Arctic/Longyearbyen' };
const SAMOA = { lat: -13.8, lng: -171.8, timeZone: 'Pacific/Apia' };

// Expected times are from the US Naval Observatory.
test.each([
  ['sunrise', '2019-01-15', FLORIDA, '2019-01-15T12:19:00Z'],
  ['sunset', '2019-06-21', FLORIDA, '2019-06-22T00:26:00Z'],
  ['sunrise', '2020-01-16', AUCKLAND, '2020-01-15T17:18:00Z'],
  ['sunset', '2020-06-24', ANCHORAGE, '2020-06-25T07:42:00Z'],
] as const)('%s on %s at %j is within 2 minutes of %s', (event, date, location, expectedTime) => {
  const sunTimes = getSunTimes(location, date, location.timeZone);

  expect(Math.abs(toTimeMs(sunTimes[event]) - toTimeMs(expectedTime))).toBeLessThanOrEqual(
    2 * MINUTE_MS,
  );
});

test('keeps the local date where the time zone is a day ahead of the longitude', () => {
  const { sunrise } = getSunTimes(SAMOA, '2026-04-10', SAMOA.timeZone);

  expect(getLocalDate(sunrise, SAMOA.timeZone)).toBe('2026-04-10');
});

test.each([
  ['2020-01-15', 'polar_night', 6],
  ['2020-06-25', 'polar_day', 16],
])('%s in Svalbard is a %s with a %d-hour fallback', (date, expectedState, expectedHours) => {
  const { sunrise, sunset, polarState } = getSunTimes(SVALBARD, date, SVALBARD.timeZone);

  expect(polarState).toBe(expectedState);
  expect(toTimeMs(sunset) - toTimeMs(sunrise)).toBe(expectedHours * HOUR_MS);
});

test.each([
  ['2019-01-15T17:00:00Z', true],
  ['2019-01-15T11:00:00Z', false],
])('isSunUp in Florida at %s is %s', (instant, expected) => {
  expect(isSunUp(FLORIDA, instant)).toBe(expected);
});
