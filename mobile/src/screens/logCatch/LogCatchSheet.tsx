import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { resumeCatchLogging } from '@/hooks/catchLogging';
import { useAccount } from '@/hooks/useAccount';
import { getCatchDraftStore } from '@/stores/catchDraft/catchDraftStore';

import { CatchFormSheet } from './CatchFormSheet';

/** Mounted once while signed in. `useLogCatch` opens it from any screen. */
export function LogCatchSheet(): ReactNode {
  const account = useAccount();
  const { draft, ...state } = useStore(getCatchDraftStore(account));
  useEffect(() => {
    // After a failed read, the draft and the catches stay stored for the next launch.
    resumeCatchLogging(account).catch(() => undefined);
  }, [account]);
  return draft && <CatchFormSheet key={draft.id} draft={draft} {...state} />;
}
