import { GPS_TIMEOUT_MS } from '@/constants/limits';
import type { PositionFix } from '@/device/location';
import type { MeasuredPosition } from '@/types/catchDraft';

import { MINUTE_MS, SECOND_MS } from './time';

const MAX_CURRENT_FIX_AGE_MS = 10 * SECOND_MS;
/** A phone's first fix often comes from a cell tower and is off by a kilometer or more. */
const MAX_CURRENT_FIX_ACCURACY_M = 50;
const MAX_TRUSTED_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_TRUSTED_FIX_ACCURACY_M = 150;

function classifyFix(fix: PositionFix, requestedAtMs: number): MeasuredPosition['positionSource'] {
  const ageMs = requestedAtMs - fix.timestampMs;
  const accuracyM = fix.accuracyM ?? 0;
  if (ageMs <= MAX_CURRENT_FIX_AGE_MS && accuracyM <= MAX_CURRENT_FIX_ACCURACY_M) {
    return 'gps';
  }
  if (ageMs <= MAX_TRUSTED_FIX_AGE_MS && accuracyM <= MAX_TRUSTED_FIX_ACCURACY_M) {
    return 'last_known';
  }
  return 'stale_last_known';
}

/**
 * Rates `fix` for a catch whose position was requested at `requestedAtMs`. A `gps` position is used
 * at once, the others only after the timeout. Returns undefined for a fix taken after the timeout.
 */
export function evaluateFix(fix: PositionFix, requestedAtMs: number): MeasuredPosition | undefined {
  if (fix.timestampMs > requestedAtMs + GPS_TIMEOUT_MS) {
    return undefined;
  }
  return {
    lat: fix.lat,
    lng: fix.lng,
    positionSource: classifyFix(fix, requestedAtMs),
    positionAccuracyM: fix.accuracyM,
  };
}

/** At most GPS_TIMEOUT_MS, even if the clock was set back after the request. */
export function getRemainingTimeoutMs(requestedAtMs: number, nowMs: number): number {
  return Math.min(GPS_TIMEOUT_MS, Math.max(0, requestedAtMs + GPS_TIMEOUT_MS - nowMs));
}
