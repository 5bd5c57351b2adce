import { createScreenProjection, fitCamera } from './mercator';
import { fitPinCamera } from './pinFraming';

const CLUSTER_RADIUS = 22;
const SIZE = { width: 320, height: 568 };
const PADDING = { top: 190, bottom: 210, horizontal: 60 };
const LAKE_BOUNDS = { west: -86.4, south: 34.3, east: -86, north: 34.6 };

test('keeps a cluster at the edge of the lake clear of the padding', () => {
  const camera = fitPinCamera(LAKE_BOUNDS, SIZE, { padding: PADDING, waterBounds: LAKE_BOUNDS });

  const southernPin = { lat: LAKE_BOUNDS.south, lng: LAKE_BOUNDS.west };
  const { top } = createScreenProjection({ ...camera, size: SIZE })(southernPin);
  expect(top + CLUSTER_RADIUS).toBeLessThanOrEqual(SIZE.height - PADDING.bottom);
});

test('adds no margin around the water when the pins are far from its edge', () => {
  const pinBounds = { west: -86.2, south: 34.45, east: -86.2, north: 34.45 };

  const camera = fitPinCamera(pinBounds, SIZE, { padding: PADDING, waterBounds: LAKE_BOUNDS });

  expect(camera).toEqual(fitCamera(LAKE_BOUNDS, SIZE, { padding: PADDING }));
});

test('shows a single position at maxZoom', () => {
  const pinBounds = { west: -86.2, south: 34.45, east: -86.2, north: 34.45 };

  expect(fitPinCamera(pinBounds, SIZE, { maxZoom: 14 }).zoom).toBe(14);
});
