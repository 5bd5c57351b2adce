import type { Season } from '../types/api';

const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#F1F5F9',
  skeleton: '#E9EEF5',
  border: '#E2E8F0',
  'field-border': '#CBD5E1',
  foreground: '#0F172A',
  muted: '#475569',
  icon: '#64748B',
  /** Fill of the main action, under `on-action` text. */
  action: '#0057FF',
  'on-action': '#FFFFFF',
  /** Blue text and icons on a surface or a tint. */
  accent: '#0057FF',
  navy: '#0B3D91',
  wave: '#4B9BFF',
  tint: '#EFF6FF',
  'tint-border': '#BFDBFE',
  'on-tint': '#0B3D91',
  success: '#047857',
  'success-fill': '#ECFDF5',
  warning: '#92400E',
  'warning-fill': '#FEF3C7',
  error: '#BE123C',
  'error-fill': '#FFF1F2',
  /** Stars and the sun; not for text. */
  highlight: '#D97706',
  /** Text and icons that stand out on `navy`. */
  'on-navy-highlight': '#FDE68A',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorRole, string> = {
  background: '#070D1A',
  surface: '#111B2E',
  inset: '#1B273D',
  skeleton: '#1C283F',
  border: '#25334D',
  'field-border': '#3B4C6B',
  foreground: '#F1F5F9',
  muted: '#A9B7CC',
  icon: '#94A3B8',
  action: '#1A66FF',
  'on-action': '#FFFFFF',
  accent: '#7DB2FF',
  navy: '#17479E',
  wave: '#3F7FD9',
  tint: '#142748',
  'tint-border': '#27497F',
  'on-tint': '#C7DEFF',
  success: '#6EE7B7',
  'success-fill': '#0B2F27',
  warning: '#FCD34D',
  'warning-fill': '#38290B',
  error: '#FDA4AF',
  'error-fill': '#3D1220',
  highlight: '#FBBF24',
  'on-navy-highlight': '#FDE68A',
};

/** Pin fills under a white glyph; identical in both themes. */
export const SEASON_COLORS: Record<Season, string> = {
  winter: '#475569',
  pre_spawn: '#15803D',
  spawn: '#DB2777',
  post_spawn: '#7C3AED',
  summer: '#A16207',
  fall: '#C2410C',
};

type MapColorRole =
  | 'land'
  | 'bank'
  | 'water'
  | 'shallows'
  | 'shoreline'
  | 'boundary'
  | 'accuracyFill'
  | 'accuracyStroke';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  /** One color per entry of GRADIENT_LOCATIONS. White text stays within the first two. */
  gradient: readonly [string, string, string, string];
  map: Record<MapColorRole, string>;
  seasonBadges: Record<Season, { text: string; fill: string }>;
}

export const GRADIENT_LOCATIONS = [0, 0.58, 0.78, 1] as const;

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  gradient: ['#0057FF', '#006DFF', '#008FFF', '#00C6FF'],
  map: {
    land: '#E6EDD9',
    bank: '#C3D9AE',
    water: '#74B9F2',
    shoreline: '#4A90CF',
    boundary: '#A3B392',
    shallows: 'rgba(255, 255, 255, 0.2)',
    accuracyFill: 'rgba(0, 87, 255, 0.16)',
    accuracyStroke: 'rgba(0, 87, 255, 0.4)',
  },
  seasonBadges: {
    winter: { text: '#334155', fill: '#E2E8F0' },
    pre_spawn: { text: '#166534', fill: '#DCFCE7' },
    spawn: { text: '#9D174D', fill: '#FCE7F3' },
    post_spawn: { text: '#5B21B6', fill: '#EDE9FE' },
    summer: { text: '#854D0E', fill: '#FEF9C3' },
    fall: { text: '#9A3412', fill: '#FFEDD5' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  gradient: ['#08266B', '#0A3A94', '#0B4FA8', '#0B6FB0'],
  map: {
    land: '#151E1C',
    bank: '#21322A',
    water: '#16406B',
    shoreline: '#2F6AA3',
    boundary: '#3E4F47',
    shallows: 'rgba(125, 178, 255, 0.06)',
    accuracyFill: 'rgba(125, 178, 255, 0.16)',
    accuracyStroke: 'rgba(125, 178, 255, 0.5)',
  },
  seasonBadges: {
    winter: { text: '#CBD5E1', fill: '#273449' },
    pre_spawn: { text: '#86EFAC', fill: '#10331F' },
    spawn: { text: '#F9A8D4', fill: '#43142C' },
    post_spawn: { text: '#C4B5FD', fill: '#2C1D57' },
    summer: { text: '#FDE047', fill: '#3A2B0A' },
    fall: { text: '#FDBA74', fill: '#42200E' },
  },
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.14)' },
  pin: { boxShadow: '0 2px 4px rgba(15, 23, 42, 0.3)' },
  action: { boxShadow: '0 6px 14px rgba(0, 87, 255, 0.26)' },
} as const;

export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 1.5;
