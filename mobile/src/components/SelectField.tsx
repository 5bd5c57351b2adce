import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  leading?: ReactNode;
  /** Where an auto-filled value came from. Tints the field and adds a pill. */
  source?: { label: string; icon: IconName };
  onPress: () => void;
  className?: string;
}

/** A field that opens a sheet. */
export function SelectField({
  label,
  value,
  placeholder = 'Choose',
  leading,
  source,
  onPress,
  className = '',
}: SelectFieldProps): ReactElement {
  const fillClassName = source ? 'border-tint-border bg-tint' : 'border-field-border bg-background';
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-2 rounded-control border px-3 py-2 active:opacity-70 ${fillClassName} ${className}`}
    >
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText
            weight={value ? 'semibold' : 'regular'}
            color={value ? 'foreground' : 'muted'}
            numberOfLines={2}
          >
            {value ?? placeholder}
          </AppText>
        </View>
        {source && <Badge label={source.label} icon={source.icon} tone="surface" />}
      </View>
      <Icon name="chevron-down" size={18} />
    </Pressable>
  );
}
