import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { getHeaderRefreshProps, HEADER_OVERLAP, HeaderExtension } from './HeaderExtension';

/** Keeps a focused field and its error above a BottomBar that rides on the keyboard. */
const KEYBOARD_CLEARANCE = 124;

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Controls on a continuation of the header's gradient, which the first card overlaps. */
  headerControls?: ReactElement;
  /** Enables pull to refresh. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling body, with the standard margins and card gap. */
export function ScreenScrollView({
  children,
  headerControls,
  refresh,
  ref,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <View style={{ marginTop: headerControls ? -HEADER_OVERLAP : 0 }} className="flex-1">
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: 12,
          padding: 16,
          paddingTop: headerControls ? HEADER_OVERLAP : 12,
          paddingBottom: insets.bottom + 32,
        }}
        refreshControl={
          refresh && (
            <RefreshControl
              refreshing={refresh.isRefreshing}
              onRefresh={refresh.onRefresh}
              tintColor={colors.accent}
              colors={[colors.action]}
              {...(headerControls && getHeaderRefreshProps(colors))}
            />
          )
        }
      >
        {headerControls && (
          <View className="-mx-4">
            <HeaderExtension isOverlapped>{headerControls}</HeaderExtension>
          </View>
        )}
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}
