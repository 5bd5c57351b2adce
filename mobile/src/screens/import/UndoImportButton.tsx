import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { useAccountMutation } from '@/hooks/useAccount';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { type ImportReceipt, undoImport } from '@/stores/importActions';
import { formatCatchCount } from '@/utils/counts';

interface UndoImportButtonProps {
  receipt: ImportReceipt;
  onUndone?: () => void;
  className?: string;
}

export function UndoImportButton({
  receipt,
  onUndone,
  className,
}: UndoImportButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const undoing = useAccountMutation(undoImport);
  const catchCount = formatCatchCount(receipt.catchIds.length);

  // Success unmounts this button, so the work starts only after its sheet has closed.
  async function runUndo(): Promise<void> {
    try {
      await undoing.mutateAsync(receipt);
      showToast({ title: 'Import undone', message: `${catchCount} removed.` });
      onUndone?.();
    } catch {
      showToast({
        tone: 'error',
        title: 'Couldn’t undo the import',
        message: 'Free up some space on this phone and try again.',
      });
    }
  }

  return (
    <>
      <Button
        label="Undo"
        accessibilityLabel="Undo import"
        variant="secondary"
        icon="arrow-undo-outline"
        isLoading={undoing.isPending}
        onPress={() => setIsSheetVisible(true)}
        className={className}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Undo this import?"
        message={`This removes the ${catchCount} from ${receipt.fileName}, with any photos or changes you’ve added since. Your other catches stay.`}
        confirmLabel={`Remove ${catchCount}`}
        onConfirm={() => {
          deferAction(() => void runUndo());
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
        onHidden={runDeferredAction}
      />
    </>
  );
}
