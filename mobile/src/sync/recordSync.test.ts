import { getCatchRecord } from '@/database/catchRecords';
import { markUploaded } from '@/database/uploadQueue';
import { saveCatch } from '@/stores/catchActions';
import { importCatches } from '@/stores/catchImport';

import { buildCatchInput, buildWeather } from '../../test/builders';
import { buildCatalog, buildLure } from '../../test/catalogBuilders';
import { createErrorResponse, sendUnavailable } from '../../test/fakeServer';
import { TEST_TIME } from '../../test/standIns/createTestSystem';
import { openTestAccount, restartApp } from '../../test/testAccount';
import { pickPhoto } from '../../test/testMedia';

function listPushedCatches(server) {
  return server.pushedChanges.flatMap((change) => change.catch ?? []);
}

function buildCatchPage(hasMore) {
  return { hasMore, catches: [{ ...buildCatchInput(), updatedAt: TEST_TIME }] };
}

afterEach(() => jest.useRealTimers());

describe('push', () => {
  test('an edit made while the previous version is in flight reaches the server', async () => {
    const { account, server } = await openTestAccount();
    const input = buildCatchInput({ notes: 'original' });
    server.runDuringNextRequest('POST /sync', () =>
      saveCatch(account, { catch: { ...input, notes: 'edited' } }),
    );

    await saveCatch(account, { catch: input });
    await account.sync.syncNow();

    expect(listPushedCatches(server)).toMatchObject([{ notes: 'original' }, { notes: 'edited' }]);
  });

  test('a new catch overtakes the rest of an import', async () => {
    const { account, server } = await openTestAccount();
    const input = buildCatchInput();
    server.runDuringNextRequest('POST /sync', () => saveCatch(account, { catch: input }));

    await importCatches(account, { catches: Array.from({ length: 600 }, () => buildCatchInput()) });
    await account.sync.syncNow();

    expect(listPushedCatches(server).findIndex(({ id }) => id === input.id)).toBe(500);
  });

  test('a change for which the whole request is refused blocks no other', async () => {
    const { account, device, server } = await openTestAccount({ isOnline: false });
    const inputs = ['first', 'oversized', 'last'].map((notes) => buildCatchInput({ notes }));
    await importCatches(account, { catches: inputs });
    server.setRoute('POST /sync', async (request) => {
      const { changes } = await request.json();
      const results = changes.map(({ mutationId }) => ({ mutationId, status: 'applied' }));
      return changes.some((change) => change.catch.notes === 'oversized')
        ? createErrorResponse(413, 'body_too_large')
        : Response.json({ results });
    });

    device.connectivity.setState({ isConnected: true });
    await account.sync.syncNow();

    const records = await Promise.all(inputs.map(({ id }) => getCatchRecord(account.database, id)));
    expect(records.map((record) => record.syncState)).toEqual(['synced', 'error', 'synced']);
  });

  test('a response that acknowledges nothing leaves the catch pending', async () => {
    const { account, server } = await openTestAccount();
    const input = buildCatchInput();
    server.setRoute('POST /sync', () => Response.json({ results: [] }));

    await saveCatch(account, { catch: input });
    await account.sync.waitUntilIdle();

    expect(await getCatchRecord(account.database, input.id)).toMatchObject({ syncState: 'local' });
  });
});

describe('pull', () => {
  async function editDuringPull(remoteFields) {
    const input = buildCatchInput();
    const { account, server } = await openTestAccount({ catches: [input] });
    server.setRoute('POST /sync', sendUnavailable);
    server.queuedPages.push({ catches: [{ ...input, notes: 'remote', ...remoteFields }] });
    server.runDuringNextRequest('GET /sync', () =>
      saveCatch(account, { catch: { ...input, notes: 'local' } }),
    );
    account.sync.requestSync();
    await account.sync.waitUntilIdle();
    return getCatchRecord(account.database, input.id);
  }

  test('a newer pending edit takes only the server-owned fields', async () => {
    const weather = buildWeather();

    const record = await editDuringPull({
      updatedAt: '2026-04-10T13:00:00Z',
      weather,
      photoKey: 'photo.jpg',
    });

    expect(record).toMatchObject({ notes: 'local', weather, media: [{ key: 'photo.jpg' }] });
  });

  test('an older pending edit is replaced', async () => {
    const record = await editDuringPull({ updatedAt: '2026-04-10T15:00:00Z' });

    expect(record).toMatchObject({ notes: 'remote', syncState: 'synced' });
  });

  test('a page from before an upload finished keeps the photo', async () => {
    const app = await openTestAccount();
    const { account, server } = app;
    const input = buildCatchInput();
    const photo = await pickPhoto(app);
    await saveCatch(account, { catch: input, addedMedia: [photo] });
    await account.sync.waitUntilIdle();
    server.queuedPages.push({ catches: listPushedCatches(server) });
    server.runDuringNextRequest('GET /sync', () =>
      account.database.runTransaction((transaction) => markUploaded(transaction, photo.id, 'key')),
    );

    await account.sync.syncNow();

    expect((await getCatchRecord(account.database, input.id)).media).toMatchObject([photo]);
  });

  test('a page that cannot be stored does not advance the cursor', async () => {
    const { account, server } = await openTestAccount();
    server.queuedPages.push({
      ...buildCatchPage(false),
      cursor: 'skipped',
      plans: [{ id: 'bad' }],
    });
    await expect(account.sync.syncNow()).rejects.toThrow();
    const inspectRequest = jest.fn();
    server.runDuringNextRequest('GET /sync', inspectRequest);

    await account.sync.syncNow();

    expect(inspectRequest.mock.calls[0][0].url).toContain('since=test-cursor');
  });

  test('many pages refresh the screens once', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const { account, server } = await openTestAccount();
    const listener = jest.fn();
    account.database.addChangeListener(listener);
    server.queuedPages.push(...[true, true, true, false].map(buildCatchPage));

    await account.sync.syncNow();

    expect(listener.mock.calls.filter(([tables]) => tables.has('catches'))).toHaveLength(1);
  });
});

test('a launch revalidates the catalog with its ETag', async () => {
  const app = await openTestAccount();
  const inspectRequest = jest.fn();
  app.server.runDuringNextRequest('GET /catalog', inspectRequest);

  const { account } = await restartApp(app);
  await account.sync.syncNow();

  expect(inspectRequest.mock.calls[0][0].headers.get('If-None-Match')).toBe('"catalog-1"');
});

test('a 304 keeps the stored catalog', async () => {
  const app = await openTestAccount();
  app.server.setRoute('GET /catalog', () => new Response(null, { status: 304 }));

  const { account } = await restartApp(app);
  await account.sync.syncNow();

  expect(account.snapshot.getState().catalog.lures).toHaveLength(3);
});

test('a changed catalog replaces the stored one', async () => {
  const storedCatalog = buildCatalog({ lures: [buildLure({ metricTackle: undefined })] });
  const app = await openTestAccount({ catalog: storedCatalog });
  const expectedCatalog = buildCatalog();
  app.server.setRoute('GET /catalog', () => Response.json(expectedCatalog));

  const { account } = await restartApp(app);
  await account.sync.syncNow();

  expect(account.snapshot.getState().catalog).toEqual(expectedCatalog);
});
