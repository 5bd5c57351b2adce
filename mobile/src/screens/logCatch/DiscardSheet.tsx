import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount } from '@/hooks/useAccount';
import { useDeferredAction } from '@/hooks/useDeferredAction';
import { discardDraft } from '@/stores/catchDraft/catchDraftActions';

interface DiscardSheetProps {
  isVisible: boolean;
  isEdit: boolean;
  onClose: () => void;
}

export function DiscardSheet({ isVisible, isEdit, onClose }: DiscardSheetProps): ReactElement {
  const account = useAccount();
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={isEdit ? 'Discard your changes?' : 'Discard this catch?'}
      message={isEdit ? 'The catch stays as it was.' : 'It hasn’t been saved yet.'}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        deferAction(() => discardDraft(account));
        onClose();
      }}
      onClose={onClose}
      onHidden={runDeferredAction}
    />
  );
}
