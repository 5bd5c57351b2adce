import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../files';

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
    const destination = getFile(relativePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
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
};
