import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  isDestructive?: boolean;
}

/** The tinted square that leads a heading or a row. */
export function IconTile({ icon, isDestructive = false }: IconTileProps): ReactElement {
  return (
    <View
      className={`size-10 items-center justify-center rounded-control ${isDestructive ? 'bg-error-fill' : 'bg-tint'}`}
    >
      <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
    </View>
  );
}
