import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MAX_ZOOM } from '@/constants/map';
import { readTileset, type Tileset } from '@/database/tileset';
import { useDevice } from '@/hooks/useDevice';
import type { Bounds, Coordinates } from '@/types/geo';
import {
  estimateLakeBounds,
  findCenterPolygon,
  getLakeSearchBounds,
  getShoreBounds,
} from '@/utils/map/lakeBounds';

/** Selects a level whose tiles are wider than most lakes. */
const LAKE_SEARCH_ZOOM = 9;

export function useTileset(): UseQueryResult<Tileset> {
  const { databases } = useDevice();
  return useQuery({
    queryKey: ['tileset'],
    queryFn: async () => readTileset(await databases.openTileset()),
    gcTime: Infinity,
  });
}

/** Returns the extent of the water around `center`, or undefined while tiles load. */
export function useLakeBounds(center: Coordinates | undefined): Bounds | undefined {
  const { data: tileset, isPending } = useTileset();
  const { data: bounds } = useQuery({
    queryKey: ['lakeBounds', center, tileset !== undefined],
    queryFn:
      center && !isPending
        ? async () => {
            const searchBounds = getLakeSearchBounds(center);
            const polygons = await tileset?.listWaterPolygons(searchBounds, LAKE_SEARCH_ZOOM);
            return estimateLakeBounds(center, polygons ?? []);
          }
        : skipToken,
  });
  return bounds;
}

/** Reports whether even the most detailed tiles have no water at `center`; false while they load. */
export function useIsLakeUnmapped(center: Coordinates | undefined): boolean {
  const { data: tileset } = useTileset();
  const { data: isUnmapped = false } = useQuery({
    queryKey: ['isLakeUnmapped', center],
    queryFn:
      center && tileset
        ? async () => {
            const polygons = await tileset.listWaterPolygons(getShoreBounds(center), MAX_ZOOM);
            return findCenterPolygon(center, polygons) === undefined;
          }
        : skipToken,
  });
  return isUnmapped;
}
