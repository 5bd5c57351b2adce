import { UNREACHABLE_TRANSPORT } from '../../test/createHeadlessServices';
import { createErrorResponse, hangRequest } from '../../test/fakeServer';
import { fetchUser } from './accountApi';
import { ApiClient, DEFAULT_TIMEOUT_MS } from './apiClient';
import { ConnectionError } from './errors';
import { fetchPullPage } from './syncApi';

function createApi(fetch) {
  return new ApiClient({ apiUrl: 'http://laydown.test', transport: { fetch } }, 'token');
}

afterEach(() => jest.useRealTimers());

test('sends the token', async () => {
  const fetch = jest.fn(async () => Response.json({}));

  await fetchUser(createApi(fetch));

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token');
});

test("exposes the server's code and remainingAttemptCount", async () => {
  const body = { code: 'invalid_code', message: 'code is wrong', remainingAttemptCount: 3 };
  const api = createApi(async () => Response.json(body, { status: 400 }));

  await expect(fetchUser(api)).rejects.toMatchObject({ ...body, status: 400 });
});

test("reports a proxy's error page as unavailable", async () => {
  const api = createApi(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(fetchUser(api)).rejects.toMatchObject({ code: 'unavailable' });
});

test.each([
  ['a network failure', UNREACHABLE_TRANSPORT.fetch],
  ["a captive portal's page", async () => new Response('<h1>Marina Wi-Fi</h1>')],
])('reports %s as a ConnectionError', async (_name, fetch) => {
  await expect(fetchUser(createApi(fetch))).rejects.toBeInstanceOf(ConnectionError);
});

test('aborts a request that gets no response', async () => {
  jest.useFakeTimers();
  const fetch = jest.fn(hangRequest);
  const outcome = fetchUser(createApi(fetch)).catch((error) => error);

  await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(ConnectionError);
  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

test('times out on a response body that stalls', async () => {
  jest.useFakeTimers();
  const stalledResponse = { ok: true, status: 200, headers: new Headers(), text: hangRequest };
  const outcome = fetchUser(createApi(async () => stalledResponse)).catch((error) => error);

  await jest.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(ConnectionError);
});

test('a response that arrives after a cancellation starts no timer', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const controller = new AbortController();
  const api = createApi(
    () => new Promise((resolve) => setTimeout(resolve, 100, Response.json({}))),
  );
  void fetchPullPage(api, undefined, controller.signal).catch(() => undefined);

  controller.abort();
  await jest.advanceTimersByTimeAsync(100);

  expect(jest.getTimerCount()).toBe(0);
});

test('a late 401 for a replaced token keeps the new token', async () => {
  const api = createApi(async () => {
    api.credentials.setState({ token: 'new-token' });
    return createErrorResponse(401, 'unauthorized');
  });

  await expect(fetchUser(api)).rejects.toThrow();

  expect(api.credentials.getState().token).toBe('new-token');
});

test('a late account_deleted for a replaced token reports no deletion', async () => {
  const api = createApi(async () => {
    api.credentials.setState({ token: 'new-token' });
    return createErrorResponse(401, 'account_deleted');
  });
  api.onAccountDeleted = jest.fn();

  await expect(fetchUser(api)).rejects.toThrow();

  expect(api.onAccountDeleted).not.toHaveBeenCalled();
});
