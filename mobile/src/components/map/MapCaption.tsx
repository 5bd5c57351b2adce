import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Coordinates } from '@/types/geo';
import { containsPosition } from '@/utils/map/bounds';

import { RetryMessage } from '../RetryMessage';
import { useBaseMap } from './useBaseMap';
import { useTileset } from './useTileset';

interface MapCaptionProps {
  center: Coordinates;
  showsAttribution?: boolean;
  /** The tileset has no water at the lake that the map shows. */
  isLakeUnmapped?: boolean;
}

function CaptionText({ text }: { text: string }): ReactElement {
  return (
    <View pointerEvents="none" className="px-1">
      <AppText variant="caption" weight="regular" color="on-tint" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

/** The bundled tileset's attribution, or the reason that it shows no water at `center`. */
export function MapCaption({
  center,
  showsAttribution = true,
  isLakeUnmapped = false,
}: MapCaptionProps): ReactNode {
  const { data: tileset, isError, refetch } = useTileset();
  if (useBaseMap() === 'platform') {
    return null;
  }
  if (isError) {
    return <RetryMessage message="Shorelines didn’t load." onRetry={refetch} />;
  }
  if (tileset && !containsPosition(tileset.bounds, center)) {
    return <CaptionText text="No offline map for this area." />;
  }
  if (tileset && showsAttribution) {
    return <CaptionText text={tileset.attribution} />;
  }
  return isLakeUnmapped && <CaptionText text="This lake isn’t on the offline map." />;
}
