import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { PaletteProps } from '../parts/dressings';
import { FeatheredHook, Ring, TrebleHook, Wire } from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { repeatPath } from '../parts/repeatPath';
import { Body, Eye, Gloss, Groove, Marking, Shade, Strands } from '../parts/shapes';

export function WalkingTopwater({ palette }: PaletteProps): ReactElement {
  return (
    <G transform="rotate(6 110 55)">
      <TrebleHook x={66} y={69} angle={-12} />
      <TrebleHook x={126} y={68} angle={-12} />
      <Ring x={11} y={55} />
      <FeatheredHook x={186} y={53} color={MATERIALS.red} />
      <Body
        d="M14 53C14 41 42 35 86 35C130 35 166 41 182 47Q188 53 182 58C164 63 130 68 86 68C42 68 14 65 14 53Z"
        fill={palette.primary}
      >
        <Path d="M10 48C50 40 130 43 190 52V28H10Z" fill={palette.secondary} />
        <Path d="M30 62Q120 65 190 54V72H30Z" fill={palette.accent} />
        <Path d="M10 56Q36 56 52 70H10Z" fill={MATERIALS.red} />
        <Marking
          d={repeatPath('l3 5-3 5', { x: 72, y: 48, count: 9, stepX: 11 })}
          color={palette.secondary}
          width={1.8}
        />
        <Marking d="M50 45q7 8 1 16" color={MATERIALS.red} width={1.8} />
        <Gloss d="M44 40q40-4 84 0" opacity={0.6} />
      </Body>
      <Eye x={33} y={49} radius={5.2} iris="gold" />
    </G>
  );
}

export function Popper({ palette }: PaletteProps): ReactElement {
  return (
    <G transform="rotate(7 110 55)">
      <TrebleHook x={88} y={76} angle={-14} scale={1.1} />
      <FeatheredHook x={172} y={53} scale={1.1} color={MATERIALS.red} />
      <Body
        d="M28 31C50 33 66 28 88 30C120 32 148 41 167 47Q173 53 167 58C146 64 120 74 88 74C66 74 54 70 38 71Z"
        fill={palette.primary}
      >
        <Path d="M24 40C70 36 120 42 176 53V22H24Z" fill={palette.secondary} />
        <Path d="M30 64Q100 70 176 55V80H30Z" fill={palette.accent} />
        <Marking
          d={repeatPath('q5 5 0 11', { x: 90, y: 46, count: 7, stepX: 10, stepY: 0.3 })}
          color={palette.secondary}
          width={1.4}
          opacity={0.55}
        />
        <Marking d="M72 43q9 11 0 23" color={MATERIALS.red} width={1.8} />
        <Gloss d="M58 35q30-4 62 3" opacity={0.55} />
      </Body>
      <Body d="M28 31C40 30 50 68 38 71C26 73 16 33 28 31Z" fill={MATERIALS.red}>
        <Shade d="M30 30C30 46 34 60 42 70L54 60L42 28Z" opacity={0.35} />
      </Body>
      <Wire d="M34 52H20" width={2} />
      <Ring x={16} y={52} />
      <Eye x={57} y={47} radius={6.2} iris="gold" />
    </G>
  );
}

export function PropTopwater({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={78} y={76} angle={-10} scale={1.1} />
      <TrebleHook x={204} y={57} angle={-48} scale={1.1} />
      <Ring x={12} y={56} />
      <Wire d="M136 56H202" width={2} />
      <Marking d="M142 56h.1M195 56h.1" color={MATERIALS.brass} width={6} />
      <Body
        d="M15 56C20 42 46 36 78 36C102 36 122 39 138 42Q141 56 138 69C120 72 102 74 78 74C46 74 20 69 15 56Z"
        fill={palette.primary}
      >
        <Path d="M10 53C44 41 100 45 144 50V28H10Z" fill={palette.secondary} />
        <Path d="M12 61Q76 70 144 63V80H12Z" fill={palette.accent} />
        <Marking
          d={repeatPath('q4 7 1 15', { x: 74, y: 46, count: 5, stepX: 13, stepY: 0.4 })}
          color={palette.secondary}
          width={3.2}
          opacity={0.35}
        />
        <Groove d="M55 46q9 10 0 22" />
        <Gloss d="M44 42q34-5 72 1" />
      </Body>
      <Body
        d="M146 43C156 44 162 44 165 38C168 26 174 15 186 15C198 17 198 32 191 42C188 48 192 52 192 56C190 63 166 67 146 68Q143 56 146 43Z"
        fill={palette.secondary}
      >
        <Path d="M142 54Q170 54 196 54V72H142Z" fill={palette.primary} />
        <Shade d="M184 20C194 22 190 38 180 46C174 40 175 24 184 20Z" opacity={0.28} />
        <Gloss d="M170 37q2-12 9-17" opacity={0.55} />
      </Body>
      <Eye x={36} y={53} radius={5.6} iris="gold" />
    </>
  );
}

function FrogLeg({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Strands
        d="M0-9c13-7 37-18 64-32M0-6c18-2 51-13 89-26M0-3c17 4 50-7 86-19"
        color={palette.primary}
        width={2.3}
      />
      <Strands
        d="M0-8c16-5 45-16 78-27M0-5c17 0 48-11 83-20M0-2c13 5 38-6 66-13"
        color={palette.secondary}
        width={2.3}
      />
      <Strands
        d="M0-7c14-4 41-15 71-29M0-4c16 2 46-9 79-20M0-1c13 7 39-4 66-11"
        color={palette.accent}
        width={2.3}
      />
    </>
  );
}

export function HollowFrog({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <G transform="translate(138 62)">
        <FrogLeg palette={palette} />
      </G>
      <G transform="translate(138 63) scale(1.03 -1)">
        <FrogLeg palette={palette} />
      </G>
      <Ring x={17} y={64} radius={4} />
      <Circle cx={70} cy={35} r={9} fill={palette.secondary} stroke="currentColor" />
      <Marking d="M124 76C156 72 152 38 128 33L110 30l6 4" color={MATERIALS.line} width={2.6} />
      <Body
        d="M21 62C26 54 33 48 42 44C41 30 60 26 65 36C92 29 126 37 140 51C147 60 145 72 134 79C114 93 78 94 52 84C38 79 26 73 21 67Z"
        fill={palette.primary}
      >
        <Path d="M18 65C46 72 90 78 148 64V100H18Z" fill={palette.accent} />
        <Shade d="M40 82Q96 92 146 70V100H40Z" opacity={0.08} />
        <Path
          d="M80 42q9-6 15 1q0 9-10 8q-7-2-5-9ZM104 54q8-6 14 1q-1 8-9 7q-6-2-5-8ZM106 39q9-2 14 5q-7 5-14-5ZM80 60q6-4 10 1q-2 6-8 4ZM126 52q6-1 8 5q-5 5-8-5Z"
          fill={palette.secondary}
        />
        <Groove d="M22 65Q46 72 68 68" width={1.8} opacity={0.6} />
      </Body>
      <Wire d="M108 80C142 92 160 54 132 43L114 37l5 5" width={2.8} />
      <Eye x={53} y={43} radius={7.5} iris="gold" />
    </>
  );
}
