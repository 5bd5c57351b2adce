import { File, Paths } from 'expo-file-system';

import landTiles from '../../../../assets/map/landTiles.json';

const BASE64_TILES_BY_COLOR: Record<string, string | undefined> = landTiles;

/**
 * Returns the `file://` URI of a PNG tile of `color`. An image asset cannot be used, because
 * Android packages it as a drawable resource, which has no URI that `UrlTile` can load.
 */
export function getLandTileUri(color: string): string {
  const base64Tile = BASE64_TILES_BY_COLOR[color];
  if (!base64Tile) {
    throw new Error(`landTiles.json has no tile for color ${color}; run npm run build-tiles`);
  }
  const file = new File(Paths.cache, `land-${color.slice(1)}.png`);
  try {
    if (!file.exists || file.size === 0) {
      file.write(base64Tile, { encoding: 'base64' });
    }
  } catch (error) {
    // With a full disk the map still draws water and pins over the platform's blank background.
    console.warn(`could not write ${file.name}`, error);
  }
  return file.uri;
}
