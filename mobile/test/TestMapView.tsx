import { type ReactElement, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/device/mapView';

/** Renders markers as buttons. Fire `cameraChange` or `press` on the view labeled "Test map". */
export function TestMapView({ ref, markers }: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ moveCamera: () => undefined }));
  return (
    <View aria-label="Test map">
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
