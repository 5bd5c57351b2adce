import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/types/geo';
import type { MapShape } from '@/types/mapShape';
import { getViewportBounds, padViewport } from '@/utils/map/mercator';
import { createWaterShapes } from '@/utils/map/waterShapes';

import { useTileset } from './useTileset';

/** Returns the water within `margin` points of `viewport`. The previous shapes remain while tiles load. */
export function useWaterShapes(viewport: Viewport | undefined, margin = 0): MapShape[] {
  const { data: tileset } = useTileset();
  const { map: colors } = useTheme();
  const { data: water } = useQuery({
    queryKey: ['water', viewport, margin],
    queryFn:
      tileset && viewport
        ? async () => {
            const bounds = getViewportBounds(padViewport(viewport, margin));
            return { viewport, polygons: await tileset.listWaterPolygons(bounds, viewport.zoom) };
          }
        : skipToken,
    placeholderData: keepPreviousData,
    // The tileset has its own bounded cache.
    gcTime: 0,
    structuralSharing: false,
  });
  return useMemo(
    () => (water ? createWaterShapes(water.polygons, water.viewport, colors) : []),
    [water, colors],
  );
}
