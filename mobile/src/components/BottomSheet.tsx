import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ParentSheetContext, useSheetQueue } from '@/hooks/useSheetQueue';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

const ANIMATION_MS = 220;
// react-native-modal replaces a duration of 0 with its default.
const REDUCED_ANIMATION_MS = 1;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Also runs when another sheet is waiting for this one to close. */
  onClose: () => void;
  /** Runs once the sheet is dismissed. iOS cannot present a modal or a picker before then. */
  onHidden?: () => void;
  closesOnBackdrop?: boolean;
  /** Fills the screen's height, which a FlashList child requires. */
  isFullHeight?: boolean;
  /** Actions that stay visible under the content. */
  footer?: ReactNode;
  /** Content that can overflow supplies its own ScrollView or list. */
  children?: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onHidden,
  closesOnBackdrop = true,
  isFullHeight = false,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const animationMs = useReducedMotion() ? REDUCED_ANIMATION_MS : ANIMATION_MS;
  const queueEntry = useSheetQueue(isVisible, onClose);

  function handleHidden(): void {
    queueEntry.reportDismissal();
    onHidden?.();
  }

  // On iOS, onModalHide precedes the dismissal of the view controller. A picker presented in
  // between is dismissed in its place, and the invisible sheet then blocks every touch.
  const hiddenEventProps =
    Platform.OS === 'ios' ? { onDismiss: handleHidden } : { onModalHide: handleHidden };
  return (
    <Modal
      isVisible={isVisible && queueEntry.canPresent}
      aria-label={title}
      onBackButtonPress={onClose}
      onBackdropPress={closesOnBackdrop ? onClose : undefined}
      {...hiddenEventProps}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={animationMs}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={{ margin: 0, justifyContent: 'flex-end', paddingTop: insets.top + 8 }}
    >
      <View
        onAccessibilityEscape={onClose}
        style={{ paddingBottom: Math.max(keyboardHeight, insets.bottom) }}
        className={`shrink overflow-hidden rounded-t-sheet bg-surface ${isFullHeight ? 'grow' : ''}`}
      >
        <View className="flex-row items-center gap-3 px-4 pb-3 pt-4">
          <View className="flex-1">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton
            icon="close"
            label="Close"
            variant="inset"
            color="foreground"
            onPress={onClose}
          />
        </View>
        <ParentSheetContext value={queueEntry.id}>
          {children}
          {footer !== undefined && (
            <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>
          )}
        </ParentSheetContext>
      </View>
      {isVisible && <ToastHost />}
    </Modal>
  );
}
