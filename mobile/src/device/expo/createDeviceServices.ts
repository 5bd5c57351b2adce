import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../deviceServices';
import { billingWithoutStore } from './billing';
import { connectivity } from './connectivity';
import { databases } from './database';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { files } from './files';
import { location } from './location';
import { MapView } from './map/MapView';
import { mediaPicker } from './mediaPicker';
import { secureStorage } from './secureStorage';
import { clock, lifecycle } from './system';
import { transport } from './transport';

export function createDeviceServices(apiUrl = process.env.EXPO_PUBLIC_API_URL): DeviceServices {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    billing: billingWithoutStore,
    clock,
    connectivity,
    createUuid: randomUUID,
    databases,
    DatePicker,
    documents,
    files,
    lifecycle,
    location,
    MapView,
    mediaPicker,
    secureStorage,
    settingsStorage: AsyncStorage,
    transport,
  };
}
