import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStore } from '../files';

export const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache directories of expo-document-picker, expo-image-manipulator and expo-image-picker. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function getFile(relativePath: string): File {
  return new File(Paths.document, relativePath);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const files: FileStore = {
  async copyFile(sourceUri, relativePath) {
    const source = new File(sourceUri);
    const destination = getFile(relativePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.copy(destination, { overwrite: true });
    // From an Android provider that streams through a pipe, copy succeeds with no bytes.
    if (destination.size < source.size) {
      throw new Error(`${relativePath} must have ${source.size} bytes, got ${destination.size}`);
    }
  },
  async getSizeBytes(relativePath) {
    const file = getFile(relativePath);
    return file.exists ? file.size : undefined;
  },
  async readBytes(relativePath, offset, length) {
    // File.slice would load the whole file.
    const handle = getFile(relativePath).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  getUri: async (relativePath) => getFile(relativePath).uri,
  deleteFile: async (relativePath) => deleteIfExists(getFile(relativePath)),
  deleteDirectory: async (relativePath) =>
    deleteIfExists(new Directory(Paths.document, relativePath)),
  async deleteCachedCopies() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
    await Image.clearDiskCache();
  },
};
