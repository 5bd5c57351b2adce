import {
  createScreenProjection,
  fitCamera,
  listTileAddresses,
  projectPosition,
  unprojectPoint,
} from './mercator';

const SIZE = { width: 400, height: 800 };

test('unprojectPoint reverses projectPosition', () => {
  expect(unprojectPoint(projectPosition({ lat: -33.9, lng: 151.2 }))).toEqual({
    lat: expect.closeTo(-33.9, 9),
    lng: expect.closeTo(151.2, 9),
  });
});

test('fitCamera fills the area between uneven paddings', () => {
  const bounds = { west: -73.4, south: 43.5, east: -73.2, north: 45 };

  const camera = fitCamera(bounds, SIZE, { padding: { top: 100, bottom: 300, horizontal: 20 } });

  const projectToScreen = createScreenProjection({ ...camera, size: SIZE });
  expect(projectToScreen({ lat: bounds.north, lng: bounds.west }).top).toBeCloseTo(100);
  expect(projectToScreen({ lat: bounds.south, lng: bounds.west }).top).toBeCloseTo(500);
});

test('fitCamera stops at maxZoom for a single point', () => {
  const bounds = { west: -86, south: 34, east: -86, north: 34 };

  expect(fitCamera(bounds, SIZE, { maxZoom: 14 }).zoom).toBe(14);
});

test('listTileAddresses omits tiles beyond the edge of the world', () => {
  expect(listTileAddresses({ west: -200, south: 10, east: -170, north: 89 }, 1)).toEqual([
    { level: 1, column: 0, row: 0 },
  ]);
});
