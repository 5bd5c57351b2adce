import { useEffect, useEffectEvent } from 'react';

import type { MapController } from '@/components/map/useMapController';
import { useLakeBounds } from '@/components/map/useTileset';
import { SPOT_ZOOM } from '@/constants/map';
import { getPinBounds } from '@/database/mapPins';
import { useAccount } from '@/hooks/useAccount';
import { useLakes } from '@/hooks/useLakes';
import type { Bounds, Coordinates } from '@/types/geo';
import type { LakeRecord } from '@/types/records';
import { getLakeCenter } from '@/utils/geo';
import { getBounds, mergeBounds, padBounds } from '@/utils/map/bounds';
import { getLakeSearchBounds } from '@/utils/map/lakeBounds';
import { fitCamera } from '@/utils/map/mercator';
import { fitPinCamera } from '@/utils/map/pinFraming';

import type { FramePadding } from './framePadding';
import type { MapScope } from './useMapScope';

/** A pin farther than this from its lake is an outlier, which must not shrink the lake to a dot. */
const MAX_PIN_DISTANCE_DEGREES = 0.8;

interface ScopeFramingOptions {
  controller: MapController;
  scope: MapScope;
  /** Undefined until the controls are laid out. */
  padding: FramePadding | undefined;
  ownPosition: Coordinates | undefined;
  /** Changes when the window is resized, as on a foldable phone. */
  layoutKey: string;
}

function getLakesBounds(lakes: LakeRecord[]): Bounds | undefined {
  const boundsList = lakes.map(getLakeCenter).map(getLakeSearchBounds);
  return boundsList.length > 0 ? boundsList.reduce(mergeBounds) : undefined;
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

  const readPinBounds = useEffectEvent(() => {
    const searchBounds =
      lake && padBounds(getBounds([getLakeCenter(lake)]), MAX_PIN_DISTANCE_DEGREES);
    return getPinBounds(database, highlight?.filter ?? { lakeId: lake?.id }, searchBounds);
  });

  const frameScope = useEffectEvent((pinBounds: Bounds | undefined) => {
    const { viewport, moveCamera } = controller;
    if (!viewport) {
      return;
    }
    const waterBounds = lakeBounds ?? getLakesBounds(lakes);
    const emptyScopeBounds = waterBounds ?? (ownPosition && getLakeSearchBounds(ownPosition));
    const camera = pinBounds
      ? fitPinCamera(pinBounds, viewport.size, {
          padding: padding?.withPins,
          maxZoom: SPOT_ZOOM,
          waterBounds,
        })
      : emptyScopeBounds &&
        fitCamera(emptyScopeBounds, viewport.size, { padding: padding?.withoutPins });
    if (camera) {
      moveCamera(camera, { isAnimated: false });
    }
  });

  const isReady = padding !== undefined && (lake === undefined || lakeBounds !== undefined);
  const startsAtOwnPosition = lakes.length === 0 && ownPosition !== undefined;
  useEffect(() => {
    if (!isReady) {
      return;
    }
    let isCurrent = true;
    readPinBounds().then(
      (pinBounds) => isCurrent && frameScope(pinBounds),
      // The pin count reads the same table, and the dashboard shows its error.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [isReady, lake?.id, lakeBounds, highlight, layoutKey, startsAtOwnPosition]);
}
