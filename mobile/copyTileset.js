const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..');
const OVERVIEW_PATH = path.join(__dirname, 'assets/map/overview.mbtiles');
const BUNDLED_PATH = path.join(__dirname, 'assets/map/bundled.mbtiles');

/** Copies the tileset that MAP_TILES_PATH names, or the overview, to the path that the app imports. */
function copyTileset() {
  const sourcePath = path.resolve(REPOSITORY_ROOT, process.env.MAP_TILES_PATH || OVERVIEW_PATH);
  if (!fs.existsSync(sourcePath)) {
    throw new Error(`MAP_TILES_PATH must name an MBTiles file, got ${sourcePath}`);
  }
  const sourceBytes = fs.readFileSync(sourcePath);
  if (fs.existsSync(BUNDLED_PATH) && sourceBytes.equals(fs.readFileSync(BUNDLED_PATH))) {
    return;
  }
  // Two Metro servers start together in development; the rename hides a partial copy from both.
  const temporaryPath = `${BUNDLED_PATH}.${process.pid}`;
  fs.writeFileSync(temporaryPath, sourceBytes);
  fs.renameSync(temporaryPath, BUNDLED_PATH);
}

module.exports = { copyTileset };
