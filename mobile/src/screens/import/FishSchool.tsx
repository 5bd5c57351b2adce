import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FishArtwork } from '@/components/artwork/FishArtwork';

/** A decorative banner of the three bass. */
export function FishSchool(): ReactElement {
  return (
    <View
      aria-hidden
      className="h-32 items-center justify-center overflow-hidden rounded-control bg-tint"
    >
      <View className="h-28 w-60">
        <View className="absolute left-0 top-1">
          <FishArtwork species="smallmouth" width={92} />
        </View>
        <View className="absolute bottom-1 left-3">
          <FishArtwork species="spotted" width={76} />
        </View>
        <View className="absolute right-0 top-5">
          <FishArtwork species="largemouth" width={152} />
        </View>
      </View>
    </View>
  );
}
