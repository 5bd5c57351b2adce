import { REGION_LABELS } from '@/constants/labels';
import type { Catalog, Lure, Season, SeasonPeriod } from '@/types/api';

/** The southeast's seasons from January, each with its length in half-months. */
const SEASON_LENGTHS: [Season, number][] = [
  ['winter', 2],
  ['pre_spawn', 3],
  ['spawn', 3],
  ['post_spawn', 2],
  ['summer', 7],
  ['fall', 5],
  ['winter', 2],
];

export function buildLure({ id = 'spinnerbait', ...overrides }: Partial<Lure> = {}): Lure {
  return {
    id,
    name: 'Spinnerbait',
    category: 'bladed',
    summary: 'Flash and thump for wind and stained water.',
    aliases: [],
    techniques: ['Slow rolling'],
    minDepthFt: 1,
    maxDepthFt: 10,
    colors: [
      {
        name: 'White',
        palette: { primary: '#F8FAFC', secondary: '#CBD5E1', accent: '#94A3B8' },
        clarities: ['clear', 'stained'],
        lightLevels: ['bright', 'low'],
      },
      {
        name: 'Black and blue',
        palette: { primary: '#111827', secondary: '#1D4ED8', accent: '#3B82F6' },
        clarities: ['muddy'],
        lightLevels: ['bright', 'low'],
      },
    ],
    trailers: ['3.5 in paddle tail'],
    gear: { rod: '7 ft medium-heavy', reel: '6.3:1 baitcaster', line: '17 lb fluorocarbon' },
    metricTackle: {
      trailers: ['9 cm paddle tail'],
      gear: { rod: '2.13 m medium-heavy', reel: '6.3:1 baitcaster', line: '7.5 kg fluorocarbon' },
    },
    retrieves: [
      {
        id: `${id}_steady`,
        name: 'Steady wind',
        description: 'Wind evenly with the rod tip low.',
        diagram: { motion: 'steady', waterColumn: 'middle', cover: 'open' },
      },
    ],
    ...overrides,
  };
}

/** Has three lures, and the same season table for every region. */
export function buildCatalog(overrides: Partial<Catalog> = {}): Catalog {
  const periods = SEASON_LENGTHS.flatMap(([season, length]) =>
    Array.from({ length }, (): SeasonPeriod => ({ season, phase: 'mid' })),
  );
  return {
    lures: [
      buildLure({
        id: 'flipping_jig',
        name: 'Flipping jig',
        category: 'jig',
        techniques: ['Flipping'],
      }),
      buildLure({ id: 'ned_rig', name: 'Ned rig', category: 'finesse', techniques: ['Dragging'] }),
      buildLure(),
    ],
    seasons: Object.fromEntries(Object.keys(REGION_LABELS).map((region) => [region, periods])),
    ...overrides,
  };
}
