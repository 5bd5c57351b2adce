import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { LurePalette } from '@/types/api';

import { createTransform, type Placement } from './hardware';
import { MATERIALS } from './materials';
import { repeatPath } from './repeatPath';
import { Body, Eye, Gloss, Groove, Shade, Strands } from './shapes';

export interface PaletteProps {
  palette: LurePalette;
}

type DressingProps = PaletteProps & Placement;

/** Flares right from its collar at (x, y). A `flare` under 1 narrows it. */
export function Skirt({
  palette,
  flare = 1,
  ...placement
}: DressingProps & { flare?: number }): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <G transform={`scale(1 ${flare})`}>
        <Strands
          d="M0-4c12-21 34-18 58-24M0-3c14-15 42-12 72-17M0-2c16-8 46-6 80-9M0 0c16-2 45 0 78 0M0 1c14 4 42 7 72 9M0 2c13 10 38 13 65 19M0 3c12 17 35 19 60 29"
          color={palette.primary}
        />
        <Strands
          d="M0-4c13-19 38-16 66-19M0-1c14-6 40-4 68-2M0 1c15 6 42 9 73 13M0 4c14 19 39 21 68 29"
          color={palette.accent}
        />
        <Strands
          d="M0-2c14-13 40-10 68-10M0 0c14 0 40 3 70 5M0 2c15 13 43 15 74 20"
          color={palette.secondary}
        />
        <Strands
          d="M0-3c12-17 33-14 58-20M0-2c14-10 39-8 68-10M0-1c16-4 45-2 78 0M0 0c16 2 48 5 82 10M0 2c16 8 46 11 79 19M0 3c13 15 39 17 67 27M0 4c11 21 30 23 53 35"
          color={palette.primary}
        />
      </G>
      <Rect
        x={-3}
        y={-8}
        width={7}
        height={16}
        rx={3}
        fill={palette.secondary}
        stroke="currentColor"
      />
    </G>
  );
}

export function WeedGuard(placement: Placement): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Strands d="M0 0L51-41M1 0L54-38M2 1L56-35M3 2L58-32" color="#1E293B" width={1.3} />
    </G>
  );
}

function Claw({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Strands d="M80-2q24-4 42-9" color={palette.secondary} width={1.4} />
      <Strands d="M72-5l22-11" color={palette.secondary} width={8} />
      <G transform="translate(90 -18) rotate(-13)">
        <Body
          d="M0 0C8-9 30-16 56-7C48-3 40-2 33-1C40 1 45 3 49 6C30 14 10 9 0 4Z"
          fill={palette.secondary}
        >
          <Path d="M31-14H60V14H29Q22 0 31-14Z" fill={palette.accent} />
          <Gloss d="M7-1q7-5 15-6" width={1.5} opacity={0.3} />
        </Body>
      </G>
    </>
  );
}

/** A soft craw, 146 units long, whose claws point right. */
export function Craw({ palette, ...placement }: DressingProps): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Claw palette={palette} />
      <G transform="scale(1 -1)">
        <Claw palette={palette} />
      </G>
      <Body d="M0-8C30-13 66-14 80-8Q92 0 80 8C66 14 30 13 0 8Q-4 0 0-8Z" fill={palette.secondary}>
        <Gloss
          d={repeatPath('q4 12 0 24', { x: 9, y: -12, count: 8, stepX: 9 })}
          width={1.2}
          opacity={0.25}
        />
      </Body>
    </G>
  );
}

/** A ribbed swimbait body, 172 units long, whose boot tail points right. */
export function PaddleTail({ palette, ...placement }: DressingProps): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Body
        d="M0-15C30-22 76-18 110-9C128-4 144-3 157-8Q165-10 168-2C172 10 171 24 165 33C156 33 154 14 145 8C132 5 118 8 104 11C70 21 30 24 0 15Z"
        fill={palette.primary}
      >
        <Path d="M-4 10C40 16 90 10 140 3L180 0V40H-4Z" fill={palette.accent} />
        <Path d="M-4-3C50-9 100 0 150 3L176 8V-30H-4Z" fill={palette.secondary} />
        <Groove
          d={repeatPath('q5 22 0 44', { x: 16, y: -22, count: 16, stepX: 7 })}
          width={1.1}
          opacity={0.15}
        />
        <Gloss d="M10-13q36-6 72 1" />
        <Circle cx={22} cy={1} r={3.4} fill={MATERIALS.shadow} fillOpacity={0.7} />
      </Body>
      <Body d="M164.5-8C172-9 176 33 167.5 34C160 34 156-7 164.5-8Z" fill={palette.primary} />
    </G>
  );
}

/** A baitfish jighead whose back edge is at (x, y). */
export function MinnowHead({ palette, ...placement }: DressingProps): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Body d="M-32 2C-26-8-12-15 4-16Q10 0 4 16C-12 16-26 11-32 2Z" fill={MATERIALS.steel}>
        <Path d="M-36 2Q-14-8 12-5V-20H-36Z" fill={palette.secondary} />
      </Body>
      <Eye x={-11} y={0} radius={5.6} iris="silver" />
    </G>
  );
}

/** A pointed, painted head whose back edge is at (x, y). */
export function BulletHead({ palette, ...placement }: DressingProps): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Body d="M-34 0C-29-9-14-13 0-9V9C-12 15-29 11-34 0Z" fill={palette.primary}>
        <Path d="M-36-14H2V-4Q-18-8-36 0Z" fill={palette.secondary} />
      </Body>
      <Eye x={-16} y={1} radius={4.3} iris="red" />
    </G>
  );
}

export function BallHead({ color, ...placement }: Placement & { color: string }): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Body d="M-14 0a14 14 0 1 0 28 0a14 14 0 1 0-28 0Z" fill={color}>
        <Shade d="M-16 2Q2 14 16-4V16H-16Z" />
        <Gloss d="M-9-4q3-6 10-6" width={2.2} opacity={0.5} />
      </Body>
    </G>
  );
}
