import { useStore } from 'zustand';

import { isVideoUploadAllowed } from '@/sync/syncConditions';
import type { MediaRecord } from '@/types/records';

import { useAccount } from './useAccount';
import { useUploadProgress } from './useSyncStatus';

/** Returns how far the upload of `media` is, or what it waits for. */
export function useUploadDescription(media: MediaRecord): string {
  const progress = useUploadProgress(media.id);
  const conditions = useStore(useAccount().sync.conditions);
  if (media.syncState === 'synced') {
    return 'Uploaded';
  }
  if (media.syncState === 'error') {
    return 'Not uploaded';
  }
  if (progress !== undefined) {
    return `Uploading ${Math.floor(progress * 100)}%`;
  }
  if (!conditions.isConnected) {
    return 'Waiting for signal';
  }
  return media.kind === 'video' && !isVideoUploadAllowed(conditions)
    ? 'Waiting for Wi-Fi'
    : 'Waiting to upload';
}
