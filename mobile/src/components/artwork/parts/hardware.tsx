import { type ReactElement, use } from 'react';
import { Circle, G } from 'react-native-svg';

import { WireColorContext } from './Canvas';
import { MATERIALS } from './materials';
import { Body, Gloss, Marking, Shade } from './shapes';

export interface Placement {
  x: number;
  y: number;
  angle?: number;
  scale?: number;
}

export function createTransform({ x, y, angle = 0, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) rotate(${angle}) scale(${scale})`;
}

export function Wire({ d, width = 2.6 }: { d: string; width?: number }): ReactElement {
  const color = use(WireColorContext);
  return <Marking d={d} color={color} width={width} />;
}

export function FishingLine({ d }: { d: string }): ReactElement {
  return <Wire d={d} width={1} />;
}

export function Ring({ x, y, radius = 3.5 }: Placement & { radius?: number }): ReactElement {
  const color = use(WireColorContext);
  return <Circle cx={x} cy={y} r={radius} stroke={color} strokeWidth={1.8} />;
}

/** A line tie whose stem starts at (x, y) and points up. */
export function LineTie(placement: Placement): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Wire d="M0 0V-10" />
      <Ring x={0} y={-14} radius={3.8} />
    </G>
  );
}

/** Hangs down from its ring at (x, y). */
export function TrebleHook(placement: Placement): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Wire
        d="M0 5a3 3 0 1 1 .1 0V26M0 19c0 9-10 9-10 1v-6l2.2 3.5M0 19c0 9 10 9 10 1v-6l-2.2 3.5"
        width={1.8}
      />
    </G>
  );
}

/** Points right from its ring at (x, y). */
export function FeatheredHook({
  color,
  ...placement
}: Placement & { color: string }): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Body d="M7 0C19-12 35-13 49-10L41-4L52 0L41 4L48 11C33 13 17 10 7 0Z" fill={MATERIALS.gloss}>
        <Marking d="M9 0l30-5M9 0l28 6M9 0h34" color={color} width={1.8} />
      </Body>
      <TrebleHook x={0} y={0} angle={-90} scale={1.05} />
    </G>
  );
}

/** An upturned hook whose shank starts at (x, y). */
export function JigHook(placement: Placement): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Wire d="M0 0H50C79 0 79-38 52-39H36l8 4" width={3} />
    </G>
  );
}

/** The bend of a wide-gap worm hook whose eye is at (x, y); draw it behind the bait. */
export function WormHookBend(placement: Placement): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Wire d="M0 0l5 11h6C20 34 64 40 66 12Q66-2 60-11" />
    </G>
  );
}

/** The point of the WormHookBend with the same placement; draw it over the bait. */
export function WormHookPoint(placement: Placement): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Wire d="M62-9Q59-12 54-12H38l6-3" width={2.2} />
    </G>
  );
}

/** Points left, with its tip at (x, y). */
export function BulletWeight(placement: Placement): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Body d="M0 0Q12-9 29-8V8Q12 9 0 0Z" fill={MATERIALS.tungsten} />
      <Gloss d="M9-2q8-3 16-2" width={1.8} />
    </G>
  );
}

export function WillowBlade({ color, ...placement }: Placement & { color: string }): ReactElement {
  return (
    <G transform={createTransform(placement)}>
      <Body d="M2 0C20-18 57-18 84 0C56 14 22 16 2 0Z" fill={color}>
        <Shade d="M2 0H84V20H2Z" />
        <Gloss d="M18-6q21-7 42 0" width={2.4} opacity={0.7} />
      </Body>
      <Ring x={0} y={0} radius={3} />
    </G>
  );
}
