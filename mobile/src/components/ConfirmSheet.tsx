import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { InlineMessage } from './InlineMessage';

export interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
  onHidden?: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading,
  errorMessage,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        <AppText color="muted">{message}</AppText>
        {errorMessage !== undefined && <InlineMessage tone="error" message={errorMessage} />}
      </ScrollView>
    </BottomSheet>
  );
}
