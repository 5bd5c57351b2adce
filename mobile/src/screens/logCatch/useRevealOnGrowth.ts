import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

const TOP_MARGIN = 12;
/** More than a line of text, so that typing a note does not scroll. */
const MIN_GROWTH = 40;

function hasGainedContent(previous: LayoutRectangle, current: LayoutRectangle): boolean {
  return current.width === previous.width && current.height >= previous.height + MIN_GROWTH;
}

/**
 * Returns an `onLayout` handler for a child of the scroll view, which scrolls to that child when
 * it gains content. Its first layout counts as growth only with `isRevealedOnMount`.
 */
export function useRevealOnGrowth(
  scrollViewRef: RefObject<ScrollView | null>,
  isRevealedOnMount: boolean,
): (event: LayoutChangeEvent) => void {
  const previousLayoutRef = useRef<LayoutRectangle>(undefined);
  return ({ nativeEvent: { layout } }) => {
    const previous = previousLayoutRef.current;
    previousLayoutRef.current = layout;
    if (previous ? hasGainedContent(previous, layout) : isRevealedOnMount) {
      scrollViewRef.current?.scrollTo({ y: layout.y - TOP_MARGIN });
    }
  };
}
