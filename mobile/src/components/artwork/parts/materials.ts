/** Colors that no lure palette changes. */
export const MATERIALS = {
  shadow: '#0F172A',
  gloss: '#FFFFFF',
  wire: '#5A6A82',
  line: '#94A3B8',
  steel: '#CBD5E1',
  lead: '#7B8798',
  tungsten: '#3D4A5E',
  brass: '#F2B92E',
  red: '#E11D48',
} as const;

export const IRIS_COLORS = { red: '#EF5350', gold: '#F2B92E', silver: '#FFFFFF' } as const;
