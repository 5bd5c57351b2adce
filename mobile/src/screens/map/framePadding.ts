import type { LayoutRectangle } from 'react-native';

import type { Size } from '@/types/geo';
import type { Padding } from '@/utils/map/mercator';

const SCREEN_MARGIN = 12;
/** The side of a round button in a corner of the open area, and the height of its row. */
const CONTROL_SIZE = 48;
/** The height of the season legend, or of the notice that replaces it on a map without pins. */
const LEGEND_HEIGHT = 56;

/** The part of the map that the controls cover. */
export interface FramePadding {
  withPins: Padding;
  withoutPins: Padding;
}

/** `openArea` lies between the header and the footer. */
export function getFramePadding(
  mapSize: Size,
  openArea: LayoutRectangle,
  isCompact: boolean,
): FramePadding {
  const footerHeight = mapSize.height - openArea.y - openArea.height;
  const padding = {
    top: openArea.y + CONTROL_SIZE,
    bottom: footerHeight + LEGEND_HEIGHT,
    horizontal: SCREEN_MARGIN,
  };
  if (!isCompact) {
    return { withPins: padding, withoutPins: padding };
  }
  return {
    // The legend collapses to a round button, so the lake fits between the corner buttons.
    withPins: { ...padding, bottom: footerHeight, horizontal: SCREEN_MARGIN + CONTROL_SIZE },
    withoutPins: { ...padding, top: openArea.y + SCREEN_MARGIN },
  };
}
