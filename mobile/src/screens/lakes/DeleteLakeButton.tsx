import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { DeferredConfirmSheet } from '@/components/DeferredConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { useAccount } from '@/hooks/useAccount';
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
      <DeferredConfirmSheet
        isVisible={isConfirming}
        title="Delete this lake?"
        message={`${lake.name} and its notes and spots will be gone for good. Its catches stay in your Logbook and under All waters.`}
        confirmLabel="Delete"
        onConfirm={() => void removeLake()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
