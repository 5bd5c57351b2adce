import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readTileset, type Tileset } from '@/database/tileset';
import { useDevice } from '@/hooks/useDevice';
import type { Bounds, Coordinates } from '@/types/geo';
import { estimateLakeBounds, getLakeSearchBounds } from '@/utils/map/lakeBounds';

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
