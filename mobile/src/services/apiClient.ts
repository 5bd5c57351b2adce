import createClient, { type Client } from 'openapi-fetch';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '@/device/deviceServices';
import type { components, paths } from '@/types/api.generated';

import { ApiError, ConnectionError } from './errors';

type ErrorBody = components['schemas']['ApiError'];

interface ClientResult<Data> {
  data?: Data;
  /** A string or undefined when a proxy answered in the server's place. */
  error?: ErrorBody | string;
  response: Response;
}

type EndpointCall<Data> = (client: Client<paths>) => Promise<ClientResult<Data>>;

interface RequestOptions {
  /** Time allowed for sending the request and receiving the response headers. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export const DEFAULT_TIMEOUT_MS = 15_000;
const RESPONSE_BODY_TIMEOUT_MS = 90_000;

function toApiError(status: number, body: ErrorBody | string | undefined): ApiError {
  if (typeof body === 'object' && body?.code) {
    return new ApiError(status, body.code, body.message, body.remainingAttemptCount);
  }
  return new ApiError(status, 'unavailable', `HTTP status ${status} without an error code`);
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('request timed out or was cancelled')));
  });
}

/** Sends requests with a timeout and turns every failure into an ApiError or ConnectionError. */
export class ApiClient {
  /** `token` becomes undefined when the server answers `unauthorized`. */
  readonly credentials: StoreApi<{ token?: string }>;
  /** Called for each response that reports the deletion of the current token's account. */
  onAccountDeleted?: () => void;

  constructor(
    private readonly device: Pick<DeviceServices, 'apiUrl' | 'transport'>,
    token?: string,
  ) {
    this.credentials = createStore<{ token?: string }>(() => ({ token }));
  }

  /** Returns the body of a 2xx response. */
  async fetchData<Data>(callEndpoint: EndpointCall<Data>, options?: RequestOptions): Promise<Data> {
    const { data, response } = await this.sendRequest(callEndpoint, options);
    if (data === undefined) {
      throw new ConnectionError(`HTTP status ${response.status} without the expected body`);
    }
    return data;
  }

  /** Returns a 2xx or 304 response, which may have no body. */
  async sendRequest<Data>(
    callEndpoint: EndpointCall<Data>,
    options: RequestOptions = {},
  ): Promise<ClientResult<Data>> {
    const { token } = this.credentials.getState();
    const result = await this.sendWithTimeout(callEndpoint, token, options);
    if (result.response.ok || result.response.status === 304) {
      return result;
    }
    const error = toApiError(result.response.status, result.error);
    const isCurrentToken = token === this.credentials.getState().token;
    if (isCurrentToken && error.code === 'unauthorized') {
      this.credentials.setState({ token: undefined });
    }
    if (isCurrentToken && error.code === 'account_deleted') {
      this.onAccountDeleted?.();
    }
    throw error;
  }

  private async sendWithTimeout<Data>(
    callEndpoint: EndpointCall<Data>,
    token: string | undefined,
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
  ): Promise<ClientResult<Data>> {
    if (signal?.aborted) {
      throw new ConnectionError('signal was aborted before the request');
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);

    const client = createClient<paths>({
      baseUrl: this.device.apiUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: controller.signal,
      fetch: async (request) => {
        const response = await this.device.transport.fetch(request);
        if (!controller.signal.aborted) {
          clearTimeout(timer);
          timer = setTimeout(abortRequest, RESPONSE_BODY_TIMEOUT_MS);
        }
        return response;
      },
    });
    try {
      // The race keeps the timeout independent of how the platform's fetch handles an abort.
      return await Promise.race([rejectOnAbort(controller.signal), callEndpoint(client)]);
    } catch (error) {
      throw new ConnectionError('request got no complete response', { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }
}
