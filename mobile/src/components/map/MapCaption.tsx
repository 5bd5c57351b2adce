import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineMessage } from '@/components/InlineMessage';
import type { Coordinates } from '@/types/geo';
import { containsPosition } from '@/utils/map/bounds';

import { RetryMessage } from '../RetryMessage';
import { useBaseMap } from './useBaseMap';
import { useTileset } from './useTileset';

interface MapCaptionProps {
  center: Coordinates;
  showsAttribution?: boolean;
}

/** The bundled tileset's attribution, or the reason that it shows no water at `center`. */
export function MapCaption({ center, showsAttribution = true }: MapCaptionProps): ReactNode {
  const { data: tileset, isError, refetch } = useTileset();
  if (useBaseMap() === 'platform') {
    return null;
  }
  if (isError) {
    return <RetryMessage message="Shorelines didn’t load. Pins still work." onRetry={refetch} />;
  }
  if (tileset && !containsPosition(tileset.bounds, center)) {
    return (
      <InlineMessage
        tone="info"
        message="The offline map doesn’t cover this area. Pins still work."
      />
    );
  }
  return (
    tileset &&
    showsAttribution && (
      <View pointerEvents="none" className="px-1">
        <AppText variant="caption" weight="regular" color="on-tint" allowFontScaling={false}>
          {tileset.attribution}
        </AppText>
      </View>
    )
  );
}
