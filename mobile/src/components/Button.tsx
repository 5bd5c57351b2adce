import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorRole, SHADOWS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { className: 'bg-action', color: 'on-action' },
  secondary: { className: 'bg-tint', color: 'accent' },
  outline: { className: 'border border-accent bg-surface', color: 'accent' },
  destructive: { className: 'bg-error-fill', color: 'error' },
  text: { className: '', color: 'accent' },
} as const satisfies Record<string, { className: string; color: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is 56 pt high and `medium` 48 pt. */
  size?: 'large' | 'medium';
  icon?: IconName;
  /** Content after the label, such as a Badge. */
  trailing?: ReactNode;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailing,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  const heightClassName = size === 'large' ? 'min-h-14' : 'min-h-12';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={variant === 'primary' && !isDisabled ? SHADOWS.action : undefined}
      className={`flex-row items-center justify-center gap-2 rounded-card px-3 py-2 active:opacity-70 ${heightClassName} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={size === 'large' ? 'subheading' : 'body'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
      {trailing}
    </Pressable>
  );
}
