import { createDeviceServices } from '@/device/expo/createDeviceServices';
import { registerApp } from '@/registerApp';

registerApp(createDeviceServices());
