import { parse as parseUuid, v5 as createNameUuid } from 'uuid';

import type { CatchInput } from '@/types/records';

import { groupItems } from '../groups';
import { MINUTE_MS, toTimeMs } from '../time';
import { OUNCES_PER_POUND } from '../units';

/** Changing this, or the fingerprint, makes earlier imports lose their identity. */
const IMPORT_ID_NAMESPACE = parseUuid('7d1c7b0e-52a4-4f0b-9b53-0c6a3e1f8d27');
const EIGHTHS_PER_INCH = 8;

type CatchIdentity = Pick<CatchInput, 'caughtAt' | 'species' | 'weightLb' | 'lengthIn' | 'lureId'>;

/** Rounds to the minute, ounce and eighth of an inch, which survive a spreadsheet and a unit change. */
function createFingerprint(record: CatchIdentity): string {
  return [
    Math.floor(toTimeMs(record.caughtAt) / MINUTE_MS),
    record.species.toLowerCase(),
    Math.round((record.weightLb ?? 0) * OUNCES_PER_POUND),
    Math.round((record.lengthIn ?? 0) * EIGHTHS_PER_INCH),
    record.lureId,
  ].join('|');
}

/**
 * Creates the source of one file's catch IDs. An ID depends only on the row's content, so the same
 * file gives the same catches on every device, and is recognized after those catches are edited.
 * Identical rows are separate fish, and get separate IDs.
 */
export function createIdAssigner(): (record: CatchIdentity, exportedId?: string) => string {
  const assignedIds = new Set<string>();
  const occurrenceCounts = new Map<string, number>();
  return (record, exportedId) => {
    let id = exportedId;
    while (id === undefined || assignedIds.has(id)) {
      const fingerprint = createFingerprint(record);
      const occurrenceCount = (occurrenceCounts.get(fingerprint) ?? 0) + 1;
      occurrenceCounts.set(fingerprint, occurrenceCount);
      id = createNameUuid(`${fingerprint}|${occurrenceCount}`, IMPORT_ID_NAMESPACE);
    }
    assignedIds.add(id);
    return id;
  };
}

/** Returns the IDs of `incoming` that are stored already. One stored catch accounts for one row. */
export function findDuplicateIds(incoming: CatchInput[], stored: CatchInput[]): Set<string> {
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const duplicateIds = new Set(stored.map(({ id }) => id).filter((id) => incomingIds.has(id)));
  const unmatchedByFingerprint = groupItems(
    stored.filter(({ id }) => !duplicateIds.has(id)),
    createFingerprint,
  );
  for (const record of incoming) {
    if (
      !duplicateIds.has(record.id) &&
      unmatchedByFingerprint.get(createFingerprint(record))?.pop()
    ) {
      duplicateIds.add(record.id);
    }
  }
  return duplicateIds;
}
