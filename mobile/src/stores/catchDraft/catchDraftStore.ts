import { createStore } from 'zustand/vanilla';

import type { CatchDraft } from '@/types/catchDraft';
import { memoizeByOwner } from '@/utils/memoize';

import type { Account } from '../account';

const STORAGE_KEY = 'catchDraft.v1';

export type MediaRefusal =
  | { reason: 'denied' | 'unsupported' | 'unreadable' | 'storageFailed' | 'tooMany' }
  | { reason: 'tooLarge'; kind: 'image' | 'video'; sizeBytes: number };

export interface CatchDraftState {
  /** Outlives `closed`, so that the sheet has content while it slides away. */
  draft: CatchDraft | undefined;
  /** A `hidden` draft is open without its sheet, as while the Paywall shows. */
  phase: 'closed' | 'visible' | 'hidden';
  saveStatus: 'idle' | 'saving' | 'failed';
  mediaRefusal: MediaRefusal | undefined;
  isRestored: boolean;
}

const INITIAL_STATE: CatchDraftState = {
  draft: undefined,
  phase: 'closed',
  saveStatus: 'idle',
  mediaRefusal: undefined,
  isRestored: false,
};

function getPersistentDraft({ draft, phase }: CatchDraftState): CatchDraft | undefined {
  return phase !== 'closed' && (draft?.isDirty || draft?.pendingPick) ? draft : undefined;
}

/** Never rejects: on a full disk the draft stays in memory, and Save reports the failure. */
export function persistDraft({ storage }: Account, draft: CatchDraft | undefined): Promise<void> {
  const write = draft
    ? storage.setItem(STORAGE_KEY, JSON.stringify(draft))
    : storage.removeItem(STORAGE_KEY);
  return write.catch(() => undefined);
}

export async function readPersistedDraft({ storage }: Account): Promise<CatchDraft | undefined> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? undefined : (JSON.parse(json) as CatchDraft);
}

export const getCatchDraftStore = memoizeByOwner((account: Account) => {
  const store = createStore(() => INITIAL_STATE);
  store.subscribe((state, previousState) => {
    const draft = getPersistentDraft(state);
    if (draft !== getPersistentDraft(previousState)) {
      void persistDraft(account, draft);
    }
  });
  return store;
});

export function getOpenDraft(account: Account): CatchDraft | undefined {
  const { draft, phase } = getCatchDraftStore(account).getState();
  return phase === 'closed' ? undefined : draft;
}

export function setDraftState(account: Account, changes: Partial<CatchDraftState>): void {
  getCatchDraftStore(account).setState(changes);
}

export function replaceDraft(
  account: Account,
  draft: CatchDraft,
  phase: 'visible' | 'hidden',
): void {
  setDraftState(account, { ...INITIAL_STATE, draft, phase });
}

export function updateDraft(account: Account, changes: Partial<CatchDraft>): void {
  const draft = getOpenDraft(account);
  if (draft) {
    setDraftState(account, { draft: { ...draft, ...changes } });
  }
}
