import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import tilesetAssetId from '../../../../assets/map/bundled.mbtiles';

/** Copies the asset into `directory`, in place of the copy that an older app version left. */
async function replaceTilesetCopy(
  asset: Asset,
  directory: Directory,
  fileName: string,
): Promise<void> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) {
    throw new Error(`asset ${asset.name} has no localUri after downloadAsync`);
  }
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  // The rename is atomic, so an interrupted copy is never opened.
  const partialFile = new File(directory, 'partial');
  await new File(localUri).copy(partialFile);
  partialFile.rename(fileName);
}

/**
 * Opens a copy of the bundled tileset, because SQLite cannot read inside an Android package. The
 * copy is named by the asset's hash and kept in the cache, which is not backed up.
 */
export async function openTileset(): Promise<SQLiteDatabase> {
  const asset = Asset.fromModule(tilesetAssetId);
  const directory = new Directory(Paths.cache, 'tileset');
  const fileName = `${asset.hash}.mbtiles`;
  if (!new File(directory, fileName).exists) {
    await replaceTilesetCopy(asset, directory, fileName);
  }
  // Each sign-in opens the file again. By default the handles share one native connection, which
  // Android closes when the earlier handle is garbage-collected.
  return openDatabaseAsync(fileName, { useNewConnection: true }, directory.uri);
}
