import Constants from 'expo-constants';

import { createDeviceServices } from '@/device/expo/createDeviceServices';
import { registerApp } from '@/registerApp';

import { createFakeBilling } from '../common/createFakeBilling';
import { API_PORT } from '../common/ports';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const device = createDeviceServices(
  process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:${API_PORT}`,
);

registerApp({ ...device, billing: createFakeBilling(device.apiUrl, device.secureStorage) });
