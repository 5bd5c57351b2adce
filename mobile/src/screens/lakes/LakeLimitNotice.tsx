import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { useLakeActions } from '@/hooks/useLakeActions';
import type { LakeRecord } from '@/types/records';

import { DeleteLakeButton } from './DeleteLakeButton';

/** Offers upgrade or removal for a lake that the server refused with `lake_limit`. */
export function LakeLimitNotice({ lake }: { lake: LakeRecord }): ReactElement {
  const { openPaywall } = useLakeActions();
  return (
    <View className="gap-2 px-2 pb-2">
      <InlineMessage
        tone="warning"
        title="Only on this phone"
        message="Free accounts keep one lake, and yours already has one."
      />
      <View className="flex-row gap-2">
        <DeleteLakeButton lake={lake} label="Remove" className="flex-1" />
        <Button label="Keep with Pro" size="medium" onPress={openPaywall} className="flex-1" />
      </View>
    </View>
  );
}
