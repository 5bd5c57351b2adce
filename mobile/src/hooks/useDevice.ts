import { createContext, use } from 'react';

import type { DeviceServices } from '@/device/deviceServices';

export const DeviceContext = createContext<DeviceServices | undefined>(undefined);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceContext provider');
  }
  return device;
}
