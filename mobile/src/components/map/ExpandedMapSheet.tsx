import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import type { MapMarker } from '@/device/mapView';
import type { Camera, Size } from '@/types/geo';

import { MapCanvas } from './MapCanvas';
import { MapCaption } from './MapCaption';
import { MapStyleButton } from './MapStyleButton';
import { useMapController } from './useMapController';
import { ZoomButtons } from './ZoomButtons';

interface ExpandedMapProps {
  markers: MapMarker[];
  getCamera: (size: Size) => Camera;
}

interface ExpandedMapSheetProps extends ExpandedMapProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

function ExpandedMap({ markers, getCamera }: ExpandedMapProps): ReactElement {
  const { width } = useWindowDimensions();
  const controller = useMapController(getCamera({ width, height: width }));
  return (
    <View className="flex-1 overflow-hidden">
      <MapCanvas controller={controller} markers={markers} />
      <View pointerEvents="box-none" className="absolute inset-x-3 bottom-3 gap-2">
        {/* The margin clears the street map's legal link. */}
        <View className="mb-6 gap-2 self-end">
          <MapStyleButton />
          <ZoomButtons controller={controller} />
        </View>
        <MapCaption center={controller.camera.center} />
      </View>
    </View>
  );
}

export function ExpandedMapSheet({
  markers,
  getCamera,
  ...sheetProps
}: ExpandedMapSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps} isFullHeight>
      <ExpandedMap markers={markers} getCamera={getCamera} />
    </BottomSheet>
  );
}
