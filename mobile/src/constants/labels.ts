import type { Clarity, DepthType, Region, Season, StructureTag } from '@/types/api';

export const ALL_WATERS_LABEL = 'All waters';
export const NO_LURE_LABEL = 'No lure logged';

export const SEASON_LABELS: Record<Season, string> = {
  winter: 'Winter',
  pre_spawn: 'Pre-spawn',
  spawn: 'Spawn',
  post_spawn: 'Post-spawn',
  summer: 'Summer',
  fall: 'Fall',
};

export const REGION_LABELS: Record<Region, string> = {
  northeast: 'Northeast',
  southeast: 'Southeast',
  midwest: 'Midwest',
  south_central: 'South Central',
  west: 'West',
  north_intl: 'Northern Hemisphere',
  south_intl: 'Southern Hemisphere',
};

export const CLARITY_LABELS: Record<Clarity, string> = {
  clear: 'Clear',
  stained: 'Stained',
  muddy: 'Muddy',
};

export const DEPTH_TYPE_LABELS: Record<DepthType, string> = {
  shallow: 'Shallow',
  mixed: 'Mixed',
  deep: 'Deep',
};

export const STRUCTURE_LABELS: Record<StructureTag, string> = {
  grass: 'Grass',
  lily_pads: 'Lily pads',
  matted_vegetation: 'Mats',
  laydowns: 'Laydowns',
  standing_timber: 'Standing timber',
  brush_piles: 'Brush piles',
  docks: 'Docks',
  rock: 'Rock',
  riprap: 'Riprap',
  points: 'Points',
  ledges: 'Ledges',
  humps: 'Humps',
  creek_channels: 'Creek channels',
  bluffs: 'Bluffs',
  flats: 'Flats',
  bridges: 'Bridges',
};
