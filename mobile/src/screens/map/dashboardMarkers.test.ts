import { createDashboardMarkers } from './dashboardMarkers';

const CENTER = { lat: 34.4, lng: -86.2 };
const ZOOM = 14;
const DEGREES_PER_POINT = 360 / (256 * 2 ** ZOOM);

function getPositionAt(offsetPoints) {
  return { lat: CENTER.lat, lng: CENTER.lng + offsetPoints * DEGREES_PER_POINT };
}

function buildPin(offsetPoints, catchCount) {
  return { ...getPositionAt(offsetPoints), catchId: `catch-${offsetPoints}`, catchCount };
}

function createMarkers(options) {
  return createDashboardMarkers({
    viewport: { center: CENTER, zoom: ZOOM, size: { width: 390, height: 760 } },
    pins: [buildPin(0, 3)],
    spots: [],
    ...options,
  });
}

function listLabels(options) {
  return createMarkers(options).map(({ label }) => label);
}

test('a spot under a pin becomes part of that pin', () => {
  const spots = [{ name: 'Shell bar', ...getPositionAt(20) }];

  expect(listLabels({ spots })).toEqual(['Group of 3 catches, near Shell bar']);
});

test('a pin over several spots names one and counts the rest', () => {
  const spots = ['Shell bar', 'Reed point', 'Hump'].map((name) => ({ name, ...CENTER }));

  expect(listLabels({ spots })).toEqual(['Group of 3 catches, near Shell bar +2']);
});

test('a spot beside a pin has its own marker', () => {
  const spots = [{ name: 'Shell bar', ...getPositionAt(50) }];

  expect(listLabels({ spots })).toEqual(['Spot: Shell bar', 'Group of 3 catches']);
});

test('a spot between two pins joins only the nearer one', () => {
  const pins = [buildPin(0, 3), buildPin(50, 2)];
  const spots = [{ name: 'Shell bar', ...getPositionAt(30) }];

  expect(listLabels({ pins, spots })).toEqual([
    'Group of 3 catches',
    'Group of 2 catches, near Shell bar',
  ]);
});

test('a pin gets a new ID with a spot, so that the map redraws it', () => {
  const [plainMarker] = createMarkers({});
  const [flaggedMarker] = createMarkers({ spots: [{ name: 'Shell bar', ...CENTER }] });

  expect(flaggedMarker.id).not.toBe(plainMarker.id);
});

test('the own position inside a pin is a ring around that pin', () => {
  const [ownMarker] = createMarkers({ ownPosition: getPositionAt(10) });

  expect(ownMarker).toMatchObject({ id: 'ownPositionRing', position: CENTER });
});

test('the own position at the edge of a pin is drawn above that pin', () => {
  const [ownMarker, pinMarker] = createMarkers({ ownPosition: getPositionAt(28) });

  expect(ownMarker.zIndex).toBeGreaterThan(pinMarker.zIndex);
});
