import type { PickResult } from './mediaPicker';

/** Sharp enough to print, and a JPEG of this size is far below MAX_PHOTO_BYTES. */
const MAX_IMAGE_EDGE_PX = 3072;
export const JPEG_QUALITY = 0.82;

const VIDEO_EXTENSIONS = new Map<string | undefined, 'mp4' | 'mov'>([
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
]);

export const ACTION_CAMERA_MIME_TYPES = ['video/mp4', 'video/quicktime', 'image/*'];

interface ImageSize {
  width: number;
  height: number;
}

export function getStoredImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function createVideoResult(
  uri: string,
  mimeType: string | undefined,
  sizeBytes: number,
): PickResult {
  const extension = VIDEO_EXTENSIONS.get(mimeType);
  return extension
    ? { status: 'picked', media: { uri, kind: 'video', extension, sizeBytes } }
    : { status: 'unsupported' };
}
