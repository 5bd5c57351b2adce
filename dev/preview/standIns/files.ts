import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/device/files';

const blobStore = createStore('laydown-documents', 'files');
const objectUrls = new Map<string, string>();

async function getBlob(relativePath: string): Promise<Blob> {
  const blob = await get<Blob>(relativePath, blobStore);
  if (!blob) {
    throw new Error(`file ${relativePath} does not exist`);
  }
  return blob;
}

/** Keeps the document directory in IndexedDB, so that it survives a reload. */
export const files: FileStore = {
  async copyFile(sourceUri, relativePath) {
    const response = await fetch(sourceUri);
    await set(relativePath, await response.blob(), blobStore);
  },
  getSizeBytes: async (relativePath) => (await get<Blob>(relativePath, blobStore))?.size,
  async readBytes(relativePath, offset, length) {
    const blob = await getBlob(relativePath);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  async getUri(relativePath) {
    const blob = await getBlob(relativePath);
    const objectUrl = objectUrls.get(relativePath) ?? URL.createObjectURL(blob);
    objectUrls.set(relativePath, objectUrl);
    return objectUrl;
  },
  deleteFile: (relativePath) => del(relativePath, blobStore),
  async deleteDirectory(relativePath) {
    const paths = await keys<string>(blobStore);
    await Promise.all(
      paths.filter((path) => path.startsWith(`${relativePath}/`)).map(files.deleteFile),
    );
  },
  // A browser keeps no copy of a picked or downloaded file.
  deleteCachedCopies: () => Promise.resolve(),
};
