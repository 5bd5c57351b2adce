import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FishArtwork } from '@/components/artwork/FishArtwork';
import { UnderwaterScene } from '@/components/artwork/UnderwaterScene';
import { Badge } from '@/components/Badge';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMediaSource } from '@/hooks/useMediaSource';
import type { CatchRecord, MediaRecord } from '@/types/records';

import { MediaViewer } from './MediaViewer';

const PHOTO_ASPECT_RATIO = 1.15;
const ARTWORK_ASPECT_RATIO = 1.6;
const FISH_WIDTH_FRACTION = 0.9;

/** Covers the illustration, which shows through until the photo has loaded. */
function HeroPhoto({ photo }: { photo: MediaRecord }): ReactElement {
  const source = useMediaSource(photo);
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="View photo"
        onPress={() => setIsViewerVisible(true)}
        className="absolute inset-0 items-center pt-9 active:opacity-90"
      >
        <Image
          // A change of connection loads the photo again.
          key={String(isOnline)}
          source={source}
          accessibilityLabel="Catch photo"
          contentFit="cover"
          onLoad={() => setHasFailed(false)}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        {hasFailed && (
          <Badge
            label={isOnline ? 'Couldn’t load the photo' : 'Photo needs a connection'}
            icon={isOnline ? 'image' : 'cloud-offline'}
            tone="surface"
          />
        )}
      </Pressable>
      {isViewerVisible && (
        <MediaViewer media={photo} title="Photo" onClose={() => setIsViewerVisible(false)} />
      )}
    </>
  );
}

export function CatchHero({ record }: { record: CatchRecord }): ReactElement {
  const { width } = useWindowDimensions();
  const photo = record.media.find(({ mediaType }) => mediaType === 'photo');
  return (
    <View
      style={{ aspectRatio: photo ? PHOTO_ASPECT_RATIO : ARTWORK_ASPECT_RATIO }}
      className="w-full items-center justify-center"
    >
      <UnderwaterScene />
      <View>
        <FishArtwork species={record.species} width={width * FISH_WIDTH_FRACTION} />
      </View>
      {photo && <HeroPhoto key={photo.id} photo={photo} />}
    </View>
  );
}
