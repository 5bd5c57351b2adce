import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  /** A `link` leaves the app. */
  role?: 'button' | 'link';
  isDestructive?: boolean;
  onPress: () => void;
}

export function ListRow({
  icon,
  label,
  description,
  role = 'button',
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <IconTile icon={icon} isDestructive={isDestructive} />
      <View className="flex-1">
        <AppText weight="semibold" color={isDestructive ? 'error' : 'foreground'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <Icon name={role === 'link' ? 'open-outline' : 'chevron-forward'} size={18} />
    </Pressable>
  );
}
