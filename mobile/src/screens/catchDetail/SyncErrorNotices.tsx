import type { ReactNode } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { showToast } from '@/components/ToastHost';
import { useAccountMutation } from '@/hooks/useAccount';
import { retrySync } from '@/stores/syncActions';
import type { CatchRecord } from '@/types/records';
import { getMediaLabel } from '@/utils/mediaLabel';
import { getSyncErrorMessage } from '@/utils/syncErrorMessage';

function showRetryFailure(): void {
  showToast({ tone: 'error', title: 'Couldn’t sync', message: 'Try again when you have signal.' });
}

/** One notice for the record, if the server refused it, and one for each refused file. */
export function SyncErrorNotices({ record }: { record: CatchRecord }): ReactNode {
  const retry = useAccountMutation(retrySync);
  const failures = [
    { title: 'This catch didn’t sync', errorCode: record.syncErrorCode },
    ...record.media.map((item) => ({
      title: `${getMediaLabel(item, record.media)} didn’t upload`,
      errorCode: item.syncErrorCode,
    })),
  ].filter(({ errorCode }) => errorCode !== undefined);

  return failures.map(({ title, errorCode }) => (
    <InlineMessage
      key={title}
      tone="error"
      title={title}
      message={retry.isPending ? 'Trying again…' : getSyncErrorMessage(errorCode)}
      action={{
        label: 'Retry',
        onPress: () => retry.mutate(undefined, { onError: showRetryFailure }),
      }}
    />
  ));
}
