import type { LayoutRectangle } from 'react-native';

import type { Size } from '@/types/geo';
import type { Padding } from '@/utils/map/mercator';

const SCREEN_MARGIN = 12;
/** The side of a round button in a corner of the open area, and the height of its row. */
const CONTROL_SIZE = 48;
const LEGEND_HEIGHT = 56;

/**
 * Returns the part of the map that the controls cover. `openArea` lies between the header and the
 * footer. A compact screen has two round buttons at its bottom, and frames the lake between them.
 */
export function getFramePadding(
  mapSize: Size,
  openArea: LayoutRectangle,
  isCompact: boolean,
): Padding {
  const top = openArea.y + CONTROL_SIZE;
  const footerHeight = mapSize.height - openArea.y - openArea.height;
  return isCompact
    ? { top, bottom: footerHeight, horizontal: SCREEN_MARGIN + CONTROL_SIZE }
    : { top, bottom: footerHeight + LEGEND_HEIGHT, horizontal: SCREEN_MARGIN };
}
