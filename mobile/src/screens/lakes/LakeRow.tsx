import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LakeThumbnail } from '@/components/map/LakeThumbnail';
import type { LakeRecord } from '@/types/records';

import { LakeSummary } from './LakeSummary';
import { WeatherChips } from './WeatherChips';

interface LakeRowProps {
  lake: LakeRecord;
  catchCount: number | undefined;
  isLocked: boolean;
  onSwitch: () => void;
  onEdit: () => void;
}

export function LakeRow({
  lake,
  catchCount,
  isLocked,

  onSwitch,
  onEdit,
}: LakeRowProps): ReactElement {
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`Switch to ${lake.name}`}
        accessibilityHint={isLocked ? 'Locked. Needs Pro.' : undefined}
        onPress={onSwitch}
        className="flex-row gap-3 p-2 active:opacity-70"
      >
        <LakeThumbnail lake={lake} className="w-[30%] rounded-control" />
        <View
          className={`absolute left-3.5 top-3.5 size-6 items-center justify-center rounded-full ${isLocked ? 'bg-navy' : 'border-2 border-icon bg-surface'}`}
        >
          {isLocked && <Icon name="lock-closed" size={13} color="on-action" />}
        </View>
        <View className="flex-1 gap-2 py-1">
          <View>
            <AppText variant="subheading" numberOfLines={2} className="pr-9">
              {lake.name}
            </AppText>
            <LakeSummary lake={lake} catchCount={catchCount} />
          </View>
          <WeatherChips lake={lake} />
        </View>
      </Pressable>
      <View className="absolute right-0 top-0">
        <IconButton
          icon={isLocked ? 'eye-outline' : 'create-outline'}
          label={`${isLocked ? 'View' : 'Edit'} ${lake.name}`}
          variant="plain"
          color="icon"
          onPress={onEdit}
        />
      </View>
    </Card>
  );
}
