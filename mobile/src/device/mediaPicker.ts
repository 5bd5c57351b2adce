import type { Coordinates } from '@/types/geo';
import type { WallTime } from '@/utils/time';

/** When and where a photo was taken, read from EXIF before that data is removed. */
export interface CaptureMetadata {
  wallTime?: WallTime;
  /** The instant of `wallTime`. Present only when the camera recorded its UTC offset. */
  timeMs?: number;
  position?: Coordinates;
}

/** A file in the picker's purgeable cache. Images are JPEG and carry no EXIF data. */
export interface PickedMedia {
  uri: string;
  kind: 'image' | 'video';
  /** iOS plays a local video only if its path has the right extension. */
  extension: 'jpg' | 'mp4' | 'mov';
  sizeBytes: number;
  capture?: CaptureMetadata;
}

export type PickResult =
  { status: 'picked'; media: PickedMedia } | { status: 'cancelled' | 'denied' | 'unsupported' };

/** Each method rejects when the chosen file cannot be read. */
export interface MediaPicker {
  takePhoto: () => Promise<PickResult>;
  pickPhoto: () => Promise<PickResult>;
  pickActionCameraMedia: (source: 'library' | 'files') => Promise<PickResult>;
  /** Returns the result that a picker delivered after Android killed the app's process. */
  getPendingResult: () => Promise<PickResult>;
}
