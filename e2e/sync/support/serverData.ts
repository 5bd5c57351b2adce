import { createHash } from 'node:crypto';

import { ApiClient } from '@/services/apiClient';
import { fetchPullPage } from '@/services/syncApi';
import { getMediaSource } from '@/stores/mediaActions';
import type { Catch } from '@/types/api';
import type { MediaAttachment } from '@/types/records';

import { createFaultyTransport } from './faultyTransport';
import type { TestPhone } from './TestPhone';

/** Returns the account's undeleted catches on the server, bypassing the phone's faults. */
export async function listServerCatches(phone: TestPhone, cursor?: string): Promise<Catch[]> {
  const api = new ApiClient(
    { apiUrl: phone.device.apiUrl, transport: createFaultyTransport(false) },
    phone.account.api.credentials.getState().token,
  );
  const page = await fetchPullPage(api, cursor);
  const laterCatches = page.hasMore ? await listServerCatches(phone, page.cursor) : [];
  // A catch that gets its weather between two pages appears in both.
  const byId = new Map([...page.catches, ...laterCatches].map((record) => [record.id, record]));
  return [...byId.values()].filter((record) => !record.deletedAt);
}

function computeChecksum(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Throws if the phone does not hold the file. */
export async function getLocalChecksum(phone: TestPhone, media: MediaAttachment): Promise<string> {
  return computeChecksum(
    await phone.device.files.readBytes(media.relativePath, 0, media.sizeBytes),
  );
}

/** Downloads the first media item of a catch, as an image or video view on `phone` would. */
export async function downloadChecksum(phone: TestPhone, catchId: string): Promise<string> {
  const record = await phone.getCatch(catchId);
  const source = await getMediaSource(phone.account, { key: record?.media[0]?.key });
  if (!source) {
    throw new Error(`catch ${catchId} has no media on the server`);
  }
  const response = await fetch(source.uri, { headers: source.headers });
  return computeChecksum(new Uint8Array(await response.arrayBuffer()));
}
