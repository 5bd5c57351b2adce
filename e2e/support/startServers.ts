import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { buildDevServer, startDevServer } from '../../dev/common/devServer';
import { EXPO_ENVIRONMENT } from '../../dev/common/expoEnvironment';
import { createTestDatabase } from '../../dev/common/testDatabase';
import { API_URL, TEST_API_PORT, TEST_PREVIEW_PORT } from './environment';

function exportPreview(outputDirectory: string): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(__dirname, '../../dev/preview'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Playwright's global set-up: serves the exported preview and the Go server on a new database. */
export default async function startServers(): Promise<() => Promise<void>> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'laydown-e2e-'));
  const previewDirectory = path.join(temporaryDirectory, 'preview');
  exportPreview(previewDirectory);
  const executablePath = buildDevServer(temporaryDirectory);

  const database = await createTestDatabase();
  const apiServer = await startDevServer(executablePath, {
    DATABASE_URL: database.url,
    DEV_DATA_DIRECTORY: path.join(temporaryDirectory, 'data'),
    HTTP_ADDR: `127.0.0.1:${TEST_API_PORT}`,
  });
  const previewServer = createServer(sirv(previewDirectory)).listen(TEST_PREVIEW_PORT, '127.0.0.1');

  return async () => {
    previewServer.close();
    await apiServer.killProcess();
    await database.dropDatabase();
    rmSync(temporaryDirectory, { recursive: true });
  };
}
