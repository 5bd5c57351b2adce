import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';
import { getViewportBounds } from '@/utils/map/mercator';
import { createWaterShapes, getBandScale } from '@/utils/map/waterShapes';

import { useTileset } from './useTileset';

/** Returns the water in `viewport`. The previous shapes remain while tiles load. */
export function useWaterShapes(viewport: Viewport | undefined): MapShape[] {
  const { data: tileset } = useTileset();
  const { map: colors } = useTheme();
  const { data: water } = useQuery({
    queryKey: ['water', viewport],
    queryFn:
      tileset && viewport
        ? async () => {
            const bounds = getViewportBounds(viewport);
            const polygons = await tileset.listWaterPolygons(bounds, viewport.zoom);
            return { polygons, bounds, bandScale: getBandScale(viewport.zoom) };
          }
        : skipToken,
    placeholderData: keepPreviousData,
    // The tileset has its own bounded cache.
    gcTime: 0,
    structuralSharing: false,
  });
  return useMemo(
    () =>
      water
        ? createWaterShapes(water.polygons, water.bounds, { colors, bandScale: water.bandScale })
        : [],
    [water, colors],
  );
}
