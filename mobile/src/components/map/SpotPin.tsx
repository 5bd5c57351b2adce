import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MARKER_Z_INDEXES } from '@/constants/map';
import { SHADOWS } from '@/constants/theme';
import type { MapMarker } from '@/device/mapView';
import type { CustomSpot } from '@/types/api';

interface SpotMarkerOptions {
  showsNames?: boolean;
  onPress?: (spot: CustomSpot) => void;
}

interface NamedPinProps {
  name: string | undefined;
  children: ReactNode;
}

export function SpotFlag(): ReactElement {
  return (
    <View
      style={SHADOWS.pin}
      className="size-6 items-center justify-center rounded-lg border-2 border-on-action bg-navy"
    >
      <Icon name="flag" size={12} color="on-navy-highlight" />
    </View>
  );
}

/** The padding above balances the name below, which keeps `children` centered on the position. */
export function NamedPin({ name, children }: NamedPinProps): ReactElement {
  return (
    <View
      className={`min-h-12 min-w-12 max-w-40 items-center justify-center gap-0.5 ${name ? 'pt-[22px]' : ''}`}
    >
      {children}
      {name ? (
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
      ) : null}
    </View>
  );
}

export function createSpotMarkers(
  spots: readonly CustomSpot[],
  { showsNames = true, onPress }: SpotMarkerOptions = {},
): MapMarker[] {
  return spots.map((spot, index) => {
    const shownName = showsNames ? spot.name : undefined;
    return {
      id: `spot/${index}/${shownName}`,
      position: { lat: spot.lat, lng: spot.lng },
      label: `Spot: ${spot.name}`,
      zIndex: MARKER_Z_INDEXES.spot,
      content: (
        <NamedPin name={shownName}>
          <SpotFlag />
        </NamedPin>
      ),
      onPress: onPress && (() => onPress(spot)),
    };
  });
}
