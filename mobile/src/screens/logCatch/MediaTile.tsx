import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';

interface MediaTileProps {
  icon: IconName;
  label: string;
  isLocked?: boolean;
  onPress: () => void;
}

export function MediaTile({
  icon,
  label,
  isLocked = false,
  onPress,
}: MediaTileProps): ReactElement {
  const frameClassName = isLocked ? 'border-inset bg-inset' : 'border-dashed border-wave';
  return (
    <Pressable
      role="button"
      aria-label={isLocked ? `${label}, Pro` : label}
      onPress={() => onPress()}
      className={`min-h-[72px] shrink grow items-center justify-center rounded-control border px-2 py-2 active:opacity-70 ${frameClassName}`}
    >
      <View className="min-h-7 flex-row items-center gap-1">
        <Icon name={icon} size={24} color={isLocked ? 'icon' : 'accent'} />
        {isLocked && <Badge label="Pro" icon="lock-closed" tone="navy" />}
      </View>
      <AppText variant="label" color={isLocked ? 'muted' : 'accent'} className="pt-0.5 text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
