import { parse as parseUuid, v5 as createNameUuid } from 'uuid';

import type { CatchInput } from '@/types/records';

import { groupItems } from '../groups';
import { MINUTE_MS, toTimeMs } from '../time';
import { OUNCES_PER_POUND } from '../units';

/** Changing this, or the fingerprint, makes earlier imports lose their identity. */
const IMPORT_ID_NAMESPACE = parseUuid('7d1c7b0e-52a4-4f0b-9b53-0c6a3e1f8d27');
const EIGHTHS_PER_INCH = 8;
/** Keeps the work linear when very many catches share one minute. */
const MAX_CANDIDATE_COUNT = 20;

interface IncomingRow {
  record: CatchInput;
  hasApproximateTime: boolean;
}

type CatchIdentity = Pick<CatchInput, 'caughtAt' | 'species' | 'weightLb' | 'lengthIn' | 'lureId'>;

function createMinuteKey({ caughtAt, species }: CatchIdentity): string {
  return `${Math.floor(toTimeMs(caughtAt) / MINUTE_MS)}|${species.toLowerCase()}`;
}

/** Ounces and eighths of an inch survive a change of units. A missing detail is 0 or empty. */
function listDetails({ weightLb = 0, lengthIn = 0, lureId }: CatchIdentity): (number | string)[] {
  return [Math.round(weightLb * OUNCES_PER_POUND), Math.round(lengthIn * EIGHTHS_PER_INCH), lureId];
}

function createFingerprint(record: CatchIdentity): string {
  return [createMinuteKey(record), ...listDetails(record)].join('|');
}

function hasConflictingDetail(first: CatchIdentity, second: CatchIdentity): boolean {
  const others = listDetails(second);
  return listDetails(first).some(
    (detail, index) => detail && others[index] && detail !== others[index],
  );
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
export function findDuplicateIds(incoming: IncomingRow[], stored: CatchInput[]): Set<string> {
  const duplicateIds = new Set<string>();
  const unmatchedStored = new Set(stored);

  function matchRows(
    getKey: (record: CatchInput) => string,
    isMatch: (row: IncomingRow, candidate: CatchInput) => boolean = () => true,
  ): void {
    const candidatesByKey = groupItems([...unmatchedStored], getKey);
    for (const row of incoming.filter(({ record }) => !duplicateIds.has(record.id))) {
      const candidates = candidatesByKey.get(getKey(row.record)) ?? [];
      const match = candidates
        .slice(-MAX_CANDIDATE_COUNT)
        .find((candidate) => isMatch(row, candidate));
      if (match) {
        candidates.splice(candidates.lastIndexOf(match), 1);
        unmatchedStored.delete(match);
        duplicateIds.add(row.record.id);
      }
    }
  }

  matchRows(({ id }) => id);
  matchRows(createFingerprint);
  matchRows(
    createMinuteKey,
    (row, candidate) => !row.hasApproximateTime && !hasConflictingDetail(row.record, candidate),
  );
  return duplicateIds;
}
