import { createTestConnection } from '../../test/standIns/createTestDatabases';
import { migrateDatabase, MIGRATIONS } from './migrations';

const ADD_COLUMN = 'ALTER TABLE metadata ADD COLUMN source TEXT';

async function getSchemaVersion(connection) {
  const [row] = await connection.getRows('PRAGMA user_version');
  return row.user_version;
}

async function createMigratedConnection() {
  const connection = createTestConnection();
  await migrateDatabase(connection);
  await connection.runStatement(`INSERT INTO metadata VALUES ('key', 'value')`);
  return connection;
}

test('brings an empty database to the latest version', async () => {
  const connection = await createMigratedConnection();

  expect(await getSchemaVersion(connection)).toBe(MIGRATIONS.length);
});

test('applies only the missing scripts and keeps the rows', async () => {
  const connection = await createMigratedConnection();

  await migrateDatabase(connection, [...MIGRATIONS, ADD_COLUMN]);

  expect(await connection.getRows('SELECT * FROM metadata')).toEqual([
    { key: 'key', value: 'value', source: null },
  ]);
});

test('rolls back a script that fails halfway', async () => {
  const connection = await createMigratedConnection();
  const failingScript = 'DELETE FROM metadata; DROP TABLE missing';

  await expect(migrateDatabase(connection, [...MIGRATIONS, failingScript])).rejects.toThrow();

  expect(await getSchemaVersion(connection)).toBe(MIGRATIONS.length);
  expect(await connection.getRows('SELECT * FROM metadata')).toHaveLength(1);
});

test('refuses a database from a newer app version', async () => {
  const connection = createTestConnection();
  await migrateDatabase(connection, [...MIGRATIONS, ADD_COLUMN]);

  await expect(migrateDatabase(connection)).rejects.toThrow('user_version must be at most');
});
