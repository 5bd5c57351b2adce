import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { files } from './files';

// jest-expo backs expo-file-system with the in-memory file system that the library ships.
const BYTES = new Uint8Array([1, 2, 3, 4, 5]);
const RELATIVE_PATH = 'media/user/photo.jpg';

function createCachedFile(bytes = BYTES) {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  return file;
}

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

afterEach(() => files.deleteDirectory('media'));

test('keeps a copy after the cached original is deleted', async () => {
  const cachedFile = createCachedFile();
  await files.copyFile(cachedFile.uri, RELATIVE_PATH);
  cachedFile.delete();
  expect(await files.readBytes(RELATIVE_PATH, 0, 5)).toEqual(BYTES);
});

test('reads a range from its offset', async () => {
  await files.copyFile(createCachedFile().uri, RELATIVE_PATH);
  expect(await files.readBytes(RELATIVE_PATH, 2, 2)).toEqual(new Uint8Array([3, 4]));
});

test('reports a size of 0 for an empty file', async () => {
  await files.copyFile(createCachedFile(new Uint8Array()).uri, RELATIVE_PATH);
  expect(await files.getSizeBytes(RELATIVE_PATH)).toBe(0);
});

test('reports no size for a missing file', async () => {
  expect(await files.getSizeBytes('media/missing.jpg')).toBeUndefined();
});

test('resolves a path against the current document directory', async () => {
  expect(await files.getUri(RELATIVE_PATH)).toBe(`${Paths.document.uri}${RELATIVE_PATH}`);
});

test('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('media/missing.jpg')).resolves.toBeUndefined();
});

test('deletes a directory with its files', async () => {
  await files.copyFile(createCachedFile().uri, RELATIVE_PATH);
  await files.deleteDirectory('media/user');
  expect(await files.getSizeBytes(RELATIVE_PATH)).toBeUndefined();
});

test('rejects a copy that is shorter than its source', async () => {
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementationOnce(async (destination) => destination.create());
  await expect(files.copyFile(createCachedFile().uri, RELATIVE_PATH)).rejects.toThrow(
    'must have 5 bytes, got 0',
  );
});

test.each([
  ['exports/catches.csv', false],
  ['ImagePicker/original.heic', false],
  ['tileset/overview.mbtiles', true],
])('after deleteCachedCopies, the existence of %s is %s', async (cachePath, expected) => {
  const file = new File(Paths.cache, cachePath);
  file.create({ overwrite: true, intermediates: true });
  await files.deleteCachedCopies();
  expect(file.exists).toBe(expected);
});

test('deleteCachedCopies clears the cache of downloaded photos', async () => {
  clearDiskCache.mockClear();
  await files.deleteCachedCopies();
  expect(clearDiskCache).toHaveBeenCalled();
});
