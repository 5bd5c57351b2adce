import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { BulletHead, MinnowHead, PaddleTail, type PaletteProps, Skirt } from '../parts/dressings';
import { JigHook, LineTie, Ring, WillowBlade, Wire } from '../parts/hardware';
import { MATERIALS } from '../parts/materials';
import { Body, Gloss, Groove, Marking, Shade } from '../parts/shapes';

export function BladedJig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <Body
        d="M100 62C140 55 176 60 204 66C214 62 222 54 232 52C230 62 226 66 221 70C226 74 229 79 230 87C220 84 213 77 204 74C176 82 140 86 100 78Z"
        fill={palette.accent}
      >
        <Path d="M100 50H240V67Q200 73 100 67Z" fill={palette.secondary} fillOpacity={0.85} />
        <Groove d="M168 60v22M178 60v22M188 62v18M197 62v16" opacity={0.2} />
      </Body>
      <JigHook x={90} y={70} scale={0.97} />
      <Wire d="M35 46L14 35C6 31 3 40 10 42Z" width={1.5} />
      <Body d="M24 22L42 19L58 39L57 62L38 63L21 43Z" fill={MATERIALS.steel}>
        <Shade d="M24 22L57 62H20Z" opacity={0.25} />
        <Gloss d="M38 24L52 42" width={3} opacity={0.85} />
        <Groove d="M35 41h.1M41 37h.1" width={3.6} opacity={0.7} />
      </Body>
      <Wire d="M35 41L15 35" width={1.6} />
      <Ring x={56} y={63} radius={4.5} />
      <BulletHead palette={palette} x={88} y={70} />
      <Skirt palette={palette} x={90} y={70} scale={0.95} />
    </>
  );
}

export function Spinnerbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <JigHook x={106} y={89} scale={0.88} />
      <Wire d="M72 85L32 62C20 64 17 53 29 52L124 17" width={2} />
      <Ring x={127} y={16} radius={3} />
      <Wire d="M130 16h8" width={3.5} />
      <WillowBlade x={141} y={17} angle={9} color={MATERIALS.brass} />
      <Marking d="M67 38h.1M80.5 33h.1M86 31h.1" color={MATERIALS.brass} width={5.6} />
      <Ring x={74} y={37} radius={3} />
      <Body d="M76 39C90 34 114 35 114 48C112 62 88 57 76 39Z" fill={MATERIALS.steel}>
        <Shade d="M76 39L116 53L100 66Z" />
        <Gloss d="M92 40q10-1 15 4" width={2.2} opacity={1} />
      </Body>
      <BulletHead palette={palette} x={98} y={89} angle={12} />
      <Skirt palette={palette} x={100} y={89} scale={1.08} flare={0.7} />
    </>
  );
}

export function Buzzbait({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <JigHook x={146} y={88} scale={0.88} />
      <Wire d="M110 88H62L46 44H24C10 46 10 32 24 36H138l3 7" width={2} />
      <Marking d="M57 36h.1M131 36h.1" color={MATERIALS.brass} width={6} />
      <Body d="M62 36L104 10H124Q130 16 126 24L122 36Z" fill={MATERIALS.steel}>
        <Shade d="M106 8Q118 16 112 26L128 24V8Z" opacity={0.28} />
        <Gloss d="M80 29l22-13" width={2.6} opacity={0.9} />
        <Groove d="M100 27h.1" width={4} opacity={0.55} />
      </Body>
      <Body d="M62 36L104 62H124Q130 56 126 48L122 36Z" fill={MATERIALS.line}>
        <Path d="M106 64Q118 56 112 46L130 48V64Z" fill={MATERIALS.steel} />
        <Groove d="M100 45h.1" width={4} opacity={0.55} />
      </Body>
      <BulletHead palette={palette} x={140} y={88} />
      <Skirt palette={palette} x={142} y={88} scale={1.05} flare={0.72} />
    </>
  );
}

export function Underspin({ palette }: PaletteProps): ReactElement {
  return (
    <>
      <JigHook x={62} y={46} scale={0.85} />
      <LineTie x={42} y={37} angle={-14} scale={0.9} />
      <Wire d="M44 56L52 80" width={2} />
      <Ring x={53} y={83} radius={3} />
      <Wire d="M56 85l6 3" width={3.5} />
      <WillowBlade x={65} y={90} angle={10} scale={0.78} color={MATERIALS.steel} />
      <PaddleTail palette={palette} x={54} y={46} scale={0.94} />
      <MinnowHead palette={palette} x={54} y={46} />
    </>
  );
}

const UMBRELLA_ARM_ENDS = [
  { x: 106, y: 14 },
  { x: 132, y: 36 },
  { x: 156, y: 59 },
  { x: 132, y: 82 },
  { x: 106, y: 104 },
];

export function UmbrellaRig({ palette }: PaletteProps): ReactElement {
  return (
    <>
      {UMBRELLA_ARM_ENDS.map(({ x, y }) => (
        <G key={y}>
          <Wire d={`M42 59L${x - 2} ${y}`} width={1.5} />
          <Circle cx={x - 1} cy={y} r={2.4} fill={MATERIALS.wire} />
          <PaddleTail palette={palette} x={x + 13} y={y} scale={0.38} />
          <MinnowHead palette={palette} x={x + 13} y={y} scale={0.42} />
        </G>
      ))}
      <WillowBlade x={70} y={39} angle={-72} scale={0.32} color={MATERIALS.brass} />
      <WillowBlade x={70} y={79} angle={72} scale={0.32} color={MATERIALS.brass} />
      <Ring x={10} y={59} />
      <BulletHead palette={palette} x={46} y={59} />
    </>
  );
}
