import { createContext, use, useEffect, useEffectEvent, useId } from 'react';
import { createStore, useStore } from 'zustand';

/** Unblocks the queue, because iOS reports no dismissal for a modal that it never presented. */
export const DISMISSAL_TIMEOUT_MS = 1500;

/** The ID of the enclosing sheet, if any. */
export const ParentSheetContext = createContext<string | undefined>(undefined);

interface QueuedSheet {
  id: string;
  parentId: string | undefined;
  requestClose: () => void;
}

interface SheetQueueEntry {
  id: string;
  canPresent: boolean;
  reportDismissal: () => void;
}

/** Every sheet that is waiting, presented or closing, in the order of opening. */
const queueStore = createStore<{ sheets: QueuedSheet[] }>(() => ({ sheets: [] }));

function enqueueSheet(sheet: QueuedSheet): void {
  const { sheets } = queueStore.getState();
  if (sheets.some(({ id }) => id === sheet.id)) {
    return;
  }
  queueStore.setState({ sheets: [...sheets, sheet] });
  if (sheets.some(({ parentId }) => parentId === sheet.parentId)) {
    sheets.at(-1)?.requestClose();
  }
}

function dequeueSheet(sheetId: string): void {
  queueStore.setState(({ sheets }) => ({ sheets: sheets.filter(({ id }) => id !== sheetId) }));
}

/**
 * Presents sibling sheets one at a time. UIKit ignores a presentation from a view controller that
 * is already presenting, and React Native never retries it. A blocked sheet asks the top sheet to
 * close, and waits for its sibling's dismissal. A nested sheet has its own view controller to
 * present from, so its parent does not block it.
 */
export function useSheetQueue(isVisible: boolean, onClose: () => void): SheetQueueEntry {
  const id = useId();
  const parentId = use(ParentSheetContext);
  const canPresent = useStore(
    queueStore,
    ({ sheets }) => sheets.find((sheet) => sheet.parentId === parentId)?.id === id,
  );
  const closeIfVisible = useEffectEvent(() => {
    if (isVisible) {
      onClose();
    }
  });

  useEffect(() => {
    if (isVisible) {
      enqueueSheet({ id, parentId, requestClose: () => closeIfVisible() });
    } else if (!canPresent) {
      dequeueSheet(id);
    } else {
      const timer = setTimeout(() => dequeueSheet(id), DISMISSAL_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [id, parentId, isVisible, canPresent]);
  useEffect(() => () => dequeueSheet(id), [id]);

  function reportDismissal(): void {
    // A sheet that reopened during its dismissal keeps its queue position.
    if (!isVisible) {
      dequeueSheet(id);
    }
  }

  return { id, canPresent, reportDismissal };
}
