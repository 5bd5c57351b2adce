import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorRole, FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type FontWeight = keyof typeof FONT_FAMILIES;

// Poppins clips its ascenders on phones when lineHeight is under about 1.25 times fontSize.
const VARIANTS = {
  hero: { className: 'text-[56px] leading-[70px] tracking-[-1px]', weight: 'bold' },
  display: { className: 'text-[40px] leading-[50px] tracking-[-0.8px]', weight: 'bold' },
  headline: { className: 'text-[32px] leading-[40px] tracking-[-0.6px]', weight: 'bold' },
  title: { className: 'text-[24px] leading-[32px] tracking-[-0.4px]', weight: 'bold' },
  heading: { className: 'text-[20px] leading-[28px] tracking-[-0.2px]', weight: 'semibold' },
  subheading: { className: 'text-[16px] leading-[22px]', weight: 'semibold' },
  body: { className: 'text-[14px] leading-[21px]', weight: 'regular' },
  label: { className: 'text-[13px] leading-[18px]', weight: 'semibold' },
  caption: { className: 'text-[12px] leading-[17px]', weight: 'medium' },
  overline: {
    className: 'text-[12px] uppercase leading-[17px] tracking-[0.4px]',
    weight: 'semibold',
  },
} as const satisfies Record<string, { className: string; weight: FontWeight }>;

export type TextVariant = keyof typeof VARIANTS;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  weight = VARIANTS[variant].weight,
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANTS[variant].className} ${className}`}
      style={[{ color: colors[color], fontFamily: FONT_FAMILIES[weight] }, style]}
      {...textProps}
    />
  );
}
