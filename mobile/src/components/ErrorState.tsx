import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  icon?: IconName;
  title: string;
  hint: string;
  onRetry: () => unknown;
}

/** A failure that leaves a screen with no content. Beside other content, use RetryMessage. */
export function ErrorState({
  icon = 'alert-circle',
  title,
  hint,
  onRetry,
}: ErrorStateProps): ReactElement {
  useVoiceOverAnnouncement(title);
  return (
    <View role="alert" aria-live="polite" className="grow">
      <EmptyState
        icon={icon}
        title={title}
        hint={hint}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}
