import type { Units } from '@/types/api';
import type { Preferences } from '@/types/records';

import { useAccountSnapshot } from './useAccount';

export function usePreferences(): Preferences {
  return useAccountSnapshot((snapshot) => snapshot.preferences);
}

export function useUnits(): Units {
  return useAccountSnapshot((snapshot) => snapshot.preferences.units);
}
