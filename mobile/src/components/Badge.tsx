import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  className?: string;
}

/** A read-only pill. */
export function Badge({ label, icon, tone = 'neutral', className = '' }: BadgeProps): ReactElement {
  const { className: fillClassName, color } = TONES[tone];
  return (
    <View
      className={`min-h-7 max-w-full flex-row items-center gap-1 rounded-full px-2.5 ${fillClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}
