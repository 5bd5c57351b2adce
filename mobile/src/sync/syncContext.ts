import type { Database } from '@/database/database';
import type { DeviceServices } from '@/device/deviceServices';
import type { ApiClient } from '@/services/apiClient';

export interface SyncContext {
  api: ApiClient;
  database: Database;
  device: DeviceServices;
}
