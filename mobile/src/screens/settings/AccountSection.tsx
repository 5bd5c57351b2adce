import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { ConnectionError, hasErrorCode } from '@/services/errors';
import { formatCount } from '@/utils/counts';

function describeSignOut(unsyncedCount: number): string {
  if (unsyncedCount === 0) {
    return 'Your catches and lakes are synced. Sign in again any time to get them back.';
  }
  return `${formatCount(unsyncedCount, 'item hasn’t', 'items haven’t')} synced yet. This phone keeps everything and syncs it when you sign in again with the same email.`;
}

function describeDeletionError(error: Error): string {
  if (error instanceof ConnectionError) {
    return 'Needs a connection';
  }
  return hasErrorCode(error, 'unauthorized')
    ? 'Sign in again first, so we know it’s you.'
    : 'Couldn’t finish deleting. Try again.';
}

export function AccountSection(): ReactElement {
  const session = useSession();
  const { unsyncedCount } = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion'>();
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  const deletion = useMutation({ mutationFn: () => session.deleteAccount() });

  function closeSheet(): void {
    setOpenSheet(undefined);
    signOut.reset();
    deletion.reset();
  }

  return (
    <Card className="gap-3 p-4">
      <ListRow icon="log-out-outline" label="Sign out" onPress={() => setOpenSheet('signOut')} />
      <ListRow
        icon="trash-outline"
        label="Delete account and all data"
        isDestructive
        onPress={() => setOpenSheet('deletion')}
      />
      <ConfirmSheet
        isVisible={openSheet === 'signOut'}
        title="Sign out?"
        message={describeSignOut(unsyncedCount)}
        confirmLabel="Yes, sign out"
        isLoading={signOut.isPending}
        errorMessage={signOut.isError ? 'Couldn’t sign out. Try again.' : undefined}
        onConfirm={signOut.mutate}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'deletion'}
        title="Delete everything?"
        message="This erases your account and every catch, lake, plan, photo and clip from our server and your signed-in phones. It can’t be undone, so export your catches first to keep a copy. Cancel any subscription in your app store."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isLoading={deletion.isPending}
        errorMessage={deletion.error ? describeDeletionError(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onClose={closeSheet}
      />
    </Card>
  );
}
