import fc from 'fast-check';

import {
  formatBytes,
  formatDecimalWeight,
  formatDepth,
  formatDistance,
  formatLength,
  formatPressureValue,
  formatTemperature,
  formatWeight,
  formatWindSpeed,
} from './units';

describe('formatWeight', () => {
  test.each([
    [4.5, '4 lb 8 oz'],
    [0.875, '14 oz'],
    [4.99, '5 lb'],
    [0, '0 lb'],
  ])('formats %d lb as %s', (weightLb, expected) => {
    expect(formatWeight(weightLb, 'imperial')).toBe(expected);
  });

  test('never shows 16 oz', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 25_000 }), (thousandths) => {
        expect(formatWeight(thousandths / 1000, 'imperial')).not.toContain('16 oz');
      }),
      { numRuns: 1000 },
    );
  });
});

test.each([
  ['5 lb 12 oz', '2.61 kg', formatWeight, 5.75],
  ['15.30 lb', '6.94 kg', formatDecimalWeight, 15.3],
  ['21.25 in', '54 cm', formatLength, 21.25],
  ['12 ft', '3.7 m', formatDepth, 12],
  ['32°', '0°', formatTemperature, -0.2],
  ['11 mph', '18 km/h', formatWindSpeed, 5],
  ['29.92', '1013', formatPressureValue, 1013.25],
  ['13 ft', '4 m', formatDistance, 4],
  ['3.2 mi', '5.1 km', formatDistance, 5100],
])(
  'formats one stored value as %s and %s',
  (expectedImperial, expectedMetric, formatValue, value) => {
    expect(formatValue(value, 'imperial')).toBe(expectedImperial);
    expect(formatValue(value, 'metric')).toBe(expectedMetric);
  },
);

test.each([
  [820_000, '820 KB'],
  [12_000_000, '12 MB'],
  [12_000_001, '12.1 MB'],
  [1_200_000_000, '1.2 GB'],
])('formatBytes formats %d as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
