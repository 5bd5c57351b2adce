import { Dimensions } from 'react-native';

/**
 * A browser has no system text size, so the root element's `--font-scale` stands for it. Call this
 * before the first render, so that its listener precedes those of `useWindowDimensions`.
 */
export function trackFontScale(): void {
  Dimensions.addEventListener('change', ({ window: dimensions }) => {
    const rootStyle = getComputedStyle(document.documentElement);
    dimensions.fontScale = Number(rootStyle.getPropertyValue('--font-scale'));
  });
}
