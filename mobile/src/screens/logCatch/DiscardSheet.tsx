import type { ReactElement } from 'react';

import { DeferredConfirmSheet } from '@/components/DeferredConfirmSheet';
import { useAccount } from '@/hooks/useAccount';
import { discardDraft } from '@/stores/catchDraft/catchDraftActions';

interface DiscardSheetProps {
  isVisible: boolean;
  isEdit: boolean;
  onClose: () => void;
}

export function DiscardSheet({ isVisible, isEdit, onClose }: DiscardSheetProps): ReactElement {
  const account = useAccount();
  return (
    <DeferredConfirmSheet
      isVisible={isVisible}
      title={isEdit ? 'Discard your changes?' : 'Discard this catch?'}
      message={isEdit ? 'The catch stays as it was.' : 'It hasn’t been saved yet.'}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => discardDraft(account)}
      onClose={onClose}
    />
  );
}
