import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { LakeThumbnail } from '@/components/map/LakeThumbnail';
import { SHADOWS } from '@/constants/theme';
import type { LakeRecord } from '@/types/records';

import { LakeSummary } from './LakeSummary';
import { WeatherChips } from './WeatherChips';

interface ActiveLakeCardProps {
  lake: LakeRecord;
  catchCount: number | undefined;
  onOpenMap: () => void;
  onEdit: () => void;
}

export function ActiveLakeCard({
  lake,
  catchCount,
  onOpenMap,
  onEdit,
}: ActiveLakeCardProps): ReactElement {
  return (
    <View
      role="region"
      aria-label="Active lake"
      style={SHADOWS.card}
      className="overflow-hidden rounded-featured border-2 border-action bg-tint"
    >
      <Pressable
        role="button"
        aria-label={`Show ${lake.name} on the map`}
        onPress={onOpenMap}
        className="active:opacity-70"
      >
        <LakeThumbnail lake={lake} className="aspect-[2.4] w-full" />
        <Badge
          label="Active"
          icon="checkmark-circle"
          tone="action"
          className="absolute left-2.5 top-2.5"
        />
      </Pressable>
      <View className="gap-2.5 p-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <AppText variant="heading" numberOfLines={2}>
              {lake.name}
            </AppText>
            <LakeSummary lake={lake} catchCount={catchCount} />
          </View>
          <IconButton icon="create-outline" label={`Edit ${lake.name}`} onPress={onEdit} />
        </View>
        <WeatherChips lake={lake} />
      </View>
    </View>
  );
}
