import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SHADOWS } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBILITY_MS = 3500;
/** For a toast with a message to read or an action to reach, while holding a fish. */
const LONG_VISIBILITY_MS = 8000;

export interface ToastContent {
  title: string;
  message?: string;
  tone?: 'success' | 'warning' | 'error';
  actions?: { label: string; onPress: () => void }[];
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.message ?? ''}`);
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: content.message || content.actions ? LONG_VISIBILITY_MS : VISIBILITY_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ title, message, tone = 'success', actions }: ToastContent): ReactElement {
  return (
    <View
      role="status"
      style={SHADOWS.floating}
      className="w-[94%] gap-2 rounded-card border border-border bg-surface p-3"
    >
      <View className="min-h-8 flex-row items-center gap-3">
        <Icon
          name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          size={28}
          color={tone}
        />
        <View className="flex-1">
          <AppText variant="subheading">{title}</AppText>
          {message !== undefined && <AppText color="muted">{message}</AppText>}
        </View>
      </View>
      {actions && (
        <View className="flex-row gap-2">
          {actions.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              onPress={() => {
                hideToast();
                onPress();
              }}
              className="min-h-12 flex-1 items-center justify-center rounded-control bg-tint active:opacity-70"
            >
              <AppText weight="semibold" color="accent">
                {label}
              </AppText>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still reach its actions.
const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="card" config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
