import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseCatchRows, type ParsedRows } from '@/utils/catchCsv/parseCatchRows';
import { type FormatAnswers, inspectFormat } from '@/utils/catchCsv/questions';
import { readTable } from '@/utils/catchCsv/table';
import {
  type ImportContext,
  type ImportPreview,
  previewImport,
} from '@/utils/catchImport/previewImport';
import { toTimeMs } from '@/utils/time';

import { buildCatalog, buildLure } from './catalogBuilders';
import { TEST_TIME } from './standIns/createTestSystem';

/** Has the lures that the sample files name. */
export const IMPORT_CATALOG = buildCatalog({
  lures: [
    buildLure(),
    buildLure({ id: 'football_jig', name: 'Football jig' }),
    buildLure({ id: 'flipping_jig', name: 'Flipping jig', aliases: ['jig'] }),
    buildLure({ id: 'bladed_jig', name: 'Bladed jig', aliases: ['chatterbait'] }),
    buildLure({ id: 'buzzbait', name: 'Buzzbait' }),
    buildLure({ id: 'hollow_frog', name: 'Frog' }),
    buildLure({ id: 'walking_topwater', name: 'Walking bait', aliases: ['topwater'] }),
  ],
});

export function readSampleCsv(fileName: string): string {
  return readFileSync(path.join(__dirname, 'fixtures/catchImport', fileName), 'utf8');
}

export async function parseCsv(text: string, answers: FormatAnswers = {}): Promise<ParsedRows> {
  const table = readTable(text);
  return parseCatchRows(table, {
    answers: { ...inspectFormat(table).answers, ...answers },
    lures: IMPORT_CATALOG.lures,
    nowMs: toTimeMs(TEST_TIME),
  });
}

export async function previewCsv(
  text: string,
  context: Partial<ImportContext> = {},
): Promise<ImportPreview> {
  return previewImport(await parseCsv(text), {
    lakes: [],
    lakeAnswers: new Map(),
    seasons: IMPORT_CATALOG.seasons,
    storedCatches: [],
    ...context,
  });
}
