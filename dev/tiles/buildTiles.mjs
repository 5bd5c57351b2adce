import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { DARK_THEME, LIGHT_THEME } from '../../mobile/src/constants/theme.ts';
import { writeLandTiles } from './landTiles.mjs';
import { writeOverviewTileset } from './overviewTileset.mjs';

const MAX_TILESET_BYTES = 15_000_000;

const outputDirectory = path.join(import.meta.dirname, '../../mobile/assets/map');
const tilesetPath = path.join(outputDirectory, 'overview.mbtiles');
// A failed build must not damage the committed file.
const temporaryPath = path.join(os.tmpdir(), `laydown-overview-${process.pid}.mbtiles`);

fs.mkdirSync(outputDirectory, { recursive: true });
writeLandTiles(path.join(outputDirectory, 'landTiles.json'), [
  LIGHT_THEME.map.land,
  DARK_THEME.map.land,
]);
console.table(writeOverviewTileset(temporaryPath));

const sizeBytes = fs.statSync(temporaryPath).size;
if (sizeBytes > MAX_TILESET_BYTES) {
  throw new Error(`${tilesetPath} must be at most ${MAX_TILESET_BYTES} bytes, got ${sizeBytes}`);
}
fs.writeFileSync(tilesetPath, fs.readFileSync(temporaryPath));
fs.rmSync(temporaryPath);
console.log(`Wrote ${tilesetPath} (${sizeBytes} bytes)`);
