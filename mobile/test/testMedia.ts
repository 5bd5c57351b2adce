import { randomUUID } from 'node:crypto';

import type { Account } from '@/stores/account';
import { storeMediaFile } from '@/stores/mediaActions';
import type { MediaAttachment } from '@/types/records';

import type { TestServices } from './createHeadlessServices';

interface MediaOwner {
  account: Account;
  device: TestServices;
}

const JPEG_HEADER = Buffer.from('ffd8ffe000104a46494600', 'hex');
const MP4_HEADER = Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');

/** Returns unique bytes that the server detects as the type of `header`. */
function createFileBytes(header: Buffer, sizeBytes: number): Uint8Array<ArrayBuffer> {
  const bytes = Buffer.alloc(sizeBytes, `${randomUUID()};`);
  header.copy(bytes);
  return bytes;
}

function pickFile(
  { account, device }: MediaOwner,
  bytes: Uint8Array<ArrayBuffer>,
  type: Pick<MediaAttachment, 'kind' | 'mediaType'>,
): Promise<MediaAttachment> {
  const uri = `file:///cache/${randomUUID()}`;
  device.files.sourceFiles.set(uri, bytes);
  return storeMediaFile(account, { uri, ...type });
}

export function pickPhoto(owner: MediaOwner, sizeBytes = 2000): Promise<MediaAttachment> {
  const bytes = createFileBytes(JPEG_HEADER, sizeBytes);
  return pickFile(owner, bytes, { kind: 'image', mediaType: 'photo' });
}

export function pickVideo(owner: MediaOwner, sizeBytes = 2000): Promise<MediaAttachment> {
  const bytes = createFileBytes(MP4_HEADER, sizeBytes);
  return pickFile(owner, bytes, { kind: 'video', mediaType: 'action_camera' });
}
