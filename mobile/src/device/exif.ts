import { z } from 'zod';

import type { Coordinates } from '@/types/geo';
import { getWallTime } from '@/utils/time';

import type { CaptureMetadata } from './mediaPicker';

const exifTimeSchema = z.object({
  DateTimeOriginal: z.string().regex(/^\d{4}:\d\d:\d\d \d\d:\d\d:\d\d$/),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-][01]\d:[0-5]\d$/)
    .optional()
    .catch(undefined),
});

const exifPositionSchema = z.object({
  GPSLatitude: z.number().min(-90).max(90),
  GPSLatitudeRef: z.string().optional(),
  GPSLongitude: z.number().min(-180).max(180),
  GPSLongitudeRef: z.string().optional(),
});

function readCaptureTime(exif: unknown): Pick<CaptureMetadata, 'wallTime' | 'timeMs'> {
  const { data: tags } = exifTimeSchema.safeParse(exif);
  const isoWallTime = tags?.DateTimeOriginal.replace(/:(\d\d):(\d\d) /, '-$1-$2T');
  const wallTimeMs = Date.parse(`${isoWallTime}Z`);
  if (!tags || Number.isNaN(wallTimeMs)) {
    return {};
  }
  const offset = tags.OffsetTimeOriginal;
  return {
    wallTime: getWallTime(wallTimeMs, 'UTC'),
    timeMs: offset === undefined ? undefined : Date.parse(`${isoWallTime}${offset}`),
  };
}

function readCapturePosition(exif: unknown): Coordinates | undefined {
  const { data: tags } = exifPositionSchema.safeParse(exif);
  // Android's picker redacts a position by setting it to zero.
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) {
    return undefined;
  }
  // iOS reports unsigned degrees with a hemisphere; Android reports signed degrees.
  return {
    lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(tags.GPSLatitude) : tags.GPSLatitude,
    lng: tags.GPSLongitudeRef === 'W' ? -Math.abs(tags.GPSLongitude) : tags.GPSLongitude,
  };
}

/** Reads a record of EXIF tags. Missing and malformed tags are ignored. */
export function readCaptureMetadata(exif: unknown): CaptureMetadata {
  return { ...readCaptureTime(exif), position: readCapturePosition(exif) };
}
