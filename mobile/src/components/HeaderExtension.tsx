import type { ReactElement, ReactNode } from 'react';
import { type RefreshControlProps, View } from 'react-native';

import type { Theme } from '@/constants/theme';

import { BrandGradient } from './BrandGradient';

/** A list that holds a HeaderExtension starts this far under the header, to fill its corners. */
export const HEADER_OVERLAP = 24;

/** Returns the props that show a RefreshControl on top of a HeaderExtension. */
export function getHeaderRefreshProps(colors: Theme['colors']): Partial<RefreshControlProps> {
  return {
    progressViewOffset: HEADER_OVERLAP,
    tintColor: colors['on-action'],
    // iOS draws the control behind the content, where the gradient would hide it.
    style: { zIndex: 1 },
  };
}

interface HeaderExtensionProps {
  children: ReactNode;
  /** Lets the card that follows overlap the gradient's bottom edge. */
  isOverlapped?: boolean;
}

/** Continues a ScreenHeader's gradient behind the first controls of a screen. */
export function HeaderExtension({
  children,
  isOverlapped = false,
}: HeaderExtensionProps): ReactElement {
  return (
    <View className={`px-4 ${isOverlapped ? '' : 'pb-4'}`}>
      {/* Reaches up far enough to cover a pull to refresh. */}
      <View
        className={`absolute inset-x-0 -top-[600px] overflow-hidden rounded-b-sheet ${isOverlapped ? '-bottom-14' : 'bottom-0'}`}
      >
        <BrandGradient />
      </View>
      {children}
    </View>
  );
}
