import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const TOP_MARGIN = 12;

/**
 * Returns an `onLayout` handler for a child of the scroll view, which scrolls to that child when
 * it grows. Its first layout counts as growth only with `isRevealedOnMount`.
 */
export function useRevealOnGrowth(
  scrollViewRef: RefObject<ScrollView | null>,
  isRevealedOnMount: boolean,
): (event: LayoutChangeEvent) => void {
  const previousHeightRef = useRef<number>(undefined);
  return ({ nativeEvent: { layout } }) => {
    const previousHeight = previousHeightRef.current;
    previousHeightRef.current = layout.height;
    if (previousHeight === undefined ? isRevealedOnMount : layout.height > previousHeight + 1) {
      scrollViewRef.current?.scrollTo({ y: layout.y - TOP_MARGIN });
    }
  };
}
