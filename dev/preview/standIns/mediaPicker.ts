import ExifReader from 'exifreader';

import { readCaptureMetadata } from '@/device/exif';
import {
  ACTION_CAMERA_MIME_TYPES,
  createVideoResult,
  getStoredImageSize,
  JPEG_QUALITY,
} from '@/device/mediaFormats';
import type { CaptureMetadata, MediaPicker, PickResult } from '@/device/mediaPicker';

import { chooseFile } from './chooseFile';

async function readExif(file: File): Promise<CaptureMetadata> {
  const { exif, gps } = ExifReader.load(await file.arrayBuffer(), { expanded: true });
  return readCaptureMetadata({
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
  });
}

async function encodeJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = getStoredImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function pickFile(mimeTypes: string[]): Promise<PickResult> {
  const file = await chooseFile(mimeTypes.join());
  if (!file) {
    return { status: 'cancelled' };
  }
  if (!file.type.startsWith('image/')) {
    return createVideoResult(URL.createObjectURL(file), file.type, file.size);
  }
  const jpeg = await encodeJpeg(file);
  const uri = URL.createObjectURL(jpeg);
  const capture = await readExif(file);
  return {
    status: 'picked',
    media: { uri, kind: 'image', extension: 'jpg', sizeBytes: jpeg.size, capture },
  };
}

/** The browser's file chooser stands in for the camera, the library and Files. */
export const mediaPicker: MediaPicker = {
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? { status: 'denied' } : pickFile(['image/*']);
  },
  pickPhoto: () => pickFile(['image/*']),
  pickActionCameraMedia: () => pickFile(ACTION_CAMERA_MIME_TYPES),
  getPendingResult: async () => ({ status: 'cancelled' }),
};
