import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { PaletteProps } from '../parts/dressings';
import { FeatheredHook, Ring, TrebleHook, Wire } from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { repeatPath } from '../parts/repeatPath';
import { Body, Eye, Gloss, Groove, Marking, Shade } from '../parts/shapes';

export function BladeBait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <TrebleHook x={78} y={84} angle={-6} scale={1.1} />
      <TrebleHook x={186} y={66} angle={-24} scale={1.1} />
      <Body
        d="M36 62C52 42 78 29 104 30C136 32 166 46 188 50L206 40Q202 54 206 68L186 64C156 68 124 78 88 78Z"
        fill={palette.primary}
      >
        <Path
          d="M116 28L96 82H112L132 28ZM140 28L120 82H126L146 28Z"
          fill={palette.accent}
          fillOpacity={0.8}
        />
        <Shade d="M90 62L210 55V84H90Z" opacity={0.12} />
        <Groove d="M86 39h.1M98 37h.1M110 38h.1M185 59h.1" width={4.4} opacity={0.6} />
      </Body>
      <Wire d="M98 37C90 26 84 12 91 10C99 8 101 24 98 37" width={1.7} />
      <Body
        d="M30 65C38 54 58 50 78 53C98 56 116 64 130 70C112 79 92 83 72 82C52 81 36 76 30 65Z"
        fill={palette.secondary}
      >
        <Groove
          d={`M62 55q8 12 0 24${repeatPath('q3 4 0 8', { x: 78, y: 64, count: 4, stepX: 9, stepY: 0.8 })}`}
        />
        <Gloss d="M56 56q20-2 42 7" opacity={0.55} />
      </Body>
      <Eye x={48} y={65} radius={5.6} iris="red" />
    </>
  );
}

export function JiggingSpoon({ palette }: PaletteProps): ReactElement {
  const dimples = repeatPath('a3.4 3.4 0 0 0 6 0m-1 9a3.4 3.4 0 0 0 6 0', {
    x: 82,
    y: 54,
    count: 8,
    stepX: 11,
  });
  return (
    <G transform="rotate(14 120 60)">
      <Ring x={21} y={60} radius={3} />
      <Wire d="M25 60h7" width={4.4} />
      <Ring x={40} y={60} radius={6} />
      <Ring x={183} y={60} radius={5} />
      <TrebleHook x={189} y={60} angle={-90} scale={1.35} />
      <Body
        d="M44 55L70 47L160 44L179 54Q182 60 179 66L160 76L70 73L44 65Q41 60 44 55Z"
        fill={palette.primary}
      >
        <Path d="M40 62L70 68L160 70L184 61V80H40Z" fill={palette.secondary} />
        <Path d="M40 58L70 51L160 49L184 58V40H40Z" fill={palette.accent} />
        <Marking d={dimples} color={palette.secondary} width={1.3} />
      </Body>
      <Eye x={64} y={59} radius={4.6} iris="red" />
    </G>
  );
}

export function FlutterSpoon({ palette }: PaletteProps): ReactElement {
  return (
    <G transform="rotate(-9 120 60)">
      <FeatheredHook x={187} y={60} color={MATERIALS.line} />
      <Body
        d="M14 60C18 50 76 34 124 34C158 34 180 46 180 60S158 86 124 86C76 86 18 70 14 60Z"
        fill={palette.primary}
      >
        <Path d="M10 60C70 78 150 86 182 52V92H10Z" fill={palette.secondary} />
        <Path
          d="M44 58C80 48 124 44 158 52Q163 58 158 64C124 70 80 67 44 58Z"
          fill={palette.accent}
        />
        <Marking
          d={repeatPath('q4 3 0 6q4 3 0 6', { x: 84, y: 51, count: 8, stepX: 9 })}
          color={palette.secondary}
          width={1.1}
          opacity={0.6}
        />
        <Gloss d="M60 47Q112 34 152 42" width={2.6} opacity={0.85} />
        <Groove d="M22 60h.1M173 60h.1" width={4.4} opacity={0.6} />
      </Body>
      <Ring x={15} y={60} radius={6.5} />
      <Ring x={179} y={60} radius={5.5} />
    </G>
  );
}
