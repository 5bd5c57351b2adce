import { useRef } from 'react';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  runDeferredAction: () => void;
}

/**
 * Holds an action until a sheet's `onHidden`. iOS ignores a modal or picker that is presented or
 * dismissed while another is still closing.
 */
export function useDeferredAction(): DeferredAction {
  const deferredAction = useRef<() => void>(undefined);
  return {
    deferAction(action) {
      deferredAction.current = action;
    },
    runDeferredAction() {
      const action = deferredAction.current;
      deferredAction.current = undefined;
      action?.();
    },
  };
}
