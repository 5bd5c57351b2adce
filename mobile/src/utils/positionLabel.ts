import type { PositionSource, Units } from '@/types/api';
import type { CatchPosition } from '@/types/catchDraft';

import { formatDistance } from './units';

const POSITION_SOURCE_LABELS: Record<PositionSource, string> = {
  gps: 'GPS',
  last_known: 'Last known spot',
  stale_last_known: 'Last known spot',
  manual: 'Pinned by you',
  photo: 'From the photo',
  imported: 'Imported',
  lake_center: 'No exact spot',
};

/** Examples: `GPS ±12 ft`, `Pinned by you`. */
export function getPositionLabel(position: CatchPosition, units: Units): string {
  const { positionSource, positionAccuracyM } = position;
  const label = positionSource ? POSITION_SOURCE_LABELS[positionSource] : 'Pinned';
  return positionSource === 'gps' && positionAccuracyM
    ? `${label} ±${formatDistance(positionAccuracyM, units)}`
    : label;
}
