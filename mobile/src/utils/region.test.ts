import { getRegion } from './region';

test.each([
  ['Lake Guntersville', 34.42, -86.26, 'southeast'],
  ['Lake Champlain', 44.53, -73.33, 'northeast'],
  ['Lake Fork', 32.83, -95.57, 'south_central'],
  ['Mille Lacs', 46.24, -93.65, 'midwest'],
  ['Clear Lake', 39.05, -122.82, 'west'],
  ['Lago La Plata, Puerto Rico', 18.33, -66.23, 'southeast'],
  ['Lake Wilson, Hawaii', 21.49, -158.03, 'west'],
  ['the middle of Lake Michigan', 43.5, -87.1, 'midwest'],
  ['the US side of Lake St. Clair', 42.48, -82.8, 'midwest'],
  ['Chesapeake Bay', 39.3, -76.25, 'northeast'],
  ['Lake Simcoe, Ontario', 44.43, -79.35, 'north_intl'],
  ['Lake El Salto, Mexico', 24.13, -106.68, 'north_intl'],
  ['Lake Biwa, Japan', 35.3, 136.15, 'north_intl'],
  ['a Dutch lake at the latitude of the Aleutians', 51.8, 5.3, 'north_intl'],
  ['Loskop Dam, South Africa', -25.43, 29.33, 'south_intl'],
])('getRegion of %s', (_name, lat, lng, expectedRegion) => {
  expect(getRegion({ lat, lng })).toBe(expectedRegion);
});
