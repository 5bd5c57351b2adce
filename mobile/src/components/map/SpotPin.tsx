import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MARKER_Z_INDEXES } from '@/constants/map';
import { SHADOWS } from '@/constants/theme';
import type { MapMarker } from '@/device/mapView';
import type { CustomSpot } from '@/types/api';

/** A square flag with its name below. The top padding keeps the flag at the view's center. */
function SpotPin({ name }: { name: string }): ReactElement {
  return (
    <View className="min-w-12 max-w-36 items-center gap-0.5 pt-[22px]">
      <View
        style={SHADOWS.pin}
        className="size-7 items-center justify-center rounded-lg border-2 border-on-action bg-navy"
      >
        <Icon name="flag" size={14} color="on-navy-highlight" />
      </View>
      <View className="h-5 max-w-full justify-center rounded-full bg-surface px-2">
        <AppText
          variant="caption"
          weight="semibold"
          color="on-tint"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {name}
        </AppText>
      </View>
    </View>
  );
}

export function createSpotMarkers(spots: readonly CustomSpot[]): MapMarker[] {
  return spots.map(({ name, lat, lng }, index) => ({
    id: `spot/${index}/${name}`,
    position: { lat, lng },
    label: `Spot: ${name}`,
    zIndex: MARKER_Z_INDEXES.spot,
    content: <SpotPin name={name} />,
  }));
}
