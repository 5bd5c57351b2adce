import lookUpTimeZone from '@photostructure/tz-lookup';
import { distance } from '@turf/distance';

import type { Lake } from '@/types/api';
import type { Coordinates } from '@/types/geo';

/** The center of the contiguous United States, for a map that has no better start. */
export const DEFAULT_MAP_CENTER: Coordinates = { lat: 38.5, lng: -93 };

const MAX_CATCH_LAKE_DISTANCE_M = 60_000;

export type LakeCenter = Pick<Lake, 'centerLat' | 'centerLng'>;

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** Returns the IANA name of the time zone at `position`. */
export function getTimeZone(position: Coordinates): string {
  return lookUpTimeZone(position.lat, position.lng);
}

export function getLakeCenter(lake: LakeCenter): Coordinates {
  return { lat: lake.centerLat, lng: lake.centerLng };
}

/** Returns the active lake if it is within 60 km, else the nearest lake that is. */
export function findCatchLake<SavedLake extends LakeCenter & { id: string }>(
  position: Coordinates,
  lakes: readonly SavedLake[],
  activeLakeId: string | undefined,
): SavedLake | undefined {
  const nearbyLakes = lakes
    .map((lake) => ({ lake, distanceM: getDistanceM(position, getLakeCenter(lake)) }))
    .filter(({ distanceM }) => distanceM <= MAX_CATCH_LAKE_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ lake }) => lake);
  return nearbyLakes.find((lake) => lake.id === activeLakeId) ?? nearbyLakes[0];
}
