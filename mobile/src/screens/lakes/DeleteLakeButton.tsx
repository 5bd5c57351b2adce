import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { useAccount } from '@/hooks/useAccount';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { deleteLake } from '@/stores/lakeActions';
import type { LakeRecord } from '@/types/records';

interface DeleteLakeButtonProps {
  lake: LakeRecord;
  label?: string;
  className?: string;
  onDeleted?: () => void;
}

export function DeleteLakeButton({
  lake,
  label = 'Delete lake',
  className,
  onDeleted,
}: DeleteLakeButtonProps): ReactElement {
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  // The deletion unmounts the confirmation sheet, so it waits until the sheet has closed.
  const { deferAction, runDeferredAction } = useDeferredAction();

  async function removeLake(): Promise<void> {
    try {
      await deleteLake(account, lake.id);
    } catch {
      showToast({ tone: 'error', title: 'Couldn’t delete the lake', message: 'Try again.' });
      return;
    }
    showToast({ title: 'Lake deleted' });
    onDeleted?.();
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="destructive"
        size="medium"
        onPress={() => setIsConfirming(true)}
        className={className}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete this lake?"
        message={`${lake.name} and its notes and spots will be gone for good. Its catches stay in your Logbook and under All waters.`}
        confirmLabel="Delete"
        onConfirm={() => {
          deferAction(() => void removeLake());
          setIsConfirming(false);
        }}
        onClose={() => setIsConfirming(false)}
        onHidden={runDeferredAction}
      />
    </>
  );
}
