import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client } from 'pg';

export interface TestDatabase {
  name: string;
  url: string;
  dropDatabase: () => Promise<void>;
}

/** Returns DATABASE_URL, or a local default, with its database replaced by `name`. */
function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432?sslmode=disable');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = name;
  return url.href;
}

export async function executeAdminSql(sql: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `laydown_e2e_${randomUUID().slice(0, 8)}`;
  await executeAdminSql(`CREATE DATABASE ${name}`);
  return {
    name,
    url: getDatabaseUrl(name),
    dropDatabase: () => executeAdminSql(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
