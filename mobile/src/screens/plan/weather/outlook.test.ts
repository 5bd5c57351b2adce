import { buildWeather } from '../../../../test/builders';
import { describeOutlook } from './outlook';

test.each([
  [{}, 'Settled weather.'],
  [{ pressureHpa: 1009 }, 'Settled weather.'],
  [{ pressureHpa: 1007 }, 'A front is on the way.'],
  [{ pressureHpa: 1017 }, 'High pressure is building.'],
  [{ weatherCode: 73 }, 'Snow around 3 PM.'],
  [{ windSpeedMs: 9 }, 'Strong wind from 3 PM.'],
  [{ windSpeedMs: 9, weatherCode: 95 }, 'Storms around 3 PM.'],
])('a change to %j reads "%s"', (change, expectedHeadline) => {
  const hours = [
    buildWeather({ pressureHpa: 1012 }),
    buildWeather({ time: '2026-04-10T20:00:00Z', ...change }),
  ];

  expect(describeOutlook(hours, 'America/Chicago').headline).toBe(expectedHeadline);
});
