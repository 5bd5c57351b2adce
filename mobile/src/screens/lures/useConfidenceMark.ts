import { selectionAsync } from 'expo-haptics';

import { showToast } from '@/components/ToastHost';
import { useAccount } from '@/hooks/useAccount';
import { useConfidenceBaits } from '@/hooks/usePreferences';
import { removeConfidenceBait, saveConfidenceBait } from '@/stores/preferenceActions';

interface ConfidenceMark {
  isMarked: boolean;
  color: string | undefined;
  toggleMark: () => void;
  setColor: (color: string | undefined) => void;
}

function showSaveError(): void {
  showToast({
    tone: 'error',
    title: 'Couldn’t save that',
    message: 'Free up some space and try again.',
  });
}

export function useConfidenceMark(lureId: string): ConfidenceMark {
  const account = useAccount();
  const bait = useConfidenceBaits().find((candidate) => candidate.lureId === lureId);

  function setColor(color: string | undefined): void {
    saveConfidenceBait(account, { lureId, color }).catch(showSaveError);
  }

  function toggleMark(): void {
    void selectionAsync();
    const write = bait
      ? removeConfidenceBait(account, lureId)
      : saveConfidenceBait(account, { lureId });
    write.catch(showSaveError);
  }

  return { isMarked: bait !== undefined, color: bait?.color, toggleMark, setColor };
}
