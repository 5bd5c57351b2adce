import type { Upload } from '@/types/api';
import type { components } from '@/types/api.generated';

import { DEFAULT_TIMEOUT_MS, type ApiClient } from './apiClient';
import { hasErrorCode } from './errors';

interface UploadPart {
  id: string;
  partNumber: number;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A part times out when the connection averages less than this. */
const MIN_UPLOAD_BYTES_PER_MS = 20;
const COMPLETION_TIMEOUT_MS = 60_000;

/** A repeated `id` returns the existing upload with the parts that the server holds. */
export function createUpload(
  api: ApiClient,
  body: components['schemas']['MediaReservation'],
  signal?: AbortSignal,
): Promise<Upload> {
  return api.fetchData((client) => client.POST('/media/uploads', { body }), { signal });
}

export async function putUploadPart(
  api: ApiClient,
  { id, partNumber, bytes }: UploadPart,
  signal?: AbortSignal,
): Promise<void> {
  await api.sendRequest(
    (client) =>
      client.PUT('/media/uploads/{id}/parts/{partNumber}', {
        params: { path: { id, partNumber } },
        headers: { 'Content-Type': 'application/octet-stream' },
        // The generated type of a binary body is string, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => bytes,
      }),
    { timeoutMs: DEFAULT_TIMEOUT_MS + bytes.length / MIN_UPLOAD_BYTES_PER_MS, signal },
  );
}

/** Returns the item's key. */
export async function completeUpload(
  api: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<string> {
  const { key } = await api.fetchData(
    (client) => client.POST('/media/uploads/{id}/complete', { params: { path: { id } } }),
    { timeoutMs: COMPLETION_TIMEOUT_MS, signal },
  );
  return key;
}

/** Removes an item or its unfinished upload. Succeeds if the server has neither. */
export async function deleteMedia(api: ApiClient, id: string, signal?: AbortSignal): Promise<void> {
  try {
    await api.sendRequest(
      (client) => client.DELETE('/media/{key}', { params: { path: { key: id } } }),
      { signal },
    );
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
