import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DeferredConfirmSheet } from '@/components/DeferredConfirmSheet';

/** Asks before a back button or gesture removes the screen while it has unsaved changes. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <DeferredConfirmSheet
      isVisible={blockedAction !== undefined}
      title="Discard changes?"
      message="What you entered for this lake isn’t saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
