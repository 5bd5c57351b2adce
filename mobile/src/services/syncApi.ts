import type { Catalog, Change, ChangeResult, PullPage } from '@/types/api';

import { DEFAULT_TIMEOUT_MS, type ApiClient } from './apiClient';

const PUSH_TIMEOUT_PER_CHANGE_MS = 100;

/** Returns one result per change, in request order. */
export async function postChanges(
  api: ApiClient,
  changes: Change[],
  signal?: AbortSignal,
): Promise<ChangeResult[]> {
  const { results } = await api.fetchData((client) => client.POST('/sync', { body: { changes } }), {
    timeoutMs: DEFAULT_TIMEOUT_MS + changes.length * PUSH_TIMEOUT_PER_CHANGE_MS,
    signal,
  });
  return results;
}

export function fetchPullPage(
  api: ApiClient,
  since: string | undefined,
  signal?: AbortSignal,
): Promise<PullPage> {
  return api.fetchData((client) => client.GET('/sync', { params: { query: { since } } }), {
    signal,
  });
}

/** Returns undefined when `etag` names the current catalog. */
export async function fetchChangedCatalog(
  api: ApiClient,
  etag: string | undefined,
  signal?: AbortSignal,
): Promise<{ catalog: Catalog; etag: string | null } | undefined> {
  const { data, response } = await api.sendRequest(
    (client) => client.GET('/catalog', { params: { header: { 'If-None-Match': etag } } }),
    { signal },
  );
  return data && { catalog: data, etag: response.headers.get('ETag') };
}
