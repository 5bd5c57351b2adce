import type { PositionSource } from '@/types/api';

import { listOptions } from '../options';
import { foldCell } from './cells';

/** Part of the export format: changing a label breaks the import of earlier exports. */
export const CSV_POSITION_SOURCE_LABELS: Record<PositionSource, string> = {
  gps: 'GPS',
  last_known: 'Last known',
  stale_last_known: 'Unconfirmed',
  manual: 'Dropped pin',
  photo: 'Photo',
  imported: 'Imported',
  lake_center: 'Lake only',
};

function createLabelKey(label: string): string {
  return foldCell(label)
    .replace(/[\s_-]/g, '')
    .replace(/s$/, '');
}

/** Finds the value that `cell` names, ignoring case, spacing and a plural. */
export function findLabeledValue<Value extends string>(
  labels: Record<Value, string>,
  cell: string,
): Value | undefined {
  const key = createLabelKey(cell);
  return listOptions(labels).find(
    ({ value, label }) => createLabelKey(label) === key || createLabelKey(value) === key,
  )?.value;
}
