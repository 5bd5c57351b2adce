import { MAX_MEDIA_COUNT, MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '@/constants/limits';
import type { SyncErrorCode } from '@/types/records';

import { formatBytes } from './units';

const TOO_LARGE_MESSAGE = `Photos can be up to ${formatBytes(MAX_PHOTO_BYTES)}, and clips up to ${formatBytes(MAX_VIDEO_BYTES)}.`;

const MESSAGES: Partial<Record<SyncErrorCode, string>> = {
  body_too_large: TOO_LARGE_MESSAGE,
  empty_file: 'The file is empty.',
  media_limit: `A catch holds up to ${MAX_MEDIA_COUNT} photos and clips.`,
  media_too_large: TOO_LARGE_MESSAGE,
  missing_file: 'The file is no longer on this phone.',
  pro_required: 'Action-camera uploads need Pro.',
  storage_quota: 'Your storage for photos and clips is full.',
  unsupported_media: 'The file isn’t a photo, or an MP4 or MOV clip.',
};

const LAKE_MESSAGES: Partial<Record<SyncErrorCode, string>> = {
  lake_limit: 'A free account keeps one lake.',
  pro_required: 'Your changes to this lake need Pro.',
};

const DEFAULT_MESSAGE = 'It wasn’t accepted, but it’s safe on this phone.';

export function getLakeSyncErrorMessage(errorCode: SyncErrorCode): string {
  return LAKE_MESSAGES[errorCode] ?? DEFAULT_MESSAGE;
}

/** Tells the angler why the server refused a catch or file. */
export function getSyncErrorMessage(errorCode: SyncErrorCode | undefined): string {
  return (errorCode && MESSAGES[errorCode]) ?? DEFAULT_MESSAGE;
}
