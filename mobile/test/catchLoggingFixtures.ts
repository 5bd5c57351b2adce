import { listCatchRecords } from '@/database/catchRecords';
import type { PositionFix } from '@/device/location';
import type { PickedMedia } from '@/device/mediaPicker';
import type { Account } from '@/stores/account';
import type { CatchRecord } from '@/types/records';

import type { TestServices } from './createHeadlessServices';
import { TEST_TIME } from './standIns/createTestSystem';

/** On Lake Guntersville, away from the test lake's center. */
export const BOAT_POSITION = { lat: 34.44, lng: -86.22 };

/** A precise fix at BOAT_POSITION, taken `offsetMs` after TEST_TIME. */
export function buildFix(offsetMs = 0, overrides: Partial<PositionFix> = {}): PositionFix {
  const timestampMs = Date.parse(TEST_TIME) + offsetMs;
  return { ...BOAT_POSITION, accuracyM: 4, timestampMs, ...overrides };
}

/** Makes the next pick return a photo, or the item that `overrides` describes. */
export function queuePickedMedia(device: TestServices, overrides: Partial<PickedMedia> = {}): void {
  const uri = `file:///cache/${device.createUuid()}`;
  device.files.sourceFiles.set(uri, new Uint8Array(3));
  device.mediaPicker.queuedResults.push({
    status: 'picked',
    media: { uri, kind: 'image', extension: 'jpg', sizeBytes: 3, ...overrides },
  });
}

export function listSavedCatches({ database }: Account): Promise<CatchRecord[]> {
  return listCatchRecords(database, 'WHERE deleted_at_ms IS NULL ORDER BY caught_at_ms DESC');
}
