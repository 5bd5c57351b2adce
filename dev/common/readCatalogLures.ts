import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml } from 'yaml';

import type { LureNames } from '@/utils/catchCsv/rowText';

const LURE_DIRECTORY = path.join(__dirname, '../../server/internal/catalog/data/lures');

/** Reads each lure's names from the server's data files, without a running server. */
export function readCatalogLures(): LureNames[] {
  return readdirSync(LURE_DIRECTORY).map((fileName) => {
    const text = readFileSync(path.join(LURE_DIRECTORY, fileName), 'utf8');
    const { id, name, aliases } = parseYaml(text) as LureNames;
    return { id, name, aliases };
  });
}
