import { useStore } from 'zustand';

import type { ConfidenceBait, Units } from '@/types/api';
import type { DeviceSettings } from '@/types/records';

import { useAccount, useAccountSnapshot } from './useAccount';

export function useUnits(): Units {
  return useAccountSnapshot((snapshot) => snapshot.preferences.units);
}

export function useDeviceSettings(): DeviceSettings {
  return useStore(useAccount().settings);
}

export function useConfidenceBaits(): ConfidenceBait[] {
  return useAccountSnapshot((snapshot) => snapshot.confidenceBaits);
}
