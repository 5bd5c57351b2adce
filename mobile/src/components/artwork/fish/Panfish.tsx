import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { repeatPath } from '../parts/repeatPath';
import { Body, Eye, Gloss, Groove } from '../parts/shapes';

const COLORS = { side: '#B4C8D2', back: '#4B6B7E', belly: '#F3F6F4', fin: '#7896A6' };

export function Panfish(): ReactElement {
  const scales = repeatPath('q6 6 0 12m7 0q6 6 0 12m-7 0q6 6 0 12m7 0q6 6 0 12m-7 0q6 6 0 12', {
    x: 144,
    y: 66,
    count: 10,
    stepX: 14,
  });
  return (
    <>
      <Path
        d="M140 42L152 20L158 27L168 12L174 22L185 8L190 19L202 8L207 19C236 10 276 30 284 56L272 70ZM308 80C330 70 348 52 372 48C374 66 364 84 354 95C364 106 374 124 372 142C348 138 330 120 308 110ZM206 150C218 170 236 178 252 172C270 164 282 146 282 134L270 120ZM134 146C138 164 150 178 166 181C170 170 166 158 158 150Z"
        fill={COLORS.fin}
      />
      <Groove
        d="M150 40l2-18M163 36l5-22M178 34l7-24M193 34l9-24M210 36l12-17M224 40l16-19M238 46l18-17M252 54l18-14M318 84l48-28M320 90l42-14M320 95h30M320 100l42 14M318 106l48 28M220 150l16 21M234 146l20 21M248 138l19 18M260 130l16 12M142 152l18 24M151 153l13 16"
        width={1.3}
        opacity={0.28}
      />
      <Body
        d="M40 93C62 68 106 34 168 31C216 29 252 52 280 70C292 77 304 79 316 78Q323 95 316 112C304 111 292 113 280 120C252 140 216 159 168 158C112 156 66 130 41 104Q38 100 47 99Q37 97 40 93Z"
        fill={COLORS.side}
      >
        <Path d="M30 102C110 124 210 134 326 104V170H30Z" fill={COLORS.belly} fillOpacity={0.5} />
        <Path d="M30 106C110 140 210 148 326 108V170H30Z" fill={COLORS.belly} />
        <Path d="M30 94C110 54 210 54 326 90V20H30Z" fill={COLORS.back} fillOpacity={0.42} />
        <Path d="M30 92C110 36 210 34 326 86V20H30Z" fill={COLORS.back} />
        <Groove d={scales} width={1.1} opacity={0.16} />
        <Groove d="M108 60C130 80 134 112 100 138M46 99l20 5" width={2} opacity={0.45} />
        <Groove d="M98 76C108 94 102 114 82 124M124 76C180 58 240 84 316 95" opacity={0.28} />
        <Gloss d="M112 50Q156 31 204 39" width={2.4} opacity={0.25} />
      </Body>
      <Body d="M126 106C144 100 168 104 182 114C170 128 146 128 124 115Z" fill={COLORS.side} />
      <Groove d="M130 109l42 4M130 111l36 9M129 113l22 9" width={1} opacity={0.28} />
      <Eye x={76} y={83} radius={8.5} iris="silver" />
    </>
  );
}
