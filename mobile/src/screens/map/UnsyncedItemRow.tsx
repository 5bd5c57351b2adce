import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { WeightText } from '@/components/catches/WeightText';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useUnits } from '@/hooks/usePreferences';
import { useUploadProgress } from '@/hooks/useSyncStatus';
import type { UnsyncedItem } from '@/types/records';
import { getMediaLabel } from '@/utils/mediaLabel';
import { formatDayAndTime } from '@/utils/relativeTime';
import { getSpeciesLabel } from '@/utils/species';
import { getLakeSyncErrorMessage, getSyncErrorMessage } from '@/utils/syncErrorMessage';

function isDeletion(item: UnsyncedItem): boolean {
  return (item.type === 'lake' ? item.lake : item.catch).deletedAt !== undefined;
}

function describeSubject(item: UnsyncedItem): { icon: IconName; title: string } {
  if (item.type === 'lake') {
    return { icon: 'water', title: item.lake.name };
  }
  const species = getSpeciesLabel(item.catch.species);
  if (item.type === 'catch') {
    return { icon: 'fish', title: species };
  }
  return {
    icon: item.media.kind === 'video' ? 'videocam' : 'image',
    title: `${getMediaLabel(item.media, item.catch.media)} of ${species}`,
  };
}

function describeState(item: UnsyncedItem, uploadFraction: number | undefined): string {
  if (item.errorCode && item.type === 'lake') return getLakeSyncErrorMessage(item.errorCode);
  if (item.errorCode) return getSyncErrorMessage(item.errorCode);
  if (uploadFraction !== undefined) return `Uploading ${Math.round(uploadFraction * 100)}%`;
  if (isDeletion(item)) return 'Deleted, waiting to sync';
  if (item.type === 'catch' && item.catch.lat === undefined) return 'Needs a pin';
  return 'Waiting to sync';
}

export function UnsyncedItemRow({
  item,
  onPress,
}: {
  item: UnsyncedItem;
  onPress: () => void;
}): ReactElement {
  const nowMs = useCurrentTimeMs();
  const units = useUnits();
  const uploadFraction = useUploadProgress(item.id);
  const { icon, title } = describeSubject(item);
  const state = describeState(item, uploadFraction);
  const record = item.type === 'lake' ? undefined : item.catch;
  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${state}`}
      disabled={isDeletion(item)}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <IconTile icon={icon} isDestructive={item.errorCode !== undefined} />
      <View className="flex-1 gap-0.5">
        <AppText weight="semibold" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={item.errorCode ? 'error' : 'muted'}>
          {record && `${formatDayAndTime(record.caughtAt, record.timeZone, nowMs)} · `}
          {state}
        </AppText>
        {uploadFraction !== undefined && <ProgressBar fraction={uploadFraction} />}
      </View>
      {item.type === 'catch' && item.catch.weightLb !== undefined && (
        <WeightText weightLb={item.catch.weightLb} units={units} variant="subheading" />
      )}
      {!isDeletion(item) && <Icon name="chevron-forward" size={18} />}
    </Pressable>
  );
}
