import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { BallHead, MinnowHead, PaddleTail, type PaletteProps } from '../parts/dressings';
import {
  FishingLine,
  JigHook,
  LineTie,
  Ring,
  TrebleHook,
  Wire,
  WormHookBend,
  WormHookPoint,
} from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { repeatPath } from '../parts/repeatPath';
import { Body, Eye, Gloss, Groove, Marking } from '../parts/shapes';

export function PaddleTailSwimbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <JigHook x={54} y={59} scale={0.95} />
      <LineTie x={38} y={49} angle={-12} />
      <PaddleTail palette={palette} x={50} y={60} />
      <MinnowHead palette={palette} x={50} y={60} />
    </>
  );
}

export function GlideBait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={76} y={84} angle={-8} scale={1.1} />
      <TrebleHook x={152} y={77} angle={-12} scale={1.1} />
      <Ring x={10} y={55} />
      <Wire d="M112 41h18M112 66h18" width={2.4} />
      <Body
        d="M88 26L102 9Q108 20 120 27ZM190 48C204 42 216 28 234 24C230 38 224 48 218 54C224 60 230 70 233 83C216 79 204 66 190 60Z"
        fill={palette.secondary}
      >
        <Gloss
          d="M200 49l24-17M202 52l18-7M202 56l18 7M200 59l24 16M99 24l3-9M106 25l1-5"
          width={1}
        />
      </Body>
      <Body
        d="M14 53C28 36 58 23 92 23Q108 23 123 26L113 53L123 80Q106 83 88 83C56 83 28 73 14 58ZM128 27C152 32 174 42 195 47Q199 54 195 61C174 65 152 75 128 79L118 53Z"
        fill={palette.primary}
      >
        <Path d="M8 52C56 28 130 34 202 52V14H8Z" fill={palette.secondary} />
        <Path d="M10 59C66 76 130 72 202 58V90H10Z" fill={palette.accent} />
        <Marking
          d={repeatPath('q4 4 0 8m4 0q4 4 0 8m-4 0q4 4 0 8', { x: 80, y: 42, count: 11, stepX: 9 })}
          color={palette.secondary}
          width={1}
          opacity={0.35}
        />
        <Groove d="M50 39q15 16-1 35M15 56l11 2" width={1.6} />
        <Gloss d="M54 33q24-8 54-5" width={2.2} />
        <Circle cx={68} cy={47} r={4.2} fill={MATERIALS.shadow} fillOpacity={0.7} />
        <Path d="M58 63q14-1 22 9q-14 3-22-9Z" fill={palette.secondary} fillOpacity={0.6} />
      </Body>
      <Eye x={35} y={51} radius={6} iris="gold" />
    </>
  );
}

export function JigheadMinnow({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <JigHook x={50} y={63} scale={0.88} />
      <LineTie x={35} y={52} />
      <Body
        d="M46 53C76 46 120 49 156 56C182 60 206 60 230 55C210 67 184 67 158 70C120 78 78 82 46 74Z"
        fill={palette.primary}
      >
        <Path d="M42 62C100 55 150 63 200 63L234 58V40H42Z" fill={palette.secondary} />
        <Path d="M42 71C90 77 130 72 180 67V86H42Z" fill={palette.accent} />
        <Groove
          d={repeatPath('v18', { x: 156, y: 54, count: 5, stepX: 7 })}
          width={1.1}
          opacity={0.2}
        />
        <Marking
          d="M70 66h.1M84 63h.1M96 68h.1M110 64h.1M124 67h.1M138 65h.1"
          color={palette.secondary}
          opacity={0.7}
        />
        <Gloss d="M58 54q34-5 70 1" width={1.8} />
      </Body>
      <BallHead x={35} y={64} color={MATERIALS.steel} />
      <Eye x={33} y={64} radius={6} iris="silver" />
    </>
  );
}

export function SoftJerkbait({ palette }: PaletteProps): ReactElement {
  const hook = { x: 22, y: 56, scale: 1.25 };
  return (
    <G transform="rotate(-3 120 60)">
      <FishingLine d="M2 53L14 55" />
      <Ring x={16} y={55} radius={3} />
      <WormHookBend {...hook} />
      <Body
        d="M19 55C28 44 56 41 88 42C128 43 160 53 196 56C208 54 220 47 233 45C228 53 221 58 213 61C221 64 227 70 231 77C218 74 207 67 196 64C168 64 148 66 126 71C92 80 38 78 19 58Z"
        fill={palette.primary}
      >
        <Path d="M14 54C70 46 130 54 198 60L238 52V34H14Z" fill={palette.secondary} />
        <Path d="M18 62C60 72 110 70 160 63V84H18Z" fill={palette.accent} />
        <Groove d="M46 68Q84 74 122 66M50 50q6 7 1 14" width={1.2} opacity={0.25} />
        <Groove d="M66 58h.1M80 62h.1M94 57h.1M108 62h.1M124 59h.1M140 61h.1" width={1.8} />
        <Gloss d="M42 47q22-3 40-2" width={1.8} opacity={0.55} />
      </Body>
      <WormHookPoint {...hook} />
      <Eye x={36} y={55} radius={3.6} iris="silver" />
    </G>
  );
}
