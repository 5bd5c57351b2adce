import type { Coordinates } from '@/types/geo';

/** A file in the picker's purgeable cache. Images are JPEG and carry no EXIF data. */
export interface PickedMedia {
  uri: string;
  kind: 'image' | 'video';
  sizeBytes: number;
  /** EXIF `DateTimeOriginal` as `YYYY-MM-DDTHH:mm:ss`; it has no UTC offset. */
  capturedAtLocal?: string;
  capturedPosition?: Coordinates;
}

export type PickResult =
  { status: 'picked'; media: PickedMedia } | { status: 'cancelled' } | { status: 'denied' };

export interface MediaPicker {
  takePhoto: () => Promise<PickResult>;
  pickPhoto: () => Promise<PickResult>;
  pickActionCameraMedia: (source: 'library' | 'files') => Promise<PickResult>;
  /** Returns the photo that the camera delivered after Android killed the app's process. */
  getPendingPhoto: () => Promise<PickedMedia | undefined>;
}
