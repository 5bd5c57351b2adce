import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Holds a tab's main action above the tab bar, and fades out the content that scrolls under it. */
export function TabFooter({ children }: { children: ReactNode }): ReactElement {
  const { background } = useTheme().colors;
  return (
    <View className="px-4 pb-7 pt-1">
      <View pointerEvents="none" className="absolute inset-x-0 -top-8 h-8">
        <LinearGradient colors={[`${background}00`, background]} style={StyleSheet.absoluteFill} />
      </View>
      {children}
    </View>
  );
}
