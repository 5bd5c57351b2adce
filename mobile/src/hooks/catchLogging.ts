import * as Haptics from 'expo-haptics';

import { showToast, type ToastContent } from '@/components/ToastHost';
import { getCatchRecord, listCatchesAwaitingPosition } from '@/database/catchRecords';
import type { Account } from '@/stores/account';
import { deleteCatch, saveCatch } from '@/stores/catchActions';
import {
  createEditDraft,
  createNewDraft,
  discardDraft,
  restoreDraft,
  saveDraft,
  startDraft,
} from '@/stores/catchDraft/catchDraftActions';
import { pickDraftMedia, type PickSource } from '@/stores/catchDraft/catchDraftMedia';
import {
  getCatchDraftStore,
  getOpenDraft,
  setDraftState,
} from '@/stores/catchDraft/catchDraftStore';
import { resolveCatchPosition } from '@/stores/catchPositionActions';
import { getPositionTracker } from '@/stores/positionTracker';
import type { CatchInput, CatchRecord } from '@/types/records';
import { convertDraftToCatch } from '@/utils/catchDraft/catchContext';
import { getSpeciesLabel } from '@/utils/species';

const POSITION_PROMPTS = {
  needsPin: {
    title: 'Your catch needs a pin',
    message: 'It’s saved, but GPS didn’t find you.',
    actionLabel: 'Drop pin',
  },
  needsConfirmation: {
    title: 'Check your catch’s pin',
    message: 'With no GPS fix, it’s at your last known spot.',
    actionLabel: 'Check pin',
  },
};

/** The ID of the catch whose edit waits for the account's open draft to close. */
const queuedCatchIds = new WeakMap<Account, string>();

export async function openLogCatch(account: Account): Promise<void> {
  startDraft(account, await createNewDraft(account));
}

/** A toast's action can call this while another catch's draft is open. The edit is then queued. */
export async function editCatch(account: Account, catchId: string): Promise<void> {
  const record = await getCatchRecord(account.database, catchId);
  if (!record) {
    return;
  }
  startDraft(account, createEditDraft(account, record));
  if (getOpenDraft(account)?.catchId !== catchId) {
    queuedCatchIds.set(account, catchId);
    showToast({ tone: 'warning', title: 'That catch opens after this one' });
  }
}

/** Runs once the sheet is dismissed. A draft that is only hidden keeps the edit queued. */
export async function startQueuedEdit(account: Account): Promise<void> {
  const catchId = queuedCatchIds.get(account);
  if (catchId !== undefined && !getOpenDraft(account)) {
    queuedCatchIds.delete(account);
    await editCatch(account, catchId);
  }
}

/** Gives a saved catch its position, or asks the angler for it. */
async function completePosition(account: Account, saved: CatchInput): Promise<void> {
  // After a failure, such as a sign-out during the wait, the next launch tries again.
  const outcome = await resolveCatchPosition(account, saved).catch(() => undefined);
  // The sheet has its own prompt, which a toast would cover.
  const isBeingEdited = getOpenDraft(account)?.catchId === saved.id;
  if (outcome && outcome !== 'settled' && !isBeingEdited) {
    const { title, message, actionLabel } = POSITION_PROMPTS[outcome];
    const action = { label: actionLabel, onPress: () => void editCatch(account, saved.id) };
    showToast({ tone: 'warning', title, message, actions: [action] });
  }
}

/** Confirms a save to the angler, and keeps waiting for a position if the catch has none. */
export function finishSave(
  account: Account,
  saved: CatchInput,
  toast: Pick<ToastContent, 'message' | 'actions'> = {},
): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  showToast({ title: 'Saved, will sync', ...toast });
  if (saved.lat === undefined) {
    void completePosition(account, saved);
  }
}

async function undoQuickLog(account: Account, catchId: string): Promise<void> {
  try {
    await deleteCatch(account, catchId);
    showToast({ title: 'Catch removed' });
  } catch {
    showToast({ tone: 'error', title: 'Couldn’t undo', message: 'Delete it from your Logbook.' });
  }
}

/** Saves a prefilled catch in one step. Opens the sheet if it needs a pin or the save fails. */
export async function quickLogCatch(account: Account): Promise<void> {
  const draft = await createNewDraft(account);
  const tracker = getPositionTracker(account.device);
  const permission = await tracker.refreshPermission();
  if (permission === 'denied') {
    startDraft(account, draft);
    return;
  }
  const sources = account.snapshot.getState();
  const input = convertDraftToCatch(sources, draft);
  try {
    await saveCatch(account, { catch: input });
  } catch {
    startDraft(account, draft);
    setDraftState(account, { saveStatus: 'failed' });
    return;
  }
  if (permission === 'undetermined') {
    void tracker.requestPermission();
  }
  const lure = sources.catalog.lures.find(({ id }) => id === input.lureId);
  finishSave(account, input, {
    message: [getSpeciesLabel(input.species), lure?.name].filter(Boolean).join(' · '),
    actions: [
      { label: 'Undo', onPress: () => void undoQuickLog(account, input.id) },
      { label: 'Add details', onPress: () => void editCatch(account, input.id) },
    ],
  });
}

/** Attaches a photo at once. The sheet appears only for a refusal or for the photo's own data. */
export async function addCatchPhoto(
  account: Account,
  record: CatchRecord,
  source: PickSource,
): Promise<void> {
  startDraft(account, createEditDraft(account, record), 'hidden');
  const store = getCatchDraftStore(account);
  if (store.getState().phase === 'hidden') {
    await pickDraftMedia(account, source);
  }
  const { draft, mediaRefusal, phase } = store.getState();
  if (phase !== 'hidden') {
    return;
  }
  if (mediaRefusal || draft?.photoOffer) {
    setDraftState(account, { phase: 'visible' });
  } else if (draft?.isDirty) {
    const saved = await saveDraft(account);
    if (saved) {
      finishSave(account, saved);
    }
  } else {
    discardDraft(account);
  }
}

/** Continues what the previous process left: catches that await a position, and an open draft. */
export async function resumeCatchLogging(account: Account): Promise<void> {
  for (const record of await listCatchesAwaitingPosition(account.database)) {
    void completePosition(account, record);
  }
  await restoreDraft(account);
}
