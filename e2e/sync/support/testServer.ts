import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { Client } from 'pg';

import { SERVER_DIRECTORY, startDevServer, type DevServer } from '../../../dev/common/devServer';
import {
  createTestDatabase,
  executeAdminSql,
  type TestDatabase,
} from '../../../dev/common/testDatabase';
import { getExecutablePath } from './executablePath';

export interface TestServer {
  getUrl: () => string;
  /** Kills the process and starts it again on the same port. */
  restartProcess: () => Promise<void>;
  executeSql: (sql: string, parameters: unknown[]) => Promise<unknown[]>;
  createBackup: () => Promise<void>;
  /** Replaces the database with the backup and rotates the sync epoch, as an operator would. */
  restoreBackup: () => Promise<void>;
}

/** Runs the real server for the tests of one file. */
export function setUpTestServer(): TestServer {
  let database: TestDatabase;
  let server: DevServer;

  async function startProcess(address: string): Promise<void> {
    const executablePath = getExecutablePath();
    server = await startDevServer(executablePath, {
      DATABASE_URL: database.url,
      DEV_DATA_DIRECTORY: path.join(path.dirname(executablePath), database.name),
      DEV_SKIP_DEMO_SEED: 'true',
      HTTP_ADDR: address,
    });
  }

  async function runWhileStopped(work?: () => Promise<void>): Promise<void> {
    await server.killProcess();
    await work?.();
    await startProcess(new URL(server.url).host);
  }

  async function replaceDatabaseWithBackup(): Promise<void> {
    await database.dropDatabase();
    await executeAdminSql(`ALTER DATABASE ${database.name}_backup RENAME TO ${database.name}`);
    execFileSync('go', ['run', './cmd/laydown', 'rotate-sync-epoch'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: database.url },
    });
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    await startProcess('127.0.0.1:0');
  });
  afterAll(async () => {
    await server.killProcess();
    await database.dropDatabase();
    await executeAdminSql(`DROP DATABASE IF EXISTS ${database.name}_backup`);
  });

  return {
    getUrl: () => server.url,
    restartProcess: () => runWhileStopped(),
    async executeSql(sql, parameters) {
      const client = new Client(database.url);
      await client.connect();
      try {
        return (await client.query<object>(sql, parameters)).rows;
      } finally {
        await client.end();
      }
    },
    createBackup: () =>
      runWhileStopped(() =>
        executeAdminSql(`CREATE DATABASE ${database.name}_backup TEMPLATE ${database.name}`),
      ),
    restoreBackup: () => runWhileStopped(replaceDatabaseWithBackup),
  };
}
