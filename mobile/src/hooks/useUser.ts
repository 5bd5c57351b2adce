import type { User } from '@/types/api';
import { toTimeMs } from '@/utils/time';

import { useAccountSnapshot } from './useAccount';
import { useCurrentTimeMs } from './useCurrentTime';

export function useUser(): User {
  return useAccountSnapshot((snapshot) => snapshot.user);
}

/** Also compares the expiry with the clock, so that Pro ends on time without a connection. */
export function useIsPro(): boolean {
  const { isPro, proExpiresAt } = useUser();
  const nowMs = useCurrentTimeMs();
  return isPro && (proExpiresAt === undefined || nowMs < toTimeMs(proExpiresAt));
}
