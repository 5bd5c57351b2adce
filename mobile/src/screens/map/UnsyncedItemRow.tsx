import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { WeightText } from '@/components/catches/WeightText';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useUnits } from '@/hooks/usePreferences';
import { useUploadProgress } from '@/hooks/useSyncStatus';
import { useUploadDescription } from '@/hooks/useUploadDescription';
import type { UnsyncedItem } from '@/types/records';
import { getMediaLabel } from '@/utils/mediaLabel';
import { formatDayAndTime } from '@/utils/relativeTime';
import { getSpeciesLabel } from '@/utils/species';
import { getLakeSyncErrorMessage, getSyncErrorMessage } from '@/utils/syncErrorMessage';

interface ItemRowProps<Type = UnsyncedItem['type']> {
  item: Extract<UnsyncedItem, { type: Type }>;
  onPress: () => void;
}

interface RowLayoutProps extends ItemRowProps {
  icon: IconName;
  title: string;
  stateText: string;
  /** Follows the title on its line. */
  trailing?: ReactNode;
  uploadFraction?: number;
}

function isDeletion(item: UnsyncedItem): boolean {
  return (item.type === 'lake' ? item.lake : item.catch).deletedAt !== undefined;
}

function describePendingRecord(item: UnsyncedItem): string {
  if (isDeletion(item)) return 'Deleted, waiting to sync';
  if (item.type === 'catch' && item.catch.lat === undefined) return 'Needs a pin';
  return 'Waiting to sync';
}

function RowLayout({
  item,
  onPress,
  icon,
  title,
  stateText,
  trailing,
  uploadFraction,
}: RowLayoutProps): ReactElement {
  const nowMs = useCurrentTimeMs();
  const record = item.type === 'lake' ? undefined : item.catch;
  return (
    <Pressable
      role="button"
      aria-label={`${title}: ${stateText}`}
      disabled={isDeletion(item)}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <IconTile icon={icon} isDestructive={item.errorCode !== undefined} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText weight="semibold" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          {trailing}
        </View>
        <AppText variant="caption" color={item.errorCode ? 'error' : 'muted'}>
          {record && `${formatDayAndTime(record.caughtAt, record.timeZone, nowMs)} · `}
          {stateText}
        </AppText>
        {uploadFraction !== undefined && <ProgressBar fraction={uploadFraction} />}
      </View>
      {!isDeletion(item) && <Icon name="chevron-forward" size={18} />}
    </Pressable>
  );
}

function LakeItemRow(props: ItemRowProps<'lake'>): ReactElement {
  const { lake, errorCode } = props.item;
  return (
    <RowLayout
      {...props}
      icon="water"
      title={lake.name}
      stateText={errorCode ? getLakeSyncErrorMessage(errorCode) : describePendingRecord(props.item)}
    />
  );
}

function CatchItemRow(props: ItemRowProps<'catch'>): ReactElement {
  const units = useUnits();
  const { errorCode } = props.item;
  const { species, weightLb } = props.item.catch;
  return (
    <RowLayout
      {...props}
      icon="fish"
      title={getSpeciesLabel(species)}
      stateText={errorCode ? getSyncErrorMessage(errorCode) : describePendingRecord(props.item)}
      trailing={
        weightLb !== undefined && (
          <WeightText weightLb={weightLb} units={units} variant="subheading" />
        )
      }
    />
  );
}

function MediaItemRow(props: ItemRowProps<'media'>): ReactElement {
  const { media, catch: record, errorCode } = props.item;
  const uploadDescription = useUploadDescription(media);
  const uploadFraction = useUploadProgress(media.id);
  return (
    <RowLayout
      {...props}
      icon={media.kind === 'video' ? 'videocam' : 'image'}
      title={`${getMediaLabel(media, record.media)} of ${getSpeciesLabel(record.species)}`}
      stateText={errorCode ? getSyncErrorMessage(errorCode) : uploadDescription}
      uploadFraction={uploadFraction}
    />
  );
}

export function UnsyncedItemRow({ item, onPress }: ItemRowProps): ReactElement {
  switch (item.type) {
    case 'lake':
      return <LakeItemRow item={item} onPress={onPress} />;
    case 'catch':
      return <CatchItemRow item={item} onPress={onPress} />;
    case 'media':
      return <MediaItemRow item={item} onPress={onPress} />;
  }
}
