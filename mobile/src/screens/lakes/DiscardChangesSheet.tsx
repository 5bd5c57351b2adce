import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useDeferredAction } from '@/hooks/useDeferredAction';

/** Asks before a back button or gesture removes the screen while it has unsaved changes. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const { deferAction, runDeferredAction } = useDeferredAction();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    if (blockedAction) {
      deferAction(() => navigation.dispatch(blockedAction));
      setBlockedAction(undefined);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== undefined}
      title="Discard changes?"
      message="What you entered for this lake isn’t saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
      onHidden={runDeferredAction}
    />
  );
}
