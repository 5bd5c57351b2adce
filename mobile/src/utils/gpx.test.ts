import { buildCatchInput, buildLure } from '../../test/builders';
import { formatGpx } from './gpx';

function exportGpx(...overridesList) {
  return formatGpx(
    overridesList.map((overrides) => buildCatchInput(overrides)),
    { lakes: [], lures: [buildLure()], units: 'imperial' },
  );
}

test('writes a catch as a GPX 1.1 waypoint', () => {
  const gpx = exportGpx({ caughtAt: '2024-04-13T11:42:00.250Z', weightLb: 4.5, depthFt: 6 });

  expect(gpx).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Laydown" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="34.4231000" lon="-86.2654000">
    <time>2024-04-13T11:42:00Z</time>
    <name>LD1 4lb8oz Largemouth</name>
    <desc>Apr 13 2024 6:42 AM, Spinnerbait, White, 6 ft deep</desc>
    <sym>Fishing Area</sym>
  </wpt>
</gpx>
`);
});

test('escapes markup and drops characters that XML forbids', () => {
  expect(exportGpx({ color: 'Black & <blue>\x07' })).toContain('Black &amp; &lt;blue&gt;</desc>');
});

test.each([
  ['only a lake', { positionSource: 'lake_center' }],
  ['no position yet', { lat: undefined, lng: undefined }],
])('omits a catch with %s', (_name, overrides) => {
  expect(exportGpx(overrides)).not.toContain('<wpt');
});

test('gives equal catches names that differ within 10 characters', () => {
  const names = exportGpx({}, {}).match(/(?<=<name>).{10}/g);

  expect(new Set(names).size).toBe(2);
});
