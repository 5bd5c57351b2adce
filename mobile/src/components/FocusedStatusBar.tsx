import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Sets the status bar style only while its screen is focused, since tabs stay mounted. */
export function FocusedStatusBar({ style }: { style: StatusBarStyle }): ReactNode {
  return useIsFocused() && <StatusBar style={style} />;
}
