import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { InlineMessage } from '@/components/InlineMessage';
import { useAccountMutation } from '@/hooks/useAccount';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { useSyncStatus, useUnsyncedItems } from '@/hooks/useSyncStatus';
import { retrySync } from '@/stores/syncActions';
import type { UnsyncedItem } from '@/types/records';
import { formatInteger } from '@/utils/counts';
import { formatAge } from '@/utils/relativeTime';

import { summarizeSync } from './syncText';
import { UnsyncedItemRow } from './UnsyncedItemRow';

/** Mounted only while the sheet is open, so that a save does not read the list. */
function UnsyncedItemList({
  onOpenItem,
}: {
  onOpenItem: (item: UnsyncedItem) => void;
}): ReactElement {
  const { unsyncedCount } = useSyncStatus();
  const { data: items } = useUnsyncedItems();
  const unlistedCount = items ? unsyncedCount - items.length : 0;
  return (
    <>
      {items?.map((item) => (
        <UnsyncedItemRow key={item.id} item={item} onPress={() => onOpenItem(item)} />
      ))}
      {unlistedCount > 0 && (
        <AppText color="muted" className="text-center">
          and {formatInteger(unlistedCount)} more
        </AppText>
      )}
    </>
  );
}

export function SyncSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const nowMs = useCurrentTimeMs();
  const retry = useAccountMutation(retrySync);
  const { explanation, icon, tone } = summarizeSync(status);

  function openItem(item: UnsyncedItem): void {
    onClose();
    if (item.type === 'lake') {
      navigation.navigate('LakeForm', { lakeId: item.lake.id });
    } else {
      navigation.navigate('CatchDetail', { catchId: item.catch.id });
    }
  }

  function openSignIn(): void {
    onClose();
    navigation.navigate('SignIn');
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Sync"
      subtitle={
        status.lastSyncedAtMs === undefined
          ? undefined
          : `Last synced ${formatAge(status.lastSyncedAtMs, nowMs)}`
      }
      onClose={onClose}
      onHidden={retry.reset}
      footer={
        status.phase === 'needsSignIn' ? (
          <Button label="Sign in again" icon="log-in" onPress={openSignIn} />
        ) : (
          <>
            {retry.isError && status.phase !== 'synced' && (
              <FieldError message="Still can’t get through." />
            )}
            <Button
              label={status.failedCount > 0 ? 'Retry' : 'Sync now'}
              icon="refresh"
              isLoading={retry.isPending}
              onPress={() => retry.mutate(undefined)}
            />
          </>
        )
      }
    >
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        <InlineMessage tone={tone} icon={icon} message={explanation} />
        <UnsyncedItemList onOpenItem={openItem} />
      </ScrollView>
    </BottomSheet>
  );
}
