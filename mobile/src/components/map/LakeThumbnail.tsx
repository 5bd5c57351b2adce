import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UnderwaterScene } from '@/components/artwork/UnderwaterScene';
import { SHADOWS } from '@/constants/theme';
import type { Lake } from '@/types/api';
import { getLakeCenter } from '@/utils/geo';
import { createScreenProjection, fitCamera } from '@/utils/map/mercator';

import { StaticMap } from './StaticMap';
import { useIsLakeUnmapped, useLakeBounds } from './useTileset';

const PADDING = { top: 8, bottom: 8, horizontal: 8 };

interface LakeThumbnailProps {
  lake: Pick<Lake, 'centerLat' | 'centerLng'>;
  /** Sets the size and corner radius. */
  className: string;
}

/** The lake's outline, or a drawing if the tileset has no water there. */
export function LakeThumbnail({ lake, className }: LakeThumbnailProps): ReactElement {
  const center = getLakeCenter(lake);
  const bounds = useLakeBounds(center);
  const isUnmapped = useIsLakeUnmapped(center);
  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      {isUnmapped ? (
        <UnderwaterScene />
      ) : (
        <StaticMap
          getCamera={(size) => bounds && fitCamera(bounds, size, { padding: PADDING })}
          extraDetail={1.5}
          renderOverlay={(viewport) => (
            <View
              style={[SHADOWS.pin, createScreenProjection(viewport)(center)]}
              className="absolute -ml-1.5 -mt-1.5 size-3 rounded-full border-2 border-on-action bg-action"
            />
          )}
        />
      )}
    </View>
  );
}
