import { listCatchHistory } from '@/database/catchHistory';
import { formatCatchCsv } from '@/utils/catchCsv/formatCatchCsv';
import { hasPin } from '@/utils/catchPin';
import { formatGpx } from '@/utils/gpx';
import { getDeviceTimeZone, getLocalDate } from '@/utils/time';

import type { Account } from './account';

const FORMATS = {
  csv: { subject: 'catches', mimeType: 'text/csv', formatCatches: formatCatchCsv },
  gpx: { subject: 'waypoints', mimeType: 'application/gpx+xml', formatCatches: formatGpx },
};

export type ExportFormat = keyof typeof FORMATS;

/** Opens the share sheet with the account's catches, unless the file would hold none. */
export async function exportCatches(
  account: Account,
  format: ExportFormat,
): Promise<'shared' | 'empty'> {
  const catches = await listCatchHistory(account.database);
  if (format === 'gpx' ? !catches.some(hasPin) : catches.length === 0) {
    return 'empty';
  }
  const { clock, documents } = account.device;
  const { lakes, catalog, preferences } = account.snapshot.getState();
  const { subject, mimeType, formatCatches } = FORMATS[format];
  const today = getLocalDate(clock.getTimeMs(), getDeviceTimeZone());
  await documents.shareDocument({
    fileName: `laydown-${subject}-${today}.${format}`,
    mimeType,
    text: formatCatches(catches, { lakes, lures: catalog.lures, units: preferences.units }),
  });
  return 'shared';
}
