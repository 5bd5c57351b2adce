import { connectivity } from '@/device/expo/connectivity';
import { databases } from '@/device/expo/database';
import { clock, lifecycle } from '@/device/expo/system';
import type { DeviceServices } from '@/device/deviceServices';

import { createFakeBilling } from '../common/createFakeBilling';
import { documents } from './standIns/documents';
import { createBrowserStorage } from './standIns/storage';
import { transport } from './standIns/transport';

export function createPreviewServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    billing: createFakeBilling(apiUrl, createBrowserStorage('store')),
    clock,
    connectivity,
    createUuid: () => crypto.randomUUID(),
    databases,
    documents,
    lifecycle,
    secureStorage: createBrowserStorage('secure'),
    settingsStorage: createBrowserStorage('settings'),
    transport,
  };
}
