import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { LIGHT_THEME } from '@/constants/theme';
import { estimateLakeBounds, getLakeSearchBounds } from '@/utils/map/lakeBounds';
import { getViewportBounds } from '@/utils/map/mercator';
import { createWaterShapes, MAX_WATER_SHAPE_COUNT } from '@/utils/map/waterShapes';

import { openTilesetCopy } from '../../test/openTilesetCopy';
import { readTileset } from './tileset';

const OKEECHOBEE = { lat: 26.95, lng: -80.8 };
const MID_ATLANTIC = { lat: 30, lng: -45 };
const KANSAS_PRAIRIE = { lat: 38.5, lng: -101.5 };

const connection = openTilesetCopy();
afterAll(() => connection.close());

async function readShapes(center, zoom) {
  const viewport = { center, zoom, size: { width: 800, height: 1200 } };
  const tileset = await readTileset(connection);
  const polygons = await tileset.listWaterPolygons(getViewportBounds(viewport), zoom);
  return createWaterShapes(polygons, viewport, LIGHT_THEME.map);
}

async function isWater(position, zoom) {
  const shapes = await readShapes(position, zoom);
  return shapes.some(
    (shape) =>
      shape.kind === 'polygon' &&
      booleanPointInPolygon([position.lng, position.lat], {
        type: 'Polygon',
        coordinates: shape.rings,
      }),
  );
}

async function readLakeBounds(center) {
  const tileset = await readTileset(connection);
  return estimateLakeBounds(
    center,
    await tileset.listWaterPolygons(getLakeSearchBounds(center), 9),
  );
}

test('reads the attribution, bounds and levels from the file', async () => {
  expect(await readTileset(connection)).toMatchObject({
    attribution: expect.stringContaining('OpenStreetMap'),
    bounds: { west: -180, south: -85, east: 180, north: 85 },
    detailZoom: 11,
  });
});

test.each([5, 7, 9, 17])('draws Lake Okeechobee at zoom %d', async (zoom) => {
  expect(await isWater(OKEECHOBEE, zoom)).toBe(true);
});

test('leaves an island dry', async () => {
  const isleRoyale = { lat: 47.97, lng: -88.95 };

  expect(await isWater(isleRoyale, 9)).toBe(false);
});

test('draws no shoreline along the tile edges of open water', async () => {
  const shapes = await readShapes(MID_ATLANTIC, 8);

  expect(new Set(shapes.map((shape) => shape.kind))).toEqual(new Set(['polygon']));
});

test('keeps lake country within the shape budget', async () => {
  const northernMinnesota = { lat: 47.5, lng: -93 };

  expect(await readShapes(northernMinnesota, 8)).toHaveLength(MAX_WATER_SHAPE_COUNT);
});

test('reads a tile from SQLite only once', async () => {
  const getRows = jest.fn(connection.getRows);
  const tileset = await readTileset({ ...connection, getRows });
  await tileset.listWaterPolygons(getLakeSearchBounds(OKEECHOBEE), 9);
  getRows.mockClear();

  await tileset.listWaterPolygons(getLakeSearchBounds(OKEECHOBEE), 12);

  expect(getRows).not.toHaveBeenCalled();
});

describe('estimateLakeBounds', () => {
  test('finds the extent of the lake under the pin', async () => {
    const milleLacs = { lat: 46.24, lng: -93.65 };

    expect(await readLakeBounds(milleLacs)).toMatchObject({
      south: expect.closeTo(46.11, 1),
      north: expect.closeTo(46.37, 1),
    });
  });

  test('frames the surroundings of a pond that the tileset lacks', async () => {
    expect(await readLakeBounds(KANSAS_PRAIRIE)).toMatchObject({
      south: expect.closeTo(38.45),
      north: expect.closeTo(38.55),
    });
  });
});

test('concurrent reads share the decoded tiles', async () => {
  const tileset = await readTileset(connection);
  const readPolygons = () => tileset.listWaterPolygons(getLakeSearchBounds(OKEECHOBEE), 9);

  const [[first], [second]] = await Promise.all([readPolygons(), readPolygons()]);

  expect(first.getGeometry()).toBe(second.getGeometry());
});

test('a tile is read again after a failure', async () => {
  const getRows = jest.fn(connection.getRows);
  const tileset = await readTileset({ ...connection, getRows });
  const readPolygons = () => tileset.listWaterPolygons(getLakeSearchBounds(OKEECHOBEE), 9);
  getRows.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(readPolygons()).rejects.toThrow('disk I/O error');

  expect(await readPolygons()).not.toHaveLength(0);
});
