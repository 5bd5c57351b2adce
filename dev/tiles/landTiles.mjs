import fs from 'node:fs';

import { PNG } from 'pngjs';

const TILE_SIZE = 256;
const RGB_COLOR_TYPE = 2;

function encodeSolidTile(hexColor) {
  const image = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
  image.data.fill(`${hexColor.slice(1)}FF`, 'hex');
  return PNG.sync.write(image, { colorType: RGB_COLOR_TYPE }).toString('base64');
}

/** Writes a JSON object that maps each of `hexColors` to a base64 PNG tile of that color. */
export function writeLandTiles(outputPath, hexColors) {
  const tiles = Object.fromEntries(hexColors.map((color) => [color, encodeSolidTile(color)]));
  fs.writeFileSync(outputPath, `${JSON.stringify(tiles, null, 2)}\n`);
}
