import type { Season } from '@/types/api';

export const SEASONS: Season[] = ['winter', 'pre_spawn', 'spawn', 'post_spawn', 'summer', 'fall'];

/** Ionicons glyphs, so that color is never the only signal of a season. */
export const SEASON_ICONS = {
  winter: 'snow',
  pre_spawn: 'trending-up',
  spawn: 'egg',
  post_spawn: 'fish',
  summer: 'sunny',
  fall: 'leaf',
} as const satisfies Record<Season, string>;
