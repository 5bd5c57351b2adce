import type { KeyValueStorage } from '@/device/storage';
import type { DeviceSettings } from '@/types/records';

const STORAGE_KEY = 'laydown.deviceSettings';
const DEFAULT_SETTINGS: DeviceSettings = { isVideoOnCellularEnabled: false };

export async function readDeviceSettings(storage: KeyValueStorage): Promise<DeviceSettings> {
  const stored = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}',
  ) as Partial<DeviceSettings>;
  return { ...DEFAULT_SETTINGS, ...stored };
}

export function writeDeviceSettings(
  storage: KeyValueStorage,
  settings: DeviceSettings,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
