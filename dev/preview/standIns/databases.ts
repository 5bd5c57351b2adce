import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { DatabaseOpener } from '@/device/database';
import { createSqlConnection, databases } from '@/device/expo/database';

import tilesetAssetId from '../../../mobile/assets/map/bundled.mbtiles';

async function downloadTileset(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(tilesetAssetId).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserDatabases(): DatabaseOpener {
  // Starts at once, so that the tileset is present if the browser later goes offline.
  const tilesetBytes = downloadTileset();
  return {
    ...databases,
    openTileset: async () =>
      createSqlConnection(await deserializeDatabaseAsync(await tilesetBytes)),
  };
}
