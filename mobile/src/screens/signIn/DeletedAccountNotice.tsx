import type { ReactNode } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { useSession } from '@/hooks/useSession';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

const MESSAGE = 'Your account and its data were deleted.';

/** Renders nothing unless the account's deletion, on any phone, ended the session. */
export function DeletedAccountNotice(): ReactNode {
  const { session } = useSession();
  const isVisible = session.status === 'signedOut' && session.wasAccountDeleted;
  useVoiceOverAnnouncement(isVisible ? MESSAGE : undefined);
  return isVisible && <InlineMessage tone="info" message={MESSAGE} />;
}
