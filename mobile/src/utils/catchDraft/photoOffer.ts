import type { CaptureMetadata } from '@/device/mediaPicker';
import type { CatchDraft, PhotoOffer } from '@/types/catchDraft';

import { getDistanceM, getTimeZone } from '../geo';
import { convertWallTimeToMs, MINUTE_MS } from '../time';

const MIN_TIME_DIFFERENCE_MS = 5 * MINUTE_MS;
const MIN_DISTANCE_M = 50;

/** Returns the photo's time and position where they differ noticeably from the draft's. */
export function createPhotoOffer(
  { wallTime, timeMs, position }: CaptureMetadata,
  { location, values }: CatchDraft,
  draftTimeZone: string,
  nowMs: number,
): PhotoOffer | undefined {
  const timeZone = position ? getTimeZone(position) : draftTimeZone;
  const capturedAtMs = timeMs ?? (wallTime && convertWallTimeToMs(wallTime, timeZone));
  const offersTime =
    capturedAtMs !== undefined &&
    capturedAtMs <= nowMs &&
    Math.abs(capturedAtMs - values.caughtAtMs) >= MIN_TIME_DIFFERENCE_MS;
  const offersPosition =
    position !== undefined &&
    (location.status !== 'located' || getDistanceM(position, location.position) >= MIN_DISTANCE_M);
  if (!offersTime && !offersPosition) {
    return undefined;
  }
  return {
    caughtAtMs: offersTime ? capturedAtMs : undefined,
    position: offersPosition ? position : undefined,
    timeZone,
  };
}
