import type { IconName } from '@/components/Icon';
import type { SyncStatus } from '@/sync/syncStatus';
import { formatInteger } from '@/utils/counts';

interface SyncSummary {
  /** The pill's text. */
  label: string;
  explanation: string;
  icon: IconName;
  tone: 'success' | 'info' | 'warning' | 'error';
}

export function summarizeSync({ phase, pendingCount, failedCount }: SyncStatus): SyncSummary {
  const pendingText = formatInteger(pendingCount);
  const pendingSuffix = pendingCount > 0 ? `, ${pendingText} to sync` : '';
  switch (phase) {
    case 'synced':
      return {
        label: 'Synced',
        explanation: 'Everything on this phone is backed up.',
        icon: 'cloud-done',
        tone: 'success',
      };
    case 'syncing':
      return {
        label: pendingCount > 0 ? `Syncing ${pendingText}` : 'Syncing',
        explanation: 'Syncing now. Keep fishing.',
        icon: 'cloud-upload',
        tone: 'info',
      };
    case 'offline':
      return {
        label: `Offline${pendingSuffix}`,
        explanation:
          'No signal. Everything is saved on this phone and syncs when you’re back in range.',
        icon: 'cloud-offline',
        tone: 'warning',
      };
    case 'retrying':
      return {
        label: `Retrying${pendingSuffix}`,
        explanation: 'Can’t get through yet. It’s all saved on this phone, and we keep trying.',
        icon: 'refresh',
        tone: 'warning',
      };
    case 'waitingForWifi':
      return {
        label: 'Waiting for Wi-Fi',
        explanation: 'Clips upload on Wi-Fi. You can allow cellular in Settings.',
        icon: 'wifi',
        tone: 'info',
      };
    case 'awaitingPosition':
      return {
        label: 'Catch needs a pin',
        explanation: 'A catch syncs once it has a spot. Tap it to drop the pin.',
        icon: 'location',
        tone: 'warning',
      };
    case 'failed':
      return {
        label: `${formatInteger(failedCount)} didn’t sync`,
        explanation: 'These are still saved on this phone. Tap one to fix it, or retry.',
        icon: 'alert-circle',
        tone: 'error',
      };
    case 'needsSignIn':
      return {
        label: 'Sign in again to sync',
        explanation:
          'Your sign-in expired. Everything is saved on this phone, and you can keep logging.',
        icon: 'log-in',
        tone: 'warning',
      };
  }
}
