import fc from 'fast-check';

import {
  convertWallTimeToMs,
  formatTime,
  getDeviceTimeZone,
  getLocalDate,
  getWallTime,
  isValidTimeZone,
  toIsoString,
} from './time';

const CHICAGO = 'America/Chicago';

describe('a catch at 23:50 in Chicago', () => {
  const caughtAt = '2024-07-19T04:50:00Z';

  test('keeps its own date when it is already the next day in New York', () => {
    expect(getLocalDate(caughtAt, 'America/New_York')).toBe('2024-07-19');
    expect(getLocalDate(caughtAt, CHICAGO)).toBe('2024-07-18');
  });

  test('keeps its own time', () => {
    expect(formatTime(caughtAt, CHICAGO)).toBe('11:50 PM');
  });
});

describe('getWallTime', () => {
  test.each([
    ['2024-03-10T07:59:00Z', CHICAGO, { hour: 1, minute: 59 }],
    ['2024-03-10T08:00:00Z', CHICAGO, { hour: 3, minute: 0 }],
    ['2024-03-10T06:00:00Z', CHICAGO, { day: 10, hour: 0 }],
    ['2024-01-01T00:00:00Z', 'Asia/Kathmandu', { hour: 5, minute: 45 }],
    ['2024-01-01T00:00:00Z', 'UTC', { day: 1, hour: 0 }],
  ])('reads %s in %s', (instant, timeZone, expected) => {
    expect(getWallTime(instant, timeZone)).toMatchObject(expected);
  });
});

describe('convertWallTimeToMs', () => {
  test('takes the first occurrence of a repeated time', () => {
    const wallTime = { year: 2024, month: 11, day: 3, hour: 1, minute: 30, second: 0 };
    expect(toIsoString(convertWallTimeToMs(wallTime, CHICAGO))).toBe('2024-11-03T06:30:00.000Z');
  });

  test('moves a skipped time forward', () => {
    const wallTime = { year: 2024, month: 3, day: 10, hour: 2, minute: 30, second: 0 };
    expect(formatTime(convertWallTimeToMs(wallTime, CHICAGO), CHICAGO)).toBe('3:30 AM');
  });

  test('round-trips any wall time that exists', () => {
    const timeZones = fc.constantFrom(CHICAGO, 'Europe/Madrid', 'Australia/Lord_Howe');
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2e12 }), timeZones, (timeMs, timeZone) => {
        const wallTime = getWallTime(timeMs, timeZone);
        expect(getWallTime(convertWallTimeToMs(wallTime, timeZone), timeZone)).toEqual(wallTime);
      }),
    );
  });
});

test.each([
  [CHICAGO, true],
  ['America/Bassville', false],
])('isValidTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

test('reads a zone that the device lacks in the device’s own zone', () => {
  expect(getWallTime(0, 'America/Bassville')).toEqual(getWallTime(0, getDeviceTimeZone()));
});
