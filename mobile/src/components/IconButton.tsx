import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { type ColorRole, SHADOWS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

const FILL_CLASS_NAMES = {
  surface: 'bg-surface',
  floating: 'border border-border bg-surface',
  inset: 'bg-inset',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof FILL_CLASS_NAMES;
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = 'on-tint',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={variant === 'floating' ? SHADOWS.floating : undefined}
      className={`size-12 items-center justify-center rounded-full active:opacity-70 ${FILL_CLASS_NAMES[variant]}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
