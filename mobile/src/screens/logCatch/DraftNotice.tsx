import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { InlineMessage } from '@/components/InlineMessage';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTimeMs } from '@/hooks/useCurrentTime';
import { relocateDraft } from '@/stores/catchDraft/catchDraftActions';
import { updateDraft } from '@/stores/catchDraft/catchDraftStore';
import type { CatchDraft, CatchFormValues } from '@/types/catchDraft';
import { formatAge } from '@/utils/relativeTime';
import { MINUTE_MS } from '@/utils/time';

/** Longer than it takes to weigh, photograph and release one fish. */
const MAX_FRESH_DRAFT_AGE_MS = 20 * MINUTE_MS;

interface DraftNoticeProps {
  draft: CatchDraft;
  isRestored: boolean;
}

/** Flags a restored or stale draft, whose time and position may not be those of a new fish. */
export function DraftNotice({ draft, isRestored }: DraftNoticeProps): ReactNode {
  const account = useAccount();
  const nowMs = useCurrentTimeMs();
  const { setValue } = useFormContext<CatchFormValues>();
  const { caughtAtMs } = draft.values;

  function resetTimeAndPosition(): void {
    const prefilledTimeMs = account.device.clock.getTimeMs();
    setValue('caughtAtMs', prefilledTimeMs);
    setValue('lakeId', null);
    updateDraft(account, { prefilledTimeMs });
    relocateDraft(account, draft);
  }

  if (caughtAtMs === draft.prefilledTimeMs && nowMs - caughtAtMs > MAX_FRESH_DRAFT_AGE_MS) {
    return (
      <InlineMessage
        tone="warning"
        icon="time"
        title={`Started ${formatAge(caughtAtMs, nowMs)}`}
        message="It saves with that time and spot. New fish?"
        action={{ label: 'Use now', onPress: resetTimeAndPosition }}
      />
    );
  }
  return (
    isRestored && (
      <InlineMessage
        tone="info"
        icon="create"
        title="Not saved yet"
        message="Pick up where you left off."
      />
    )
  );
}
