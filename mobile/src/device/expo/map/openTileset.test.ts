import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { openTileset } from './openTileset';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
// Metro creates this file, so a fresh clone lacks it.
jest.mock('../../../../assets/map/bundled.mbtiles', () => 1, { virtual: true });

const directory = new Directory(Paths.cache, 'tileset');

function bundleAsset(hash) {
  const file = new File(Paths.cache, `asset-${hash}`);
  file.create({ overwrite: true, intermediates: true });
  file.write(`tiles of ${hash}`);
  const asset = { hash, downloadAsync: jest.fn(async () => ({ localUri: file.uri })) };
  jest.mocked(Asset.fromModule).mockReturnValue(asset);
  return asset;
}

function readOpenedFile() {
  const [fileName, , directoryUri] = jest.mocked(openDatabaseAsync).mock.lastCall;
  return new File(directoryUri, fileName).text();
}

afterEach(() => directory.delete());

test('opens a copy of the bundled tileset', async () => {
  bundleAsset('v1');

  await openTileset();

  expect(await readOpenedFile()).toBe('tiles of v1');
});

test('does not share the connection of an earlier session', async () => {
  bundleAsset('v1');

  await openTileset();

  const [, options] = jest.mocked(openDatabaseAsync).mock.lastCall;
  expect(options).toEqual({ useNewConnection: true });
});

test('copies the tileset only on the first launch', async () => {
  const asset = bundleAsset('v1');

  await openTileset();
  await openTileset();

  expect(asset.downloadAsync).toHaveBeenCalledTimes(1);
});

test('an app update with a new tileset replaces the old copy', async () => {
  bundleAsset('v1');
  await openTileset();

  bundleAsset('v2');
  await openTileset();

  expect(await readOpenedFile()).toBe('tiles of v2');
  expect(directory.list()).toHaveLength(1);
});

test('an interrupted copy is repeated instead of opened', async () => {
  bundleAsset('v1');
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.create();
    throw new Error('disk is full');
  });
  await expect(openTileset()).rejects.toThrow('disk is full');

  await openTileset();

  expect(await readOpenedFile()).toBe('tiles of v1');
});
