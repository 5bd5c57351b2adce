import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/stores/account';
import type { AccountSnapshot } from '@/stores/accountSnapshot';

export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a SessionProvider with status signedIn');
  }
  return account;
}

/** `selector` must return a primitive or a part of the snapshot, never a new object. */
export function useAccountSnapshot<Value>(selector: (snapshot: AccountSnapshot) => Value): Value {
  return useStore(useAccount().snapshot, selector);
}

/** Binds one of the actions in stores/ to the account and tracks its pending and error states. */
export function useAccountMutation<Result, Input = void>(
  action: (account: Account, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const account = useAccount();
  return useMutation({ mutationFn: (input: Input) => action(account, input) });
}
