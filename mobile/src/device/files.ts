/**
 * Files in the app's document directory. Paths are relative, because iOS moves that directory on
 * every app update.
 */
export interface FileStore {
  /** Copies `sourceUri` to `relativePath`, creating parent directories. */
  copyFile: (sourceUri: string, relativePath: string) => Promise<void>;
  /** Resolves to undefined when the file does not exist. */
  getSizeBytes: (relativePath: string) => Promise<number | undefined>;
  /** Reads one range without loading the rest of the file. */
  readBytes: (
    relativePath: string,
    offset: number,
    length: number,
  ) => Promise<Uint8Array<ArrayBuffer>>;
  /** Returns a URI that an image or video view can load. */
  getUri: (relativePath: string) => Promise<string>;
  deleteFile: (relativePath: string) => Promise<void>;
  deleteDirectory: (relativePath: string) => Promise<void>;
  /** Deletes the copies of picked, exported and downloaded files in the cache directory. */
  deleteCachedCopies: () => Promise<void>;
}
