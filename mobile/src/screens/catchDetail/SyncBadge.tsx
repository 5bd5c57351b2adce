import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';

const BADGE_PROPS = {
  local: { label: 'On this phone', icon: 'cloud-offline', tone: 'warning' },
  syncing: { label: 'Syncing', icon: 'cloud-upload', tone: 'info' },
  synced: { label: 'Synced', icon: 'cloud-done', tone: 'neutral' },
  error: { label: 'Sync failed', icon: 'alert-circle', tone: 'error' },
} as const;

export function SyncBadge({ syncState }: { syncState: keyof typeof BADGE_PROPS }): ReactElement {
  return <Badge {...BADGE_PROPS[syncState]} />;
}
