import type { ReactElement } from 'react';

import { useDeferredAction } from '@/hooks/useDeferredAction';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

/** Closes before it runs `onConfirm`, for an action that unmounts the sheet or closes its parent. */
export function DeferredConfirmSheet({
  onConfirm,
  ...sheetProps
}: Omit<ConfirmSheetProps, 'onHidden'>): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <ConfirmSheet
      {...sheetProps}
      onConfirm={() => {
        deferAction(onConfirm);
        sheetProps.onClose();
      }}
      onHidden={runDeferredAction}
    />
  );
}
