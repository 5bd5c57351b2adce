import { useStore } from 'zustand';

import { useAccount } from './useAccount';

/** True from the server's refusal of the token until the next sign-in. */
export function useNeedsSignIn(): boolean {
  return useStore(useAccount().api.credentials, ({ token }) => token === undefined);
}
