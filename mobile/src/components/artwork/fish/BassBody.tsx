import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { repeatPath } from '../parts/repeatPath';
import { Body, Gloss, Marking } from '../parts/shapes';

const TRUNK =
  'C170 30 230 42 280 64C298 72 314 76 334 74Q342 94 334 114C314 111 298 116 280 124C240 146 190 159 140 155';

/** A largemouth's jaw passes its eye and its dorsal fin is deeply notched; the others' are not. */
const ANATOMIES = {
  largeMouth: {
    outline: `M25 72C44 60 78 44 120 38${TRUNK}C100 152 62 140 38 124C28 118 18 112 13 105Q12 99 20 100C38 104 54 104 68 102C52 94 36 85 26 79Q22 76 25 72Z`,
    mouth: 'M27 77C33 86 31 95 23 102L74 110Z',
    tongue: 'M25 100Q46 93 66 102L50 108Z',
    upperJaw: 'M25 73C44 77 68 88 84 100C89 107 82 116 74 114C60 102 42 89 25 79Z',
    lowerJaw: 'M16 107C36 114 56 117 78 114',
    dorsalFin:
      'M136 40L146 20L151 27L160 12L165 22L175 10L179 22L189 14L192 26L201 21L203 32L211 30L212 42C218 28 229 18 244 19C266 21 290 38 294 54C292 62 286 66 278 68Z',
    dorsalSpines: 'M143 40l3-18M155 38l5-24M168 38l7-26M181 38l8-22M194 40l7-17M205 42l6-11',
  },
  smallMouth: {
    outline: `M16 87C38 66 76 44 120 38${TRUNK}C100 152 62 138 38 120C28 113 20 107 15 101Q14 96 20 97C30 100 40 101 50 100C38 97 26 94 18 92Q14 90 16 87Z`,
    mouth: 'M20 91Q23 95 20 98L54 104Z',
    tongue: 'M22 97Q34 96 48 101L30 103Z',
    upperJaw: 'M17 87C32 88 48 93 59 98C63 103 58 109 52 107C42 101 30 95 17 92Z',
    lowerJaw: 'M18 103C30 109 42 111 55 109',
    dorsalFin:
      'M136 40L146 24L151 29L160 18L165 25L174 16L179 24L188 17L192 25L201 19L205 27L213 22L219 27C226 22 234 18 244 19C266 21 290 38 294 54C292 62 286 66 278 68Z',
    dorsalSpines: 'M143 40l3-14M155 38l5-18M168 38l6-20M181 38l7-19M194 40l7-19M206 42l7-18',
  },
};

interface BassBodyProps {
  anatomy: keyof typeof ANATOMIES;
  colors: Record<'side' | 'back' | 'belly' | 'fin' | 'marking', string>;
  /** The species' markings, clipped to the body. */
  children: ReactNode;
}

export function BassBody({ anatomy, colors, children }: BassBodyProps): ReactElement {
  const paths = ANATOMIES[anatomy];
  return (
    <>
      <Path d={paths.dorsalFin} fill={colors.fin} />
      <Path
        d="M326 76C346 68 364 52 386 48C396 56 390 80 382 94C390 108 396 132 386 140C364 136 346 120 326 112Z"
        fill={colors.fin}
      />
      <Path
        d="M234 138C242 154 254 166 268 165C284 160 296 146 295 134C292 126 286 122 278 120ZM128 148C134 166 150 180 168 182C172 170 164 156 154 150Z"
        fill={colors.side}
      />
      <Marking
        d={`${paths.dorsalSpines}M222 46l12-23M232 48l16-25M243 52l18-24M254 56l19-21M264 60l19-16M274 64l15-10M338 80l45-25M340 86l44-16M340 91l40-6M340 97l40 6M340 102l44 16M338 108l45 25M246 138l18 22M256 134l20 21M266 130l19 16M276 126l14 10M138 154l22 23M147 154l17 17`}
        color={colors.marking}
        width={1.3}
        opacity={0.38}
      />
      <Path d={paths.mouth} fill="#7A3B3B" />
      <Path d={paths.tongue} fill="#D99A8F" />
      <Body d={paths.outline} fill={colors.side}>
        <Path
          d="M0 104C60 112 110 118 160 120C220 122 280 108 344 105V170H0Z"
          fill={colors.belly}
          fillOpacity={0.5}
        />
        <Path
          d="M0 108C60 118 110 132 160 133C220 134 280 114 344 110V170H0Z"
          fill={colors.belly}
        />
        <Path
          d="M10 82C70 68 120 64 170 66C230 68 280 82 344 86V20H10Z"
          fill={colors.back}
          fillOpacity={0.42}
        />
        <Path d="M10 78C70 58 120 51 170 51C230 53 280 76 344 80V20H10Z" fill={colors.back} />
        {children}
        <Marking
          d={repeatPath('q4 4 0 8', { x: 172, y: 125, count: 8, stepX: 12, stepY: -1.2 })}
          color={colors.back}
          width={1}
          opacity={0.3}
        />
        <Marking
          d="M106 56C118 66 132 84 128 98C122 120 104 138 80 143"
          color={colors.marking}
          opacity={0.55}
        />
        <Marking
          d={`M94 70C106 90 102 116 70 131${paths.lowerJaw}`}
          color={colors.marking}
          width={1.4}
          opacity={0.38}
        />
        <Gloss d="M90 50Q140 35 196 42" width={2.4} opacity={0.2} />
      </Body>
      <Path
        d={paths.upperJaw}
        fill={colors.side}
        stroke={colors.marking}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      <Path
        d="M126 110C142 106 164 110 176 122C170 136 146 136 124 119Z"
        fill={colors.side}
        stroke={colors.marking}
        strokeOpacity={0.35}
      />
      <Marking
        d="M130 113l38 7M130 115l34 12M129 117l22 12"
        color={colors.marking}
        width={1}
        opacity={0.35}
      />
    </>
  );
}
