import { useRef } from 'react';

import { editCatch, openLogCatch, quickLogCatch } from './catchLogging';
import { useAccount } from './useAccount';

/** A wet thumb often taps twice, and nobody lands two fish this close together. */
const DOUBLE_TAP_INTERVAL_MS = 600;

interface LogCatchActions {
  openLogCatch: () => void;
  quickLog: () => void;
  editCatch: (catchId: string) => void;
}

export function useLogCatch(): LogCatchActions {
  const account = useAccount();
  const isQuickLogBlocked = useRef(false);

  function quickLog(): void {
    if (isQuickLogBlocked.current) {
      return;
    }
    isQuickLogBlocked.current = true;
    void quickLogCatch(account).finally(() =>
      setTimeout(() => (isQuickLogBlocked.current = false), DOUBLE_TAP_INTERVAL_MS),
    );
  }

  return {
    openLogCatch: () => void openLogCatch(account),
    quickLog,
    editCatch: (catchId) => void editCatch(account, catchId),
  };
}
