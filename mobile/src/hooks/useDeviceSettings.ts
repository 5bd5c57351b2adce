import { useStore } from 'zustand';

import type { DeviceSettings } from '@/types/records';

import { useAccount } from './useAccount';

export function useDeviceSettings(): DeviceSettings {
  return useStore(useAccount().settings);
}
