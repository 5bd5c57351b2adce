import { useEffect, useEffectEvent } from 'react';

import type { MapController } from '@/components/map/useMapController';
import { useLakeBounds } from '@/components/map/useTileset';
import { SPOT_ZOOM } from '@/constants/map';
import { getPinBounds } from '@/database/mapPins';
import { useAccount } from '@/hooks/useAccount';
import { useLakes } from '@/hooks/useLakes';
import type { Bounds, Coordinates } from '@/types/geo';
import { getLakeCenter } from '@/utils/geo';
import { getBounds, mergeBounds, padBounds } from '@/utils/map/bounds';
import { getLakeSearchBounds } from '@/utils/map/lakeBounds';
import { fitCamera, type Padding } from '@/utils/map/mercator';

import type { MapScope } from './useMapScope';

/** A pin farther than this from its lake is an outlier, which must not shrink the lake to a dot. */
const MAX_PIN_DISTANCE_DEGREES = 0.8;

interface ScopeFramingOptions {
  controller: MapController;
  scope: MapScope;
  /** The area that the floating controls cover; undefined until they are laid out. */
  padding: Padding | undefined;
  ownPosition: Coordinates | undefined;
  /** Changes when the window is resized, as on a foldable phone. */
  layoutKey: string;
}

/** Frames the lake and its pins whenever the scope changes. Filters leave the camera alone. */
export function useScopeFraming({
  controller,
  scope,
  padding,
  ownPosition,
  layoutKey,
}: ScopeFramingOptions): void {
  const { database } = useAccount();
  const lakes = useLakes();
  const { lake, highlight } = scope;
  const lakeBounds = useLakeBounds(lake && getLakeCenter(lake));

  const readScopeBounds = useEffectEvent(async (): Promise<Bounds[]> => {
    const searchBounds =
      lake && padBounds(getBounds([getLakeCenter(lake)]), MAX_PIN_DISTANCE_DEGREES);
    const pinBounds = await getPinBounds(
      database,
      highlight?.filter ?? { lakeId: lake?.id },
      searchBounds,
    );
    const waterBounds = lakeBounds
      ? [lakeBounds]
      : lakes.map(getLakeCenter).map(getLakeSearchBounds);
    const scopeBounds = pinBounds ? [pinBounds, ...waterBounds] : waterBounds;
    return scopeBounds.length === 0 && ownPosition
      ? [getLakeSearchBounds(ownPosition)]
      : scopeBounds;
  });

  const frameBounds = useEffectEvent((boundsList: Bounds[]) => {
    if (controller.viewport && boundsList.length > 0) {
      const camera = fitCamera(boundsList.reduce(mergeBounds), controller.viewport.size, {
        padding,
        maxZoom: SPOT_ZOOM,
      });
      controller.moveCamera(camera, { isAnimated: false });
    }
  });

  const isReady = padding !== undefined && (lake === undefined || lakeBounds !== undefined);
  const startsAtOwnPosition = lakes.length === 0 && ownPosition !== undefined;
  useEffect(() => {
    if (!isReady) {
      return;
    }
    let isCurrent = true;
    readScopeBounds().then(
      (boundsList) => isCurrent && frameBounds(boundsList),
      // The pin count reads the same table, and the dashboard shows its error.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [isReady, lake?.id, lakeBounds, highlight, layoutKey, startsAtOwnPosition]);
}
