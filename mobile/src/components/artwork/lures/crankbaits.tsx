import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { PaletteProps } from '../parts/dressings';
import { Ring, TrebleHook } from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { repeatPath } from '../parts/repeatPath';
import { Body, Eye, Gloss, Groove, Marking } from '../parts/shapes';

function DivingLip({ d }: { d: string }): ReactElement {
  return (
    <Path
      d={d}
      fill={MATERIALS.steel}
      fillOpacity={0.7}
      stroke={MATERIALS.line}
      strokeWidth={1.4}
    />
  );
}

export function SquarebillCrankbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={104} y={84} angle={-8} scale={1.1} />
      <TrebleHook x={199} y={54} angle={-48} scale={1.1} />
      <Ring x={46} y={53} />
      <DivingLip d="M58 61L19 79L30 98L70 73Z" />
      <Gloss d="M26 81l22-11" opacity={1} />
      <Body
        d="M50 54C52 34 76 19 106 20C142 21 172 38 194 47C199 50 199 56 194 58C168 65 142 82 104 82C76 82 49 72 50 54Z"
        fill={palette.primary}
      >
        <Path d="M44 46C80 24 130 34 200 54V10H44Z" fill={palette.secondary} />
        <Path d="M50 68C84 70 116 72 150 78L100 92Z" fill={palette.accent} />
        <Marking
          d="M112 36q5 10 2 22M126 38q5 9 2 20M140 41q4 8 2 16M154 44q3 6 1 12M167 47q2 4 1 8"
          color={palette.secondary}
          width={3.6}
          opacity={0.25}
        />
        <Groove d="M86 40q12 15-2 32" width={1.6} />
        <Gloss d="M80 27q24-7 52 0" width={2.4} />
        <Circle cx={102} cy={49} r={4.2} fill={palette.secondary} />
      </Body>
      <Eye x={69} y={49} radius={6.5} iris="red" />
    </>
  );
}

export function FlatSidedCrankbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={104} y={80} angle={-8} scale={1.05} />
      <TrebleHook x={203} y={56} angle={-48} scale={1.05} />
      <Ring x={40} y={53} />
      <DivingLip d="M52 59L26 75Q18 84 26 89Q33 92 39 87L63 67Z" />
      <Gloss d="M28 79l16-10" opacity={1} />
      <Body
        d="M44 52C54 36 76 27 102 27C136 27 172 42 198 50Q204 55 198 59C170 66 138 78 102 78C74 78 52 70 44 57Z"
        fill={palette.primary}
      >
        <Marking
          d={repeatPath('l30 36m0-36l-30 36', { x: 84, y: 33, count: 10, stepX: 10 })}
          color={palette.secondary}
          width={0.9}
          opacity={0.28}
        />
        <Path d="M40 50C74 28 124 32 204 55V14H40Z" fill={palette.secondary} />
        <Path d="M42 60C84 74 134 72 204 56V90H42Z" fill={palette.accent} />
        <Gloss d="M74 41C108 34 150 43 188 53" width={1.2} opacity={0.55} />
        <Groove d="M77 42q10 13 0 26" width={1.6} />
        <Circle cx={95} cy={49} r={3.8} fill={palette.secondary} />
      </Body>
      <Eye x={62} y={51} radius={5.8} iris="gold" />
    </>
  );
}

export function MediumCrankbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={120} y={81} angle={-8} scale={1.1} />
      <TrebleHook x={202} y={56} angle={-48} scale={1.1} />
      <DivingLip d="M74 55L28 66C10 72 14 92 33 88L84 69Z" />
      <Gloss d="M25 74q10-5 24-8" opacity={1} />
      <Ring x={57} y={58} />
      <Body
        d="M68 54C68 34 88 20 114 21C148 22 174 41 197 49C202 52 202 58 197 60C174 65 152 79 118 79C92 79 68 72 68 54Z"
        fill={palette.primary}
      >
        <Path d="M62 46C94 24 140 34 204 56V10H62Z" fill={palette.secondary} />
        <Path d="M66 64C104 74 150 70 204 58V90H66Z" fill={palette.accent} />
        <Marking d="M110 53Q154 49 196 55" color={palette.accent} width={3} />
        <Marking
          d={repeatPath('q4 3 0 7', { x: 124, y: 39, count: 6, stepX: 9, stepY: 1.3 })}
          color={palette.secondary}
          width={1.2}
          opacity={0.45}
        />
        <Groove d="M101 39q12 15-2 32" width={1.6} />
        <Gloss d="M92 29q20-8 46 0" width={2.4} />
      </Body>
      <Eye x={85} y={48} radius={6.5} iris="silver" />
    </>
  );
}

