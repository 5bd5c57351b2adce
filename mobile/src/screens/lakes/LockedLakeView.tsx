import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';
import { LakeThumbnail } from '@/components/map/LakeThumbnail';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { REGION_LABELS } from '@/constants/labels';
import { useLakeActions } from '@/hooks/useLakeActions';
import type { LakeRecord } from '@/types/records';

import { DeleteLakeButton } from './DeleteLakeButton';
import { LockedCustomization } from './LockedCustomization';

interface LockedLakeViewProps {
  lake: LakeRecord;
  onDeleted: () => void;
}

export function LockedLakeView({ lake, onDeleted }: LockedLakeViewProps): ReactElement {
  const { openPaywall } = useLakeActions();
  return (
    <View className="flex-1 bg-background">
      <ScreenHeader title={lake.name} subtitle={REGION_LABELS[lake.region]} hasBackButton />
      <ScreenScrollView>
        <InlineMessage
          tone="info"
          icon="lock-closed"
          title="Read-only"
          message="A free account keeps one lake."
          action={{ label: 'Get Pro', onPress: openPaywall }}
        />
        <LakeThumbnail lake={lake} className="h-48 rounded-card border border-border" />
        <LockedCustomization lake={lake} />
        <DeleteLakeButton lake={lake} onDeleted={onDeleted} />
      </ScreenScrollView>
    </View>
  );
}
