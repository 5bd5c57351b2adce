import { useStore } from 'zustand';

import { useAccount } from './useAccount';

export function useIsOnline(): boolean {
  return useStore(useAccount().sync.conditions, (conditions) => conditions.isConnected);
}
