import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { DatabaseOpener } from './database';
import type { DatePickerProps } from './datePicker';
import type { DocumentExchange } from './documents';
import type { FileStore } from './files';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { MediaPicker } from './mediaPicker';
import type { Connectivity, Transport } from './network';
import type { KeyValueStorage } from './storage';
import type { AppLifecycle, Clock } from './system';

/** Every platform capability that the app uses. An entry point supplies the implementations. */
export interface DeviceServices {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  createUuid: () => string;
  databases: DatabaseOpener;
  documents: DocumentExchange;
  files: FileStore;
  lifecycle: AppLifecycle;
  location: LocationService;
  mediaPicker: MediaPicker;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  transport: Transport;
}
