import type { FileStore } from '@/device/files';

export interface TestFiles extends FileStore {
  /** Files outside the document directory, such as a picker's cache, keyed by URI. */
  sourceFiles: Map<string, Uint8Array<ArrayBuffer>>;
  /** Files in the document directory, keyed by relative path. */
  storedFiles: Map<string, Uint8Array<ArrayBuffer>>;
}

function getBytes(entries: TestFiles['storedFiles'], path: string): Uint8Array<ArrayBuffer> {
  const bytes = entries.get(path);
  if (!bytes) {
    throw new Error(`file ${path} does not exist`);
  }
  return bytes;
}

export function createTestFiles(): TestFiles {
  const sourceFiles: TestFiles['sourceFiles'] = new Map();
  const storedFiles: TestFiles['storedFiles'] = new Map();
  return {
    sourceFiles,
    storedFiles,
    async copyFile(sourceUri, relativePath) {
      storedFiles.set(relativePath, getBytes(sourceFiles, sourceUri));
    },
    getSizeBytes: async (relativePath) => storedFiles.get(relativePath)?.length,
    readBytes: async (relativePath, offset, length) =>
      getBytes(storedFiles, relativePath).slice(offset, offset + length),
    getUri: async (relativePath) => `file:///documents/${relativePath}`,
    async deleteFile(relativePath) {
      storedFiles.delete(relativePath);
    },
    async deleteDirectory(relativePath) {
      for (const path of storedFiles.keys()) {
        if (path.startsWith(`${relativePath}/`)) {
          storedFiles.delete(path);
        }
      }
    },
    deleteCachedCopies: async () => sourceFiles.clear(),
  };
}
