import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { MediaThumbnail } from '@/components/catches/MediaThumbnail';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionCard } from '@/components/SectionCard';
import { useAccount } from '@/hooks/useAccount';
import { useUploadProgress } from '@/hooks/useSyncStatus';
import { isVideoUploadAllowed, type SyncConditions } from '@/sync/syncConditions';
import type { CatchRecord, MediaRecord } from '@/types/records';
import { getMediaLabel } from '@/utils/mediaLabel';
import { formatBytes } from '@/utils/units';

import { MediaViewer } from './MediaViewer';

function describeUpload(
  media: MediaRecord,
  progress: number | undefined,
  conditions: SyncConditions,
): string {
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

function MediaRow({ media, label }: { media: MediaRecord; label: string }): ReactElement {
  const progress = useUploadProgress(media.id);
  const conditions = useStore(useAccount().sync.conditions);
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const status = describeUpload(media, progress, conditions);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${media.kind === 'video' ? 'Play' : 'View'} ${label.toLowerCase()}`}
        accessibilityHint={status}
        onPress={() => setIsViewerVisible(true)}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <MediaThumbnail media={media} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <AppText weight="semibold">{label}</AppText>
            {media.sizeBytes !== undefined && (
              <AppText variant="caption" color="muted">
                {formatBytes(media.sizeBytes)}
              </AppText>
            )}
          </View>
          <AppText variant="caption" color={media.syncState === 'error' ? 'error' : 'muted'}>
            {status}
          </AppText>
          {progress !== undefined && <ProgressBar fraction={progress} />}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Pressable>
      {isViewerVisible && (
        <MediaViewer media={media} title={label} onClose={() => setIsViewerVisible(false)} />
      )}
    </>
  );
}

/** Shown to every tier, since media stays visible after a downgrade. */
export function MediaCard({ record }: { record: CatchRecord }): ReactNode {
  const items = record.media.filter(({ mediaType }) => mediaType === 'action_camera');
  return (
    items.length > 0 && (
      <SectionCard icon="videocam" title="Action camera">
        {items.map((media) => (
          <MediaRow key={media.id} media={media} label={getMediaLabel(media, items)} />
        ))}
      </SectionCard>
    )
  );
}
