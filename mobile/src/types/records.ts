import type { Catch, ErrorCode, Lake, MediaType, Units, WeatherSnapshot } from './api';
import type { Coordinates } from './geo';

/** SQLite yields every state but `syncing`, which is `local` while a sync is running. */
export type SyncState = 'local' | 'syncing' | 'synced' | 'error';

/** The server's reason for a refusal, or a defect of the local file. */
export type SyncErrorCode = ErrorCode | 'empty_file' | 'missing_file';

type VersionField = 'userId' | 'updatedAt' | 'deletedAt';

/** The fields of a catch that the device writes. */
export interface CatchInput
  extends
    Omit<Catch, VersionField | 'lat' | 'lng' | 'weather' | 'photoKey' | 'mediaKeys'>,
    Partial<Coordinates> {
  /** Start of the GPS timeout of a catch without `lat` and `lng`. Defaults to its first save. */
  positionRequestedAtMs?: number;
}

/** A row of `catches`. Without `lat` and `lng` it awaits a position and is not pushed. */
export interface StoredCatch extends CatchInput {
  weather?: WeatherSnapshot;
  updatedAt: string;
  deletedAt?: string;
}

export interface CatchRecord extends StoredCatch {
  /** Covers the record and its media. */
  syncState: SyncState;
  /** Set when the server rejected the record itself. */
  syncErrorCode?: SyncErrorCode;
  /** The photo first, then action-camera items in the order of attachment. */
  media: MediaRecord[];
}

export interface MediaRecord {
  id: string;
  catchId: string;
  mediaType: MediaType;
  kind: 'image' | 'video';
  /** Set, like `sizeBytes`, when this device holds the file. */
  relativePath?: string;
  sizeBytes?: number;
  /** Set when the server holds the file. */
  key?: string;
  syncState: SyncState;
  syncErrorCode?: SyncErrorCode;
}

/** A file in the account's media directory that is ready to be saved with a catch. */
export type MediaAttachment = Required<
  Pick<MediaRecord, 'id' | 'mediaType' | 'kind' | 'relativePath' | 'sizeBytes'>
>;

export type LakeInput = Omit<Lake, VersionField | 'isActive' | 'createdAt'>;

export type StoredLake = Omit<Lake, 'userId' | 'isActive'>;

export interface LakeRecord extends StoredLake {
  isActive: boolean;
  syncState: SyncState;
  syncErrorCode?: SyncErrorCode;
}

export interface Preferences {
  units: Units;
  /** Empty for no lake or no lure. */
  activeLakeId: string;
  lastLureId: string;
}

export interface StoredForecast {
  hours: WeatherSnapshot[];
  fetchedAtMs: number;
}

/** Settings of this phone, which are not synced. */
export interface DeviceSettings {
  isVideoOnCellularEnabled: boolean;
}

export type RecordType = 'catch' | 'lake' | 'confidenceBait' | 'preference';

/** A record or file that the server lacks. With `errorCode` it failed; otherwise it is queued. */
export type UnsyncedItem = { id: string; errorCode?: SyncErrorCode } & (
  | { type: 'catch'; catch: CatchRecord }
  | { type: 'media'; media: MediaRecord; catch: CatchRecord }
  | { type: 'lake'; lake: StoredLake }
);
