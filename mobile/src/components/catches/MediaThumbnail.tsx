import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaSource } from '@/hooks/useMediaSource';
import type { MediaRecord } from '@/types/records';

import { BrandGradient } from '../BrandGradient';
import { Icon } from '../Icon';

/** A decorative tile. A video shows a play glyph, so that listing it downloads nothing. */
export function MediaThumbnail({ media }: { media: MediaRecord }): ReactElement {
  const source = useMediaSource(media.kind === 'image' ? media : undefined);
  return (
    <View
      aria-hidden
      className="h-14 w-20 items-center justify-center overflow-hidden rounded-control"
    >
      <BrandGradient isDiagonal />
      <View>
        <Icon name={media.kind === 'video' ? 'play-circle' : 'image'} size={28} color="on-action" />
      </View>
      {source && <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
