import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface ToggleRowProps {
  icon?: IconName;
  label: string;
  description?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function ToggleRow({
  icon,
  label,
  description,
  value,
  isDisabled = false,
  onChange,
}: ToggleRowProps): ReactElement {
  const trackClassName = value ? 'items-end bg-action' : 'items-start bg-icon';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <AppText weight="semibold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-0.5 ${trackClassName} ${isDisabled ? 'opacity-30' : ''}`}
      >
        <View className="size-7 rounded-full bg-on-action" />
      </View>
    </Pressable>
  );
}
