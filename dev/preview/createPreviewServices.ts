import { connectivity } from '@/device/expo/connectivity';
import { databases } from '@/device/expo/database';
import { clock, lifecycle } from '@/device/expo/system';
import type { DeviceServices } from '@/device/deviceServices';

import { createFakeBilling } from '../common/createFakeBilling';
import { DatePicker } from './standIns/DatePicker';
import { documents } from './standIns/documents';
import { files } from './standIns/files';
import { location } from './standIns/location';
import { mediaPicker } from './standIns/mediaPicker';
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
    DatePicker,
    documents,
    files,
    lifecycle,
    location,
    mediaPicker,
    secureStorage: createBrowserStorage('secure'),
    settingsStorage: createBrowserStorage('settings'),
    transport,
  };
}
