import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MediaThumbnail } from '@/components/catches/MediaThumbnail';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionCard } from '@/components/SectionCard';
import { useUploadProgress } from '@/hooks/useSyncStatus';
import { useUploadDescription } from '@/hooks/useUploadDescription';
import type { CatchRecord, MediaRecord } from '@/types/records';
import { getMediaLabel } from '@/utils/mediaLabel';
import { formatBytes } from '@/utils/units';

import { MediaViewer } from './MediaViewer';

function MediaRow({ media, label }: { media: MediaRecord; label: string }): ReactElement {
  const progress = useUploadProgress(media.id);
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const status = useUploadDescription(media);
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
