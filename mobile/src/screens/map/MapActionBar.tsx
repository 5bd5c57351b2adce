import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SHADOWS } from '@/constants/theme';
import { useLogCatch } from '@/hooks/useLogCatch';

/** Three buttons share one row, so their text grows less than other text. */
const MAX_LABEL_SCALE = 1.15;

const SIDE_BUTTONS = {
  logbook: {
    label: 'Logbook',
    icon: 'book-outline',
    className: 'border border-border bg-surface',
    iconColor: 'on-tint',
    textColor: 'on-tint',
  },
  quickLog: {
    label: 'Quick log',
    icon: 'flash',
    className: 'bg-navy',
    iconColor: 'on-navy-highlight',
    textColor: 'on-action',
  },
} as const;

function SideButton({
  kind,
  onPress,
}: {
  kind: keyof typeof SIDE_BUTTONS;
  onPress: () => void;
}): ReactElement {
  const { label, icon, className, iconColor, textColor } = SIDE_BUTTONS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={SHADOWS.floating}
      className={`min-w-[21%] items-center justify-center gap-0.5 rounded-card px-2 active:opacity-70 ${className}`}
    >
      <Icon name={icon} size={24} color={iconColor} />
      <AppText
        variant="caption"
        weight="semibold"
        color={textColor}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

export function MapActionBar({ isCompact }: { isCompact: boolean }): ReactElement {
  const navigation = useNavigation();
  const { openLogCatch, quickLog } = useLogCatch();
  return (
    <View className={`flex-row gap-2 ${isCompact ? 'h-14' : 'h-16'}`}>
      <SideButton kind="logbook" onPress={() => navigation.navigate('Logbook')} />
      <SideButton kind="quickLog" onPress={quickLog} />
      <Pressable
        role="button"
        aria-label="Log catch"
        onPress={() => openLogCatch()}
        style={SHADOWS.action}
        className="flex-1 flex-row items-center justify-center gap-2 rounded-card bg-action active:opacity-70"
      >
        {!isCompact && <Icon name="add-circle" size={28} color="on-action" />}
        <AppText
          variant={isCompact ? 'subheading' : 'heading'}
          color="on-action"
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          Log catch
        </AppText>
      </Pressable>
    </View>
  );
}
