import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection } from '@/device/database';

import { createTestConnection } from './standIns/createTestDatabases';

const OVERVIEW_PATH = path.join(__dirname, '../assets/map/overview.mbtiles');

/** Opens a temporary copy, because node-sqlite3-wasm locks a file even to read it. */
export function openTilesetCopy(sourcePath = OVERVIEW_PATH): SqlConnection {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'laydown-tileset-'));
  const copyPath = path.join(directory, 'tileset.mbtiles');
  fs.writeFileSync(copyPath, fs.readFileSync(sourcePath));
  const database = new Database(copyPath);
  return {
    ...createTestConnection(database),
    async close() {
      database.close();
      fs.rmSync(directory, { recursive: true });
    },
  };
}
