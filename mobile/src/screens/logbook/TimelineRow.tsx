import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CatchRow } from '@/components/catches/CatchRow';
import { Icon } from '@/components/Icon';
import type { CatchRecord } from '@/types/records';
import { formatDuration } from '@/utils/relativeTime';
import { MINUTE_MS, toTimeMs } from '@/utils/time';

interface TimelineRowProps {
  record: CatchRecord;
  previous: CatchRecord | undefined;
  isLast: boolean;
  isInBestFive: boolean;
  onPress: () => void;
}

function describeGap(record: CatchRecord, previous: CatchRecord | undefined): string {
  if (!previous) {
    return 'First fish';
  }
  const gapMs = toTimeMs(record.caughtAt) - toTimeMs(previous.caughtAt);
  return gapMs < MINUTE_MS ? 'Back to back' : `${formatDuration(gapMs)} later`;
}

export function TimelineRow({
  record,
  previous,
  isLast,
  isInBestFive,
  onPress,
}: TimelineRowProps): ReactElement {
  const gap = describeGap(record, previous);
  return (
    <View className="mx-4 flex-row gap-2">
      <View className="items-center">
        <View
          className={`size-6 items-center justify-center rounded-full ${isInBestFive ? 'bg-warning-fill' : 'bg-tint-border'}`}
        >
          <Icon
            name={isInBestFive ? 'trophy' : 'fish'}
            size={13}
            color={isInBestFive ? 'highlight' : 'on-tint'}
          />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-tint-border" />}
      </View>
      <View className="flex-1 gap-1.5 pb-3 pt-[3px]">
        <AppText variant="caption" color="muted">
          {isInBestFive ? `${gap} · Best five` : gap}
        </AppText>
        <Card className="px-2">
          <CatchRow record={record} onPress={onPress} />
        </Card>
      </View>
    </View>
  );
}
