import { memo, type ReactElement } from 'react';

import { isBass } from '@/utils/species';

import { Largemouth, Smallmouth, SpottedBass } from './fish/bass';
import { Panfish } from './fish/Panfish';
import { Canvas } from './parts/Canvas';

const VIEW_BOX = { width: 400, height: 190 };
const BASS_DRAWINGS = { largemouth: Largemouth, smallmouth: Smallmouth, spotted: SpottedBass };

interface FishArtworkProps {
  /** Any species but a bass gives a neutral fish. */
  species: string;
  width: number;
}

export const FishArtwork = memo(function FishArtwork({
  species,
  width,
}: FishArtworkProps): ReactElement {
  const Drawing = isBass(species) ? BASS_DRAWINGS[species] : Panfish;
  return (
    <Canvas width={width} viewBox={VIEW_BOX}>
      <Drawing />
    </Canvas>
  );
});
