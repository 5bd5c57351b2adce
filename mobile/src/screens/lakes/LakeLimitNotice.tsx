import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InlineMessage } from '@/components/InlineMessage';
import { useLakeActions } from '@/hooks/useLakeActions';
import type { LakeRecord } from '@/types/records';

import { DeleteLakeButton } from './DeleteLakeButton';

/** Offers upgrade or removal for a lake that the server refused with `lake_limit`. */
export function LakeLimitNotice({ lake }: { lake: LakeRecord }): ReactElement {
  const { openPaywall } = useLakeActions();
  return (
    <Card className="gap-2 p-2">
      <InlineMessage
        tone="warning"
        title="Only on this phone"
        message={`${lake.name} didn’t sync: a free account keeps one lake, and yours already has one.`}
      />
      <View className="flex-row flex-wrap gap-2">
        <DeleteLakeButton lake={lake} label="Remove" className="grow" />
        <Button label="Keep with Pro" size="medium" onPress={openPaywall} className="grow" />
      </View>
    </Card>
  );
}
