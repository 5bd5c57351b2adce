import path from 'node:path';

// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { DARK_THEME, LIGHT_THEME, type Theme } from './src/constants/theme';

function createColorVariables(theme: Theme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(theme.colors).map(([role, color]) => [`--color-${role}`, color]),
  );
}

export default {
  // Absolute, because the dev entries load this file from their own directories.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativewindPreset as Config],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(LIGHT_THEME.colors).map((role) => [role, `var(--color-${role})`]),
      ),
    },
    extend: { borderRadius: { control: '12px', card: '16px', featured: '20px', sheet: '24px' } },
  },
  plugins: [
    plugin((api) => {
      api.addBase({
        ':root': createColorVariables(LIGHT_THEME),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(DARK_THEME) },
      });
    }),
  ],
} satisfies Config;
