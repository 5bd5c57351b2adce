import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SHADOWS } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { SyncSheet } from './SyncSheet';
import { summarizeSync } from './syncText';

export function SyncPill(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, icon, tone } = summarizeSync(useSyncStatus());
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Sync status: ${label}`}
        onPress={() => setIsSheetVisible(true)}
        // The touch target extends under the caption that follows.
        className="-mb-4 max-w-full self-start pb-5 active:opacity-70"
      >
        <View style={SHADOWS.floating} className="rounded-full">
          <Badge label={label} icon={icon} tone={tone} />
        </View>
      </Pressable>
      <SyncSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
