import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { MediaSourceSheet } from '@/components/catches/MediaSourceSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { addCatchPhoto } from '@/hooks/catchLogging';
import { useAccount } from '@/hooks/useAccount';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLogCatch } from '@/hooks/useLogCatch';
import type { CatchRecord } from '@/types/records';

import type { CatchDeletion } from './useCatchDeletion';

interface CatchActionsProps {
  record: CatchRecord;
  deletion: CatchDeletion;
}

export function CatchActions({ record, deletion }: CatchActionsProps): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const { editCatch } = useLogCatch();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const isNarrow = useIsNarrow();
  const [visibleSheet, setVisibleSheet] = useState<'delete' | 'photo'>();
  const hasPhoto = record.media.some(({ mediaType }) => mediaType === 'photo');
  const showsIcons = hasPhoto || !isNarrow;

  function closeSheet(): void {
    setVisibleSheet(undefined);
  }

  function leaveScreen(): void {
    deferAction(() => {
      navigation.goBack();
      showToast({ title: 'Catch deleted' });
    });
    closeSheet();
  }

  return (
    <>
      <BottomBar>
        <Button
          label="Delete"
          icon={showsIcons ? 'trash-outline' : undefined}
          variant="destructive"
          size="medium"
          onPress={() => setVisibleSheet('delete')}
          className="grow"
        />
        {!hasPhoto && (
          <Button
            label="Add photo"
            icon={showsIcons ? 'camera' : undefined}
            variant="secondary"
            size="medium"
            onPress={() => setVisibleSheet('photo')}
            className="shrink grow"
          />
        )}
        <Button
          label="Edit"
          icon={showsIcons ? 'create-outline' : undefined}
          onPress={() => editCatch(record.id)}
          className="grow-[3]"
        />
      </BottomBar>
      <MediaSourceSheet
        isVisible={visibleSheet === 'photo'}
        title="Add photo"
        sources={['camera', 'photoLibrary']}
        onSelect={(source) => void addCatchPhoto(account, record, source)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        title="Delete this catch?"
        message={
          record.media.length > 0
            ? 'It comes off all your devices, along with its photos and clips. This can’t be undone.'
            : 'It comes off all your devices. This can’t be undone.'
        }
        confirmLabel="Delete catch"
        isLoading={deletion.isPending}
        errorMessage={deletion.isError ? 'Couldn’t delete it. Try again.' : undefined}
        onConfirm={() => deletion.mutate(record, { onSuccess: leaveScreen })}
        onClose={closeSheet}
        onHidden={runDeferredAction}
      />
    </>
  );
}
