import { parseCoordinate, parseCoordinatePair } from './coordinates';

test.each([
  '-86.2003',
  '-86,2003',
  '−86.2003',
  '(86.2003)',
  '86.2003-',
  '-8.62003E+01',
  '86.2003 W',
  '86.2003°W',
  'W86 12.018',
  'W 086° 12.018′',
  `86°12'01.08"W`,
])('reads the longitude %s', (cell) => {
  expect(parseCoordinate(cell, 'lng')).toBeCloseTo(-86.2003, 6);
});

test.each(['181', '86.2 N', '86 61.0', '86.5 12', 'about 86', '-86.200.300'])(
  'rejects the longitude %s',
  (cell) => {
    expect(parseCoordinate(cell, 'lng')).toBeUndefined();
  },
);

test.each([
  '34.5, -86.25',
  '34.5,-86.25',
  '34.5 -86.25',
  '34,5; -86,25',
  '34,5, -86,25',
  `34°30'N 86°15'W`,
  'N34 30.000 W86 15.000',
  'N 34 30.000, W 86 15.000',
])('reads the pair %s', (cell) => {
  expect(parseCoordinatePair(cell)).toEqual({ lat: 34.5, lng: -86.25 });
});

test('does not take one number with a decimal comma for a pair', () => {
  expect(parseCoordinatePair('34,42')).toBeUndefined();
});
