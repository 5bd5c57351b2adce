import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES } from './tones';

const DEFAULT_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const;

interface InlineMessageProps {
  tone: keyof typeof DEFAULT_ICONS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function InlineMessage({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
}: InlineMessageProps): ReactElement {
  const { className: fillClassName, color } = TONES[tone];
  useVoiceOverAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`min-h-12 flex-row items-center gap-3 rounded-control px-3 ${fillClassName}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 py-2.5">
        {title !== undefined && (
          <AppText weight="semibold" color={color}>
            {title}
          </AppText>
        )}
        <AppText color={color}>{message}</AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="min-h-12 min-w-12 items-center justify-center active:opacity-70"
        >
          <AppText weight="semibold" color={color} className="underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
