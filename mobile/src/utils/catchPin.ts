import type { Coordinates } from '@/types/geo';
import type { CatchInput } from '@/types/records';

export type Pinned<Item> = Item & Coordinates;

/** False while a catch awaits its position, and for one imported with only a lake. */
export function hasPin<Item extends Pick<CatchInput, 'lat' | 'lng' | 'positionSource'>>(
  record: Item,
): record is Pinned<Item> {
  return record.lat !== undefined && record.positionSource !== 'lake_center';
}
