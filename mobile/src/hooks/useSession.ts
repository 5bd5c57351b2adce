import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SessionStore, SessionStoreState } from '@/stores/sessionStore';

export const SessionContext = createContext<SessionStore | undefined>(undefined);

export function useSession(): SessionStoreState {
  const store = use(SessionContext);
  if (!store) {
    throw new Error('useSession requires a SessionProvider');
  }
  return useStore(store);
}
