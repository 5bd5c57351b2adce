import { hex as getContrastRatio } from 'wcag-contrast';

import { DARK_THEME, LIGHT_THEME, SEASON_COLORS } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const FILLS_BY_TEXT_COLOR = {
  foreground: ['background', 'surface', 'inset', 'tint', 'warning-fill'],
  muted: ['background', 'surface', 'inset', 'tint'],
  icon: ['background', 'surface'],
  accent: ['background', 'surface', 'inset', 'tint'],
  'on-tint': ['surface', 'tint'],
  'on-action': ['action', 'navy'],
  'on-navy-highlight': ['navy'],
  success: ['surface', 'success-fill'],
  warning: ['surface', 'warning-fill'],
  error: ['background', 'surface', 'error-fill'],
};
const COLOR_PAIRS = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
  fills.map((fill) => [text, fill]),
);

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme contrast', (_name, theme) => {
  test.each(COLOR_PAIRS)('%s text on %s', (text, fill) => {
    expect(getContrastRatio(theme.colors[text], theme.colors[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(theme.gradient.slice(0, 2))('header text on gradient stop %s', (fill) => {
    expect(getContrastRatio(theme.colors['on-action'], fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(theme.seasonBadges))('%s badge', (_season, { text, fill }) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(SEASON_COLORS))('%s pin glyph', (_season, fill) => {
    expect(getContrastRatio(theme.colors['on-action'], fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
