import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { repeatPath } from '../parts/repeatPath';
import { Eye, Marking } from '../parts/shapes';
import { BassBody } from './BassBody';

const LARGEMOUTH_COLORS = {
  side: '#A9BE62',
  back: '#3F6234',
  belly: '#F4F1D9',
  fin: '#6C8947',
  marking: '#1F3620',
};
const SMALLMOUTH_COLORS = {
  side: '#C49F52',
  back: '#63491F',
  belly: '#F1E6C6',
  fin: '#927036',
  marking: '#3D2A10',
};
const SPOTTED_COLORS = {
  side: '#BCC48B',
  back: '#56663A',
  belly: '#F8F7EA',
  fin: '#85925A',
  marking: '#28341D',
};

const BACK_MOTTLING = repeatPath('l4 1m13 5l4 1', {
  x: 142,
  y: 58,
  count: 5,
  stepX: 34,
  stepY: 3.6,
});

export function Largemouth(): ReactElement {
  const { marking } = LARGEMOUTH_COLORS;
  return (
    <BassBody anatomy="largeMouth" colors={LARGEMOUTH_COLORS}>
      <Path
        d="M120 86L126 80l3 1l2 -4l4 4l3 -1L142 83L144 79l3 1l3 -4l4 4l3 -1L160 85L164 79l3 1l2 -4l4 4l3 -1L180 84L184 80l3 1l3 -4l4 4l3 -1L200 87L205 82l3 1l2 -4l4 4l3 -1L221 87L225 84l3 1l3 -4l4 4l3 -1L241 89L244 86l3 1l2 -4l4 4l3 -1L260 89L262 87l3 1l3 -4l4 4l3 -1L278 90L279 89l3 1l2 -4l4 4l3 -1L295 90L295 90l3 1l3 -4l4 4l3 -1L311 91L311 91l3 1l2 -4l4 4l3 -1L327 91L324 91l3 1l3 -4l4 4l3 -1L340 91L339 96l-3 0l-2 4l-3 -4l-3 1L323 97L326 96l-3 0l-3 4l-3 -4l-3 1L310 97L310 97l-3 0l-4 4l-3 -4l-3 1L294 97L294 96l-3 0l-2 4l-3 -4l-3 1L278 96L277 98l-3 0l-3 4l-3 -4l-3 1L261 96L259 97l-3 0l-4 4l-3 -4l-3 1L243 95L240 99l-3 0l-2 4l-3 -4l-3 1L224 95L220 97l-3 0l-3 4l-3 -4l-3 1L204 93L199 99l-3 0l-4 4l-3 -4l-3 1L183 93L179 94l-3 0l-2 4l-3 -4l-3 1L163 90L159 96l-3 0l-3 4l-3 -4l-3 1L143 91L141 91l-3 0l-4 4l-3 -4l-3 1L125 89Z"
        fill={marking}
        fillOpacity={0.78}
      />
      <Marking d={BACK_MOTTLING} color={marking} width={4} opacity={0.3} />
      <Marking
        d={repeatPath('h2m12 3h2', { x: 180, y: 112, count: 4, stepX: 28, stepY: -1.7 })}
        color={marking}
        width={2.6}
        opacity={0.3}
      />
      <Marking d="M72 72L116 68M74 78L122 90" color={marking} width={5} opacity={0.28} />
      <Eye x={62} y={70} radius={7} iris="gold" />
    </BassBody>
  );
}

export function Smallmouth(): ReactElement {
  const { marking } = SMALLMOUTH_COLORS;
  const longBars = repeatPath('l7 1l3 11l-2 8l3 10l-3 10l1 8l-5 12l-3-13l1-9l-4-9l2-9l-3-9Z', {
    x: 142,
    y: 58,
    count: 6,
    stepX: 20,
    stepY: 1,
  });
  const shortBars = repeatPath('l6 2l2 9l-2 7l1 6l-4 9l-3-10l1-7l-3-7Z', {
    x: 264,
    y: 76,
    count: 4,
    stepX: 18,
    stepY: 1,
  });
  return (
    <BassBody anatomy="smallMouth" colors={SMALLMOUTH_COLORS}>
      <Path d={longBars + shortBars} fill={marking} fillOpacity={0.5} />
      <Marking d={BACK_MOTTLING} color={marking} width={4} opacity={0.25} />
      <Marking
        d="M68 74L112 69M69 81L122 92M66 88L106 114"
        color={marking}
        width={4.5}
        opacity={0.5}
      />
      <Eye x={57} y={76} radius={7} iris="red" />
    </BassBody>
  );
}

export function SpottedBass(): ReactElement {
  const { marking } = SPOTTED_COLORS;
  const largeBlotches = repeatPath('l6-4l2-5l4-2l3 6l8 6l-7 4l-4 8l-4-3l-2-6Z', {
    x: 130,
    y: 84,
    count: 6,
    stepX: 22,
    stepY: 1.2,
  });
  const smallBlotches = repeatPath('l5-2l4-5l4 5l6 3l-6 2l-4 5l-4-5Z', {
    x: 262,
    y: 91,
    count: 4,
    stepX: 19,
    stepY: 0.8,
  });
  const spotRows = [
    repeatPath('h1', { x: 142, y: 104, count: 18, stepX: 9 }),
    repeatPath('h1', { x: 173, y: 112, count: 13, stepX: 9, stepY: -0.1 }),
    repeatPath('h1', { x: 178, y: 120, count: 10, stepX: 9, stepY: -0.2 }),
    repeatPath('h1', { x: 173, y: 128, count: 9, stepX: 9, stepY: -0.3 }),
  ];
  return (
    <G transform="translate(0 9) scale(1 0.9)">
      <BassBody anatomy="smallMouth" colors={SPOTTED_COLORS}>
        <Path d={largeBlotches + smallBlotches} fill={marking} fillOpacity={0.8} />
        <Marking d={spotRows.join('')} color={marking} width={3} opacity={0.55} />
        <Marking d={BACK_MOTTLING} color={marking} width={7} opacity={0.4} />
        <Marking d="M68 75L114 72M69 82L122 92" color={marking} width={4} opacity={0.3} />
        <Eye x={57} y={76} radius={7.4} iris="gold" />
      </BassBody>
    </G>
  );
}
