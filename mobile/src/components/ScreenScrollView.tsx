import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

/** Keeps a focused field and its error above a BottomBar that rides on the keyboard. */
const KEYBOARD_CLEARANCE = 124;

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling body, with the standard margins and card gap. */
export function ScreenScrollView({ children, refresh, ref }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        padding: 16,
        paddingTop: 12,
        paddingBottom: insets.bottom + 32,
      }}
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.onRefresh}
            tintColor={colors.accent}
            colors={[colors.action]}
          />
        )
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
