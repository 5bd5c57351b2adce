import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 rounded-control px-3 py-2 active:opacity-70 ${isSelected ? 'bg-tint' : 'bg-surface'}`}
    >
      {leading}
      <View className="flex-1">
        <AppText variant="subheading" weight={isSelected ? 'semibold' : 'medium'} numberOfLines={2}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
    </Pressable>
  );
}
