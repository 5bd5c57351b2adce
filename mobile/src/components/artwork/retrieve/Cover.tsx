import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { RetrieveDiagram } from '@/types/api';

import { repeatPath } from '../parts/repeatPath';
import { Groove, Marking } from '../parts/shapes';
import { SURFACE_Y } from './retrievePath';

const COLORS = {
  grass: '#5BA067',
  mat: '#3F8A50',
  wood: '#8B6B4A',
  deck: '#B08A5E',
  rock: '#94A3B8',
};

/** Cover starts under the lake bed, which is drawn over it. */
const BASE_Y = 96;
const GRASS_XS = [20, 52, 70, 88, 118, 144, 162, 192, 216, 234, 268];
const GRASS_HEIGHT_RATIOS = [0.65, 0.85, 1];

function clampHeight(topY: number, minHeight: number, maxHeight: number): number {
  return Math.min(Math.max(BASE_Y - topY, minHeight), maxHeight);
}

function createGrassPath(maxHeight: number): string {
  return GRASS_XS.map((x, index) => {
    const height = maxHeight * (GRASS_HEIGHT_RATIOS[index % GRASS_HEIGHT_RATIOS.length] ?? 1);
    const start = `M${x} ${BASE_Y}`;
    const bendY = -height / 2;
    return `${start}q-2 ${bendY} -7 ${6 - height}${start}q2 ${bendY} 0 ${-height}${start}q3 ${bendY} 8 ${8 - height}`;
  }).join('');
}

interface CoverProps {
  cover: RetrieveDiagram['cover'];
  /** The level that the tallest piece reaches, within the limits of its kind. */
  topY: number;
}

export function Cover({ cover, topY }: CoverProps): ReactElement {
  switch (cover) {
    case 'open':
      return <Path d="M38 96l4-7h8l5 7ZM252 96l5-8h9l6 8Z" fill={COLORS.rock} />;
    case 'grass':
      return (
        <Marking
          d={createGrassPath(clampHeight(topY - 6, 26, 50))}
          color={COLORS.grass}
          width={2.2}
        />
      );
    case 'mat':
      return (
        <>
          <Marking
            d={repeatPath('q7 18 0 36t1 38', { x: 56, y: SURFACE_Y, count: 7, stepX: 29 })}
            color={COLORS.grass}
            width={1.6}
            opacity={0.55}
          />
          <Path
            d={repeatPath('a13 5 0 1 0 26 0a13 5 0 1 0-26 0', {
              x: 38,
              y: SURFACE_Y + 5,
              count: 10,
              stepX: 20,
            })}
            fill={COLORS.mat}
          />
          <Path
            d={repeatPath('a11 3 0 1 0 22 0a11 3 0 1 0-22 0', {
              x: 46,
              y: SURFACE_Y + 3,
              count: 8,
              stepX: 24,
            })}
            fill={COLORS.grass}
          />
        </>
      );
    case 'wood': {
      const trunkHeight = clampHeight(topY, 24, 82) - 10;
      return (
        <>
          <Marking d="M196 94L262 76" color={COLORS.wood} width={6} />
          <Marking
            d="M222 86l8-15M242 81l12-14M250 79l20 3M262 76l13-7M30 94l12-12M37 87l-5-9"
            color={COLORS.wood}
            width={2.4}
          />
          <Path
            d={`M136 ${BASE_Y}l6-8v${-trunkHeight}l7 3l5-5l5 4v${trunkHeight - 2}l8 8Z`}
            fill={COLORS.wood}
          />
          <Groove
            d={`M148 88v${8 - trunkHeight}M154 90v${10 - trunkHeight}`}
            width={1}
            opacity={0.2}
          />
        </>
      );
    }
    case 'rock': {
      const height = clampHeight(topY, 15, 30);
      return (
        <Path
          d={`M70 96l5-11l12-3l9 14ZM130 96l9 ${4 - height}l16-4l10 7l7 ${height - 7}ZM174 96l4-9l9-1l6 10ZM218 96l6-12l11-1l9 13ZM262 96l5-8h10l6 8Z`}
          fill={COLORS.rock}
        />
      );
    }
    case 'dock':
      return (
        <>
          <Path
            d={repeatPath('h6V96h-6Z', { x: 12, y: 3, count: 2, stepX: 82 })}
            fill={COLORS.wood}
          />
          <Path d="M0 7H106V13H0Z" fill={COLORS.deck} />
          <Groove d={repeatPath('v5', { x: 10, y: 7.5, count: 8, stepX: 12 })} width={0.8} />
        </>
      );
  }
}
