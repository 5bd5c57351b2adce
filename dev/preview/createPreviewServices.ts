import { clock, lifecycle } from '@/device/expo/system';
import type { DeviceServices } from '@/device/deviceServices';

import { createFakeBilling } from '../common/createFakeBilling';
import { connectivity } from './standIns/connectivity';
import { createBrowserDatabases } from './standIns/databases';
import { DatePicker } from './standIns/DatePicker';
import { documents } from './standIns/documents';
import { files } from './standIns/files';
import { location } from './standIns/location';
import { MapView } from './standIns/map/MapView';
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
    databases: createBrowserDatabases(),
    DatePicker,
    documents,
    files,
    lifecycle,
    location,
    MapView,
    mediaPicker,
    secureStorage: createBrowserStorage('secure'),
    settingsStorage: createBrowserStorage('settings'),
    transport,
  };
}