export function DeepCrankbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={136} y={82} angle={-8} scale={1.15} />
      <TrebleHook x={209} y={60} angle={-36} scale={1.1} />
      <DivingLip d="M90 52L30 54C0 54-2 84 28 82C50 80 72 72 96 67Z" />
      <Gloss d="M15 65q6-5 26-5" opacity={1} />
      <Marking d="M56 64L88 59" color={MATERIALS.wire} width={1.6} />
      <Ring x={54} y={60} />
      <Ring x={50} y={53} radius={4.5} />
      <Body
        d="M84 52C84 28 104 13 130 15C162 18 184 42 205 53C210 56 209 62 204 63C182 68 166 80 134 80C106 80 84 72 84 52Z"
        fill={palette.primary}
      >
        <Path d="M78 44C112 16 156 32 212 60V4H78Z" fill={palette.secondary} />
        <Path d="M82 63C116 74 160 72 212 61V90H82Z" fill={palette.accent} />
        <Marking
          d="M134 32q7 14 3 30M148 36q6 12 2 26M162 41q5 9 2 20M175 46q4 7 1 14M187 51q2 4 1 8"
          color={palette.secondary}
          width={3.4}
          opacity={0.28}
        />
        <Groove d="M118 35q13 17-2 36" width={1.6} />
        <Gloss d="M106 25q20-10 44 1" width={2.4} />
      </Body>
      <Eye x={102} y={45} radius={7} iris="gold" />
    </>
  );
}

export function LiplessCrankbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={86} y={84} angle={-8} scale={1.1} />
      <TrebleHook x={203} y={56} angle={-48} scale={1.1} />
      <Ring x={81} y={23} radius={4} />
      <Ring x={77} y={16} radius={4.5} />
      <Body d="M108 26L122 13Q132 22 146 33Z" fill={palette.secondary} />
      <Body
        d="M27 61C40 46 68 26 98 24C132 24 174 41 199 51C203 53 203 58 199 59C170 68 130 82 92 82C64 82 40 75 28 67Q25 64 27 61Z"
        fill={palette.primary}
      >
        <Path d="M20 64C50 44 74 33 100 34C136 35 170 46 206 56V10H20Z" fill={palette.secondary} />
        <Path d="M24 66C70 74 130 72 204 56V90H24Z" fill={palette.accent} />
        <Marking
          d="M96 34q11 15 2 32M114 35q10 14 2 30M132 38q9 12 2 25M149 42q7 9 2 19M165 46q5 6 1 12M180 50q3 3 1 6"
          color={palette.secondary}
          width={2.4}
          opacity={0.8}
        />
        <Marking
          d="M92 46h.1M110 48h.1M107 57h.1M128 50h.1M145 52h.1M90 57h.1"
          color={palette.secondary}
          width={2.8}
          opacity={0.7}
        />
        <Groove d="M73 41q13 16 0 34" width={1.8} />
        <Gloss d="M66 37q22-12 52-7" width={2.2} />
      </Body>
      <Eye x={53} y={57} radius={6.5} iris="gold" />
    </>
  );
}

export function Jerkbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={70} y={66} angle={-10} />
      <TrebleHook x={134} y={65} angle={-10} />
      <TrebleHook x={211} y={53} angle={-35} />
      <Ring x={15} y={52} radius={3} />
      <DivingLip d="M31 57L10 73Q10 79 17 78L41 61Z" />
      <Body
        d="M18 51C32 40 58 35 90 35C134 35 178 43 208 48Q212 51 208 54C176 58 134 65 88 65C56 65 32 62 18 54Z"
        fill={palette.primary}
      >
        <Path d="M14 50C60 38 130 43 214 51V28H14Z" fill={palette.secondary} />
        <Path d="M14 56C80 59 150 58 214 52V70H14Z" fill={MATERIALS.gloss} fillOpacity={0.8} />
        <Path d="M22 57Q50 57 72 66H22Z" fill={palette.accent} />
        <Marking
          d={repeatPath('q3 3 0 7', { x: 72, y: 47, count: 12, stepX: 10 })}
          color={palette.secondary}
          width={1}
          opacity={0.4}
        />
        <Groove d="M54 43q9 9 0 19" />
        <Gloss d="M56 39q34-4 70 0" width={1.6} />
      </Body>
      <Eye x={37} y={50} radius={4.8} iris="silver" />
    </>
  );
}
