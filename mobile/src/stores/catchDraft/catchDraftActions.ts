import { getCatchPrefill } from '@/database/catchPrefill';
import { getCatchRecord } from '@/database/catchRecords';
import type { CatchDraft, CatchPosition, DraftLocation } from '@/types/catchDraft';
import type { CatchInput, CatchRecord } from '@/types/records';
import { convertDraftToCatch, getCatchPosition } from '@/utils/catchDraft/catchContext';
import { createFormValues } from '@/utils/catchDraft/catchForm';
import { DEFAULT_SPECIES } from '@/utils/species';
import { toIsoString, toTimeMs } from '@/utils/time';

import type { Account } from '../account';
import { saveCatch } from '../catchActions';
import { getPositionTracker } from '../positionTracker';
import { deleteDraftFiles, resumePendingPick } from './catchDraftMedia';
import {
  getCatchDraftStore,
  getOpenDraft,
  readPersistedDraft,
  replaceDraft,
  setDraftState,
  updateDraft,
} from './catchDraftStore';

function createLocation(position: CatchPosition | undefined, requestedAtMs: number): DraftLocation {
  return position ? { status: 'located', position } : { status: 'locating', requestedAtMs };
}

/** Captures the time and the warm position now, and prefills the last catch's tackle. */
export async function createNewDraft(account: Account): Promise<CatchDraft> {
  const { device, database, snapshot } = account;
  const nowMs = device.clock.getTimeMs();
  const position = getPositionTracker(device).getCurrentPosition(nowMs);
  const { units } = snapshot.getState().preferences;
  const prefill = await getCatchPrefill(database);
  const details = { ...prefill, species: DEFAULT_SPECIES, caughtAt: toIsoString(nowMs) };
  return {
    id: device.createUuid(),
    catchId: device.createUuid(),
    units,
    values: createFormValues(details, units),
    prefilledTimeMs: nowMs,
    prefilledLureId: prefill.lureId || undefined,
    location: createLocation(position, nowMs),
    addedMedia: [],
    removedMediaIds: [],
    isDirty: false,
  };
}

export function createEditDraft(account: Account, original: CatchRecord): CatchDraft {
  const { units } = account.snapshot.getState().preferences;
  const position = getCatchPosition(original);
  const requestedAtMs = original.positionRequestedAtMs ?? toTimeMs(original.caughtAt);
  return {
    id: account.device.createUuid(),
    catchId: original.id,
    original,
    units,
    values: {
      ...createFormValues(original, units),
      lakeId: position ? (original.lakeId ?? '') : null,
    },
    location: createLocation(position, requestedAtMs),
    addedMedia: [],
    removedMediaIds: [],
    isDirty: false,
  };
}

/** Applies the result of the GPS wait, unless the angler has set the pin in the meantime. */
async function locateDraft(account: Account, draft: CatchDraft, startMs: number): Promise<void> {
  const tracker = getPositionTracker(account.device);
  function setLocation(location: DraftLocation): void {
    const openDraft = getOpenDraft(account);
    if (openDraft?.id === draft.id && openDraft.location.status === 'locating') {
      updateDraft(account, { location });
    }
  }

  let requestedAtMs = startMs;
  if (!draft.original && !getCatchDraftStore(account).getState().isRestored) {
    if ((await tracker.requestPermission()) !== 'granted') {
      setLocation({ status: 'denied', requestedAtMs });
      return;
    }
    // The time spent on the permission prompt does not count toward the timeout.
    requestedAtMs = account.device.clock.getTimeMs();
    setLocation({ status: 'locating', requestedAtMs });
  }
  const position = await tracker.waitForPosition(requestedAtMs);
  setLocation(position ? { status: 'located', position } : { status: 'timedOut', requestedAtMs });
}

/** Never replaces an open draft: that one is shown instead. */
export function startDraft(
  account: Account,
  draft: CatchDraft,
  phase: 'visible' | 'hidden' = 'visible',
): void {
  if (getOpenDraft(account)) {
    setDraftState(account, { phase: 'visible' });
    return;
  }
  replaceDraft(account, draft, phase);
  if (draft.location.status === 'locating') {
    void locateDraft(account, draft, draft.location.requestedAtMs);
  }
}

/** Reopens the draft of a process that was killed. */
export async function restoreDraft(account: Account): Promise<void> {
  const draft = await readPersistedDraft(account);
  const record = draft && (await getCatchRecord(account.database, draft.catchId));
  if (!draft || getOpenDraft(account)) {
    return;
  }
  // The process may have died after the save but before the persisted draft was removed.
  const wasSaved = draft.original
    ? record?.media.some(({ id }) => draft.addedMedia.some((added) => added.id === id))
    : record !== undefined;
  replaceDraft(account, draft, 'visible');
  setDraftState(account, wasSaved ? { phase: 'closed' } : { isRestored: true });
  if (!wasSaved && draft.location.status === 'locating') {
    void locateDraft(account, draft, draft.location.requestedAtMs);
  }
  await resumePendingPick(account);
}

/** Replaces the open draft's position with the current one. */
export function relocateDraft(account: Account, draft: CatchDraft): void {
  const nowMs = account.device.clock.getTimeMs();
  setDraftState(account, { isRestored: false });
  updateDraft(account, { location: { status: 'locating', requestedAtMs: nowMs } });
  void locateDraft(account, draft, nowMs);
}

export function setDraftPosition(account: Account, position: CatchPosition): void {
  updateDraft(account, { location: { status: 'located', position }, isDirty: true });
}

/**
 * Stores the open draft, whose values must be valid, and closes it. Resolves to undefined when a
 * save is already running or this one fails; a failed draft stays open.
 */
export async function saveDraft(account: Account): Promise<CatchInput | undefined> {
  const draft = getOpenDraft(account);
  if (!draft || getCatchDraftStore(account).getState().saveStatus === 'saving') {
    return undefined;
  }
  setDraftState(account, { saveStatus: 'saving' });
  try {
    const input = convertDraftToCatch(account.snapshot.getState(), draft);
    const { original, addedMedia, removedMediaIds } = draft;
    await saveCatch(account, { catch: input, original, addedMedia, removedMediaIds });
    setDraftState(account, { phase: 'closed', saveStatus: 'idle' });
    return input;
  } catch {
    setDraftState(account, { phase: 'visible', saveStatus: 'failed' });
    return undefined;
  }
}

export function discardDraft(account: Account): void {
  const draft = getOpenDraft(account);
  if (draft && getCatchDraftStore(account).getState().saveStatus !== 'saving') {
    setDraftState(account, { phase: 'closed' });
    deleteDraftFiles(account, draft.addedMedia);
  }
}
