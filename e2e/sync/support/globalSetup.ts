import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildDevServer } from '../../../dev/common/devServer';

/** Builds the server once. Each test file runs it on a database and port of its own. */
export default function buildTestServer(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'laydown-sync-'));
  process.env.SYNC_TEST_EXECUTABLE = buildDevServer(outputDirectory);
}
