import type { Units } from '@/types/api';

import { useAccountSnapshot } from './useAccount';

export function useUnits(): Units {
  return useAccountSnapshot((snapshot) => snapshot.preferences.units);
}
