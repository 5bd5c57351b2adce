import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  /** Draws a pill with a shadow, for use over the map. */
  isFloating?: boolean;
  /** Reduces the padding, for a chip that grows to fill a row. */
  isDense?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  hasMenu = false,
  isFloating = false,
  isDense = false,
  accessibilityLabel = label,
  className = '',
}: ChipProps): ReactElement {
  const fillClassName = isSelected ? 'border-action bg-action' : 'border-border bg-surface';
  const inlineClassName = isDense ? 'rounded-control px-1' : 'rounded-control px-3';
  const shapeClassName = isFloating ? 'rounded-full px-4' : inlineClassName;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={isFloating ? SHADOWS.card : undefined}
      className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 border active:opacity-70 ${fillClassName} ${shapeClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? 'on-action' : 'accent'} />}
      <AppText
        variant="label"
        color={isSelected ? 'on-action' : 'foreground'}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={16} color={isSelected ? 'on-action' : 'icon'} />}
    </Pressable>
  );
}
