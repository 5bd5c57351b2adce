import { createTestDatabases } from '../../test/standIns/createTestDatabases';
import { openDatabase } from './database';
import { setMetadata } from './repositories/metadataRepository';

let database;
let listener;

function writeValue(key, options) {
  return database.runTransaction((transaction) => setMetadata(transaction, key, 'value'), options);
}

function writeValueAndFail(key) {
  return database
    .runTransaction(async (transaction) => {
      await setMetadata(transaction, key, 'value');
      throw new Error('work failed');
    })
    .catch(() => undefined);
}

beforeEach(async () => {
  database = await openDatabase(createTestDatabases(), 'test.db');
  listener = jest.fn();
  database.addChangeListener(listener);
});

afterEach(() => database.close());

test('a rollback keeps a concurrent write', async () => {
  await Promise.all([writeValueAndFail('failed'), writeValue('committed')]);

  expect(await database.getRows('SELECT key FROM metadata')).toEqual([{ key: 'committed' }]);
});

test('a commit reports its tables', async () => {
  await writeValue('key');

  expect(listener.mock.calls).toEqual([[new Set(['metadata'])]]);
});

test('a rollback reports nothing', async () => {
  await writeValueAndFail('key');

  expect(listener).not.toHaveBeenCalled();
});

test('writing an identical row reports nothing', async () => {
  await writeValue('key');
  await writeValue('key');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('deferred transactions are reported together', async () => {
  await writeValue('first', { isNotificationDeferred: true });
  await writeValue('second', { isNotificationDeferred: true });
  await database.flushNotifications();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a failing listener does not fail a committed transaction', async () => {
  listener.mockRejectedValue(new Error('listener failed'));

  await expect(writeValue('key')).resolves.toBeUndefined();
});

test('a listener starts after the previous one has finished', async () => {
  const events = [];
  listener.mockImplementation(() => database.getRows('SELECT 1').then(() => events.push('first')));
  database.addChangeListener(() => events.push('second'));

  await writeValue('key');

  expect(events).toEqual(['first', 'second']);
});
