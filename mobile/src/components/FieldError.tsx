import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useVoiceOverAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="label" weight="medium" color="error" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
