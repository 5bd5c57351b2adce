import { type ReactElement, type ReactNode, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { IRIS_COLORS, MATERIALS } from './materials';

interface BodyProps {
  d: string;
  fill: string;
  /** Markings, clipped to the shape. */
  children?: ReactNode;
}

/** A filled and outlined shape. */
export function Body({ d, fill, children }: BodyProps): ReactElement {
  const clipId = useId();
  return (
    <>
      <Path d={d} fill={fill} />
      {children !== undefined && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={d} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>{children}</G>
        </>
      )}
      <Path d={d} stroke="currentColor" strokeWidth={1.1} />
    </>
  );
}

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
  opacity?: number;
}

export function Marking({ d, color, width = 2, opacity = 1 }: StrokeProps): ReactElement {
  return <Path d={d} stroke={color} strokeWidth={width} strokeOpacity={opacity} />;
}

/** A molded line, such as a gill or a rib. */
export function Groove({ d, width = 1.4, opacity = 0.35 }: StrokeProps): ReactElement {
  return <Marking d={d} color={MATERIALS.shadow} width={width} opacity={opacity} />;
}

export function Gloss({ d, width = 2, opacity = 0.4 }: StrokeProps): ReactElement {
  return <Marking d={d} color={MATERIALS.gloss} width={width} opacity={opacity} />;
}

export function Shade({ d, opacity = 0.15 }: StrokeProps): ReactElement {
  return <Path d={d} fill={MATERIALS.shadow} fillOpacity={opacity} />;
}

/** Outlined filaments of silicone, hair or plastic. */
export function Strands({ d, color, width = 2.5 }: StrokeProps): ReactElement {
  return (
    <>
      <Marking d={d} color="currentColor" width={width + 1.1} opacity={0.8} />
      <Marking d={d} color={color} width={width} />
    </>
  );
}

interface EyeProps {
  x: number;
  y: number;
  radius: number;
  iris: keyof typeof IRIS_COLORS;
}

export function Eye({ x, y, radius, iris }: EyeProps): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={radius + 0.9} fill={MATERIALS.shadow} fillOpacity={0.45} />
      <Circle cx={x} cy={y} r={radius} fill={IRIS_COLORS[iris]} />
      <Circle cx={x - radius * 0.1} cy={y} r={radius * 0.6} fill={MATERIALS.shadow} />
      <Circle
        cx={x - radius * 0.3}
        cy={y - radius * 0.3}
        r={radius * 0.22}
        fill={MATERIALS.gloss}
      />
    </>
  );
}
