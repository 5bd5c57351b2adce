import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A row of a screen's main actions, above the home indicator or the keyboard. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={{ paddingBottom: insets.bottom + 12 }}
        className="flex-row gap-2 border-t border-border bg-surface px-4 pt-3"
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
