import { createContext, use } from 'react';

import { LIGHT_THEME, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(LIGHT_THEME);

/** Returns the current tokens, for props that take no class name. */
export function useTheme(): Theme {
  return use(ThemeContext);
}
