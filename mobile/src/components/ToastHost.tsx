import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';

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

interface ActiveToast {
  content: ToastContent;
  /** On the `performance.now()` clock. */
  expiresAtMs: number;
}

interface ToastState {
  /** The mounted hosts, from the root's to the top sheet's. */
  hostIds: string[];
  /** Held here, because a `Toast` instance loses its state when its sheet closes. */
  activeToast?: ActiveToast;
}

const toastStore = createStore<ToastState>(() => ({ hostIds: [] }));

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.message ?? ''}`);
  const visibilityMs = content.message || content.actions ? LONG_VISIBILITY_MS : VISIBILITY_MS;
  toastStore.setState({ activeToast: { content, expiresAtMs: performance.now() + visibilityMs } });
}

export function hideToast(): void {
  toastStore.setState({ activeToast: undefined });
}

/** Dismisses the active toast, which would cover the new sheet's title and Close button. */
function addHost(hostId: string): void {
  toastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId], activeToast: undefined }));
}

function removeHost(hostId: string): void {
  toastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

function ToastCard({ title, message, tone = 'success', actions }: ToastContent): ReactElement {
  return (
    <View
      role="status"
      style={SHADOWS.floating}
      className="w-[94%] gap-2 rounded-card border border-field-border bg-surface p-3"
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

/**
 * Mounted at the root and in each open sheet, because a modal covers the root. The host that
 * mounted last shows the active toast for its remaining time.
 */
export function ToastHost(): ReactNode {
  const topOffset = useSafeAreaInsets().top + 4;
  const hostId = useId();
  const { hostIds, activeToast } = useStore(toastStore);
  const isTopHost = hostIds.at(-1) === hostId;

  useEffect(() => {
    addHost(hostId);
    return () => removeHost(hostId);
  }, [hostId]);

  useEffect(() => {
    if (!isTopHost) {
      return;
    }
    if (activeToast) {
      Toast.show({
        props: activeToast.content,
        visibilityTime: activeToast.expiresAtMs - performance.now(),
        topOffset,
        onHide: hideToast,
      });
    } else {
      Toast.hide();
    }
  }, [isTopHost, activeToast, topOffset]);

  return isTopHost && <Toast type="card" config={TOAST_CONFIG} />;
}
