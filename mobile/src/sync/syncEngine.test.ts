import { DEFAULT_TIMEOUT_MS } from '@/services/apiClient';
import { saveCatch } from '@/stores/catchActions';
import { MINUTE_MS } from '@/utils/time';

import { buildCatchInput } from '../../test/builders';
import { createErrorResponse, hangRequest, sendUnavailable } from '../../test/fakeServer';
import { openTestAccount } from '../../test/testAccount';
import { MAX_RETRY_DELAY_MS } from './backoff';

function getPendingCount(account) {
  return account.snapshot.getState().unsyncedCounts.pendingRecordCount;
}

/** Leaves one catch whose first push got `handlePush`. Later pushes succeed. */
async function saveCatchWithFault(handlePush) {
  const app = await openTestAccount();
  app.server.setRoute('POST /sync', handlePush);
  await saveCatch(app.account, { catch: buildCatchInput() });
  await jest.advanceTimersByTimeAsync(0);
  app.server.setRoute('POST /sync');
  expect(getPendingCount(app.account)).toBe(1);
  return app;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('while requests hang', () => {
  test('saving does not wait', async () => {
    const { account } = await saveCatchWithFault(hangRequest);

    await saveCatch(account, { catch: buildCatchInput() });

    expect(getPendingCount(account)).toBe(2);
  });

  test('sync resumes after the timeout', async () => {
    const { account } = await saveCatchWithFault(hangRequest);

    await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

    expect(getPendingCount(account)).toBe(0);
  });

  test('a reconnection does not wait for the timeout', async () => {
    const { account, device } = await saveCatchWithFault(hangRequest);

    device.connectivity.setState({ isConnected: false });
    device.connectivity.setState({ isConnected: true });
    await account.sync.waitUntilIdle();

    expect(getPendingCount(account)).toBe(0);
  });
});

test('a failed push is retried within the backoff cap', async () => {
  const { account } = await saveCatchWithFault(sendUnavailable);

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getPendingCount(account)).toBe(0);
});

test('returning to the foreground skips the retry delay', async () => {
  const { account, device, server } = await openTestAccount();
  device.lifecycle.setForeground(false);
  server.setRoute('POST /sync', sendUnavailable);
  await saveCatch(account, { catch: buildCatchInput() });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  server.setRoute('POST /sync');

  device.lifecycle.setForeground(true);
  await account.sync.waitUntilIdle();

  expect(getPendingCount(account)).toBe(0);
});

describe('after a 401', () => {
  const sendUnauthorized = () => createErrorResponse(401, 'unauthorized');

  test('sync sends no request', async () => {
    const { account, server } = await saveCatchWithFault(sendUnauthorized);
    server.requestedRoutes.length = 0;

    await saveCatch(account, { catch: buildCatchInput() });
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(server.requestedRoutes).toEqual([]);
  });

  test('a catch is still saved', async () => {
    const { account } = await saveCatchWithFault(sendUnauthorized);

    await saveCatch(account, { catch: buildCatchInput() });

    expect(getPendingCount(account)).toBe(2);
  });
});

describe('live updates', () => {
  test('a message starts a pull', async () => {
    const { account, server } = await openTestAccount();
    server.requestedRoutes.length = 0;

    server.openSockets.forEach((socket) => socket.onMessage());
    await account.sync.waitUntilIdle();

    expect(server.requestedRoutes).toEqual(['GET /sync']);
  });

  test('a silent socket falls back to polling', async () => {
    const { server } = await openTestAccount();
    server.requestedRoutes.length = 0;

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(server.requestedRoutes).toEqual(['GET /sync']);
  });

  test('the socket closes in the background', async () => {
    const { device, server } = await openTestAccount();
    expect(server.openSockets.size).toBe(1);

    device.lifecycle.setForeground(false);

    expect(server.openSockets.size).toBe(0);
  });
});
