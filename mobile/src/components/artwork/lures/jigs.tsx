import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import {
  BallHead,
  BulletHead,
  Craw,
  PaddleTail,
  type PaletteProps,
  Skirt,
  WeedGuard,
} from '../parts/dressings';
import { JigHook, LineTie } from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { repeatPath } from '../parts/repeatPath';
import { Body, Eye, Gloss, Groove, Marking, Shade, Strands } from '../parts/shapes';

export function FlippingJig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Craw palette={palette} x={80} y={69} />
      <JigHook x={72} y={68} />
      <WeedGuard x={46} y={56} />
      <LineTie x={32} y={61} angle={-42} />
      <Body
        d="M22 70C24 58 38 51 51 53C60 55 63 61 63 68C63 78 57 84 46 84C35 84 23 79 22 70Z"
        fill={palette.primary}
      />
      <Gloss d="M30 63q7-7 18-6" width={2.2} />
      <Skirt palette={palette} x={64} y={68} />
      <Eye x={42} y={69} radius={4.2} iris="red" />
    </>
  );
}

function CurlyTail({ palette }: PaletteProps): ReactElement {
  return (
    <Body
      d="M0-7C14-8 22-12 28-22C36-38 62-40 68-24C72-12 62-4 51-8C59-12 59-22 51-23C42-24 42-12 32-5C22 1 10 0 0 0Z"
      fill={palette.secondary}
    >
      <Path d="M48-44L52-20L46 0H76V-44Z" fill={palette.accent} />
      <Gloss d="M29-16q4-12 14-15" width={1.6} opacity={0.3} />
    </Body>
  );
}

export function FootballJig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <G transform="translate(160 68)">
        <CurlyTail palette={palette} />
      </G>
      <G transform="translate(160 68) scale(1 -1)">
        <CurlyTail palette={palette} />
      </G>
      <Body d="M76 59H154Q168 60 168 68T154 77H76Z" fill={palette.secondary}>
        <Gloss
          d={repeatPath('q3 9 0 18', { x: 130, y: 59, count: 6, stepX: 6 })}
          width={1.2}
          opacity={0.25}
        />
      </Body>
      <JigHook x={68} y={68} />
      <WeedGuard x={46} y={56} scale={0.92} />
      <Skirt palette={palette} x={60} y={68} />
      <LineTie x={28} y={64} angle={-62} />
      <Body d="M47 39C62 52 61 82 35 97C19 82 21 52 47 39Z" fill={palette.primary}>
        <Shade d="M52 40C56 62 48 84 30 96L62 100V40Z" opacity={0.2} />
        <Gloss d="M30 64q2-11 11-17" width={2.4} />
        <Marking d="M38 82h.1M45 54h.1M50 66h.1M31 78h.1M45 79h.1" color={palette.accent} />
      </Body>
      <Eye x={39} y={68} radius={4} iris="red" />
    </>
  );
}

export function FinesseJig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Craw palette={palette} x={92} y={70} scale={0.8} />
      <JigHook x={80} y={70} scale={0.85} />
      <WeedGuard x={62} y={60} scale={0.78} angle={3} />
      <Skirt palette={palette} x={78} y={70} scale={0.78} flare={0.7} />
      <Strands
        d="M76 66l-6-22M77 65l4-23M78 66l13-18M76 74l-6 22M77 75l4 23M78 74l13 18"
        color={palette.primary}
      />
      <Strands
        d="M76 65l-1-22M78 65l9-20M76 75l-1 22M78 75l9 20"
        color={palette.accent}
        width={2.2}
      />
      <LineTie x={52} y={61} angle={-40} scale={0.9} />
      <BallHead x={60} y={70} scale={1.1} color={palette.primary} />
      <Eye x={57} y={71} radius={3.8} iris="red" />
    </>
  );
}

export function SwimJig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <PaddleTail palette={palette} x={92} y={66} scale={0.8} />
      <JigHook x={70} y={66} />
      <WeedGuard x={46} y={58} angle={7} />
      <LineTie x={28} y={65} angle={-72} />
      <BulletHead palette={palette} x={62} y={66} scale={1.2} />
      <Skirt palette={palette} x={64} y={66} flare={0.8} />
    </>
  );
}

export function HairJig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Body d="M120 64C156 52 200 52 230 62C202 76 156 78 120 68Z" fill={palette.secondary}>
        <Groove
          d={`M130 66L228 62${repeatPath('l-8 9l9 9', { x: 182, y: 55, count: 6, stepX: 8, stepY: -0.3 })}`}
          width={1}
          opacity={0.25}
        />
      </Body>
      <JigHook x={66} y={66} />
      <Body
        d="M62 60C84 44 124 40 168 46L152 50L188 54L166 58L200 65L170 68L192 76L158 77L172 86C126 92 84 88 62 72Z"
        fill={palette.primary}
      >
        <Path d="M60 64C96 50 140 50 196 57V36H60Z" fill={palette.secondary} />
        <Groove
          d="M68 63C100 54 130 54 166 58M68 66C104 63 136 64 170 68M68 69C98 76 128 77 158 77M76 76q30 10 64 8"
          width={1}
          opacity={0.22}
        />
        <Gloss d="M80 55q28-10 62-7M92 62q26-4 54-1M90 71q24 3 52 1" width={1.1} />
      </Body>
      <Strands
        d="M70 65C110 58 160 62 208 70M70 67C112 72 160 72 202 82"
        color={palette.accent}
        width={1}
      />
      <Rect x={54} y={59} width={15} height={14} rx={3} fill={MATERIALS.red} />
      <Groove d="M60 60v12M64 60v12" width={1} opacity={0.25} />
      <LineTie x={38} y={54} angle={-18} />
      <BallHead x={42} y={66} scale={1.1} color={palette.primary} />
      <Eye x={39} y={66} radius={4.8} iris="gold" />
    </>
  );
}
