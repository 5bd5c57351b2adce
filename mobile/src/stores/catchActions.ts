import { GPS_TIMEOUT_MS } from '@/constants/limits';
import { storeCatchPrefill } from '@/database/catchPrefill';
import type { Transaction } from '@/database/database';
import {
  eraseCatches,
  listStoredCatches,
  storeCatches,
} from '@/database/repositories/catchRepository';
import {
  discardMediaOfCatches,
  insertAttachments,
  listAttachedMedia,
  markMediaForRemoval,
} from '@/database/repositories/mediaRepository';
import {
  enqueueChanges,
  PUSH_PRIORITY,
  removeEntries,
} from '@/database/repositories/outboxRepository';
import { getNextUpdatedAt, toTombstone } from '@/database/versions';
import type { Coordinates } from '@/types/geo';
import type { CatchInput, MediaAttachment, StoredCatch } from '@/types/records';
import { mergeCatchEdit } from '@/utils/catchDraft/catchMerge';
import { toTimeMs } from '@/utils/time';

import type { Account } from './account';
import { commitLocalChange } from './localChange';

interface SaveCatchInput {
  catch: CatchInput;
  /** The version that the edit started from, which a pull may have replaced since. */
  original?: CatchInput;
  addedMedia?: MediaAttachment[];
  removedMediaIds?: string[];
}

/** A position with the fields that are derived from it. */
type PositionFields = Pick<
  CatchInput,
  'lat' | 'lng' | 'positionSource' | 'positionAccuracyM' | 'timeZone' | 'season' | 'lakeId'
>;

type CatchPositionInput = PositionFields &
  Coordinates & {
    catchId: string;
    /** When the position was measured. Defaults to now. */
    fixTimeMs?: number;
  };

function hasPosition(record: CatchInput): boolean {
  return record.lat !== undefined && record.lng !== undefined;
}

/** A fix can arrive while the form that still lacks it is open. */
function keepStoredPosition(input: CatchInput, previous: StoredCatch | undefined): CatchInput {
  if (hasPosition(input) || !previous || !hasPosition(previous)) {
    return input;
  }
  const { lat, lng, positionSource, positionAccuracyM, timeZone } = previous;
  return { ...input, lat, lng, positionSource, positionAccuracyM, timeZone };
}

function hasSameTimeAndPosition(first: CatchInput, second: CatchInput): boolean {
  return (
    first.lat === second.lat &&
    first.lng === second.lng &&
    toTimeMs(first.caughtAt) === toTimeMs(second.caughtAt)
  );
}

function hasSameTackle(first: CatchInput, second: CatchInput): boolean {
  return (
    first.lureId === second.lureId &&
    first.color === second.color &&
    first.technique === second.technique
  );
}

async function writeCatchVersion(
  transaction: Transaction,
  input: CatchInput,
  previous: StoredCatch | undefined,
  nowMs: number,
): Promise<void> {
  const requestedAtMs = previous?.positionRequestedAtMs ?? input.positionRequestedAtMs ?? nowMs;
  const record: StoredCatch = {
    ...input,
    positionRequestedAtMs: hasPosition(input) ? undefined : requestedAtMs,
    weather: previous && hasSameTimeAndPosition(input, previous) ? previous.weather : undefined,
    updatedAt: getNextUpdatedAt(previous, nowMs),
    deletedAt: undefined,
  };
  await storeCatches(transaction, [record]);
  await enqueueChanges(transaction, 'catch', [input.id], {
    state: hasPosition(input) ? 'pending' : 'awaiting_position',
  });
}

async function writeMediaChanges(
  transaction: Transaction,
  { catch: { id }, addedMedia = [], removedMediaIds = [] }: SaveCatchInput,
): Promise<void> {
  const attached = await listAttachedMedia(transaction, [id]);
  const newItems = addedMedia.filter((added) => !attached.some((item) => item.id === added.id));
  const replacedIds = newItems.some((item) => item.mediaType === 'photo')
    ? attached.filter((item) => item.mediaType === 'photo').map((item) => item.id)
    : [];
  await markMediaForRemoval(transaction, [...removedMediaIds, ...replacedIds]);
  await insertAttachments(transaction, id, newItems);
}

/** Creates or edits a catch with its media and the `lastLureId` preference, all or nothing. */
export function saveCatch(account: Account, input: SaveCatchInput): Promise<void> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const [previous] = await listStoredCatches(transaction, [input.catch.id]);
    const merged =
      input.original && previous
        ? mergeCatchEdit(input.original, input.catch, previous)
        : input.catch;
    await writeCatchVersion(transaction, keepStoredPosition(merged, previous), previous, nowMs);
    await writeMediaChanges(transaction, input);
    // Adding a weight or a photo to an earlier catch does not change the lure in use.
    if (!previous || !hasSameTackle(merged, previous)) {
      await storeCatchPrefill(transaction, merged, nowMs);
    }
  });
}

/**
 * Reports whether the position was stored. A position that the angler chose always is. A measured
 * one is stored only for a catch that awaits it, and not if it was measured after the GPS timeout,
 * by when the boat may have moved.
 */
export function setCatchPosition(
  account: Account,
  { catchId, fixTimeMs, ...position }: CatchPositionInput,
): Promise<boolean> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const [previous] = await listStoredCatches(transaction, [catchId]);
    if (!previous || previous.deletedAt) {
      return false;
    }
    const isAwaitedFix =
      previous.positionRequestedAtMs !== undefined &&
      (fixTimeMs ?? nowMs) <= previous.positionRequestedAtMs + GPS_TIMEOUT_MS;
    const isChosen = position.positionSource === 'manual' || position.positionSource === 'photo';
    if (!isAwaitedFix && !isChosen) {
      return false;
    }
    const input = { ...previous, positionAccuracyM: undefined, ...position };
    await writeCatchVersion(transaction, input, previous, nowMs);
    return true;
  });
}

/** Files stay until the server accepts the deletion, which a newer edit elsewhere can supersede. */
function writeDeletions(account: Account, catchIds: string[], priority: number): Promise<void> {
  return commitLocalChange(account, async (transaction, nowMs) => {
    const stored = await listStoredCatches(transaction, catchIds);
    const tombstones = stored
      .filter((record) => hasPosition(record) && !record.deletedAt)
      .map((record) => toTombstone(record, nowMs));
    const tombstoneIds = tombstones.map((record) => record.id);
    await storeCatches(transaction, tombstones);
    await enqueueChanges(transaction, 'catch', tombstoneIds, { priority });

    const neverPushedIds = stored.filter((record) => !hasPosition(record)).map(({ id }) => id);
    await eraseCatches(transaction, neverPushedIds);
    await removeEntries(transaction, 'catch', neverPushedIds);
    await discardMediaOfCatches(transaction, neverPushedIds);
  });
}

export function deleteCatch(account: Account, catchId: string): Promise<void> {
  return writeDeletions(account, [catchId], PUSH_PRIORITY.normal);
}

/** Undoes an import. The deletions are pushed behind other changes. */
export function deleteCatches(account: Account, catchIds: string[]): Promise<void> {
  return writeDeletions(account, catchIds, PUSH_PRIORITY.bulk);
}
