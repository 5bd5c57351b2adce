import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { SHADOWS } from '@/constants/theme';

/** The side of a pin's touch target, which also contains its shadow. */
export const PIN_SIZE = 48;

export function RoundPin({ icon, color }: { icon: IconName; color: string }): ReactElement {
  return (
    <View style={{ width: PIN_SIZE, height: PIN_SIZE }} className="items-center justify-center">
      <View
        style={[SHADOWS.pin, { backgroundColor: color }]}
        className="size-[34px] items-center justify-center rounded-full border-[3px] border-on-action"
      >
        <Icon name={icon} size={17} color="on-action" />
      </View>
    </View>
  );
}
