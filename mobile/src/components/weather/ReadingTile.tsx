import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Reading } from '@/utils/weatherReadings';

import { AppText } from '../AppText';

interface ReadingTileProps {
  reading: Reading;
  className: string;
}

export function ReadingTile({ reading, className }: ReadingTileProps): ReactElement {
  return (
    <View accessible className={className}>
      <AppText variant="overline" color="muted">
        {reading.label}
      </AppText>
      <AppText variant="subheading">{reading.value}</AppText>
      <AppText variant="caption" color="muted">
        {reading.detail}
      </AppText>
    </View>
  );
}
