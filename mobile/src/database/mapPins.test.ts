import { MAX_ZOOM } from '@/constants/map';
import { deleteCatch, saveCatch } from '@/stores/catchActions';
import {
  canSplitCluster,
  clusterCells,
  getExpansionCamera,
  getPinGrid,
} from '@/utils/map/pinClusters';

import { buildCatchInput } from '../../test/builders';
import { openTestAccount } from '../../test/testAccount';
import { countPins, getLatestPin, getPinBounds, listPinCells, listPinnedCatches } from './mapPins';

const CENTER = { lat: 34.42, lng: -86.26 };
/** At this zoom, 0.01 degrees of longitude is 29 points. */
const VIEWPORT = { center: CENTER, zoom: 12, size: { width: 390, height: 844 } };

async function openAccountWithCatches(overridesList) {
  const catches = overridesList.map((overrides) => buildCatchInput({ ...CENTER, ...overrides }));
  const { account } = await openTestAccount({ catches });
  return account;
}

async function readClusters({ database }, filter = {}, viewport = VIEWPORT) {
  const grid = getPinGrid(viewport);
  return clusterCells(await listPinCells(database, filter, grid), grid.zoom);
}

test('a lone catch keeps its exact position', async () => {
  const account = await openAccountWithCatches([{ id: 'lone', lat: 34.421234, lng: -86.265678 }]);

  expect(await readClusters(account)).toMatchObject([
    {
      catchId: 'lone',
      catchCount: 1,
      lat: expect.closeTo(34.421234, 8),
      lng: expect.closeTo(-86.265678, 8),
    },
  ]);
});

test('overlapping catches in adjacent cells merge with their season counts', async () => {
  const account = await openAccountWithCatches([
    { season: 'spawn' },
    { season: 'spawn' },
    { season: 'fall', lng: -86.248 },
  ]);

  expect(await readClusters(account)).toMatchObject([
    { catchCount: 3, spawn: 2, fall: 1, summer: 0, west: -86.26, east: -86.248 },
  ]);
});

test('catches a touch target apart stay separate', async () => {
  const account = await openAccountWithCatches([{}, { lng: -86.24 }]);

  expect(await readClusters(account)).toHaveLength(2);
});

test('a filter selects the pins', async () => {
  const account = await openAccountWithCatches([
    { season: 'spawn' },
    { id: 'fall', season: 'fall' },
  ]);

  expect(await readClusters(account, { season: 'fall' })).toMatchObject([
    { catchId: 'fall', catchCount: 1 },
  ]);
});

test('a catch imported without coordinates has no pin', async () => {
  const account = await openAccountWithCatches([{ positionSource: 'lake_center' }]);

  expect(await readClusters(account)).toEqual([]);
});

test('a deleted catch has no pin', async () => {
  const account = await openAccountWithCatches([{ id: 'deleted' }]);

  await deleteCatch(account, 'deleted');

  expect(await readClusters(account)).toEqual([]);
});

test('a catch awaiting its position is not counted', async () => {
  const account = await openAccountWithCatches([{}]);

  await saveCatch(account, { catch: buildCatchInput({ lat: undefined, lng: undefined }) });

  expect(await countPins(account.database, {})).toBe(1);
});

test('the expansion camera separates a cluster that can split', async () => {
  const account = await openAccountWithCatches([{}, { lng: -86.2595 }]);
  const [cluster] = await readClusters(account);

  const viewport = { ...VIEWPORT, ...getExpansionCamera(cluster, VIEWPORT) };

  expect(canSplitCluster(cluster, VIEWPORT.zoom)).toBe(true);
  expect(await readClusters(account, {}, viewport)).toHaveLength(2);
});

test('catches a boat length apart cannot split', async () => {
  const [cluster] = await readClusters(await openAccountWithCatches([{}, { lng: -86.26006 }]));

  expect(canSplitCluster(cluster, VIEWPORT.zoom)).toBe(false);
});

test('no cluster can split at the maximum zoom', () => {
  expect(
    canSplitCluster({ west: -86.26, south: 34.42, east: -86.2596, north: 34.42 }, MAX_ZOOM - 0.001),
  ).toBe(false);
});

test('listPinnedCatches returns the catches of one cluster, newest first', async () => {
  const account = await openAccountWithCatches([
    { id: 'older', caughtAt: '2026-03-01T12:00:00.000Z' },
    { id: 'newer', caughtAt: '2026-03-02T12:00:00.000Z' },
    { id: 'elsewhere', lng: -86.22 },
  ]);
  const cluster = (await readClusters(account)).find(({ catchCount }) => catchCount === 2);

  expect(await listPinnedCatches(account.database, {}, cluster, 10)).toMatchObject([
    { id: 'newer' },
    { id: 'older' },
  ]);
});

test('getPinBounds is undefined without pins', async () => {
  const { database } = await openAccountWithCatches([]);

  expect(await getPinBounds(database, {})).toBeUndefined();
});

test('getLatestPin returns the most recently caught pin', async () => {
  const { database } = await openAccountWithCatches([
    { id: 'latest' },
    { caughtAt: '2026-03-01T12:00:00.000Z' },
  ]);

  expect(await getLatestPin(database)).toMatchObject({ id: 'latest', ...CENTER });
});
