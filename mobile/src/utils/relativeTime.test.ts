import { formatAge, formatDay, formatDuration } from './relativeTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

test.each([
  ['2027-03-16T04:00:00Z', 'Today'],
  ['2027-03-15T04:00:00Z', 'Yesterday'],
  ['2027-03-16T15:00:00Z', 'Tomorrow'],
  ['2027-03-13T15:00:00Z', 'Sat, Mar 13'],
  ['2024-03-13T15:00:00Z', 'Mar 13, 2024'],
])('formatDay formats %s as %s', (instant, expected) => {
  expect(formatDay(instant, 'America/Chicago', Date.parse('2027-03-15T15:00:00Z'))).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [30 * HOUR_MS, '30 h ago'],
  [3 * DAY_MS, '3 days ago'],
])('formatAge formats %d ms as %s', (ageMs, expected) => {
  expect(formatAge(0, ageMs)).toBe(expected);
});

test.each([
  [45 * MINUTE_MS, '45 min'],
  [HOUR_MS - 1, '1 h'],
  [200 * MINUTE_MS, '3 h 20 min'],
])('formatDuration formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
