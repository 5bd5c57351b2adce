import type { MediaSource } from '@/device/network';
import type { MediaAttachment, MediaRecord } from '@/types/records';

import { type Account, getMediaDirectory } from './account';

interface MediaFileInput extends Pick<MediaAttachment, 'kind' | 'mediaType'> {
  uri: string;
  /** Defaults to jpg for an image and mp4 for a video. iOS picks a video's demuxer by it. */
  extension?: string;
}

/** Copies a picked file out of the picker's purgeable cache. A failed copy leaves nothing behind. */
export async function storeMediaFile(
  { device, storageId }: Account,
  { uri, kind, mediaType, extension = kind === 'image' ? 'jpg' : 'mp4' }: MediaFileInput,
): Promise<MediaAttachment> {
  const id = device.createUuid();
  const relativePath = `${getMediaDirectory(storageId)}/${id}.${extension}`;
  try {
    await device.files.copyFile(uri, relativePath);
  } catch (error) {
    await device.files.deleteFile(relativePath);
    throw error;
  }
  const sizeBytes = (await device.files.getSizeBytes(relativePath)) ?? 0;
  return { id, kind, mediaType, relativePath, sizeBytes };
}

/** Returns the local file if it exists, else the server's copy, else undefined. */
export async function getMediaSource(
  { api, device }: Account,
  { relativePath, key }: Pick<MediaRecord, 'relativePath' | 'key'>,
): Promise<MediaSource | undefined> {
  if (relativePath && (await device.files.getSizeBytes(relativePath))) {
    return { uri: await device.files.getUri(relativePath) };
  }
  const { token } = api.credentials.getState();
  return key && token
    ? device.transport.createMediaSource(`${device.apiUrl}/media/${key}`, token)
    : undefined;
}
