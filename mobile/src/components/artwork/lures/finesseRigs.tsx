import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { BallHead, type PaletteProps } from '../parts/dressings';
import { FishingLine, JigHook, LineTie, Ring, Wire } from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { Body, Gloss, Marking, Strands } from '../parts/shapes';
import { Worm } from '../parts/Worm';

export function NedRig({ palette }: PaletteProps): ReactElement {
  return (
    <G transform="translate(56 92) rotate(-22) scale(1.2)">
      <JigHook x={4} y={0} scale={0.92} />
      <LineTie x={-7} y={-11} angle={-8} />
      <Worm palette={palette} d="M12 0H118" width={24} />
      <Body d="M4-16C-22-18-22 18 4 16Z" fill={MATERIALS.tungsten} />
      <Gloss d="M-10-3q2-7 9-8" width={2.2} />
    </G>
  );
}

export function NekoRig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <FishingLine d="M62 27L22 6" />
      <Wire d="M54 96l-7 11" width={4} />
      <BallHead x={46} y={108} scale={0.48} color={MATERIALS.lead} />
      <Worm palette={palette} d="M54 96C70 70 88 50 118 40C148 30 172 38 206 20" width={14} />
      <Marking d="M84 49l10 11" color={MATERIALS.red} width={3.6} />
      <Wire d="M67 31L84 52C94 62 110 48 101 36L93 26l1 7" width={2.4} />
      <Ring x={64} y={28} radius={3.2} />
    </>
  );
}

export function ShakyHead({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Wire d="M46 98L92 96C118 94 120 72 104 60" />
      <LineTie x={35} y={87} angle={-28} />
      <Worm palette={palette} d="M52 89C80 72 100 62 128 54C158 46 180 42 208 18" width={14} />
      <Wire d="M106 55l-5-3l-14 8l4-6" width={2.2} />
      <BallHead x={40} y={96} color={MATERIALS.lead} />
    </>
  );
}

export function DropShot({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <FishingLine d="M46 1L50 38L52 86" />
      <Ring x={52} y={88} radius={2.4} />
      <Body
        d="M52 91C56 98 62 103 62 109C61 120 43 120 42 109C42 103 48 98 52 91Z"
        fill={MATERIALS.tungsten}
      />
      <Gloss d="M47 109q0-5 3-8" width={1.8} />
      <Body d="M172 39.5C190 40 204 30 228 30C218 48 196 56 172 54.5Z" fill={palette.primary}>
        <Marking d="M172 53C196 56 218 48 228 30" color={palette.secondary} width={6} />
        <Gloss d="M190 42q12-6 22-7" width={1.6} />
      </Body>
      <Worm palette={palette} d="M80 39C104 30 122 32 140 40C152 45 162 48 174 47" width={15} />
      <Marking d="M176 47L186 46" color={palette.primary} width={10} />
      <Wire d="M54 39L70 47C86 54 92 34 80 26L70 20l4 7" width={2.4} />
      <Ring x={50} y={38} radius={3.2} />
    </>
  );
}

export function Tube({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <JigHook x={74} y={64} />
      <LineTie x={46} y={52} angle={-24} />
      <Strands
        d="M136 56c26-2 48-8 72-19M136 62c28 0 54-2 84-7M136 69c28 1 54 5 82 12M136 76c24 4 44 12 64 24"
        color={palette.secondary}
        width={3.6}
      />
      <Strands
        d="M136 53c22-3 40-10 58-22M136 59c28-1 52-5 80-14M136 65c30 0 58-1 88 0M136 68c28 1 52 2 78 5M136 73c26 2 50 8 74 18M136 78c20 5 34 13 48 25"
        color={palette.primary}
        width={3.6}
      />
      <Body d="M24 66C24 54 36 49 54 49L140 51V80L54 83C36 83 24 78 24 66Z" fill={palette.primary}>
        <Path d="M20 70Q60 80 144 73V90H20Z" fill={palette.secondary} fillOpacity={0.7} />
        <Marking
          d="M40 66h.1M52 72h.1M60 62h.1M72 69h.1M84 61h.1M92 73h.1M104 65h.1M116 72h.1M122 60h.1M132 67h.1"
          color={palette.accent}
          width={2.4}
        />
        <Gloss d="M34 59q6-5 22-5l66 2" width={2.4} />
      </Body>
    </>
  );
}
