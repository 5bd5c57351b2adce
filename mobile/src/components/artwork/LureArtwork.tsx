import { memo, type ReactElement } from 'react';

import { useLure } from '@/hooks/useCatalog';

import { LURE_DRAWINGS, LURE_VIEW_BOX } from './lures/lureDrawings';
import { Canvas } from './parts/Canvas';
import { Wire } from './parts/hardware';
import { useLurePalette } from './useLurePalette';

const BARE_HOOK = 'M138 30a9 9 0 1 1 .1 0V80c0 34-48 34-48 0V58l13 14';

interface LureArtworkProps {
  lureId: string;
  /** A color name. An unknown or missing one gives the lure's first color. */
  color?: string;
  /** The height is half of it. */
  width: number;
  isOnLightTile?: boolean;
}

/** Draws a bare hook for an empty or unknown `lureId`. */
export const LureArtwork = memo(function LureArtwork({
  lureId,
  color,
  width,
  isOnLightTile,
}: LureArtworkProps): ReactElement {
  const defaultPalette = useLure(lureId)?.colors[0]?.palette;
  const palette = useLurePalette(lureId, color) ?? defaultPalette;
  const Drawing = LURE_DRAWINGS[lureId];
  return (
    <Canvas width={width} viewBox={LURE_VIEW_BOX} isOnLightTile={isOnLightTile}>
      {Drawing && palette ? <Drawing palette={palette} /> : <Wire d={BARE_HOOK} width={6} />}
    </Canvas>
  );
});
