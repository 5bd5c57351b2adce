import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { selectAccount, type SessionStore } from '@/stores/sessionStore';

import { AccountContext } from './useAccount';
import { SessionContext } from './useSession';

interface SessionProviderProps {
  store: SessionStore;
  children: ReactNode;
}

export function SessionProvider({ store, children }: SessionProviderProps): ReactElement {
  const account = useStore(store, selectAccount);
  return (
    <SessionContext value={store}>
      <QueryClientProvider client={store.queryClient}>
        <AccountContext value={account}>{children}</AccountContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
