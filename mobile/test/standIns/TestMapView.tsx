import { type ReactElement, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/device/mapView';

/** Renders markers as buttons, and exposes its other props to `fireEvent` and `toHaveProp`. */
export function TestMapView({ ref, markers, ...mapProps }: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ moveCamera: () => undefined }));
  return (
    <View testID="map-view" {...mapProps}>
      {markers.map(({ id, label, onPress }) => (
        <Pressable
          key={id}
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
