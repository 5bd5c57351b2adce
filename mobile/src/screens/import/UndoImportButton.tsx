import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { DeferredConfirmSheet } from '@/components/DeferredConfirmSheet';
import { showToast } from '@/components/ToastHost';
import { useAccountMutation } from '@/hooks/useAccount';
import { type ImportManifest, undoImport } from '@/stores/importActions';
import { formatCatchCount } from '@/utils/counts';

interface UndoImportButtonProps {
  manifest: ImportManifest;
  onUndone?: () => void;
  className?: string;
}

export function UndoImportButton({
  manifest,
  onUndone,
  className,
}: UndoImportButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const undoMutation = useAccountMutation(undoImport);
  const catchCount = formatCatchCount(manifest.catchIds.length);

  async function runUndo(): Promise<void> {
    try {
      await undoMutation.mutateAsync(manifest);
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
        isLoading={undoMutation.isPending}
        onPress={() => setIsSheetVisible(true)}
        className={className}
      />
      <DeferredConfirmSheet
        isVisible={isSheetVisible}
        title="Undo this import?"
        message={`This removes the ${catchCount} from ${manifest.fileName}, with any photos or changes you’ve added since. Your other catches stay.`}
        confirmLabel={`Remove ${catchCount}`}
        onConfirm={() => void runUndo()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
