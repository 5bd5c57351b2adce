import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Craw, type PaletteProps } from '../parts/dressings';
import {
  BulletWeight,
  FishingLine,
  Ring,
  Wire,
  WormHookBend,
  WormHookPoint,
} from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { repeatPath } from '../parts/repeatPath';
import { Body, Gloss, Groove, Marking, Strands } from '../parts/shapes';
import { Worm } from '../parts/Worm';

export function TexasRig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <FishingLine d="M2 47L20 52" />
      <WormHookBend x={52} y={58} />
      <Body
        d="M47 52C70 52 84 48 106 49C130 50 142 60 158 58C172 56 170 30 194 26C220 23 230 46 218 64C211 75 218 84 235 82C220 98 194 86 199 65C202 54 209 44 199 43C187 43 188 69 162 71C140 73 128 64 106 64C84 64 70 67 47 65Q42 58 47 52Z"
        fill={palette.primary}
      >
        <Groove d={repeatPath('q3 9 0 18', { x: 53, y: 49, count: 6, stepX: 5 })} width={1} />
        <Groove d={repeatPath('q2 12-2 25', { x: 106, y: 48, count: 10, stepX: 6 })} width={1} />
        <Path d="M85 44h15v24H85Z" fill={MATERIALS.gloss} fillOpacity={0.14} />
        <Gloss d="M51 55C72 55 86 51 106 52C128 53 142 63 158 61M180 38q12-13 27-6" width={1.8} />
        <Marking
          d="M62 61h.1M76 58h.1M92 60h.1M110 58h.1M126 61h.1M143 66h.1M166 64h.1M179 50h.1M196 36h.1M214 44h.1M208 62h.1M210 79h.1"
          color={palette.accent}
          width={2.2}
        />
      </Body>
      <WormHookPoint x={52} y={58} />
      <BulletWeight x={14} y={51} angle={13} />
    </>
  );
}

export function BigWorm({ palette }: PaletteProps): ReactElement {
  const hook = { x: 40, y: 28, scale: 0.9 };
  return (
    <>
      <FishingLine d="M1 24L12 26" />
      <WormHookBend {...hook} />
      <Body
        d="M176 74C156 70 146 66 130 76C116 86 108 88 98 78C84 64 66 68 56 82C48 92 36 92 22 84C30 108 58 112 70 96C77 86 82 88 90 97C104 112 124 108 138 95C150 84 160 88 176 88Z"
        fill={palette.primary}
      >
        <Marking
          d="M176 88C160 88 150 84 138 95C124 108 104 112 90 97C82 88 77 86 70 96C58 112 30 108 22 84"
          color={palette.secondary}
          width={7}
          opacity={0.7}
        />
        <Gloss d="M150 74q-10-1-19 6M92 79q-14-11-28 0" width={1.8} />
        <Marking
          d="M146 80h.1M128 90h.1M112 96h.1M98 89h.1M78 79h.1M60 92h.1M44 97h.1"
          color={palette.accent}
          width={2.2}
        />
      </Body>
      <Worm
        palette={palette}
        d="M42 28C72 24 96 24 124 29C150 34 168 22 194 24C232 28 230 78 194 81Q184 82 174 81"
        width={15}
      />
      <Marking d="M170 80L162 78.5" color={palette.primary} width={11} />
      <WormHookPoint {...hook} />
      <BulletWeight x={7} y={25} angle={6} />
    </>
  );
}

export function StickWorm({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <FishingLine d="M110 12L98 1" />
      <Worm palette={palette} d="M26 96C52 64 86 52 120 52S188 64 214 96" width={18} />
      <Marking d="M120 43V61" color={MATERIALS.red} width={3.4} />
      <Wire d="M112 18V42C112 60 138 58 137 38L135 26l-3 7" />
      <Ring x={112} y={14} />
    </>
  );
}

export function PunchRig({ palette }: PaletteProps): ReactElement {
  const plastic = { ...palette, secondary: palette.primary, accent: palette.secondary };
  const hook = { x: 80, y: 60, scale: 0.98 };
  return (
    <G transform="rotate(-7 120 60)">
      <FishingLine d="M3 60H30" />
      <Strands d="M17 60h3" color={MATERIALS.shadow} width={5} />
      <WormHookBend {...hook} />
      <Strands
        d="M118 50q4-14 16-17M134 50q5-12 16-14M118 70q4 14 16 17M134 70q5 12 16 14"
        color={palette.secondary}
        width={3.4}
      />
      <Craw palette={plastic} x={78} y={60} scale={1.06} />
      <Marking
        d="M92 58h.1M102 64h.1M112 56h.1M122 63h.1M140 57h.1M150 64h.1"
        color={palette.accent}
        width={2.2}
      />
      <WormHookPoint {...hook} />
      <BulletWeight x={24} y={60} scale={1.8} />
    </G>
  );
}

export function CarolinaRig({ palette }: PaletteProps): ReactElement {
  const hook = { x: 92, y: 42, scale: 0.68 };
  return (
    <>
      <FishingLine d="M2 84L50 100M70 102C112 108 120 84 88 78C58 72 58 44 90 42" />
      <BulletWeight x={12} y={87} angle={18} scale={1.15} />
      <Circle cx={50} cy={99} r={4.6} fill={MATERIALS.red} />
      <Gloss d="M48.5 97.5h.1" opacity={0.8} />
      <Ring x={58} y={101} radius={2.4} />
      <Wire d="M61 101h5" width={4} />
      <Ring x={69} y={102} radius={2.4} />
      <WormHookBend {...hook} />
      <Strands
        d="M120 38q2-13 10-15q6-1 8 4M120 46q2 13 10 15q6 1 8-4M156 38q3-15 13-17q8-1 10 5M156 46q3 15 13 17q8 1 10-5"
        color={palette.primary}
        width={5}
      />
      <Body
        d="M166 36C186 38 196 42 206 36C218 28 236 34 235 50C234 64 220 68 210 62C222 60 226 52 223 46C219 40 212 46 204 48C192 51 182 48 166 48Z"
        fill={palette.primary}
      >
        <Gloss d="M208 39q12-7 21 2" width={1.6} />
        <Marking d="M186 44h.1M200 44h.1M218 39h.1M229 53h.1" color={palette.accent} />
      </Body>
      <Worm palette={palette} d="M112 42H166" width={15} />
      <Marking d="M170 42L178 43" color={palette.primary} width={10} />
      <Body d="M88 42C92 33 104 31 114 36V48C104 53 92 51 88 42Z" fill={palette.primary}>
        <Gloss d="M95 39q6-4 13-2" width={1.6} />
        <Marking d="M101 44h.1M108 42h.1" color={palette.accent} />
      </Body>
      <WormHookPoint {...hook} />
    </>
  );
}
